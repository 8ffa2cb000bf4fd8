import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import {
  addMember,
  createClub,
  createGame,
  getSuccessBody,
  postResult,
} from "../../../test/factories.ts";
import { createApplicant, getAccount, putRole } from "../../../test/memberFactories.ts";
import { clock, context, createClient } from "../../../test/testServer.ts";
import { cards, trades } from "../cards/tables.ts";
import { predictions } from "../predictions/tables.ts";

function deleteMember({ club, manager }, user) {
  return createClient(manager).delete(`/clubs/${club.id}/members/${user.id}`);
}

function leaveClub({ club }, user) {
  return createClient(user).delete(`/clubs/${club.id}/members/me`);
}

async function createCard(club, { id }) {
  const [card] = await context.database
    .insert(cards)
    .values({
      clubId: club.id,
      subjectUserId: id,
      ownerId: id,
      rarity: "common",
      issuedMonth: "2027-01",
      isRevealed: true,
    })
    .returning();
  return card;
}

describe("removing a member", () => {
  it("takes the club from their account", async () => {
    const setup = await createClub({ playerCount: 1 });

    await deleteMember(setup, setup.players[0]);

    expect((await getAccount(setup.players[0])).clubs).toEqual([]);
  });

  it("reopens their future game", async () => {
    const setup = await createClub({ playerCount: 2 });
    const game = await createGame(setup, { lineup: setup.players });

    await deleteMember(setup, setup.players[0]);

    const response = await createClient(setup.manager).get(`/games/${game.id}`);
    expect(response.body).toMatchObject({
      status: "open",
      signups: [{ userId: setup.players[1].id }],
    });
  });

  it("refunds their stake", async () => {
    const setup = await createClub({ playerCount: 3 });
    const [predictor, ...lineup] = setup.players;
    const game = await createGame(setup, { lineup });
    await getSuccessBody(
      createClient(predictor).post(`/games/${game.id}/predictions`).send({ side: "A", stake: 200 }),
    );

    await deleteMember(setup, predictor);

    const rows = await context.database
      .select()
      .from(predictions)
      .where(eq(predictions.gameId, game.id));
    expect(rows).toMatchObject([{ status: "refunded" }]);
  });

  it("cancels their pending trade", async () => {
    const setup = await createClub({ playerCount: 1 });
    const { club, manager, players } = setup;
    await context.database.insert(trades).values({
      clubId: club.id,
      fromId: manager.id,
      toId: players[0].id,
      offeredCardIds: [(await createCard(club, manager)).id],
      requestedCardIds: [(await createCard(club, players[0])).id],
      createdAt: clock.getNow(),
    });

    await deleteMember(setup, players[0]);

    const rows = await context.database.select().from(trades).where(eq(trades.clubId, club.id));
    expect(rows).toMatchObject([{ status: "cancelled" }]);
  });

  it("keeps their rating for when they rejoin", async () => {
    const setup = await createClub({ playerCount: 2 });
    const [winner] = setup.players;
    const game = await createGame(setup, { lineup: setup.players });
    clock.setNow(new Date("2027-01-13T08:00:00Z"));
    await getSuccessBody(postResult(winner, game));
    await deleteMember(setup, winner);

    await addMember(setup.club, winner);

    const response = await createClient(winner).get(`/clubs/${setup.club.id}/ranking`);
    expect(response.body.items[0]).toMatchObject({ userId: winner.id, rating: 1516 });
  });

  it("lets a removed manager rejoin only as a player", async () => {
    const setup = await createClub({ playerCount: 1 });
    const [user] = setup.players;
    await putRole(setup, user, "manager");
    await deleteMember(setup, user);

    await addMember(setup.club, user);

    expect((await getAccount(user)).clubs).toMatchObject([{ role: "player" }]);
  });
});

describe("leaving a club", () => {
  it("is refused for the only manager of other members", async () => {
    const setup = await createClub({ playerCount: 1 });

    const response = await leaveClub(setup, setup.manager);

    expect(response.body.code).toBe("last_manager");
  });

  it("is allowed for one of two managers", async () => {
    const setup = await createClub({ playerCount: 1 });
    await putRole(setup, setup.players[0], "manager");

    await leaveClub(setup, setup.manager);

    expect((await getAccount(setup.manager)).clubs).toEqual([]);
  });

  it("archives a club without another member", async () => {
    const setup = await createClub();

    await leaveClub(setup, setup.manager);

    expect((await createClient().get(`/invites/${setup.club.inviteCode}`)).status).toBe(404);
  });

  it("ends the pending requests of an archived club", async () => {
    const setup = await createClub();
    const applicant = await createApplicant(setup.club);

    await leaveClub(setup, setup.manager);

    expect((await getAccount(applicant)).joinRequests).toEqual([]);
  });
});
