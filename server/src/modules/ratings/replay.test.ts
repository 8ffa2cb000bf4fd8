import fc from "fast-check";
import { expect, it } from "vitest";
import { createClub, createGame, getSuccessBody } from "../../../test/factories.ts";
import { deleteResult, listRatings } from "../../../test/resultFactories.ts";
import { parseSets } from "../../../test/scores.ts";
import { createClient } from "../../../test/testServer.ts";

/** Lineups are indexes of six players. The second and third game start at the same time. */
const GAME_PLANS = [
  { day: 1, courtIndex: 0, lineup: [0, 1] },
  { day: 2, courtIndex: 0, lineup: [0, 2, 1, 3] },
  { day: 2, courtIndex: 1, lineup: [4, 5] },
  { day: 3, courtIndex: 0, lineup: [2, 4] },
  { day: 4, courtIndex: 0, lineup: [5, 0, 3, 4] },
  { day: 5, courtIndex: 0, lineup: [1, 0] },
];

const SCORES = [
  { outcome: "completed", sets: parseSets("6-3 6-4"), winnerSide: "A" },
  { outcome: "completed", sets: parseSets("3-6 4-6"), winnerSide: "B" },
  { outcome: "retired", sets: parseSets("6-1 2-2"), winnerSide: "B" },
  { outcome: "walkover", sets: [], winnerSide: "A" },
];

/** A null score voids the game's result. */
const operationArbitrary = fc.record({
  gameIndex: fc.nat(GAME_PLANS.length - 1),
  score: fc.constantFrom(...SCORES, null),
});

/** Implements the rating formula apart from the production code, as the oracle of the property. */
function calculateExpectedRatings(scores) {
  const ratings = Array(6).fill(null);
  const getAverage = (indexes) =>
    indexes.reduce((sum, index) => sum + (ratings[index] ?? 1500), 0) / indexes.length;
  for (const [gameIndex, { lineup }] of GAME_PLANS.entries()) {
    const score = scores[gameIndex];
    if (score && score.outcome !== "walkover") {
      const sides = [lineup.slice(0, lineup.length / 2), lineup.slice(lineup.length / 2)];
      const [winners, losers] = score.winnerSide === "A" ? sides : sides.toReversed();
      const delta = Math.round(32 / (1 + 10 ** ((getAverage(winners) - getAverage(losers)) / 400)));
      for (const index of lineup) {
        ratings[index] = (ratings[index] ?? 1500) + (winners.includes(index) ? delta : -delta);
      }
    }
  }
  return ratings;
}

function createPlannedGame(setup, { day, courtIndex, lineup }) {
  return createGame(setup, {
    localStartsAt: `2027-01-0${day}T19:00`,
    courtId: setup.club.courts[courtIndex].id,
    format: lineup.length === 4 ? "doubles" : "singles",
    lineup: lineup.map((index) => setup.players[index]),
  });
}

async function changeResult(manager, game, storedScore, score) {
  if (score) {
    const method = storedScore ? "put" : "post";
    await getSuccessBody(createClient(manager)[method](`/games/${game.id}/result`).send(score));
  } else if (storedScore) {
    await getSuccessBody(deleteResult(manager, game));
  }
}

it(
  "equals a replay from 1500 after any order of entries, corrections and voids",
  { timeout: 240_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 8, maxLength: 16 }),
      async (operations) => {
        const setup = await createClub({ playerCount: 6 });
        const games = await Promise.all(GAME_PLANS.map((plan) => createPlannedGame(setup, plan)));
        const scores = [];

        for (const { gameIndex, score } of operations) {
          await changeResult(setup.manager, games[gameIndex], scores[gameIndex], score);
          scores[gameIndex] = score;

          expect(await listRatings(setup)).toEqual(calculateExpectedRatings(scores));
        }
      },
    );

    await fc.assert(property, { numRuns: 12 });
  },
);
