import type { SetScore } from "../src/modules/results/tables.ts";

/** Parses "6-4 3-6 [10-8]", where brackets mark a match tiebreak. */
export function parseSets(score: string): SetScore[] {
  return Array.from(score.matchAll(/(\[?)(\d+)-(\d+)/g), ([, bracket, a, b]) => ({
    a: Number(a),
    b: Number(b),
    ...(bracket ? { isMatchTiebreak: true } : {}),
  }));
}
