import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { publishEvent } from "../../realtime/events.ts";
import { listActiveMemberIds } from "../members/queries.ts";
import { getOppositeKind, getSumChanges } from "./rules.ts";
import { balances, ledgerEntries, type LedgerEntryRow } from "./tables.ts";

// The caller of each function here holds the club lock.

export type NewEntry = Omit<
  typeof ledgerEntries.$inferInsert,
  "id" | "userId" | "sequenceNumber" | "balanceAfter" | "createdAt"
>;

/** Reaches only those who may read the balances: the members themselves and the managers. */
export async function publishLedgerUpdate(
  context: Context,
  clubId: string,
  memberIds: string[],
): Promise<void> {
  const managerIds = await listActiveMemberIds(context, clubId, "manager");
  const userIds = [...new Set([...memberIds, ...managerIds])];
  await publishEvent(context, { clubId, userIds }, { type: "ledger.updated", clubId });
}

/** Appends `entry` to the history of each of `userIds`, which must be distinct and not empty. */
export async function insertEntries(
  context: Context,
  entry: NewEntry,
  userIds: string[],
): Promise<LedgerEntryRow[]> {
  const { clubId } = entry;
  const updatedBalances = await context.database
    .insert(balances)
    .values(userIds.map((userId) => ({ clubId, userId, entryCount: 1, ...getSumChanges(entry) })))
    .onConflictDoUpdate({
      target: [balances.clubId, balances.userId],
      set: {
        chargedAmount: sql`${balances.chargedAmount} + excluded.charged_amount`,
        paidAmount: sql`${balances.paidAmount} + excluded.paid_amount`,
        entryCount: sql`${balances.entryCount} + 1`,
      },
    })
    .returning();
  const rows = await context.database
    .insert(ledgerEntries)
    .values(
      updatedBalances.map(({ userId, entryCount, balance }) => ({
        ...entry,
        userId,
        sequenceNumber: entryCount,
        balanceAfter: balance,
        createdAt: context.clock.getNow(),
      })),
    )
    .returning();
  await publishLedgerUpdate(context, clubId, userIds);
  return rows;
}

/** Returns the existing reversal if `entry` has one. `createdBy` is null for an automatic one. */
export async function insertReversal(
  context: Context,
  entry: LedgerEntryRow,
  createdBy: string | null,
): Promise<LedgerEntryRow> {
  const [existingReversal] = await context.database
    .select()
    .from(ledgerEntries)
    .where(eq(ledgerEntries.reversedEntryId, entry.id));
  if (existingReversal) {
    return existingReversal;
  }
  const reversal: NewEntry = {
    clubId: entry.clubId,
    kind: getOppositeKind(entry.kind),
    amount: entry.amount,
    note: entry.note,
    gameId: entry.gameId,
    reversedEntryId: entry.id,
    createdBy,
  };
  return getOnlyRow(await insertEntries(context, reversal, [entry.userId]));
}
