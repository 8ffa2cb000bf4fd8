import { and, desc, eq, getTableColumns, lt, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import { assertManager, type Member } from "../../http/access.ts";
import { createNotFoundError } from "../../http/errors.ts";
import { createPage, PAGE_SIZE, parseCursor } from "../../http/pagination.ts";
import { getTranslator } from "../../i18n/translate.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { users } from "../accounts/tables.ts";
import { games } from "../games/tables.ts";
import { findMemberBalances, toMemberBalance } from "./balanceQueries.ts";
import { getSignedAmount } from "./rules.ts";
import type { BalanceHistory, LedgerEntry, RecordedEntry } from "./schemas.ts";
import { ledgerEntries, type LedgerEntryRow } from "./tables.ts";

const MAX_SEQUENCE_NUMBER = 2 ** 31 - 1;

type EntryViewRow = LedgerEntryRow & {
  gameStartsAt: Date | null;
  creatorName: string | null;
  isReversed: boolean;
};

const creators = alias(users, "creators");

const entryViewColumns = {
  ...getTableColumns(ledgerEntries),
  gameStartsAt: games.startsAt,
  creatorName: creators.name,
  isReversed: sql<boolean>`(
    select count(*) > 0 from ledger_entries reversals
    where reversals.reversed_entry_id = ledger_entries.id)`,
};

const selectEntryPage = definePreparedQuery((database) =>
  database
    .select(entryViewColumns)
    .from(ledgerEntries)
    .leftJoin(games, eq(games.id, ledgerEntries.gameId))
    .leftJoin(creators, eq(creators.id, ledgerEntries.createdBy))
    .where(
      and(
        eq(ledgerEntries.clubId, sql.placeholder("clubId")),
        eq(ledgerEntries.userId, sql.placeholder("userId")),
        lt(ledgerEntries.sequenceNumber, sql.placeholder("beforeSequenceNumber")),
      ),
    )
    .orderBy(desc(ledgerEntries.sequenceNumber))
    .limit(PAGE_SIZE + 1)
    .prepare("select_ledger_entry_page"),
);

/** A deleted account has an empty name. */
export function getDisplayName(viewer: Member, name: string): string {
  return name || getTranslator(viewer.language)("accounts.deletedPlayer");
}

export function toRecordedEntry(row: LedgerEntryRow): RecordedEntry {
  const { id, userId, kind, amount, balanceAfter } = row;
  return { id, userId, kind, amount, balanceAfter };
}

function toLedgerEntry(viewer: Member, row: EntryViewRow): LedgerEntry {
  const { gameId, gameStartsAt, creatorName, isReversed } = row;
  const isReversal = row.reversedEntryId !== null;
  return {
    signedAmount: getSignedAmount(row),
    note: row.note,
    game:
      gameId && gameStartsAt
        ? { id: gameId, startsAt: formatClubTime(gameStartsAt, viewer.timeZone) }
        : null,
    isReversal,
    isReversed,
    canReverse: viewer.role === "manager" && !isReversal && !isReversed,
    createdByName: creatorName === null ? null : getDisplayName(viewer, creatorName),
    createdAt: formatClubTime(row.createdAt, viewer.timeZone),
    ...toRecordedEntry(row),
  };
}

/** Newest first. A player reads only their own history. */
export async function getBalanceHistory(
  context: Context,
  viewer: Member,
  userId: string,
  cursor?: string,
): Promise<BalanceHistory> {
  if (userId !== viewer.userId) {
    assertManager(viewer);
  }
  const { clubId } = viewer;
  const beforeSequenceNumber = parseCursor(z.int32(), cursor) ?? MAX_SEQUENCE_NUMBER;
  const [[member], rows] = await Promise.all([
    findMemberBalances(context, clubId, [userId]),
    selectEntryPage(context.database).execute({ clubId, userId, beforeSequenceNumber }),
  ]);
  if (!member) {
    throw createNotFoundError("Member", userId);
  }
  const page = createPage(rows, {
    toItem: (row) => toLedgerEntry(viewer, row),
    getCursor: (row) => row.sequenceNumber,
  });
  return { ...page, member: toMemberBalance(context, viewer, member) };
}

/** Lists every entry of the club, oldest first. */
export async function listAllEntries(
  context: Context,
  manager: Member,
): Promise<(LedgerEntry & { memberName: string })[]> {
  const rows = await context.database
    .select({ ...entryViewColumns, memberName: users.name })
    .from(ledgerEntries)
    .innerJoin(users, eq(users.id, ledgerEntries.userId))
    .leftJoin(games, eq(games.id, ledgerEntries.gameId))
    .leftJoin(creators, eq(creators.id, ledgerEntries.createdBy))
    .where(eq(ledgerEntries.clubId, manager.clubId))
    .orderBy(ledgerEntries.createdAt, users.searchName, ledgerEntries.sequenceNumber);
  return rows.map((row) => ({
    ...toLedgerEntry(manager, row),
    memberName: getDisplayName(manager, row.memberName),
  }));
}
