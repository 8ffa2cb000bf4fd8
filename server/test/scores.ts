/** Parses "6-4 3-6 [10-8]", where brackets mark a match tiebreak. */
export function parseSets(score) {
  return score.split(" ").map((set) => {
    const [a, b] = set.match(/\d+/g).map(Number);
    return set.startsWith("[") ? { a, b, isMatchTiebreak: true } : { a, b };
  });
}
