import { index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestampColumn } from "../../db/columns.ts";
import { users } from "../accounts/tables.ts";
import { games, SIDES, type Side } from "../games/tables.ts";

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

type StoredScore = { outcome: (typeof OUTCOMES)[number]; sets: SetScore[]; winnerSide: Side };

/** The history of a game's result: `before` is null for an entry and `after` is null for a void. */
export const resultRevisions = pgTable(
  "result_revisions",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    gameId: uuid()
      .notNull()
      .references(() => games.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    before: jsonb().$type<StoredScore>(),
    after: jsonb().$type<StoredScore>(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.gameId)],
);
