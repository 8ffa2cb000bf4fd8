import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { timestampColumn } from "../../db/columns.ts";
import { users } from "../accounts/tables.ts";
import { clubs } from "../clubs/tables.ts";

export const ROLES = ["manager", "player"] as const;
export type Role = (typeof ROLES)[number];

export const MEMBERSHIP_STATUSES = ["pending", "active", "rejected", "removed"] as const;

/** Rows are never deleted, so a member who rejoins keeps their rating and balance. */
export const memberships = pgTable(
  "memberships",
  {
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: text({ enum: ROLES }).notNull(),
    status: text({ enum: MEMBERSHIP_STATUSES }).notNull(),
    requestedAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.clubId, table.userId] }),
    index().on(table.userId),
    index().on(table.clubId, table.status),
  ],
);

export type MembershipRow = typeof memberships.$inferSelect;
