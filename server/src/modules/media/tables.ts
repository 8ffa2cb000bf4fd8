import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { idColumn, timestampColumn } from "../../db/columns.ts";
import { users } from "../accounts/tables.ts";

export const MEDIA_TYPES = ["photo", "video", "voice"] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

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
    /** True for a photo, and for a video once the app has uploaded a still frame of it. */
    hasThumbnail: boolean().notNull(),
    /** The next time that the cleanup deletes this file if nothing refers to it. */
    checkAt: timestampColumn().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.uploaderId), index().on(table.checkAt)],
);

export type MediaRow = typeof media.$inferSelect;
