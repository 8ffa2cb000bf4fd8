import { expect, it } from "vitest";
import {
  createClub,
  createGame,
  getSuccessBody,
  listNotifications,
} from "../../../test/factories.ts";
import {
  correctScore,
  createPredictableGame,
  finishGame,
  NEXT_MONTH_START,
  placePrediction,
  SIDE_B_WIN,
} from "../../../test/predictionFactories.ts";
import { clock, context, createClient } from "../../../test/testServer.ts";
import { giveMonthlyAwards } from "./dueWork.ts";

function getAwards({ manager, club }) {
  return getSuccessBody(createClient(manager).get(`/clubs/${club.id}/awards`));
}

/** Returns `[value, ...names]` by category. */
async function getWinners(setup) {
  const { categories } = await getAwards(setup);
  return Object.fromEntries(
    categories.map(({ category, value, winners }) => [
      category,
      [value, ...winners.map(({ name }) => name)],
    ]),
  );
}

async function startNextMonth() {
  clock.setNow(NEXT_MONTH_START);
  await giveMonthlyAwards(context);
}

/** Player 1 beats Player 2, and Player 3 wins 150 coins from Player 4. */
async function createSettledGame() {
  const setup = await createPredictableGame();
  await placePrediction(setup.predictors[0], setup.game, "A", 100);
  await placePrediction(setup.predictors[1], setup.game, "B", 150);
  await finishGame(setup, setup.game);
  return setup;
}

it("gives the previous month's three awards on the 1st", async () => {
  const setup = await createSettledGame();

  await startNextMonth();

  expect(await getWinners(setup)).toEqual({
    most_wins: [1, "Player 1"],
    best_climb: [16, "Player 1"],
    top_predictor: [150, "Player 3"],
  });
});

it("shows the leaders of a month that has not ended", async () => {
  const awards = await getAwards(await createSettledGame());

  expect(awards).toMatchObject({
    isFinal: false,
    categories: [{ winners: [{ name: "Player 1" }] }, { value: 16 }, { value: 150 }],
  });
});

it("shares an award among tied players", async () => {
  const setup = await createClub({ playerCount: 4 });
  await finishGame(setup, await createGame(setup, { format: "doubles", lineup: setup.players }));

  await startNextMonth();

  expect((await getWinners(setup)).most_wins).toEqual([1, "Player 1", "Player 2"]);
});

it("gives no award without a positive value", async () => {
  const setup = await createPredictableGame();
  await placePrediction(setup.predictors[0], setup.game, "A", 100);
  await finishGame(setup, setup.game);

  await startNextMonth();

  expect((await getWinners(setup)).top_predictor).toEqual([null]);
});

it("counts a game in the month of the club's time zone", async () => {
  const setup = await createClub({ playerCount: 2 });
  const localStartsAt = "2027-02-01T00:30";
  await finishGame(setup, await createGame(setup, { lineup: setup.players, localStartsAt }));

  await giveMonthlyAwards(context);

  expect((await getWinners(setup)).most_wins).toEqual([null]);
});

it("moves the awards when a result of their month is corrected", async () => {
  const setup = await createSettledGame();
  await startNextMonth();

  await correctScore(setup, setup.game, SIDE_B_WIN);

  expect(await getWinners(setup)).toEqual({
    most_wins: [1, "Player 2"],
    best_climb: [16, "Player 2"],
    top_predictor: [100, "Player 4"],
  });
});

it("does not notify a winner again after a correction", async () => {
  const setup = await createSettledGame();
  await startNextMonth();

  await correctScore(setup, setup.game, "6-0 6-0");

  expect(await listNotifications(setup.predictors[0], "award")).toHaveLength(1);
});
