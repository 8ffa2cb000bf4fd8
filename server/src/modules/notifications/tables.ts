import { sql } from "drizzle-orm";
import { bigint, boolean, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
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

// Literals rather than parameters, so that prepared statements can use the partial indexes.
export const isChatNotification = sql`kind = 'chat_message'`;
export const isInInbox = sql`kind <> 'chat_message'`;

export const notifications = pgTable(
  "notifications",
  {
    id: idColumn(),
    /** Orders the notifications that have the same `createdAt`. */
    sequenceNumber: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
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
    index("notifications_inbox_index")
      .on(table.userId, table.createdAt, table.sequenceNumber)
      .where(isInInbox),
    index("notifications_unread_index")
      .on(table.userId, table.conversationId)
      .where(sql`not ${table.isRead}`),
    index("notifications_chat_index").on(table.createdAt).where(isChatNotification),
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
