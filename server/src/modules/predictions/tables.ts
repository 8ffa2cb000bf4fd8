import { sql } from "drizzle-orm";
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { idColumn, timestampColumn } from "../../db/columns.ts";
import { users } from "../accounts/tables.ts";
import { clubs } from "../clubs/tables.ts";
import { games, SIDES } from "../games/tables.ts";

/**
 * `returned` and `refunded` both give the stake back. A `returned` prediction stays in the pool,
 * so a correction settles it again; a `refunded` one has left the pool for good.
 */
export const PREDICTION_STATUSES = ["open", "won", "lost", "returned", "refunded"] as const;
export type PredictionStatus = (typeof PREDICTION_STATUSES)[number];

export const REFUND_REASONS = [
  "walkover",
  "no_winning_stake",
  "game_changed",
  "joined_lineup",
  "left_club",
  "result_overdue",
  "result_voided",
] as const;
export type RefundReason = (typeof REFUND_REASONS)[number];

export const predictions = pgTable(
  "predictions",
  {
    id: idColumn(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    /** Call `refundGamePredictions` before deleting a game. */
    gameId: uuid()
      .notNull()
      .references(() => games.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The month of the game's start. Moving a game refunds its predictions, so this is stable. */
    month: text().notNull(),
    side: text({ enum: SIDES }).notNull(),
    stake: integer().notNull(),
    status: text({ enum: PREDICTION_STATUSES }).notNull().default("open"),
    /** The coins credited so far, a refund included. Null while the prediction is open. */
    payout: integer(),
    refundReason: text({ enum: REFUND_REASONS }),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex("predictions_one_per_player")
      .on(table.gameId, table.userId)
      .where(sql`${table.status} <> 'refunded'`),
    index().on(table.gameId),
    index().on(table.clubId, table.month, table.userId),
    index().on(table.userId, table.clubId, table.createdAt, table.id),
    index("predictions_open_index")
      .on(table.clubId, table.userId)
      .where(sql`${table.status} = 'open'`),
    check("predictions_stake_range", sql`${table.stake} between 10 and 500`),
    check("predictions_payout_state", sql`(${table.status} = 'open') = (${table.payout} is null)`),
  ],
);

/** A member's coins at the end of a month are `STARTING_COINS` plus their changes up to it. */
export const coinChanges = pgTable(
  "coin_changes",
  {
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    month: text().notNull(),
    /** The month's payouts, refunds and top-up, minus its stakes. */
    amount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.clubId, table.userId, table.month] })],
);

export type PredictionRow = typeof predictions.$inferSelect;
