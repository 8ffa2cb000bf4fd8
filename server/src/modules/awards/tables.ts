import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.ts";
import { clubs } from "../clubs/tables.ts";

export const AWARD_CATEGORIES = ["most_wins", "best_climb", "top_predictor"] as const;
export type AwardCategory = (typeof AWARD_CATEGORIES)[number];

/** Tied players share an award, with one row each. */
export const awards = pgTable(
  "awards",
  {
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    /** `YYYY-MM` in the club's time zone. */
    month: text().notNull(),
    category: text({ enum: AWARD_CATEGORIES }).notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Wins, rating points or coins, by category. */
    value: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.clubId, table.month, table.category, table.userId] }),
    index().on(table.userId, table.clubId, table.month),
  ],
);

export type AwardRow = typeof awards.$inferSelect;
