import { addDays, addMinutes } from "date-fns";
import { describe, expect, it } from "vitest";
import {
  buildGameInput,
  createGame,
  getSuccessBody,
  listNotifications,
} from "../../../test/factories.ts";
import {
  correctScore,
  createPredictableGame,
  finishGame,
  getCoins,
  placePrediction,
  SIDE_B_WIN,
} from "../../../test/predictionFactories.ts";
import { clock, context, createClient } from "../../../test/testServer.ts";
import { refundOverduePredictions } from "./dueWork.ts";
import { settlePredictions } from "./service.ts";

const REFUNDED_COINS = [1000, 1000, 1000];

/** Stakes of 100 and 200 on side A, and 100 on side B. */
async function createStakedGame() {
  const setup = await createPredictableGame();
  await placePrediction(setup.predictors[0], setup.game, "A", 100);
  await placePrediction(setup.predictors[1], setup.game, "A", 200);
  await placePrediction(setup.predictors[2], setup.game, "B", 100);
  return { ...setup, managerClient: createClient(setup.manager) };
}

function listCoins({ predictors, club }) {
  return Promise.all(predictors.map((predictor) => getCoins(predictor, club)));
}

function enterWalkover({ managerClient, game }) {
  clock.setNow(new Date(game.endsAt));
  const request = managerClient.post(`/games/${game.id}/result`);
  return getSuccessBody(request.send({ outcome: "walkover", winnerSide: "A" }));
}

describe("settlement", () => {
  it("pays the pool to the winning side", async () => {
    const setup = await createStakedGame();

    await finishGame(setup, setup.game);

    expect(await listCoins(setup)).toEqual([1033, 1067, 900]);
  });

  it("notifies a winner of the payout", async () => {
    const setup = await createStakedGame();

    await finishGame(setup, setup.game);

    expect(await listNotifications(setup.predictors[1], "prediction")).toMatchObject([
      { title: "You called it: 267 coins" },
    ]);
  });

  it("pays nothing more when it runs again", async () => {
    const setup = await createStakedGame();
    await finishGame(setup, setup.game);

    await settlePredictions(context, setup.game.id);

    expect(await listCoins(setup)).toEqual([1033, 1067, 900]);
  });

  it("settles again after a correction", async () => {
    const setup = await createStakedGame();
    await finishGame(setup, setup.game);

    await correctScore(setup, setup.game, SIDE_B_WIN);

    expect(await listCoins(setup)).toEqual([900, 800, 1300]);
  });

  it("pays out when a walkover is corrected to a score", async () => {
    const setup = await createStakedGame();
    await enterWalkover(setup);

    await correctScore(setup, setup.game, SIDE_B_WIN);

    expect(await listCoins(setup)).toEqual([900, 800, 1300]);
  });
});

describe("refunds", () => {
  it("returns the stakes of a walkover", async () => {
    const setup = await createStakedGame();

    await enterWalkover(setup);

    expect(await listCoins(setup)).toEqual(REFUNDED_COINS);
  });

  it("returns the stakes when nobody backed the winner", async () => {
    const setup = await createPredictableGame();
    await placePrediction(setup.predictors[0], setup.game, "B", 100);

    await finishGame(setup, setup.game);

    expect(await listCoins(setup)).toEqual(REFUNDED_COINS);
  });

  it("returns the stakes of a voided result", async () => {
    const setup = await createStakedGame();
    await finishGame(setup, setup.game);

    await setup.managerClient.delete(`/games/${setup.game.id}/result`);

    expect(await listCoins(setup)).toEqual(REFUNDED_COINS);
  });

  it("returns the stakes of a cancelled game", async () => {
    const setup = await createStakedGame();

    await setup.managerClient.post(`/games/${setup.game.id}/cancellation`);

    expect(await listCoins(setup)).toEqual(REFUNDED_COINS);
  });

  it("returns the stakes of a moved game", async () => {
    const setup = await createStakedGame();
    const input = buildGameInput(setup.club, { localStartsAt: "2027-01-13T19:00" });

    await setup.managerClient.put(`/games/${setup.game.id}`).send(input);

    expect(await listCoins(setup)).toEqual(REFUNDED_COINS);
  });

  it("returns the stakes when a signed player withdraws", async () => {
    const setup = await createStakedGame();

    await createClient(setup.lineup[0]).delete(`/games/${setup.game.id}/signups/me`);

    expect(await listCoins(setup)).toEqual(REFUNDED_COINS);
  });

  it("takes a new prediction after a refund", async () => {
    const setup = await createStakedGame();
    await createClient(setup.lineup[0]).delete(`/games/${setup.game.id}/signups/me`);

    const odds = await placePrediction(setup.predictors[0], setup.game, "B", 50);

    expect(odds).toMatchObject({ totalPool: 50, viewerPrediction: { status: "open" } });
  });

  it("returns only the stake of a predictor who signs up", async () => {
    const setup = await createPredictableGame();
    const game = await createGame(setup, { localStartsAt: "2027-01-13T19:00" });
    await placePrediction(setup.predictors[0], game, "A", 100);
    await placePrediction(setup.predictors[1], game, "A", 100);

    await createClient(setup.predictors[0]).post(`/games/${game.id}/signups`);

    expect(await listCoins(setup)).toEqual([1000, 900, 1000]);
  });

  it("takes a removed member's stake out of the pool", async () => {
    const { club, game, predictors, managerClient } = await createStakedGame();

    await managerClient.delete(`/clubs/${club.id}/members/${predictors[1].id}`);

    const response = await managerClient.get(`/games/${game.id}`);
    expect(response.body.odds.totalPool).toBe(200);
  });

  it("takes a deleted account's stake out of the pool", async () => {
    const { game, predictors, managerClient } = await createStakedGame();

    await getSuccessBody(createClient(predictors[1]).post("/me/deletion").send({}));

    const response = await managerClient.get(`/games/${game.id}`);
    expect(response.body.odds.totalPool).toBe(200);
  });

  it("returns the stakes 7 days after a game without a result", async () => {
    const setup = await createStakedGame();
    clock.setNow(addDays(setup.game.endsAt, 7));

    await refundOverduePredictions(context);

    expect(await listCoins(setup)).toEqual(REFUNDED_COINS);
  });

  it("keeps the stakes until those 7 days have passed", async () => {
    const setup = await createStakedGame();
    clock.setNow(addMinutes(addDays(setup.game.endsAt, 7), -1));

    await refundOverduePredictions(context);

    expect(await listCoins(setup)).toEqual([900, 800, 900]);
  });
});
