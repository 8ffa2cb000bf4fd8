import { describe, expect, it } from "vitest";
import {
  createClub,
  createGame,
  getSuccessBody,
  listNotifications,
  postResult,
} from "../../../test/factories.ts";
import {
  cancelGame,
  createFullGame,
  editGame,
  getGameDetail,
  listPlayerNames,
} from "../../../test/gameFactories.ts";
import { clock, createClient } from "../../../test/testServer.ts";

async function listTitles(users, kind) {
  const lists = await Promise.all(users.map((user) => listNotifications(user, kind)));
  return lists.map((list) => list.map(({ title }) => title));
}

function buildLineup(playerA, playerB) {
  return [
    { userId: playerA.id, side: "A" },
    { userId: playerB.id, side: "B" },
  ];
}

async function createPredictedGame() {
  const setup = await createFullGame();
  const predictor = setup.players[3];
  await getSuccessBody(
    createClient(predictor)
      .post(`/games/${setup.game.id}/predictions`)
      .send({ side: "A", stake: 200 }),
  );
  const getCoins = async () => (await getGameDetail(predictor, setup.game)).odds.viewerCoins;
  return { ...setup, getCoins };
}

describe("editing a game", () => {
  it("moves it and keeps its lineup", async () => {
    const setup = await createFullGame();

    const response = await editGame(setup, setup.game, { localStartsAt: "2027-01-12T19:30" });

    expect(response.body).toMatchObject({ startsAt: "2027-01-12T19:30:00+02:00", status: "full" });
  });

  it("notifies the players and the waitlist", async () => {
    const setup = await createFullGame({ waitlistCount: 1 });

    await editGame(setup, setup.game, { localStartsAt: "2027-01-13T19:00" });

    const titles = await listTitles(setup.players, "game_changed");
    expect(titles.map((list) => list.includes("Your game changed"))).toEqual([
      true,
      true,
      true,
      false,
    ]);
  });

  it("notifies nobody when nothing changed", async () => {
    const setup = await createFullGame({ waitlistCount: 1 });

    await editGame(setup, setup.game, {});

    expect(await listNotifications(setup.players[2], "game_changed")).toEqual([]);
  });

  it("names the times of a court conflict", async () => {
    const setup = await createFullGame();
    await createGame(setup, { localStartsAt: "2027-01-12T21:00" });

    const response = await editGame(setup, setup.game, { localStartsAt: "2027-01-12T20:00" });

    expect(response.body.details).toEqual({
      field: "courtId",
      startTime: "21:00",
      endTime: "22:30",
    });
  });

  it("replaces a player after the start", async () => {
    const { players, game, ...setup } = await createFullGame();
    clock.setNow(new Date(game.endsAt));

    await editGame(setup, game, { signups: buildLineup(players[0], players[3]) });

    expect(await listPlayerNames(setup.manager, game)).toEqual(["Player 1", "Player 4"]);
  });

  it("swaps the sides", async () => {
    const { players, game, ...setup } = await createFullGame();

    await editGame(setup, game, { signups: buildLineup(players[1], players[0]) });

    expect(await listPlayerNames(setup.manager, game)).toEqual(["Player 2", "Player 1"]);
  });

  it("tells a player who was taken out", async () => {
    const { players, game, ...setup } = await createFullGame();

    await editGame(setup, game, { signups: buildLineup(players[0], players[3]) });

    const [titles] = await listTitles([players[1]], "game_changed");
    expect(titles).toContain("You were taken out of a game");
  });

  it("promotes the waitlist into the new slots of doubles", async () => {
    const setup = await createFullGame({ waitlistCount: 2 });

    const response = await editGame(setup, setup.game, { format: "doubles" });

    expect(response.body).toMatchObject({ status: "full", capacity: 4, waitlistCount: 0 });
  });

  it("refuses singles with two players on a side", async () => {
    const setup = await createFullGame({ format: "doubles" });

    const response = await editGame(setup, setup.game, { format: "singles" });

    expect(response.body.code).toBe("lineup_too_large");
  });

  it("is refused once the game has a result", async () => {
    const setup = await createFullGame();
    clock.setNow(new Date(setup.game.endsAt));
    await getSuccessBody(postResult(setup.manager, setup.game));

    const response = await editGame(setup, setup.game, {});

    expect([response.status, response.body.code]).toEqual([409, "game_has_result"]);
  });

  it("refunds the stakes of a moved game", async () => {
    const setup = await createPredictedGame();

    await editGame(setup, setup.game, { localStartsAt: "2027-01-13T19:00" });

    expect(await setup.getCoins()).toBe(1000);
  });

  it("keeps the stakes when only the fee changes", async () => {
    const setup = await createPredictedGame();

    await getSuccessBody(editGame(setup, setup.game, { feeAmount: 900 }));

    expect(await setup.getCoins()).toBe(800);
  });
});

describe("cancelling a game", () => {
  it("notifies the players and the waitlist once, also when retried", async () => {
    const setup = await createFullGame({ waitlistCount: 1 });

    await cancelGame(setup, setup.game);
    await getSuccessBody(cancelGame(setup, setup.game));

    const titles = await listTitles(setup.players, "game_cancelled");
    expect(titles.map((list) => list.length)).toEqual([1, 1, 1, 0]);
  });

  it("frees its court and its players", async () => {
    const setup = await createFullGame();
    await cancelGame(setup, setup.game);

    const game = await createGame(setup, { lineup: setup.players.slice(0, 2) });

    expect(game.status).toBe("full");
  });

  it("refunds the stakes", async () => {
    const setup = await createPredictedGame();

    await cancelGame(setup, setup.game);

    expect(await setup.getCoins()).toBe(1000);
  });
});

describe("recording a played game", () => {
  it("makes it ready for a result", async () => {
    const setup = await createClub({ playerCount: 2 });

    const game = await createGame(setup, {
      localStartsAt: "2027-01-10T19:00",
      lineup: setup.players,
    });

    expect(game.allowedActions).toContain("enter_result");
  });
});
