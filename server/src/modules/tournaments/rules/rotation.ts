import { calculateSum, splitIntoChunks } from "../../../lib/collections.ts";
import { createIndexes, getItem } from "./arrays.ts";
import { createEntrantSource, type MatchPlan, type Source } from "./matches.ts";

export const PLAYERS_PER_MATCH = 4;
const PARTNER_REPEAT_WEIGHT = 10;

/** The players of one round, four to a match: the first two play against the last two. */
type RoundOrder = number[];

/**
 * The first round of a Z-cyclic whist tournament, by player count. Adding 1 to every player but the
 * highest, modulo the count minus 1, gives the next round; over a full rotation each player partners
 * every other once and opposes every other twice.
 */
const WHIST_FIRST_ROUNDS: Record<number, RoundOrder> = {
  4: [0, 1, 2, 3],
  8: [7, 1, 0, 5, 3, 4, 2, 6],
  12: [2, 9, 5, 3, 4, 10, 11, 1, 8, 0, 6, 7],
  16: [15, 9, 13, 11, 6, 12, 7, 4, 5, 1, 2, 10, 3, 8, 0, 14],
  20: [8, 19, 4, 18, 9, 10, 7, 15, 12, 0, 17, 11, 6, 2, 14, 5, 16, 13, 1, 3],
  24: [20, 5, 10, 22, 18, 9, 14, 21, 11, 8, 17, 7, 15, 13, 6, 0, 2, 3, 23, 4, 12, 16, 1, 19],
  28: [
    25, 7, 16, 14, 6, 9, 5, 1, 8, 23, 11, 22, 18, 19, 4, 24, 10, 2, 21, 0, 20, 3, 13, 26, 15, 27,
    12, 17,
  ],
  32: [
    8, 5, 2, 23, 0, 18, 27, 19, 6, 28, 11, 13, 15, 26, 24, 7, 16, 20, 30, 14, 10, 29, 9, 3, 1, 25,
    22, 21, 4, 31, 17, 12,
  ],
};

/** Players sit out in turn, so their sit-out counts differ by at most one after any round. */
export function listActivePlayers(playerCount: number, round: number): number[] {
  const sitOutCount = playerCount % PLAYERS_PER_MATCH;
  const sitOuts = createIndexes(sitOutCount).map(
    (offset) => playerCount - 1 - (((round - 1) * sitOutCount + offset) % playerCount),
  );
  return createIndexes(playerCount).filter((player) => !sitOuts.includes(player));
}

function rotateWhistRound(firstRound: RoundOrder, roundIndex: number): RoundOrder {
  const fixedPlayer = firstRound.length - 1;
  return firstRound.map((player) =>
    player === fixedPlayer ? player : (player + roundIndex) % fixedPlayer,
  );
}

/** Lists a key and a weight for the two partnerships and four oppositions of one match. */
function listEncounters(players: number[]): { key: string; weight: number }[] {
  return players.flatMap((first, firstPosition) =>
    players.slice(0, firstPosition).map((second, secondPosition) => {
      const isPartner = Math.floor(firstPosition / 2) === Math.floor(secondPosition / 2);
      return {
        key: `${Math.min(first, second)}:${Math.max(first, second)}:${isPartner}`,
        weight: isPartner ? PARTNER_REPEAT_WEIGHT : 1,
      };
    }),
  );
}

/** Swaps pairs of players for as long as a swap lowers the cost of their matches. */
function reduceRepeats(players: RoundOrder, costs: Map<string, number>): RoundOrder {
  const getMatchCost = (order: RoundOrder, position: number): number => {
    const start = position - (position % PLAYERS_PER_MATCH);
    const encounters = listEncounters(order.slice(start, start + PLAYERS_PER_MATCH));
    return calculateSum(encounters.map(({ key }) => costs.get(key) ?? 0));
  };
  let order = players;
  for (const first of createIndexes(players.length)) {
    for (const second of createIndexes(first)) {
      const swapped = order.with(first, getItem(order, second)).with(second, getItem(order, first));
      const cost = getMatchCost(order, first) + getMatchCost(order, second);
      if (getMatchCost(swapped, first) + getMatchCost(swapped, second) < cost) {
        order = swapped;
      }
    }
  }
  return order === players ? order : reduceRepeats(order, costs);
}

function listRoundsWithSitOuts(playerCount: number, roundCount: number): RoundOrder[] {
  const costs = new Map<string, number>();
  return createIndexes(roundCount).map((roundIndex) => {
    const order = reduceRepeats(listActivePlayers(playerCount, roundIndex + 1), costs);
    const encounters = splitIntoChunks(order, PLAYERS_PER_MATCH).flatMap(listEncounters);
    for (const { key, weight } of encounters) {
      costs.set(key, (costs.get(key) ?? 0) + weight);
    }
    return order;
  });
}

function planRound(
  order: RoundOrder,
  round: number,
  toSource: (pair: number[]) => Source,
): MatchPlan[] {
  return splitIntoChunks(order, PLAYERS_PER_MATCH).map((players) => ({
    stage: "rotation",
    round,
    groupIndex: null,
    sources: { A: toSource(players.slice(0, 2)), B: toSource(players.slice(2)) },
  }));
}

export function planAmericano(playerCount: number, roundCount: number): MatchPlan[] {
  const firstRound = WHIST_FIRST_ROUNDS[playerCount];
  const rounds = firstRound
    ? createIndexes(roundCount).map((roundIndex) => rotateWhistRound(firstRound, roundIndex))
    : listRoundsWithSitOuts(playerCount, roundCount);
  return rounds.flatMap((order, roundIndex) =>
    planRound(order, roundIndex + 1, (pair) => createEntrantSource(...pair)),
  );
}

/** Each four plays 1 and 4 against 2 and 3: by draw order in round 1, then by the standings. */
export function planMexicano(playerCount: number, roundCount: number): MatchPlan[] {
  const firstRoundPlayers = listActivePlayers(playerCount, 1);
  const rankOrder = splitIntoChunks(
    createIndexes(firstRoundPlayers.length),
    PLAYERS_PER_MATCH,
  ).flatMap((rankIndexes) => [0, 3, 1, 2].map((position) => getItem(rankIndexes, position)));
  return createIndexes(roundCount).flatMap((roundIndex) =>
    planRound(rankOrder, roundIndex + 1, (rankIndexes) =>
      roundIndex === 0
        ? createEntrantSource(...rankIndexes.map((index) => getItem(firstRoundPlayers, index)))
        : { kind: "standings", rankIndexes },
    ),
  );
}
