import { describe, expect, it } from "vitest";
import {
  createClub,
  createGame,
  createUser,
  getSuccessBody,
  postResult,
} from "../../../test/factories.ts";
import { createGameWithResult, putResult } from "../../../test/resultFactories.ts";
import { context, createClient } from "../../../test/testServer.ts";
import { requestToJoin } from "../members/service.ts";

function getPlayerResource({ club, manager }, player, path = "", query = {}) {
  return getSuccessBody(
    createClient(manager).get(`/clubs/${club.id}/players/${player.id}${path}`).query(query),
  );
}

/** `outcomes` such as "WWL" are the first player's against the second, one a day. */
async function createSinglesHistory(outcomes) {
  const setup = await createClub({ playerCount: 2 });
  for (const [index, outcome] of [...outcomes].entries()) {
    const lineup = outcome === "W" ? setup.players : setup.players.toReversed();
    await createGameWithResult(setup, lineup, index + 1);
  }
  return setup;
}

/** Player 1 wins with Player 2, then loses with Player 3. Player 4 is the opponent in both. */
async function createDoublesHistory() {
  const setup = await createClub({ playerCount: 4 });
  const [first, second, third, fourth] = setup.players;
  const wonGame = await createGameWithResult(setup, [first, second, third, fourth], 1);
  const lostGame = await createGameWithResult(setup, [second, fourth, first, third], 2);
  return { ...setup, wonGame, lostGame };
}

describe("a player profile", () => {
  it("has no rating before the first result", async () => {
    const setup = await createClub({ playerCount: 1 });

    const profile = await getPlayerResource(setup, setup.players[0]);

    expect(profile).toMatchObject({ rating: null, rank: null, winRate: null, currentStreak: null });
  });

  it("has the win rate, the streaks and the last five results", async () => {
    const setup = await createSinglesHistory("WWWLWLLL");

    const profile = await getPlayerResource(setup, setup.players[0]);

    expect(profile).toMatchObject({
      winRate: 0.5,
      longestWinStreak: 3,
      currentStreak: { outcome: "loss", length: 3 },
      form: ["loss", "win", "loss", "loss", "loss"],
    });
  });

  it("has the rating history, oldest first", async () => {
    const setup = await createSinglesHistory("WL");

    const { ratingHistory } = await getPlayerResource(setup, setup.players[0]);

    expect(ratingHistory).toEqual([
      { startsAt: "2027-01-01T19:00:00+02:00", before: 1500, after: 1516 },
      { startsAt: "2027-01-02T19:00:00+02:00", before: 1516, after: 1499 },
    ]);
  });

  it("starts the month's change at the club's midnight", async () => {
    const setup = await createClub({ playerCount: 2 });
    for (const localStartsAt of ["2026-12-31T22:00", "2027-01-01T00:30"]) {
      await postResult(
        setup.manager,
        await createGame(setup, { localStartsAt, lineup: setup.players }),
      );
    }

    const { monthChange } = await getPlayerResource(setup, setup.players[0]);

    expect(monthChange).toBe(15);
  });

  it("lists the most frequent opponent first", async () => {
    const setup = await createDoublesHistory();

    const { opponents } = await getPlayerResource(setup, setup.players[0]);

    expect(opponents.items).toHaveLength(3);
    expect(opponents.items[0]).toMatchObject({ name: "Player 4", winCount: 1, lossCount: 1 });
  });

  it("has the record with each partner", async () => {
    const setup = await createDoublesHistory();

    const { partners } = await getPlayerResource(setup, setup.players[0]);

    expect(
      partners.items.toSorted((first, second) => second.winCount - first.winCount),
    ).toMatchObject([
      { name: "Player 2", winCount: 1, lossCount: 0 },
      { name: "Player 3", winCount: 0, lossCount: 1 },
    ]);
  });

  it("describes the latest result from the player's side", async () => {
    const setup = await createDoublesHistory();

    const { recentResults } = await getPlayerResource(setup, setup.players[0]);

    expect(recentResults.items[0]).toMatchObject({
      gameId: setup.lostGame.id,
      side: "B",
      ratingChange: -16,
      partners: [{ name: "Player 3" }],
      opponents: [{ name: "Player 2" }, { name: "Player 4" }],
    });
  });

  it("does not exist for an applicant", async () => {
    const { club, manager } = await createClub();
    const applicant = await createUser();
    await requestToJoin(context, applicant.id, club.id);

    const response = await createClient(manager).get(`/clubs/${club.id}/players/${applicant.id}`);

    expect(response.status).toBe(404);
  });
});

describe("a player's results", () => {
  it.each([
    ["partner", "wonGame"],
    ["opponent", "lostGame"],
  ])("can be limited to the games with one %s", async (relation, gameName) => {
    const setup = await createDoublesHistory();
    const query = { relation, otherUserId: setup.players[1].id };

    const { items } = await getPlayerResource(setup, setup.players[0], "/results", query);

    expect(items).toMatchObject([{ gameId: setup[gameName].id }]);
  });

  it("continue after the profile's recent results", async () => {
    const setup = await createSinglesHistory("LWWWWW");
    const { recentResults } = await getPlayerResource(setup, setup.players[0]);

    const { items } = await getPlayerResource(setup, setup.players[0], "/results", {
      cursor: recentResults.nextCursor,
    });

    expect(items).toMatchObject([{ ratingChange: -16 }]);
  });

  it("are not visible from another club", async () => {
    const { players } = await createSinglesHistory("W");

    const { items } = await getPlayerResource(await createClub(), players[0], "/results");

    expect(items).toEqual([]);
  });
});

it("moves an award of the previous month to the corrected winner's profile", async () => {
  const setup = await createClub({ playerCount: 2 });
  const game = await createGame(setup, {
    localStartsAt: "2026-12-20T19:00",
    lineup: setup.players,
  });
  await postResult(setup.manager, game, "6-3 6-4");

  await putResult(setup.manager, game, "3-6 4-6");

  expect((await getPlayerResource(setup, setup.players[0])).latestAward).toBeNull();
  expect((await getPlayerResource(setup, setup.players[1])).latestAward).toMatchObject({
    month: "2026-12",
  });
});
