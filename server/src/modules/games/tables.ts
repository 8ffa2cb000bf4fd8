import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { idColumn, levelColumn, timestampColumn } from "../../db/columns.ts";
import { users } from "../accounts/tables.ts";
import { clubs, courts } from "../clubs/tables.ts";

export const FORMATS = ["singles", "doubles"] as const;
export type Format = (typeof FORMATS)[number];

export const SIDES = ["A", "B"] as const;
export type Side = (typeof SIDES)[number];

/** A literal rather than a parameter, so that a generic plan can use the partial index. */
export const isScheduled = sql`games.state = 'scheduled'`;

/** The migration `overlap_constraints` adds the exclusion constraints of both tables. */
export const games = pgTable(
  "games",
  {
    id: idColumn(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    courtId: uuid()
      .notNull()
      .references(() => courts.id),
    scheduleId: uuid(),
    /** The occurrence that this instance stands for, which a move to another day does not change. */
    scheduleDate: date(),
    /** True once a manager edits this game alone. Edits of its schedule then skip it. */
    isEdited: boolean().notNull().default(false),
    tournamentId: uuid(),
    /** A `points` game is an Americano or Mexicano match, which takes no result or prediction. */
    scoring: text({ enum: ["sets", "points"] })
      .notNull()
      .default("sets"),
    startsAt: timestampColumn().notNull(),
    endsAt: timestampColumn().notNull(),
    levelMin: levelColumn().notNull(),
    levelMax: levelColumn().notNull(),
    format: text({ enum: FORMATS }).notNull(),
    /** Per player, in the minor unit of the club's currency. */
    feeAmount: bigint({ mode: "number" }),
    /** The statuses open, full and played follow from the signups and the clock. */
    state: text({ enum: ["scheduled", "result_confirmed", "cancelled"] })
      .notNull()
      .default("scheduled"),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.clubId, table.startsAt, table.id),
    index().on(table.tournamentId),
    index()
      .on(table.startsAt)
      .where(sql`${table.state} = 'scheduled'`),
    unique("games_occurrence_unique").on(table.scheduleId, table.scheduleDate),
    check("games_time_order", sql`${table.startsAt} < ${table.endsAt}`),
    check("games_level_order", sql`${table.levelMin} <= ${table.levelMax}`),
  ],
);

export const signups = pgTable(
  "signups",
  {
    gameId: uuid()
      .notNull()
      .references(() => games.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    side: text({ enum: SIDES }).notNull(),
    slotIndex: integer().notNull(),
    /** Copied from the game, because an exclusion constraint reads one table. */
    startsAt: timestampColumn().notNull(),
    endsAt: timestampColumn().notNull(),
    /** False once the game is cancelled. */
    isActive: boolean().notNull().default(true),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.gameId, table.userId] }),
    unique("signups_slot_unique").on(table.gameId, table.side, table.slotIndex),
    index().on(table.userId, table.endsAt),
    check("signups_slot_range", sql`${table.slotIndex} in (0, 1)`),
  ],
);

export const waitlistEntries = pgTable(
  "waitlist_entries",
  {
    gameId: uuid()
      .notNull()
      .references(() => games.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Assigned under the club lock, so it orders a game's entries by arrival. */
    sequenceNumber: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
  },
  (table) => [primaryKey({ columns: [table.gameId, table.userId] }), index().on(table.userId)],
);

export type GameRow = typeof games.$inferSelect;
