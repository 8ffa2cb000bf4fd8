import { boolean, index, integer, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { timestampColumn } from "../../db/columns.ts";
import { users } from "../accounts/tables.ts";
import { clubs } from "../clubs/tables.ts";

/** One row per player of each rated result. A replay rewrites the rows that differ. */
export const ratingChanges = pgTable(
  "rating_changes",
  {
    gameId: uuid().notNull(),
    userId: uuid().notNull(),
    clubId: uuid().notNull(),
    /** The game's start. Ratings apply in the order of (`startsAt`, `gameId`). */
    startsAt: timestampColumn().notNull(),
    isWin: boolean().notNull(),
    before: integer().notNull(),
    after: integer().notNull(),
    /** Consecutive equal outcomes up to this result: positive for wins, negative for losses. */
    streak: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.gameId, table.userId] }),
    index().on(table.clubId, table.startsAt, table.gameId),
    index().on(table.userId, table.clubId, table.startsAt, table.gameId),
  ],
);

/** A summary of each player's `ratingChanges`. A player without a rated result has no row. */
export const playerRatings = pgTable(
  "player_ratings",
  {
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    rating: integer().notNull(),
    lastChange: integer().notNull(),
    winCount: integer().notNull(),
    lossCount: integer().notNull(),
    streak: integer().notNull(),
    longestWinStreak: integer().notNull(),
    /** The last five results, oldest first; true is a win. */
    form: boolean().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.clubId, table.userId] }),
    index().on(table.clubId, table.rating, table.userId),
  ],
);
