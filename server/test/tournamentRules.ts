import { resolveSides } from "../src/modules/tournaments/rules/advancement.ts";
import { createIndexes } from "../src/modules/tournaments/rules/arrays.ts";
import { createMatches } from "../src/modules/tournaments/rules/draw.ts";
import { isBye } from "../src/modules/tournaments/rules/matches.ts";
import { resolveStructure } from "../src/modules/tournaments/rules/settings.ts";
import { parseSets } from "./scores.ts";

export function buildEntrants(entrantCount) {
  return createIndexes(entrantCount).map((index) => [`user-${index}`]);
}

export function buildMatches(type, entrantCount, options = {}) {
  const entrants = buildEntrants(entrantCount);
  return createMatches(resolveStructure({ type, format: "singles", entrants, ...options }));
}

/** `score` is from the winner's side. */
export function buildGroupMatch(winner, loser, score) {
  return {
    stage: "group",
    round: 1,
    groupIndex: 0,
    sources: {
      A: { kind: "entrants", entrantIndexes: [winner] },
      B: { kind: "entrants", entrantIndexes: [loser] },
    },
    sides: { A: [winner], B: [loser] },
    result: { outcome: "completed", sets: parseSets(score), winnerSide: "A" },
    points: null,
  };
}

/** Scores every match. `isSideAWinner` takes the match index. */
export function playAllMatches(matches, entrantCount, isSideAWinner) {
  const scoredMatches = matches.map((match, index) => {
    const winnerSide = isSideAWinner(index) ? "A" : "B";
    const sets = parseSets(winnerSide === "A" ? `6-${index % 5}` : `${index % 5}-6`);
    return isBye(match) ? match : { ...match, result: { outcome: "completed", sets, winnerSide } };
  });
  return resolveSides(scoredMatches, entrantCount);
}
