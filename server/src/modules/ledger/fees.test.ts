import { addDays, addMinutes } from "date-fns";
import { describe, expect, it } from "vitest";
import { buildGameInput, createClub, createGame, getSuccessBody } from "../../../test/factories.ts";
import { getBalance, getHistory, postReversal } from "../../../test/ledgerFactories.ts";
import { clock, context, createClient } from "../../../test/testServer.ts";
import { chargeEndedGames } from "./dueWork.ts";

const GAME_END = new Date("2027-01-12T20:30:00+02:00");

/** The first two of three players are in the lineup, for 9.00 each. */
async function createFeeGame(overrides = {}) {
  const setup = await createClub({ playerCount: 3 });
  const lineup = setup.players.slice(0, 2);
  const game = await createGame(setup, { lineup, feeAmount: 900, ...overrides });
  return { ...setup, game };
}

function chargeGamesAt(now: Date) {
  clock.setNow(now);
  return chargeEndedGames(context);
}

async function createChargedGame() {
  const setup = await createFeeGame();
  await chargeGamesAt(GAME_END);
  return setup;
}

function getPlayerBalances(setup) {
  return Promise.all(setup.players.map((player) => getBalance(setup, player)));
}

function cancelGame({ manager, game }) {
  return getSuccessBody(createClient(manager).post(`/games/${game.id}/cancellation`));
}

function updateGame({ club, manager, game }, overrides) {
  const input = buildGameInput(club, { feeAmount: 900, ...overrides });
  return getSuccessBody(createClient(manager).put(`/games/${game.id}`).send(input));
}

describe("a game's fee", () => {
  it("is not charged before the game ends", async () => {
    const setup = await createFeeGame();

    await chargeGamesAt(addMinutes(GAME_END, -1));

    expect(await getPlayerBalances(setup)).toEqual([0, 0, 0]);
  });

  it("is charged once to each player in the lineup, however often the job runs", async () => {
    const setup = await createFeeGame();

    await Promise.all([chargeGamesAt(GAME_END), chargeGamesAt(GAME_END)]);
    await chargeGamesAt(addDays(GAME_END, 1));

    expect(await getPlayerBalances(setup)).toEqual([-900, -900, 0]);
  });

  it("is charged after three days of downtime", async () => {
    const setup = await createFeeGame();

    await chargeGamesAt(addDays(GAME_END, 3));

    expect(await getPlayerBalances(setup)).toEqual([-900, -900, 0]);
  });

  it("appears in the history as an automatic entry of its game", async () => {
    const setup = await createChargedGame();

    const { items } = await getHistory(setup, setup.players[0]);

    expect(items).toMatchObject([
      { game: { id: setup.game.id, startsAt: setup.game.startsAt }, createdByName: null },
    ]);
  });

  it("is not charged again after a manager reversed it", async () => {
    const setup = await createChargedGame();
    const { items } = await getHistory(setup, setup.players[0]);
    await postReversal(setup, items[0]);

    await chargeGamesAt(addMinutes(GAME_END, 1));

    expect(await getPlayerBalances(setup)).toEqual([0, -900, 0]);
  });

  it("is not charged for a cancelled game", async () => {
    const setup = await createFeeGame();
    await cancelGame(setup);

    await chargeGamesAt(GAME_END);

    expect(await getPlayerBalances(setup)).toEqual([0, 0, 0]);
  });

  it("is reversed when the game is cancelled afterward", async () => {
    const setup = await createChargedGame();

    await cancelGame(setup);

    expect(await getPlayerBalances(setup)).toEqual([0, 0, 0]);
  });

  it("is not refunded twice when a game with a reversed fee is cancelled", async () => {
    const setup = await createChargedGame();
    const { items } = await getHistory(setup, setup.players[0]);
    await postReversal(setup, items[0]);

    await cancelGame(setup);

    expect(await getPlayerBalances(setup)).toEqual([0, 0, 0]);
  });

  it("moves to the player who replaces another afterward", async () => {
    const setup = await createChargedGame();
    const signups = [
      { userId: setup.players[0].id, side: "A" },
      { userId: setup.players[2].id, side: "B" },
    ];

    await updateGame(setup, { signups });

    expect(await getPlayerBalances(setup)).toEqual([-900, 0, -900]);
  });

  it("follows a corrected amount", async () => {
    const setup = await createChargedGame();

    await updateGame(setup, { feeAmount: 1200 });

    expect(await getPlayerBalances(setup)).toEqual([-1200, -1200, 0]);
  });

  it("is reversed when the game is moved to the future", async () => {
    const setup = await createChargedGame();

    await updateGame(setup, { localStartsAt: "2027-01-14T19:00" });

    expect(await getPlayerBalances(setup)).toEqual([0, 0, 0]);
  });

  it("is charged at once for a game that is recorded after it was played", async () => {
    const setup = await createFeeGame({ localStartsAt: "2026-09-01T19:00" });

    expect(await getPlayerBalances(setup)).toEqual([-900, -900, 0]);
  });
});
