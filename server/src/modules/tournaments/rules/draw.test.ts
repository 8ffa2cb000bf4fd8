import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { buildMatches, playAllMatches } from "../../../../test/tournamentRules.ts";
import { groupByKey } from "../../../lib/collections.ts";
import { createIndexes } from "./arrays.ts";
import { orderEntrants } from "./draw.ts";
import { isBye, listEntrantIndexes } from "./matches.ts";

const ENTRANT_COUNTS = createIndexes(127).map((index) => index + 2);

const groupSettings = fc.integer({ min: 2, max: 128 }).chain((entrantCount) =>
  fc.record({
    entrantCount: fc.constant(entrantCount),
    groupCount: fc.integer({ min: Math.ceil(entrantCount / 8), max: Math.floor(entrantCount / 2) }),
  }),
);

function listBracketHalves(matches) {
  const firstRound = matches.filter(({ stage, round }) => stage === "knockout" && round === 1);
  const slots = firstRound.flatMap(({ sources }) => [sources.A, sources.B]);
  return [slots.slice(0, slots.length / 2), slots.slice(slots.length / 2)];
}

function countByes(slots) {
  return slots.filter(({ kind }) => kind === "bye").length;
}

function listGroups(matches) {
  const groupMatches = matches.filter(({ stage }) => stage === "group");
  return [...groupByKey(groupMatches, ({ groupIndex }) => groupIndex).values()];
}

function countEntrants(matches) {
  return new Set(matches.flatMap(listEntrantIndexes)).size;
}

describe("the draw order", () => {
  it("follows the random source", () => {
    const randomValues = [0.9, 0.1, 0.5];

    expect(orderEntrants(["a", "b", "c"], () => randomValues.shift())).toEqual(["b", "c", "a"]);
  });

  it("puts the highest rating first when seeded", () => {
    expect(orderEntrants([1480, 1600, 1520], Math.random, (rating) => rating)).toEqual([
      1600, 1520, 1480,
    ]);
  });
});

describe("a knockout", () => {
  it("gives 6 entrants 8 slots, 2 byes in opposite halves and 5 matches", () => {
    const matches = buildMatches("knockout", 6);

    expect(listBracketHalves(matches).flat()).toHaveLength(8);
    expect(listBracketHalves(matches).map(countByes)).toEqual([1, 1]);
    expect(matches.filter((match) => !isBye(match))).toHaveLength(5);
  });

  it("never pairs two byes", () => {
    const matches = ENTRANT_COUNTS.flatMap((count) => buildMatches("knockout", count));

    expect(matches.filter(({ sources }) => countByes([sources.A, sources.B]) === 2)).toEqual([]);
  });

  it("spreads the byes over the halves", () => {
    for (const count of ENTRANT_COUNTS) {
      const [topCount, bottomCount] = listBracketHalves(buildMatches("knockout", count)).map(
        countByes,
      );

      expect(Math.abs(topCount - bottomCount)).toBeLessThanOrEqual(1);
    }
  });

  it("gives the byes to the top seeds", () => {
    for (const count of ENTRANT_COUNTS) {
      const byeSeeds = buildMatches("knockout", count).filter(isBye).flatMap(listEntrantIndexes);

      expect(new Set(byeSeeds)).toEqual(new Set(createIndexes(byeSeeds.length)));
    }
  });

  it("puts seeds 1 and 2 in opposite halves", () => {
    for (const count of ENTRANT_COUNTS) {
      const [top, bottom] = listBracketHalves(buildMatches("knockout", count));

      expect(top).toContainEqual({ kind: "entrants", entrantIndexes: [0] });
      expect(bottom).toContainEqual({ kind: "entrants", entrantIndexes: [1] });
    }
  });

  it("eliminates every entrant but one exactly once", () => {
    for (const count of ENTRANT_COUNTS) {
      const matches = playAllMatches(buildMatches("knockout", count), count, () => true);
      const losers = matches.filter((match) => !isBye(match)).flatMap(({ sides }) => sides.B);

      expect([losers.length, new Set(losers).size]).toEqual([count - 1, count - 1]);
    }
  });
});

describe("groups", () => {
  it("differ in size by at most one", () => {
    fc.assert(
      fc.property(groupSettings, ({ entrantCount, groupCount }) => {
        const sizes = listGroups(buildMatches("groups", entrantCount, { groupCount })).map(
          countEntrants,
        );

        expect(sizes).toHaveLength(groupCount);
        expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
      }),
    );
  });

  it("have each pair of entrants meet once", () => {
    fc.assert(
      fc.property(groupSettings, ({ entrantCount, groupCount }) => {
        for (const matches of listGroups(buildMatches("groups", entrantCount, { groupCount }))) {
          const pairCount = (countEntrants(matches) * (countEntrants(matches) - 1)) / 2;
          const pairs = matches.map((match) => listEntrantIndexes(match).sort().join());

          expect([pairs.length, new Set(pairs).size]).toEqual([pairCount, pairCount]);
        }
      }),
    );
  });

  it("send one qualifier each to either half of the knockout", () => {
    fc.assert(
      fc.property(groupSettings, ({ entrantCount, groupCount }) => {
        for (const slots of listBracketHalves(
          buildMatches("groups", entrantCount, { groupCount }),
        )) {
          const groupIndexes = slots.flatMap(({ groupIndex }) => groupIndex ?? []);

          expect(groupIndexes.sort((a, b) => a - b)).toEqual(createIndexes(groupCount));
        }
      }),
    );
  });

  it("are refused when one would have a single entrant", () => {
    expect(() => buildMatches("groups", 5, { groupCount: 3 })).toThrow(/fewer than 2 of the 5/);
  });

  it("are refused when they give more than 512 matches", () => {
    expect(() => buildMatches("groups", 128, { groupCount: 2 })).toThrow(/the limit is 512/);
  });
});
