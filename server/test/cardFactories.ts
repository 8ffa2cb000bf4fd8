import { cards } from "../src/modules/cards/tables.ts";
import { createClub, getSuccessBody } from "./factories.ts";
import { context, createClient } from "./testServer.ts";

export async function createCard(club, owner, overrides = {}) {
  const [card] = await context.database
    .insert(cards)
    .values({
      clubId: club.id,
      ownerId: owner.id,
      subjectUserId: owner.id,
      rarity: "common",
      issuedMonth: "2027-01",
      isRevealed: true,
      ...overrides,
    })
    .returning();
  return card;
}

/** Three members, each with one `card`. */
export async function createCollectors() {
  const setup = await createClub({ playerCount: 3 });
  const collectors = await Promise.all(
    setup.players.map(async (player) => ({
      ...player,
      card: await createCard(setup.club, player),
    })),
  );
  return { ...setup, collectors };
}

export function getCollection(viewer, club, owner = viewer, query = {}) {
  const path = `/clubs/${club.id}/members/${owner.id}/cards`;
  return getSuccessBody(createClient(viewer).get(path).query(query));
}

export async function listCardIds(user, club) {
  return (await getCollection(user, club)).items.map(({ id }) => id);
}

/** Offers the sender's `card` for the recipient's `card`. */
export function postTrade(club, sender, recipient, overrides = {}) {
  return createClient(sender)
    .post(`/clubs/${club.id}/trades`)
    .send({
      toId: recipient.id,
      offeredCardIds: [sender.card.id],
      requestedCardIds: [recipient.card.id],
      ...overrides,
    });
}

export function createTrade(club, sender, recipient, overrides) {
  return getSuccessBody(postTrade(club, sender, recipient, overrides));
}

export function acceptTrade(user, trade) {
  return createClient(user).post(`/trades/${trade.id}/acceptance`);
}

export async function listTrades(user, club) {
  return (await getSuccessBody(createClient(user).get(`/clubs/${club.id}/trades`))).items;
}
