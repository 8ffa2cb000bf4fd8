import { jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestampColumn } from "../../db/columns.ts";
import { users } from "../accounts/tables.ts";
import { games, SIDES } from "../games/tables.ts";

export const OUTCOMES = ["completed", "retired", "walkover"] as const;

export type SetScore = { a: number; b: number; isMatchTiebreak?: boolean };

export const results = pgTable("results", {
  gameId: uuid()
    .primaryKey()
    .references(() => games.id),
  outcome: text({ enum: OUTCOMES }).notNull(),
  sets: jsonb().$type<SetScore[]>().notNull(),
  winnerSide: text({ enum: SIDES }).notNull(),
  enteredBy: uuid()
    .notNull()
    .references(() => users.id),
  correctedBy: uuid().references(() => users.id),
  updatedAt: timestampColumn().notNull(),
});
