import { sql } from "drizzle-orm";
import { boolean, check, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { idColumn, timestampColumn } from "../../db/columns.ts";
import { users } from "../accounts/tables.ts";
import { clubs } from "../clubs/tables.ts";

/** From the most to the least frequent. */
export const RARITIES = ["common", "rare", "epic"] as const;
export type Rarity = (typeof RARITIES)[number];

export const TRADE_STATUSES = ["pending", "accepted", "declined", "cancelled"] as const;
export type TradeStatus = (typeof TRADE_STATUSES)[number];

/** Rows are never deleted, so the card ids in `trades` always resolve. */
export const cards = pgTable(
  "cards",
  {
    id: idColumn(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    subjectUserId: uuid()
      .notNull()
      .references(() => users.id),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    rarity: text({ enum: RARITIES }).notNull(),
    issuedMonth: text().notNull(),
    /** Until its owner opens the month's pack, a card is in no collection and cannot be traded. */
    isRevealed: boolean().notNull().default(false),
  },
  (table) => [index().on(table.ownerId, table.clubId)],
);

export const trades = pgTable(
  "trades",
  {
    id: idColumn(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    fromId: uuid()
      .notNull()
      .references(() => users.id),
    toId: uuid()
      .notNull()
      .references(() => users.id),
    offeredCardIds: uuid().array().notNull(),
    requestedCardIds: uuid().array().notNull(),
    status: text({ enum: TRADE_STATUSES }).notNull().default("pending"),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.fromId, table.clubId),
    index().on(table.toId, table.clubId),
    check("trades_two_members", sql`${table.fromId} <> ${table.toId}`),
    check(
      "trades_card_on_each_side",
      sql`cardinality(${table.offeredCardIds}) > 0 and cardinality(${table.requestedCardIds}) > 0`,
    ),
  ],
);

export type CardRow = typeof cards.$inferSelect;
export type TradeRow = typeof trades.$inferSelect;
