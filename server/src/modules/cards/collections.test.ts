import { describe, expect, it } from "vitest";
import { createCard, getCollection } from "../../../test/cardFactories.ts";
import { createClub, createUser, getSuccessBody } from "../../../test/factories.ts";
import {
  createPredictableGame,
  finishGame,
  NEXT_MONTH_START,
} from "../../../test/predictionFactories.ts";
import { clock, context, createClient } from "../../../test/testServer.ts";
import { issueMonthlyCards } from "./dueWork.ts";

async function createClubWithPacks() {
  const setup = await createClub({ playerCount: 1 });
  clock.setNow(NEXT_MONTH_START);
  await issueMonthlyCards(context);
  return setup;
}

function postPackOpening({ manager, club }) {
  return createClient(manager).post(`/clubs/${club.id}/pack-openings`);
}

describe("packs", () => {
  it("keeps new cards out of the collection until the pack is opened", async () => {
    const { manager, club } = await createClubWithPacks();

    expect(await getCollection(manager, club)).toMatchObject({ items: [], unopenedPackCount: 1 });
  });

  it("adds three cards to the collection when the pack is opened", async () => {
    const setup = await createClubWithPacks();

    const pack = await getSuccessBody(postPackOpening(setup));

    const { items } = await getCollection(setup.manager, setup.club);
    expect(pack.cards).toHaveLength(3);
    expect(items).toEqual(expect.arrayContaining(pack.cards));
  });

  it("opens a pack once", async () => {
    const setup = await createClubWithPacks();
    await postPackOpening(setup);

    const response = await postPackOpening(setup);

    expect(response.body.code).toBe("no_unopened_pack");
  });
});

describe("a collection", () => {
  it("filters by rarity", async () => {
    const { manager, club } = await createClub();
    await createCard(club, manager);
    const epicCard = await createCard(club, manager, { rarity: "epic" });

    const { items } = await getCollection(manager, club, manager, { rarity: "epic" });

    expect(items).toMatchObject([{ id: epicCard.id }]);
  });

  it("lists the rarest cards first across pages", async () => {
    const { manager, club } = await createClub();
    const rarities = ["epic", ...Array(30).fill("rare"), "common"];
    await Promise.all(rarities.map((rarity) => createCard(club, manager, { rarity })));
    const firstPage = await getCollection(manager, club);

    const lastPage = await getCollection(manager, club, manager, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...lastPage.items].map(({ rarity }) => rarity)).toEqual(rarities);
  });

  it("shows the current statistics of a card's player", async () => {
    const setup = await createPredictableGame();
    await createCard(setup.club, setup.manager, { subjectUserId: setup.lineup[0].id });
    await finishGame(setup, setup.game);

    const { items } = await getCollection(setup.manager, setup.club);

    expect(items).toMatchObject([{ rating: 1516, winCount: 1, lossCount: 0, form: ["win"] }]);
  });

  it("keeps the card of a deleted account without its name", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });
    await createCard(club, manager, { subjectUserId: players[0].id });

    await getSuccessBody(createClient(players[0]).post("/me/deletion").send({}));

    const { items } = await getCollection(manager, club);
    expect(items).toMatchObject([{ subject: { name: "Deleted player", photoUrl: null } }]);
  });

  it("does not exist for a user outside the club", async () => {
    const { manager, club } = await createClub();
    const outsider = await createUser();

    const response = await createClient(manager).get(
      `/clubs/${club.id}/members/${outsider.id}/cards`,
    );

    expect(response.status).toBe(404);
  });
});
