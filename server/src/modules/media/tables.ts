import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { idColumn, timestampColumn } from "../../db/columns.ts";
import { users } from "../accounts/tables.ts";

export const MEDIA_TYPES = ["photo", "video", "voice"] as const;

export const media = pgTable(
  "media",
  {
    id: idColumn(),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: MEDIA_TYPES }).notNull(),
    contentType: text().notNull(),
    width: integer(),
    height: integer(),
    durationSec: integer(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.uploaderId)],
);

export type MediaRow = typeof media.$inferSelect;
