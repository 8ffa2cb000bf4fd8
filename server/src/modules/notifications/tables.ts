import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { idColumn, timestampColumn } from "../../db/columns.ts";
import { users } from "../accounts/tables.ts";
import { clubs } from "../clubs/tables.ts";

export const NOTIFICATION_KINDS = [
  "game_opened",
  "game_fits",
  "game_needs_player",
  "game_full",
  "game_changed",
  "game_cancelled",
  "waitlist_promoted",
  "game_reminder",
  "schedule_conflict",
  "result",
  "tournament",
  "chat_message",
  "prediction",
  "card",
  "trade",
  "award",
  "join_request",
  "membership",
  "report",
  "payment_reminder",
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notifications = pgTable(
  "notifications",
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    link: text().notNull(),
    conversationId: uuid(),
    deduplicationKey: text(),
    isRead: boolean().notNull().default(false),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    uniqueIndex()
      .on(table.deduplicationKey, table.userId)
      .where(sql`${table.deduplicationKey} is not null`),
  ],
);

export const notificationSettings = pgTable("notification_settings", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  disabledKinds: text({ enum: NOTIFICATION_KINDS }).array().notNull(),
});
