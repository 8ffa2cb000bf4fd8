import fc from "fast-check";
import { expect, it } from "vitest";
import { createClub, createGame, postResult } from "../../../test/factories.ts";
import {
  getMyPredictions,
  postPrediction,
  SIDE_A_WIN,
  SIDE_B_WIN,
} from "../../../test/predictionFactories.ts";
import { parseSets } from "../../../test/scores.ts";
import { clock, createClient, START_TIME } from "../../../test/testServer.ts";

const GAME_DAYS = [12, 13, 14];
const PREDICTOR_COUNT = 3;
const GRANTED_COINS = PREDICTOR_COUNT * 1000;

const gameIndex = fc.nat(GAME_DAYS.length - 1);
const score = fc.constantFrom(SIDE_A_WIN, SIDE_B_WIN);
const stakeStep = fc.record({
  type: fc.constant("stake"),
  gameIndex,
  predictorIndex: fc.nat(PREDICTOR_COUNT - 1),
  side: fc.constantFrom("A", "B"),
  stake: fc.integer({ min: 10, max: 500 }),
});
const gameStep = fc.record({
  type: fc.constantFrom("finish", "correct", "walkover", "void", "cancel"),
  gameIndex,
  score,
});
const finishStep = fc.record({ type: fc.constant("finish"), gameIndex, score });

/** Stakes and results come first, so that most later steps have coins to move. */
const stepsArbitrary = fc
  .tuple(
    fc.array(stakeStep, { minLength: 6, maxLength: 9 }),
    fc.array(finishStep, { minLength: 1, maxLength: 3 }),
    fc.array(fc.oneof(gameStep, gameStep, gameStep, stakeStep), { minLength: 8, maxLength: 14 }),
  )
  .map((phases) => phases.flat());

/** The server may refuse a step, such as a stake on a finished game. */
function runStep({ manager, games, predictors }, step) {
  const game = games[step.gameIndex];
  const client = createClient(manager);
  const resultPath = `/games/${game.id}/result`;
  const requests = {
    stake: () => postPrediction(predictors[step.predictorIndex], game, step.side, step.stake),
    finish() {
      clock.setNow(new Date(Math.max(clock.getNow(), Date.parse(game.endsAt))));
      return postResult(manager, game, step.score);
    },
    correct: () => client.put(resultPath).send({ sets: parseSets(step.score) }),
    walkover: () => client.put(resultPath).send({ outcome: "walkover", winnerSide: "A" }),
    void: () => client.delete(resultPath),
    cancel: () => client.post(`/games/${game.id}/cancellation`),
  };
  return requests[step.type]();
}

async function createScenario() {
  clock.setNow(START_TIME);
  const setup = await createClub({ playerCount: 2 + PREDICTOR_COUNT });
  const lineup = setup.players.slice(0, 2);
  const games = await Promise.all(
    GAME_DAYS.map((day) => createGame(setup, { lineup, localStartsAt: `2027-01-${day}T19:00` })),
  );
  return { ...setup, games, predictors: setup.players.slice(2) };
}

async function sumCoinsAndOpenStakes({ club, predictors }) {
  const summaries = await Promise.all(predictors.map((user) => getMyPredictions(user, club)));
  return summaries.reduce((sum, { coins, openStake }) => sum + coins + openStake, 0);
}

it("keeps coins plus open stakes equal to the coins granted", { timeout: 180_000 }, async () => {
  const acceptedStepTypes = new Set();
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const scenario = await createScenario();
    for (const step of steps) {
      const response = await runStep(scenario, step);

      expect(response.status).toBeLessThan(500);
      expect(await sumCoinsAndOpenStakes(scenario)).toBe(GRANTED_COINS);
      if (response.ok) {
        acceptedStepTypes.add(step.type);
      }
    }
  });

  await fc.assert(property, { seed: 7, numRuns: 15 });

  expect(acceptedStepTypes).toEqual(
    new Set(["stake", "finish", "correct", "walkover", "void", "cancel"]),
  );
});
