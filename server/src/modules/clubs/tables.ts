import { doublePrecision, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { idColumn, timestampColumn } from "../../db/columns.ts";

export const SPORTS = ["tennis", "padel", "pickleball"] as const;
export type Sport = (typeof SPORTS)[number];

export const clubs = pgTable("clubs", {
  id: idColumn(),
  name: text().notNull(),
  logoMediaId: uuid(),
  primaryColor: text().notNull(),
  accentColor: text().notNull(),
  sport: text({ enum: SPORTS }).notNull(),
  paymentLink: text(),
  inviteCode: text().notNull().unique("clubs_invite_code_unique"),
  currency: text().notNull(),
  timeZone: text().notNull(),
  /** The city that the coordinates came from; null for a point from a map. */
  locationName: text(),
  latitude: doublePrecision(),
  longitude: doublePrecision(),
  createdAt: timestampColumn().notNull(),
  archivedAt: timestampColumn(),
});

export const courts = pgTable(
  "courts",
  {
    id: idColumn(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    name: text().notNull(),
    sortIndex: integer().notNull(),
    /** A removed court stays in the table for its past games. */
    removedAt: timestampColumn(),
  },
  (table) => [index().on(table.clubId)],
);

export type ClubRow = typeof clubs.$inferSelect;
