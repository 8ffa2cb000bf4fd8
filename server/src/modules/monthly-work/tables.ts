import { pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { clubs } from "../clubs/tables.ts";

export const MONTHLY_TASKS = ["coins", "cards", "awards"] as const;
export type MonthlyTask = (typeof MONTHLY_TASKS)[number];

/** The latest month on whose 1st each task has run for each club. */
export const monthlyRuns = pgTable(
  "monthly_runs",
  {
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    task: text({ enum: MONTHLY_TASKS }).notNull(),
    lastMonth: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.clubId, table.task] })],
);
