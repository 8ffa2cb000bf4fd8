import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { idColumn, timestampColumn } from "../../db/columns.ts";
import { users } from "../accounts/tables.ts";
import { clubs } from "../clubs/tables.ts";
import { games } from "../games/tables.ts";

export const ENTRY_KINDS = ["charge", "payment"] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** Append-only. Amounts are in the minor unit of the club's currency. */
export const ledgerEntries = pgTable(
  "ledger_entries",
  {
    id: idColumn(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Counts the member's entries from 1. */
    sequenceNumber: integer().notNull(),
    kind: text({ enum: ENTRY_KINDS }).notNull(),
    amount: bigint({ mode: "number" }).notNull(),
    balanceAfter: bigint({ mode: "number" }).notNull(),
    note: text().notNull(),
    /** Set on a game fee and on its reversal. */
    gameId: uuid().references(() => games.id, { onDelete: "set null" }),
    /** Set on a reversal, which has the amount of the reversed entry and the opposite kind. */
    reversedEntryId: uuid().unique("ledger_entries_reversal_unique"),
    /** The client-generated id of the request, shared by the entries that it recorded. */
    requestId: uuid(),
    /** Null on an automatic entry. */
    createdBy: uuid().references(() => users.id),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    unique("ledger_entries_sequence_unique").on(table.clubId, table.userId, table.sequenceNumber),
    unique("ledger_entries_request_unique").on(table.requestId, table.clubId, table.userId),
    index().on(table.gameId),
    foreignKey({ columns: [table.reversedEntryId], foreignColumns: [table.id] }),
    check("ledger_entries_amount_positive", sql`${table.amount} > 0`),
  ],
);

/** The sums of a member's entries, updated with each entry. The first entry creates the row. */
export const balances = pgTable(
  "balances",
  {
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Both sums leave out reversed entries and their reversals. */
    chargedAmount: bigint({ mode: "number" }).notNull(),
    paidAmount: bigint({ mode: "number" }).notNull(),
    balance: bigint({ mode: "number" })
      .notNull()
      .generatedAlwaysAs(sql`paid_amount - charged_amount`),
    entryCount: integer().notNull(),
    /** The club's calendar date of the last payment reminder. */
    remindedOn: date(),
  },
  (table) => [
    primaryKey({ columns: [table.clubId, table.userId] }),
    index("balances_debtor_index")
      .on(table.clubId)
      .where(sql`${table.balance} < 0`),
  ],
);

/** The row outlives a manager's reversal of the entry, so a waived fee is not charged again. */
export const gameFees = pgTable(
  "game_fees",
  {
    gameId: uuid()
      .notNull()
      .references(() => games.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    entryId: uuid()
      .notNull()
      .references(() => ledgerEntries.id),
  },
  (table) => [primaryKey({ columns: [table.gameId, table.userId] })],
);

/** The last run of a club's Monday reminders. */
export const reminderRuns = pgTable("reminder_runs", {
  clubId: uuid()
    .primaryKey()
    .references(() => clubs.id),
  ranAt: timestampColumn().notNull(),
});

export type LedgerEntryRow = typeof ledgerEntries.$inferSelect;
