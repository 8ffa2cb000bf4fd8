import { calculateSum, groupByKey } from "../../../lib/collections.ts";
import { getOppositeSide } from "../../games/rules.ts";
import { SIDES, type Side } from "../../games/tables.ts";
import type { SetScore } from "../../results/tables.ts";
import { createIndexes } from "./arrays.ts";
import { getWinners, getWinnerSide, hasScore, listEntrantIndexes, type Match } from "./matches.ts";
import { PLAYERS_PER_MATCH } from "./rotation.ts";

type Tally = { entrantIndex: number; playedCount: number; winCount: number; lossCount: number };

export type GroupStanding = Tally & {
  setsWon: number;
  setsLost: number;
  gamesWon: number;
  gamesLost: number;
};

export type PointStanding = Tally & { points: number; pointsPerMatch: number };

/** A scored match, seen from one entrant's side. */
type Appearance = { match: Match; side: Side };

function listAppearances(matches: Match[], entrantIndex: number): Appearance[] {
  return matches.filter(hasScore).flatMap((match) => {
    const side = SIDES.find((side) => match.sides[side]?.includes(entrantIndex));
    return side ? { match, side } : [];
  });
}

function createTally(entrantIndex: number, appearances: Appearance[]): Tally {
  const isWin = ({ match, side }: Appearance): boolean => getWinnerSide(match) === side;
  const isLoss = ({ match, side }: Appearance): boolean =>
    getWinnerSide(match) === getOppositeSide(side);
  return {
    entrantIndex,
    playedCount: appearances.length,
    winCount: appearances.filter(isWin).length,
    lossCount: appearances.filter(isLoss).length,
  };
}

/** A match tiebreak counts as one game for its winner. */
function countGames(
  { a, b, isMatchTiebreak }: SetScore,
  side: Side,
): { won: number; lost: number } {
  const [won, lost] = side === "A" ? [a, b] : [b, a];
  return isMatchTiebreak ? { won: Number(won > lost), lost: Number(lost > won) } : { won, lost };
}

function createGroupStanding(matches: Match[], entrantIndex: number): GroupStanding {
  const appearances = listAppearances(matches, entrantIndex);
  const sets = appearances.flatMap(
    ({ match, side }) => match.result?.sets.map((set) => countGames(set, side)) ?? [],
  );
  return {
    ...createTally(entrantIndex, appearances),
    setsWon: sets.filter(({ won, lost }) => won > lost).length,
    setsLost: sets.filter(({ won, lost }) => lost > won).length,
    gamesWon: calculateSum(sets.map(({ won }) => won)),
    gamesLost: calculateSum(sets.map(({ lost }) => lost)),
  };
}

function calculateShare(won: number, lost: number): number {
  return won === 0 ? 0 : won / (won + lost);
}

type Criterion = (standing: GroupStanding) => number;

/** In order of precedence; a higher value ranks first. */
const GROUP_CRITERIA: Criterion[] = [
  ({ winCount }) => winCount,
  ({ setsWon, setsLost }) => calculateShare(setsWon, setsLost),
  ({ gamesWon, gamesLost }) => calculateShare(gamesWon, gamesLost),
  ({ entrantIndex }) => -entrantIndex,
];

function sortByHeadToHead(pair: GroupStanding[], matches: Match[]): GroupStanding[] | undefined {
  const meeting = matches.find((match) =>
    pair.every(({ entrantIndex }) => listEntrantIndexes(match).includes(entrantIndex)),
  );
  const winners = meeting && getWinners(meeting);
  if (!winners) {
    return undefined;
  }
  const isWinner = ({ entrantIndex }: GroupStanding): boolean => winners.includes(entrantIndex);
  return [...pair.filter(isWinner), ...pair.filter((standing) => !isWinner(standing))];
}

/** Whenever a criterion leaves exactly two tied, their own match decides, if it was played. */
function sortByCriteria(
  standings: GroupStanding[],
  matches: Match[],
  [criterion, ...laterCriteria]: Criterion[],
): GroupStanding[] {
  if (!criterion) {
    return standings;
  }
  return [...groupByKey(standings, criterion)]
    .sort(([firstValue], [secondValue]) => secondValue - firstValue)
    .flatMap(([, tied]) => {
      const headToHeadOrder = tied.length === 2 ? sortByHeadToHead(tied, matches) : undefined;
      return headToHeadOrder ?? sortByCriteria(tied, matches, laterCriteria);
    });
}

/** `matches` are all the matches of one group, in any order. */
export function calculateGroupStandings(matches: Match[]): GroupStanding[] {
  const entrantIndexes = [...new Set(matches.flatMap(listEntrantIndexes))];
  const standings = entrantIndexes.map((index) => createGroupStanding(matches, index));
  return sortByCriteria(standings, matches, GROUP_CRITERIA);
}

/** With sit-outs, players have unequal match counts, so totals are not comparable. */
export function isRankedByAverage(playerCount: number): boolean {
  return playerCount % PLAYERS_PER_MATCH !== 0;
}

function createPointStanding(matches: Match[], entrantIndex: number): PointStanding {
  const appearances = listAppearances(matches, entrantIndex);
  const points = calculateSum(appearances.map(({ match, side }) => match.points?.[side] ?? 0));
  const pointsPerMatch = points === 0 ? 0 : points / appearances.length;
  return { ...createTally(entrantIndex, appearances), points, pointsPerMatch };
}

/** Orders by points, then wins, then draw order. */
export function calculatePointStandings(matches: Match[], playerCount: number): PointStanding[] {
  const key = isRankedByAverage(playerCount) ? "pointsPerMatch" : "points";
  return createIndexes(playerCount)
    .map((entrantIndex) => createPointStanding(matches, entrantIndex))
    .sort((first, second) => second[key] - first[key] || second.winCount - first.winCount);
}
