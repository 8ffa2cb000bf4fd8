import { expect, it } from "vitest";
import { createClub, createGame, getSuccessBody } from "../../../test/factories.ts";
import {
  createPredictableGame,
  finishGame,
  NEXT_MONTH_START,
  placePrediction,
} from "../../../test/predictionFactories.ts";
import { clock, createClient } from "../../../test/testServer.ts";

function requestTable({ manager, club }, query = {}) {
  return createClient(manager).get(`/clubs/${club.id}/prediction-table`).query(query);
}

/** The first predictor wins 150 coins from the second. */
async function createSettledGame() {
  const setup = await createPredictableGame();
  await placePrediction(setup.predictors[0], setup.game, "A", 100);
  await placePrediction(setup.predictors[1], setup.game, "B", 150);
  await finishGame(setup, setup.game);
  return setup;
}

it("ranks by coins, and gives equal coins one rank", async () => {
  const { items } = await getSuccessBody(requestTable(await createSettledGame()));

  expect(items.map(({ rank, coins, winnings }) => [rank, coins, winnings])).toEqual([
    [1, 1150, 150],
    ...Array(4).fill([2, 1000, 0]),
    [6, 850, -150],
  ]);
});

it("shows a past month's coins as they were at its end", async () => {
  const setup = await createSettledGame();
  clock.setNow(NEXT_MONTH_START);
  const game = await createGame(setup, { localStartsAt: "2027-02-02T19:00" });
  await placePrediction(setup.predictors[0], game, "A", 500);

  const { items } = await getSuccessBody(requestTable(setup, { month: "2027-01" }));

  expect(items[0]).toMatchObject({ userId: setup.predictors[0].id, coins: 1150 });
});

it("starts each month's winnings at zero", async () => {
  const setup = await createSettledGame();
  clock.setNow(NEXT_MONTH_START);

  const { items } = await getSuccessBody(requestTable(setup));

  expect(items[0]).toMatchObject({ coins: 1150, winnings: 0 });
});

it("lists every member once across pages", async () => {
  const setup = await createClub({ playerCount: 32 });
  const firstPage = await getSuccessBody(requestTable(setup));

  const secondPage = await getSuccessBody(requestTable(setup, { cursor: firstPage.nextCursor }));

  const userIds = [...firstPage.items, ...secondPage.items].map(({ userId }) => userId);
  expect(userIds.sort()).toEqual([setup.manager, ...setup.players].map(({ id }) => id).sort());
});

it("refuses a future month", async () => {
  const response = await requestTable(await createClub(), { month: "2027-02" });

  expect(response.body.code).toBe("month_in_future");
});
