import { ApiError } from "../../../http/errors.ts";
import { resolveSides } from "./advancement.ts";
import { createIndexes } from "./arrays.ts";
import { planGroups } from "./groups.ts";
import { planKnockout } from "./knockout.ts";
import { createEntrantSource, isBye, type Match, type MatchPlan } from "./matches.ts";
import { planAmericano, planMexicano } from "./rotation.ts";
import type { Structure } from "./settings.ts";

/** Bounds the draw's transaction and the response. Only very large groups exceed it. */
const MAX_MATCH_COUNT = 512;

/** Orders by descending rating. Entrants with equal ratings are in random order. */
export function orderEntrants<Entrant>(
  entrants: Entrant[],
  getRandom: () => number,
  getRating: (entrant: Entrant) => number = () => 0,
): Entrant[] {
  return entrants
    .map((entrant) => ({ entrant, rating: getRating(entrant), randomKey: getRandom() }))
    .sort((first, second) => second.rating - first.rating || first.randomKey - second.randomKey)
    .map(({ entrant }) => entrant);
}

function planMatches({ type, entrants, groupCount, roundCount }: Structure): MatchPlan[] {
  switch (type) {
    case "knockout":
      return planKnockout(
        createIndexes(entrants.length).map((index) => createEntrantSource(index)),
      );
    case "groups":
      return planGroups(entrants.length, groupCount ?? 1);
    case "americano":
      return planAmericano(entrants.length, roundCount ?? 1);
    case "mexicano":
      return planMexicano(entrants.length, roundCount ?? 1);
  }
}

/** Creates every match, later rounds included, for entrants that are in draw order. */
export function createMatches(structure: Structure): Match[] {
  const plans = planMatches(structure);
  const matchCount = plans.filter((plan) => !isBye(plan)).length;
  if (matchCount > MAX_MATCH_COUNT) {
    const message = `groupCount ${structure.groupCount} gives ${matchCount} matches; the limit is ${MAX_MATCH_COUNT}`;
    const details = { field: "groupCount", limit: MAX_MATCH_COUNT };
    throw new ApiError(422, "too_many_matches", message, details);
  }
  const matches = plans.map((plan) => ({
    ...plan,
    sides: { A: null, B: null },
    result: null,
    points: null,
  }));
  return resolveSides<Match>(matches, structure.entrants.length);
}
