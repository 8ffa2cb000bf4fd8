import type { GameRow, Side } from "../games/tables.ts";
import type { PredictionStatus, RefundReason } from "./tables.ts";

export const STARTING_COINS = 1000;
export const TOP_UP_COINS = 100;
export const MIN_STAKE = 10;
export const MAX_STAKE = 500;
export const RESULT_TIMEOUT_DAYS = 7;

export const AVAILABILITIES = ["open", "closed", "own_game", "predicted", "unsupported"] as const;
export type Availability = (typeof AVAILABILITIES)[number];

export type Stake = { side: Side; stake: number };
export type Pools = Record<Side, number>;
export type Settlement = {
  status: PredictionStatus;
  payout: number;
  refundReason: RefundReason | null;
};

type PredictedGame = Pick<GameRow, "state" | "scoring" | "startsAt" | "tournamentId"> & {
  isLineupComplete: boolean;
  isViewerSignedUp: boolean;
  hasViewerPredicted: boolean;
};

/** A tournament match takes predictions only once both of its sides are known. */
export function getAvailability(game: PredictedGame, now: Date): Availability {
  if (game.scoring !== "sets" || (game.tournamentId && !game.isLineupComplete)) {
    return "unsupported";
  }
  if (game.state !== "scheduled" || now >= game.startsAt) {
    return "closed";
  }
  if (game.isViewerSignedUp) {
    return "own_game";
  }
  return game.hasViewerPredicted ? "predicted" : "open";
}

export function sumStakes(stakes: Stake[]): number {
  return stakes.reduce((sum, { stake }) => sum + stake, 0);
}

/** Returns the payout per coin staked on `side`, or null while nobody backs it. */
export function calculateMultiplier(pools: Pools, side: Side): number | null {
  return pools[side] === 0 ? null : (pools.A + pools.B) / pools[side];
}

/** Returns the payout, rounded down, if `side` wins. `pools` includes `stake`. */
export function calculateBasePayout(pools: Pools, { side, stake }: Stake): number {
  return Math.floor((stake * (pools.A + pools.B)) / pools[side]);
}

/** Pays out the pool exactly: leftover coins go to the largest fractions, earliest stake first. */
export function calculatePayouts(stakes: Stake[], winnerSide: Side): number[] {
  const pools = {
    A: sumStakes(stakes.filter(({ side }) => side === "A")),
    B: sumStakes(stakes.filter(({ side }) => side === "B")),
  };
  const totalPool = pools.A + pools.B;
  const shares = stakes.map((entry) => {
    if (entry.side !== winnerSide) {
      return { payout: 0, remainder: 0 };
    }
    const remainder = (entry.stake * totalPool) % pools[winnerSide];
    return { payout: calculateBasePayout(pools, entry), remainder };
  });
  const leftoverCoins = shares.reduce((coins, { payout }) => coins - payout, totalPool);
  const roundedUpShares = new Set(
    [...shares].sort((first, second) => second.remainder - first.remainder).slice(0, leftoverCoins),
  );
  return shares.map((share) => share.payout + (roundedUpShares.has(share) ? 1 : 0));
}

/** Returns each of `stakes` with the `settlement` that `result` gives it. */
export function settleStakes<Entry extends Stake>(
  stakes: Entry[],
  result: { isWalkover: boolean; winnerSide: Side },
): { entry: Entry; settlement: Settlement }[] {
  if (result.isWalkover || !stakes.some(({ side }) => side === result.winnerSide)) {
    const refundReason = result.isWalkover ? "walkover" : "no_winning_stake";
    return stakes.map((entry) => ({
      entry,
      settlement: { status: "returned", payout: entry.stake, refundReason },
    }));
  }
  const payouts = calculatePayouts(stakes, result.winnerSide);
  return stakes.map((entry, index) => ({
    entry,
    settlement: {
      status: entry.side === result.winnerSide ? "won" : "lost",
      payout: payouts[index] ?? 0,
      refundReason: null,
    },
  }));
}
