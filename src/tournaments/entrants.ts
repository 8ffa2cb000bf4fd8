import type { Player } from "./types";

/** The players of each entrant. While pairs are being built, some have only one. */
export type Entrants = Player[][];

export function groupPlayers(players: Player[], entrantSize: number): Entrants {
  return Array.from({ length: Math.ceil(players.length / entrantSize) }, (_, index) =>
    players.slice(index * entrantSize, (index + 1) * entrantSize),
  );
}

/** Leaves the other pairs as they are. */
export function removePlayer(entrants: Entrants, userId: string): Entrants {
  return entrants
    .map((players) => players.filter((player) => player.userId !== userId))
    .filter((players) => players.length > 0);
}

/** A partner who is entered already leaves their own pair. */
export function addPartner(entrants: Entrants, player: Player, partner: Player): Entrants {
  return removePlayer(entrants, partner.userId).map((players) =>
    players.some(({ userId }) => userId === player.userId) ? [...players, partner] : players,
  );
}

/** Removes an entered player. Any other joins the first incomplete entrant, or starts a new one. */
export function togglePlayer(entrants: Entrants, player: Player, entrantSize: number): Entrants {
  if (entrants.flat().some(({ userId }) => userId === player.userId)) {
    return removePlayer(entrants, player.userId);
  }
  const unpairedPlayer = entrants.find((players) => players.length < entrantSize)?.[0];
  return unpairedPlayer ? addPartner(entrants, unpairedPlayer, player) : [...entrants, [player]];
}

/** Pairs the highest level with the lowest, the second highest with the second lowest, and so on. */
export function balancePairs(entrants: Entrants): Entrants {
  const players = entrants.flat().sort((first, second) => second.level - first.level);
  const pairs: Entrants = [];
  while (players.length > 0) {
    pairs.push([...players.splice(0, 1), ...players.splice(-1)]);
  }
  return pairs;
}

export function shufflePairs(entrants: Entrants): Entrants {
  const players = entrants
    .flat()
    .map((player) => ({ player, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ player }) => player);
  return groupPlayers(players, 2);
}
