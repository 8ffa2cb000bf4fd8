import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { idColumn, timestampColumn } from "../../db/columns.ts";
import { users } from "../accounts/tables.ts";
import { clubs } from "../clubs/tables.ts";
import { games } from "../games/tables.ts";
import { media } from "../media/tables.ts";

export const moments = pgTable(
  "moments",
  {
    id: idColumn(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    mediaId: uuid()
      .notNull()
      .references(() => media.id, { onDelete: "cascade" }),
    gameId: uuid().references(() => games.id, { onDelete: "set null" }),
    caption: text().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.clubId, table.createdAt, table.id),
    index().on(table.uploaderId),
    index().on(table.mediaId),
    index().on(table.gameId),
  ],
);
