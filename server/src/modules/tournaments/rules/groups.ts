import { createIndexes, getItem } from "./arrays.ts";
import { isSeedInTopHalf, planKnockout } from "./knockout.ts";
import { createEntrantSource, type MatchPlan, type Source } from "./matches.ts";

export const QUALIFIERS_PER_GROUP = 2;

/** Deals the entrants in serpentine order (A B C C B A), which balances a seeded draw. */
function assignGroups(entrantCount: number, groupCount: number): number[][] {
  const groups = createIndexes(groupCount).map((): number[] => []);
  for (const entrantIndex of createIndexes(entrantCount)) {
    const offset = entrantIndex % groupCount;
    const isReversed = Math.floor(entrantIndex / groupCount) % 2 === 1;
    getItem(groups, isReversed ? groupCount - 1 - offset : offset).push(entrantIndex);
  }
  return groups;
}

/** The circle method. In a group of odd size, the entrant paired with `null` rests. */
function planRoundRobin(entrantIndexes: number[], groupIndex: number): MatchPlan[] {
  const circle = entrantIndexes.length % 2 === 0 ? [...entrantIndexes] : [...entrantIndexes, null];
  const plans: MatchPlan[] = [];
  for (let round = 1; round < circle.length; round += 1) {
    for (const position of createIndexes(circle.length / 2)) {
      const first = getItem(circle, position);
      const second = getItem(circle, circle.length - 1 - position);
      if (first !== null && second !== null) {
        const sources = { A: createEntrantSource(first), B: createEntrantSource(second) };
        plans.push({ stage: "group", round, groupIndex, sources });
      }
    }
    circle.splice(1, 0, ...circle.splice(-1));
  }
  return plans;
}

/** The group winners are the top seeds; each runner-up is in the half opposite its group's winner. */
function listQualifierSeeds(groupCount: number): Source[] {
  const seedCount = groupCount * QUALIFIERS_PER_GROUP;
  const groupIndexes = createIndexes(groupCount);
  const groupsWonInTopHalf = groupIndexes.filter((seed) => isSeedInTopHalf(seed, seedCount));
  const groupsWonInBottomHalf = groupIndexes.filter((seed) => !isSeedInTopHalf(seed, seedCount));
  const runnerUpGroups = groupIndexes.flatMap((offset) =>
    isSeedInTopHalf(groupCount + offset, seedCount)
      ? groupsWonInBottomHalf.splice(0, 1)
      : groupsWonInTopHalf.splice(0, 1),
  );
  return [
    ...groupIndexes.map((groupIndex): Source => ({ kind: "group", groupIndex, rankIndex: 0 })),
    ...runnerUpGroups.map((groupIndex): Source => ({ kind: "group", groupIndex, rankIndex: 1 })),
  ];
}

export function planGroups(entrantCount: number, groupCount: number): MatchPlan[] {
  const groupPlans = assignGroups(entrantCount, groupCount)
    .flatMap(planRoundRobin)
    .sort((first, second) => first.round - second.round);
  return [...groupPlans, ...planKnockout(listQualifierSeeds(groupCount), groupPlans.length)];
}
