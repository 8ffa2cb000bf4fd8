import { and, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { games, signups } from "../games/tables.ts";
import { insertEntries, insertReversal, type NewEntry } from "./entries.ts";
import { getDueFeeAmount } from "./rules.ts";
import { gameFees, ledgerEntries, type LedgerEntryRow } from "./tables.ts";

async function listLineupUserIds(context: Context, gameId: string): Promise<string[]> {
  const rows = await context.database
    .select({ userId: signups.userId })
    .from(signups)
    .where(eq(signups.gameId, gameId));
  return rows.map(({ userId }) => userId);
}

async function listFeeEntries(context: Context, gameId: string): Promise<LedgerEntryRow[]> {
  const rows = await context.database
    .select({ entry: ledgerEntries })
    .from(gameFees)
    .innerJoin(ledgerEntries, eq(ledgerEntries.id, gameFees.entryId))
    .where(eq(gameFees.gameId, gameId));
  return rows.map(({ entry }) => entry);
}

async function reverseFee(context: Context, gameId: string, entry: LedgerEntryRow): Promise<void> {
  await insertReversal(context, entry, null);
  await context.database
    .delete(gameFees)
    .where(and(eq(gameFees.gameId, gameId), eq(gameFees.userId, entry.userId)));
}

/**
 * Makes the ledger agree with the game: charges each player of an ended game once, and reverses
 * the fees that are no longer due. Idempotent. The caller holds the club lock.
 */
export async function syncGameFees(context: Context, gameId: string): Promise<void> {
  const game = getOnlyRow(await context.database.select().from(games).where(eq(games.id, gameId)));
  const amount = getDueFeeAmount(game, context.clock.getNow());
  const unchargedUserIds = new Set(amount ? await listLineupUserIds(context, gameId) : []);

  for (const entry of await listFeeEntries(context, gameId)) {
    if (unchargedUserIds.has(entry.userId) && entry.amount === amount) {
      unchargedUserIds.delete(entry.userId);
    } else {
      await reverseFee(context, gameId, entry);
    }
  }

  if (amount && unchargedUserIds.size > 0) {
    const fee: NewEntry = { clubId: game.clubId, kind: "charge", amount, note: "", gameId };
    const entries = await insertEntries(context, fee, [...unchargedUserIds]);
    await context.database
      .insert(gameFees)
      .values(entries.map(({ id, userId }) => ({ gameId, userId, entryId: id })));
  }
}
