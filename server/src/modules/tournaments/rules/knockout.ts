import { splitIntoChunks } from "../../../lib/collections.ts";
import { createIndexes, getItem } from "./arrays.ts";
import type { MatchPlan, Source } from "./matches.ts";

/**
 * Lists the seed index of each slot, from the top of the bracket: 0 7 4 3 2 5 6 1 for 8 slots.
 * Each first-round pair has the same sum, so the seeds past the last entrant meet the top seeds.
 */
function listSlotSeeds(seedCount: number): number[] {
  let seeds = [0, 1];
  while (seeds.length < seedCount) {
    const lastSeed = seeds.length * 2 - 1;
    seeds = seeds.flatMap((seed, index) =>
      index % 2 === 0 ? [seed, lastSeed - seed] : [lastSeed - seed, seed],
    );
  }
  return seeds;
}

export function isSeedInTopHalf(seedIndex: number, seedCount: number): boolean {
  const slotSeeds = listSlotSeeds(seedCount);
  return slotSeeds.indexOf(seedIndex) < slotSeeds.length / 2;
}

/** `seeds` starts with the top seed. `firstMatchIndex` is the count of matches before the bracket. */
export function planKnockout(seeds: Source[], firstMatchIndex = 0): MatchPlan[] {
  const plans: MatchPlan[] = [];
  let sources = listSlotSeeds(seeds.length).map((seed): Source => seeds[seed] ?? { kind: "bye" });
  for (let round = 1; sources.length > 1; round += 1) {
    const roundStartIndex = firstMatchIndex + plans.length;
    const pairs = splitIntoChunks(sources, 2);
    for (const pair of pairs) {
      const pairSources = { A: getItem(pair, 0), B: getItem(pair, 1) };
      plans.push({ stage: "knockout", round, groupIndex: null, sources: pairSources });
    }
    sources = createIndexes(pairs.length).map((index) => ({
      kind: "winner",
      matchIndex: roundStartIndex + index,
    }));
  }
  return plans;
}
