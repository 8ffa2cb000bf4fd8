import { boolean, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestampColumn } from "../../db/columns.ts";
import { users } from "../accounts/tables.ts";

export const PLANS = ["player", "manager"] as const;
export type Plan = (typeof PLANS)[number];

export const subscriptions = pgTable("subscriptions", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  plan: text({ enum: PLANS }).notNull(),
  active: boolean().notNull(),
  expiresAt: timestampColumn().notNull(),
});
