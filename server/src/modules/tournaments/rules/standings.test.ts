import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { buildGroupMatch, buildMatches, playAllMatches } from "../../../../test/tournamentRules.ts";
import { calculateGroupStandings } from "./standings.ts";

const [A, B, C, D] = [0, 1, 2, 3];

function getOrder(results) {
  const matches = results.map((result) => buildGroupMatch(...result));
  return calculateGroupStandings(matches).map(({ entrantIndex }) => entrantIndex);
}

describe("group standings", () => {
  it("order by wins", () => {
    expect(
      getOrder([
        [C, A, "7-6"],
        [C, B, "7-6"],
        [B, A, "6-0 6-0"],
      ]),
    ).toEqual([C, B, A]);
  });

  it("order two tied entrants by their match, whatever their sets", () => {
    const results = [
      [B, A, "7-6 0-6 7-6"],
      [A, C, "6-0 6-0"],
      [A, D, "6-0 6-0"],
      [B, C, "7-6 0-6 7-6"],
      [D, B, "6-0 6-0"],
      [C, D, "7-6 0-6 7-6"],
    ];

    expect(getOrder(results)).toEqual([B, A, C, D]);
  });

  it("order three tied entrants by share of sets", () => {
    const results = [
      [A, B, "6-4 6-4"],
      [B, C, "6-0 4-6 6-0"],
      [C, A, "6-4 4-6 6-4"],
    ];

    expect(getOrder(results)).toEqual([A, C, B]);
  });

  it("order by share of games when the sets are level", () => {
    expect(
      getOrder([
        [A, B, "6-4"],
        [B, C, "6-0"],
        [C, A, "6-3"],
      ]),
    ).toEqual([B, A, C]);
  });

  it("return to head to head when a step leaves two tied", () => {
    // A and B both have 3 of 5 sets. A has the larger share of games, and B won their match.
    const results = [
      [B, A, "7-6 7-6"],
      [A, C, "6-0 6-0 6-0"],
      [C, B, "6-0 6-7 6-0"],
    ];

    expect(getOrder(results)).toEqual([B, A, C]);
  });

  it("fall back to the draw order", () => {
    expect(
      getOrder([
        [B, A, "6-3"],
        [C, B, "6-3"],
        [A, C, "6-3"],
      ]),
    ).toEqual([A, B, C]);
  });

  it("count a match tiebreak as one set and one game", () => {
    const [winner] = calculateGroupStandings([buildGroupMatch(A, B, "6-4 3-6 [10-8]")]);

    expect(winner).toMatchObject({ setsWon: 2, setsLost: 1, gamesWon: 10, gamesLost: 10 });
  });

  it("do not depend on the order of the matches", () => {
    const shuffledGroup = fc
      .tuple(fc.integer({ min: 2, max: 10 }), fc.func(fc.boolean()))
      .map(([count, isSideAWinner]) =>
        playAllMatches(buildMatches("groups", count, { groupCount: 1 }), count, isSideAWinner),
      )
      .map((matches) => matches.filter(({ stage }) => stage === "group"))
      .chain((matches) =>
        fc.tuple(fc.constant(matches), fc.shuffledSubarray(matches, { minLength: matches.length })),
      );

    fc.assert(
      fc.property(shuffledGroup, ([matches, shuffledMatches]) => {
        expect(calculateGroupStandings(shuffledMatches)).toEqual(calculateGroupStandings(matches));
      }),
    );
  });
});
