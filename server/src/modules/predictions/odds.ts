import { and, eq, sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { createNotFoundError } from "../../http/errors.ts";
import { getCapacity } from "../games/rules.ts";
import { games, SIDES } from "../games/tables.ts";
import { selectCoins } from "./coins.ts";
import {
  AVAILABILITIES,
  calculateBasePayout,
  calculateMultiplier,
  getAvailability,
  MAX_STAKE,
  MIN_STAKE,
  type Pools,
} from "./rules.ts";
import { PREDICTION_STATUSES, REFUND_REASONS, type PredictionRow } from "./tables.ts";

export const predictionSchema = z
  .object({
    id: z.string(),
    side: z.enum(SIDES),
    stake: z.number(),
    status: z.enum(PREDICTION_STATUSES),
    payout: z.number().describe("While the prediction is open, its payout at the current odds"),
    refundReason: z.enum(REFUND_REASONS).nullable(),
  })
  .meta({ id: "Prediction" });

const sideOddsSchema = z.object({ pool: z.number(), multiplier: z.number().nullable() });

export const gameOddsSchema = z
  .object({
    availability: z.enum(AVAILABILITIES).describe("`open` if the viewer can predict the game"),
    totalPool: z.number(),
    sides: z.object({ A: sideOddsSchema, B: sideOddsSchema }),
    minStake: z.number(),
    maxStake: z.number(),
    viewerCoins: z.number(),
    viewerPrediction: predictionSchema.nullable(),
  })
  .meta({ id: "GameOdds" });

export type Prediction = z.infer<typeof predictionSchema>;
export type GameOdds = z.infer<typeof gameOddsSchema>;

type PredictionFields = Pick<PredictionRow, keyof Prediction>;

/** Selects the `Pools` of each row in a query of `games`. */
export const poolsColumn: SQL<Pools> = sql`(
  select json_build_object(
    'A', coalesce(sum(stake) filter (where side = 'A'), 0),
    'B', coalesce(sum(stake) filter (where side = 'B'), 0))
  from predictions as pool where pool.game_id = games.id and pool.status <> 'refunded')`;

const viewerId = sql.placeholder("viewerId");
const clubId = sql.placeholder("clubId");

const selectOdds = definePreparedQuery((database) =>
  database
    .select({
      state: games.state,
      scoring: games.scoring,
      format: games.format,
      startsAt: games.startsAt,
      tournamentId: games.tournamentId,
      playerIds: sql<string[]>`array(select user_id from signups where game_id = games.id)`,
      pools: poolsColumn,
      viewerCoins: selectCoins(clubId, viewerId),
      latestPrediction: sql<PredictionFields | null>`(
        select json_build_object('id', id, 'side', side, 'stake', stake, 'status', status,
          'payout', payout, 'refundReason', refund_reason)
        from predictions where game_id = games.id and user_id = ${viewerId}
        order by status = 'refunded', created_at desc limit 1)`,
    })
    .from(games)
    .where(and(eq(games.id, sql.placeholder("gameId")), eq(games.clubId, clubId)))
    .prepare("select_game_odds"),
);

export function toPrediction(row: PredictionFields, pools: Pools): Prediction {
  return {
    id: row.id,
    side: row.side,
    stake: row.stake,
    status: row.status,
    payout: row.payout ?? calculateBasePayout(pools, row),
    refundReason: row.refundReason,
  };
}

export async function getGameOdds(
  context: Context,
  viewer: Member,
  gameId: string,
): Promise<GameOdds> {
  const [row] = await selectOdds(context.database).execute({
    gameId,
    clubId: viewer.clubId,
    viewerId: viewer.userId,
  });
  if (!row) {
    throw createNotFoundError("Game", gameId);
  }
  const { pools, playerIds, latestPrediction } = row;
  const game = {
    ...row,
    isLineupComplete: playerIds.length === getCapacity(row.format),
    isViewerSignedUp: playerIds.includes(viewer.userId),
    hasViewerPredicted: latestPrediction !== null && latestPrediction.status !== "refunded",
  };
  return {
    availability: getAvailability(game, context.clock.getNow()),
    totalPool: pools.A + pools.B,
    sides: {
      A: { pool: pools.A, multiplier: calculateMultiplier(pools, "A") },
      B: { pool: pools.B, multiplier: calculateMultiplier(pools, "B") },
    },
    minStake: MIN_STAKE,
    maxStake: MAX_STAKE,
    viewerCoins: row.viewerCoins,
    viewerPrediction: latestPrediction && toPrediction(latestPrediction, pools),
  };
}
