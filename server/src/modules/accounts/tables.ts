import { bigint, date, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { idColumn, levelColumn, timestampColumn } from "../../db/columns.ts";
import { LANGUAGES } from "../../i18n/languages.ts";

export const users = pgTable(
  "users",
  {
    id: idColumn(),
    /** A lowercase email address or an E.164 phone number; null once the account is deleted. */
    identifier: text().unique(),
    /** Empty before profile setup and after account deletion. */
    name: text().notNull().default(""),
    /** `name` through `normalizeSearchText`, for search and ordering. */
    searchName: text().notNull().default(""),
    photoMediaId: uuid(),
    birthDate: date(),
    level: levelColumn().notNull().default(3),
    language: text({ enum: LANGUAGES }).notNull(),
    createdAt: timestampColumn().notNull(),
    deletedAt: timestampColumn(),
  },
  (table) => [index().on(table.searchName, table.id)],
);

export const sessions = pgTable(
  "sessions",
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    pushToken: text().unique("sessions_push_token_unique"),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable("sign_in_codes", {
  identifier: text().primaryKey(),
  codeSignature: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestampColumn().notNull(),
});

/** rate-limiter-flexible defines these columns and their order. */
export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});

export type UserRow = typeof users.$inferSelect;
