import { sql } from "drizzle-orm";
import { check, index, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { idColumn, timestampColumn } from "../../db/columns.ts";
import { users } from "../accounts/tables.ts";
import { clubs } from "../clubs/tables.ts";

export const CONTENT_KINDS = ["message", "moment"] as const;

export const REPORT_REASONS = ["harassment", "inappropriate", "privacy", "spam", "other"] as const;

export const REPORT_DECISIONS = ["removed", "dismissed"] as const;
export type ReportDecision = (typeof REPORT_DECISIONS)[number];

/** A block applies in every club that the two users share. */
export const blocks = pgTable(
  "blocks",
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id),
    blockedId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
    check("blocks_distinct_users", sql`${table.blockerId} <> ${table.blockedId}`),
  ],
);

export const reports = pgTable(
  "reports",
  {
    id: idColumn(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    contentKind: text({ enum: CONTENT_KINDS }).notNull(),
    /** The id of a message or a moment. A report holds no copy, so deleted content stays deleted. */
    contentId: uuid().notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    status: text({ enum: ["open", ...REPORT_DECISIONS] })
      .notNull()
      .default("open"),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    unique("reports_reporter_unique").on(table.contentId, table.reporterId),
    index().on(table.clubId, table.status, table.createdAt, table.id),
  ],
);
