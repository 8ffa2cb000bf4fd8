import type { Side } from "../../games/tables.ts";
import { getItem } from "./arrays.ts";
import { getWinners, hasScore, type Match } from "./matches.ts";
import { listActivePlayers } from "./rotation.ts";
import { calculateGroupStandings, calculatePointStandings } from "./standings.ts";

function findQualifier(matches: Match[], groupIndex: number, rankIndex: number): number[] | null {
  const groupMatches = matches.filter((match) => match.groupIndex === groupIndex);
  if (!groupMatches.every(hasScore)) {
    return null;
  }
  return [getItem(calculateGroupStandings(groupMatches), rankIndex).entrantIndex];
}

/** Ranks the players of a Mexicano round, once every earlier round is complete. */
function rankRoundPlayers(matches: Match[], playerCount: number, round: number): number[] | null {
  const earlierMatches = matches.filter((match) => match.round < round);
  if (!earlierMatches.every(hasScore)) {
    return null;
  }
  const activePlayers = listActivePlayers(playerCount, round);
  return calculatePointStandings(earlierMatches, playerCount)
    .map(({ entrantIndex }) => entrantIndex)
    .filter((entrantIndex) => activePlayers.includes(entrantIndex));
}

function resolveSide(
  matches: Match[],
  entrantCount: number,
  match: Match,
  side: Side,
): number[] | null {
  const source = match.sources[side];
  switch (source.kind) {
    case "entrants":
      return source.entrantIndexes;
    case "bye":
      return null;
    case "winner":
      return getWinners(getItem(matches, source.matchIndex));
    case "group":
      return findQualifier(matches, source.groupIndex, source.rankIndex);
    case "standings": {
      // A round that has points keeps its pairings, so that earlier points stay correctable.
      if (matches.some((other) => other.round === match.round && hasScore(other))) {
        return match.sides[side];
      }
      const ranking = rankRoundPlayers(matches, entrantCount, match.round);
      return ranking && source.rankIndexes.map((rankIndex) => getItem(ranking, rankIndex));
    }
  }
}

/** Returns the matches with the sides that their sources give under the current scores. */
export function resolveSides<T extends Match>(matches: T[], entrantCount: number): T[] {
  const resolvedMatches = [...matches];
  for (const [matchIndex, match] of matches.entries()) {
    const sides = {
      A: resolveSide(resolvedMatches, entrantCount, match, "A"),
      B: resolveSide(resolvedMatches, entrantCount, match, "B"),
    };
    resolvedMatches[matchIndex] = { ...match, sides };
  }
  return resolvedMatches;
}

/** Returns the champion's entrant index, or null while a deciding match has no score. */
export function findChampion(matches: Match[], entrantCount: number): number | null {
  const lastMatch = getItem(matches, matches.length - 1);
  if (lastMatch.stage === "knockout") {
    return getWinners(lastMatch)?.[0] ?? null;
  }
  if (!matches.every(hasScore)) {
    return null;
  }
  return getItem(calculatePointStandings(matches, entrantCount), 0).entrantIndex;
}
