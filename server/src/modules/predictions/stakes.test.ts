import { describe, expect, it } from "vitest";
import { createGame } from "../../../test/factories.ts";
import {
  createPredictableGame,
  getCoins,
  getMyPredictions,
  placePrediction,
  postPrediction,
} from "../../../test/predictionFactories.ts";
import { clock, createClient } from "../../../test/testServer.ts";

describe("placing a prediction", () => {
  it("debits the stake at once", async () => {
    const { game, predictors } = await createPredictableGame();

    const odds = await placePrediction(predictors[0], game, "A", 200);

    expect(odds.viewerCoins).toBe(800);
  });

  it.each([
    [600, "stake_too_high", 500],
    [501, "stake_too_high", 500],
    [9, "stake_too_low", 10],
    [-50, "stake_too_low", 10],
  ])("refuses a stake of %i with %s", async (stake, code, limit) => {
    const { game, predictors } = await createPredictableGame();

    const response = await postPrediction(predictors[0], game, "A", stake);

    expect(response.body).toMatchObject({ code, details: { field: "stake", limit } });
  });

  it("refuses a player of the game", async () => {
    const { game, lineup } = await createPredictableGame();

    const response = await postPrediction(lineup[0], game, "A", 100);

    expect(response.body.code).toBe("prediction_own_game");
  });

  it("closes at the start", async () => {
    const { game, predictors } = await createPredictableGame();
    clock.setNow(new Date(game.startsAt));

    const response = await postPrediction(predictors[0], game, "A", 100);

    expect(response.body.code).toBe("predictions_closed");
  });

  it("refuses a second prediction on the game", async () => {
    const { game, predictors } = await createPredictableGame();
    await placePrediction(predictors[0], game, "A", 100);

    const response = await postPrediction(predictors[0], game, "B", 100);

    expect(response.body.code).toBe("prediction_exists");
  });

  it("debits a retried request once", async () => {
    const { game, predictors } = await createPredictableGame();
    await placePrediction(predictors[0], game, "A", 100);

    const odds = await placePrediction(predictors[0], game, "A", 100);

    expect(odds.viewerCoins).toBe(900);
  });

  it("does not let parallel stakes overspend", async () => {
    const setup = await createPredictableGame();
    const [predictor] = setup.predictors;
    const games = await Promise.all(
      [13, 14, 15, 16, 17, 18].map((day) =>
        createGame(setup, { localStartsAt: `2027-01-${day}T19:00` }),
      ),
    );

    const responses = await Promise.all(
      games.map((game) => postPrediction(predictor, game, "A", 400)),
    );

    expect(responses.filter(({ body }) => body.code === "not_enough_coins")).toHaveLength(4);
    expect(await getCoins(predictor, setup.club)).toBe(200);
  });
});

describe("odds", () => {
  it("shows each side's pool and multiplier on the game", async () => {
    const { game, predictors, manager } = await createPredictableGame();
    await placePrediction(predictors[0], game, "A", 300);
    await placePrediction(predictors[1], game, "B", 100);

    const response = await createClient(manager).get(`/games/${game.id}`);

    expect(response.body.odds.sides).toEqual({
      A: { pool: 300, multiplier: 400 / 300 },
      B: { pool: 100, multiplier: 4 },
    });
  });

  it("counts the previewed stake in its own payout", async () => {
    const { game, predictors } = await createPredictableGame();
    await placePrediction(predictors[0], game, "A", 100);
    await placePrediction(predictors[1], game, "B", 300);

    const response = await createClient(predictors[2])
      .get(`/games/${game.id}/payout-preview`)
      .query({ side: "A", stake: 200 });

    expect(response.body).toEqual({ payout: 400, coinsAfterStake: 800 });
  });

  it("lists an open prediction with its players and current payout", async () => {
    const { club, game, predictors } = await createPredictableGame();
    await placePrediction(predictors[0], game, "B", 100);
    await placePrediction(predictors[1], game, "A", 50);

    const { items } = await getMyPredictions(predictors[0], club);

    expect(items).toMatchObject([
      { status: "open", payout: 150, signups: [{ name: "Player 1" }, { name: "Player 2" }] },
    ]);
  });
});
