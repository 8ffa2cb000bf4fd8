import { describe, expect, it } from "vitest";
import { buildMatches } from "../../../../test/tournamentRules.ts";
import { groupByKey } from "../../../lib/collections.ts";
import { resolveSides } from "./advancement.ts";
import { createIndexes } from "./arrays.ts";
import { listEntrantIndexes } from "./matches.ts";
import { calculatePointStandings } from "./standings.ts";

const PLAYER_COUNTS = createIndexes(29).map((index) => index + 4);
const FULL_COUNTS = PLAYER_COUNTS.filter((count) => count % 4 === 0);

function countMeetings(pairs) {
  return [...groupByKey(pairs, (pair) => [...pair].sort().join()).values()].map(
    ({ length }) => length,
  );
}

function fillPairCounts(playerCount, meetingCount) {
  return Array((playerCount * (playerCount - 1)) / 2).fill(meetingCount);
}

function countSitOuts(matches, playerCount, roundCount) {
  const appearances = matches.flatMap(listEntrantIndexes);
  return createIndexes(playerCount).map(
    (player) => roundCount - appearances.filter((index) => index === player).length,
  );
}

function addPoints(matches, pointsOfSideA) {
  return matches.map((match, index) => {
    const A = pointsOfSideA[index];
    return A === undefined ? match : { ...match, points: { A, B: 24 - A } };
  });
}

describe("an Americano", () => {
  it.each(FULL_COUNTS)("has each of %i players partner every other once", (count) => {
    const pairs = buildMatches("americano", count).flatMap(({ sides }) => [sides.A, sides.B]);

    expect(countMeetings(pairs)).toEqual(fillPairCounts(count, 1));
  });

  it.each(FULL_COUNTS)("has each of %i players oppose every other twice", (count) => {
    const pairs = buildMatches("americano", count).flatMap(({ sides }) =>
      sides.A.flatMap((first) => sides.B.map((second) => [first, second])),
    );

    expect(countMeetings(pairs)).toEqual(fillPairCounts(count, 2));
  });

  it("has each of 5 players sit out twice in 10 rounds", () => {
    const matches = buildMatches("americano", 5, { roundCount: 10 });

    expect(countSitOuts(matches, 5, 10)).toEqual([2, 2, 2, 2, 2]);
  });

  it.each(PLAYER_COUNTS)("keeps the sit-out counts of %i players within one", (count) => {
    const sitOutCounts = countSitOuts(
      buildMatches("americano", count, { roundCount: 7 }),
      count,
      7,
    );

    expect(Math.max(...sitOutCounts) - Math.min(...sitOutCounts)).toBeLessThanOrEqual(1);
  });

  it("repeats no partner in 5 rounds of 10 players", () => {
    const pairs = buildMatches("americano", 10, { roundCount: 5 }).flatMap(({ sides }) => [
      sides.A,
      sides.B,
    ]);

    expect(Math.max(...countMeetings(pairs))).toBe(1);
  });

  it("gives each player the points of their side", () => {
    const matches = addPoints(buildMatches("americano", 4), [15]);

    expect(calculatePointStandings(matches, 4).map(({ points }) => points)).toEqual([15, 15, 9, 9]);
  });

  it("ranks by points per match when players sit out", () => {
    const matches = addPoints(buildMatches("americano", 5), [12, 12]);

    const standings = calculatePointStandings(matches, 5);

    expect(standings.map(({ entrantIndex }) => entrantIndex)).toEqual([0, 1, 2, 3, 4]);
    expect(standings.map(({ pointsPerMatch }) => pointsPerMatch)).toEqual([12, 12, 12, 12, 12]);
  });
});

describe("a Mexicano", () => {
  it("groups the standings in fours, 1 and 4 against 2 and 3", () => {
    const matches = resolveSides(addPoints(buildMatches("mexicano", 8), [20, 10]), 8);

    // After round 1: players 0 and 3 have 20 points, 5 and 6 have 14, 4 and 7 have 10, 1 and 2 have 4.
    expect(matches.slice(2, 4).map(({ sides }) => sides)).toEqual([
      { A: [0, 6], B: [3, 5] },
      { A: [4, 2], B: [7, 1] },
    ]);
  });

  it("leaves a round unpaired until the previous one is complete", () => {
    const matches = resolveSides(addPoints(buildMatches("mexicano", 8), [20]), 8);

    expect(matches[2].sides).toEqual({ A: null, B: null });
  });

  it("keeps the pairings of a round that has points", () => {
    const pairedMatches = resolveSides(addPoints(buildMatches("mexicano", 8), [20, 10]), 8);

    const correctedMatches = resolveSides(addPoints(pairedMatches, [4, 10, 12]), 8);

    expect(correctedMatches[3].sides).toEqual(pairedMatches[3].sides);
  });
});
