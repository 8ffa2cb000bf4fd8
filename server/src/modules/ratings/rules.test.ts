import { describe, expect, it } from "vitest";
import { calculateRatingDelta, replayResults } from "./rules.ts";

describe("calculateRatingDelta", () => {
  it.each([
    [1500, 1500, 16],
    [1900, 1500, 3],
    [1500, 1900, 29],
  ])("gives %i against %i a gain of %i", (winnerRating, loserRating, expectedDelta) => {
    expect(calculateRatingDelta([winnerRating], [loserRating])).toBe(expectedDelta);
  });

  it("rates a pair by its average", () => {
    expect(calculateRatingDelta([1700, 1300], [1500, 1500])).toBe(16);
  });
});

describe("replayResults", () => {
  const win = { gameId: "win", winnerIds: ["player"], loserIds: ["opponent"] };
  const loss = { gameId: "loss", winnerIds: ["opponent"], loserIds: ["player"] };

  it("continues a streak from the start state and restarts it when the outcome changes", () => {
    const startStates = new Map([["player", { rating: 1500, streak: 2 }]]);

    const changes = replayResults(startStates, [win, loss, loss, win]);

    const streaks = changes.filter(({ userId }) => userId === "player").map(({ streak }) => streak);
    expect(streaks).toEqual([3, -1, -2, 1]);
  });
});
