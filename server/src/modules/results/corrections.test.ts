import { describe, expect, it } from "vitest";
import { createClub, listNotifications, postResult } from "../../../test/factories.ts";
import {
  createGameWithResult,
  createPlayedGame,
  deleteResult,
  getResultDetail,
  listRatings,
  putResult,
} from "../../../test/resultFactories.ts";
import { parseSets } from "../../../test/scores.ts";

async function createConfirmedSingles() {
  const setup = await createClub({ playerCount: 2 });
  const game = await createGameWithResult(setup, setup.players);
  return { ...setup, game };
}

describe("correcting a result", () => {
  it("replays the later results", async () => {
    const setup = await createClub({ playerCount: 3 });
    const [playerA, playerB, playerC] = setup.players;
    const firstGame = await createGameWithResult(setup, [playerA, playerB], 1);
    await createGameWithResult(setup, [playerA, playerC], 2);

    await putResult(setup.manager, firstGame, "3-6 4-6");

    expect(await listRatings(setup)).toEqual([1501, 1516, 1483]);
  });

  it("is refused to a player of the game", async () => {
    const { game, players } = await createConfirmedSingles();

    const response = await putResult(players[1], game, "3-6 4-6");

    expect(response.status).toBe(403);
  });

  it("is offered to managers only", async () => {
    const { game, manager, players } = await createConfirmedSingles();

    const managerDetail = await getResultDetail(manager, game);
    const playerDetail = await getResultDetail(players[0], game);

    expect(managerDetail.game.allowedActions).toContain("correct_result");
    expect(playerDetail.game.allowedActions).not.toContain("correct_result");
  });

  it("records who, when, before and after", async () => {
    const { game, manager, players } = await createConfirmedSingles();

    await putResult(manager, game, "3-6 4-6");

    const { revisions } = await getResultDetail(players[0], game);
    expect(revisions[0]).toMatchObject({
      author: { userId: manager.id },
      createdAt: "2027-01-11T10:00:00+02:00",
      before: { sets: parseSets("6-3 6-4"), winnerSide: "A" },
      after: { sets: parseSets("3-6 4-6"), winnerSide: "B" },
    });
  });

  it("records nothing when the score is the same", async () => {
    const { game, manager } = await createConfirmedSingles();

    await putResult(manager, game, "6-3 6-4").expect(200);

    expect((await getResultDetail(manager, game)).revisions).toHaveLength(1);
  });

  it("notifies the players", async () => {
    const { game, manager, players } = await createConfirmedSingles();

    await putResult(manager, game, "3-6 4-6");

    expect(await listNotifications(players[0], "result")).toContainEqual(
      expect.objectContaining({ title: expect.stringContaining("Result corrected") }),
    );
  });

  it("refuses a game without a result", async () => {
    const setup = await createClub({ playerCount: 2 });
    const game = await createPlayedGame(setup, setup.players);

    const response = await putResult(setup.manager, game, "6-3 6-4");

    expect(response.body.code).toBe("result_missing");
  });
});

describe("voiding a result", () => {
  it("leaves the players of an only game unrated", async () => {
    const setup = await createConfirmedSingles();

    await deleteResult(setup.manager, setup.game);

    expect(await listRatings(setup)).toEqual([null, null]);
  });

  it("is refused to a player of the game", async () => {
    const { game, players } = await createConfirmedSingles();

    const response = await deleteResult(players[1], game);

    expect(response.status).toBe(403);
  });

  it("lets the game take a new result and keeps the history", async () => {
    const { game, manager, players } = await createConfirmedSingles();
    await deleteResult(manager, game);

    await postResult(players[1], game, "3-6 4-6");

    const { revisions } = await getResultDetail(manager, game);
    expect(revisions.map(({ after }) => after?.winnerSide)).toEqual(["B", undefined, "A"]);
  });
});

it("rates a late entry in the order of play", async () => {
  const setup = await createClub({ playerCount: 3 });
  const [playerA, playerB, playerC] = setup.players;
  await createGameWithResult(setup, [playerA, playerC], 2);

  await createGameWithResult(setup, [playerB, playerA], 1);

  expect(await listRatings(setup)).toEqual([1501, 1516, 1483]);
});
