import { describe, expect, it } from "vitest";
import { createClub, createGame, listNotifications, postResult } from "../../../test/factories.ts";
import {
  createGameWithResult,
  createPlayedGame,
  getResultDetail,
  listRatings,
} from "../../../test/resultFactories.ts";
import { parseSets } from "../../../test/scores.ts";
import { connectSocket } from "../../../test/socketClient.ts";
import { createClient } from "../../../test/testServer.ts";

async function createPlayedSingles() {
  const setup = await createClub({ playerCount: 2 });
  const game = await createPlayedGame(setup, setup.players);
  return { ...setup, game };
}

describe("entering a result", () => {
  it("moves two new players to 1516 and 1484", async () => {
    const setup = await createPlayedSingles();

    await postResult(setup.players[0], setup.game, "6-3 6-4");

    expect(await listRatings(setup)).toEqual([1516, 1484]);
  });

  it("shows each player's rating change", async () => {
    const { game, players } = await createPlayedSingles();
    await postResult(players[0], game);

    const { ratingChanges } = await getResultDetail(players[1], game);

    expect(ratingChanges.toSorted((first, second) => second.after - first.after)).toEqual([
      { userId: players[0].id, before: 1500, after: 1516 },
      { userId: players[1].id, before: 1500, after: 1484 },
    ]);
  });

  it("notifies the other player with the winner's score", async () => {
    const { club, game, players } = await createPlayedSingles();

    await postResult(players[0], game, "3-6 6-4 [8-10]");

    expect(await listNotifications(players[1], "result")).toMatchObject([
      {
        body: "Win for Player 2: \u20666-3 4-6 [10-8]\u2069",
        link: `/${club.id}/result/${game.id}`,
      },
    ]);
  });

  it("does not notify the player who entered it", async () => {
    const { game, players } = await createPlayedSingles();

    await postResult(players[0], game);

    expect(await listNotifications(players[0], "result")).toEqual([]);
  });

  it("publishes result.updated to the club", async () => {
    const { game, manager, players } = await createPlayedSingles();
    const { waitForFrame } = await connectSocket(manager);

    await postResult(players[0], game);

    expect(await waitForFrame("result.updated")).toMatchObject({ gameId: game.id });
  });

  it("rates a retirement for the named winner", async () => {
    const setup = await createPlayedSingles();

    await createClient(setup.manager)
      .post(`/games/${setup.game.id}/result`)
      .send({ outcome: "retired", sets: parseSets("6-1 2-2"), winnerSide: "B" });

    expect(await listRatings(setup)).toEqual([1484, 1516]);
  });

  it("does not rate a walkover", async () => {
    const setup = await createPlayedSingles();

    await createClient(setup.manager)
      .post(`/games/${setup.game.id}/result`)
      .send({ outcome: "walkover", winnerSide: "B" })
      .expect(201);

    expect(await listRatings(setup)).toEqual([null, null]);
  });

  it("refuses a game that has not been played", async () => {
    const setup = await createClub({ playerCount: 2 });
    const game = await createGame(setup, { lineup: setup.players });

    const response = await postResult(setup.players[0], game);

    expect(response.body.code).toBe("game_not_played");
  });

  it("refuses a member who did not play", async () => {
    const setup = await createClub({ playerCount: 3 });
    const game = await createPlayedGame(setup, setup.players.slice(0, 2));

    const response = await postResult(setup.players[2], game);

    expect(response.status).toBe(403);
  });

  it("names the set of a refused score", async () => {
    const { game, players } = await createPlayedSingles();

    const response = await postResult(players[0], game, "6-3 7-3");

    expect(response.body).toMatchObject({ code: "set_seven_margin", details: { setNumber: 2 } });
  });
});

describe("simultaneous entries", () => {
  it("stores one of two for the same game, and returns the stored score to the other", async () => {
    const { game, players } = await createPlayedSingles();

    const responses = await Promise.all([
      postResult(players[0], game, "6-3 6-4"),
      postResult(players[1], game, "3-6 4-6"),
    ]);

    const [stored, refused] = responses.toSorted((first, second) => first.status - second.status);
    expect([stored.status, refused.status]).toEqual([201, 409]);
    expect(refused.body.details.result).toEqual(stored.body.result);
    expect((await getResultDetail(players[0], game)).revisions).toHaveLength(1);
  });

  it("loses no update when the games share a player", async () => {
    const setup = await createClub({ playerCount: 5 });
    const [sharedPlayer, ...opponents] = setup.players;
    const games = await Promise.all(
      opponents.map((opponent, index) =>
        createPlayedGame(setup, [sharedPlayer, opponent], index + 1),
      ),
    );

    await Promise.all(games.map((game) => postResult(sharedPlayer, game)));

    expect(await listRatings(setup)).toEqual([1560, 1484, 1485, 1485, 1486]);
  });
});

describe("previewing a result", () => {
  function postPreview(user, game, score) {
    return createClient(user)
      .post(`/games/${game.id}/result/preview`)
      .send({ sets: parseSets(score) });
  }

  it("returns the winner, the set count and the rating change", async () => {
    const { game, players } = await createPlayedSingles();

    const response = await postPreview(players[0], game, "6-3 4-6 5-7");

    expect(response.body).toEqual({
      winnerSide: "B",
      winnerSetCount: 2,
      loserSetCount: 1,
      ratingDelta: 16,
    });
  });

  it("stores nothing", async () => {
    const setup = await createPlayedSingles();

    await postPreview(setup.players[0], setup.game, "6-3 6-4");

    expect(await listRatings(setup)).toEqual([null, null]);
  });

  it("uses the ratings at the start of the game and ignores later results", async () => {
    const setup = await createClub({ playerCount: 2 });
    await createGameWithResult(setup, setup.players, 1);
    const game = await createGameWithResult(setup, setup.players, 2);
    await createGameWithResult(setup, setup.players, 3);

    const response = await postPreview(setup.manager, game, "3-6 4-6");

    expect(response.body.ratingDelta).toBe(17);
  });

  it("refuses a score that saving refuses", async () => {
    const { game, players } = await createPlayedSingles();

    const response = await postPreview(players[0], game, "6-3 3-6");

    expect(response.body.code).toBe("no_winner");
  });
});
