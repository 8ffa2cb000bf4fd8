import { and, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { getMemberBalances } from "./balanceQueries.ts";
import { insertEntries, insertReversal } from "./entries.ts";
import { toRecordedEntry } from "./entryQueries.ts";
import type { EntryInput, RecordedEntry } from "./schemas.ts";
import { ledgerEntries, type LedgerEntryRow } from "./tables.ts";

function listRequestEntries(
  context: Context,
  clubId: string,
  requestId: string,
): Promise<LedgerEntryRow[]> {
  return context.database
    .select()
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.requestId, requestId), eq(ledgerEntries.clubId, clubId)));
}

/** A form that was edited after a timeout must not look saved when its first version was. */
function assertSameRequest(storedEntries: LedgerEntryRow[], input: EntryInput): void {
  const isSameRequest =
    storedEntries.length === input.userIds.length &&
    storedEntries.every(
      (entry) =>
        input.userIds.includes(entry.userId) &&
        entry.kind === input.kind &&
        entry.amount === input.amount &&
        entry.note === (input.note ?? ""),
    );
  if (!isSameRequest) {
    const message = `Request ${input.id} was already recorded with different values`;
    throw new ApiError(409, "entry_already_recorded", message);
  }
}

/** Records one entry for each of `input.userIds`: all of them or none. */
export function recordEntries(
  context: Context,
  manager: Member,
  input: EntryInput,
): Promise<RecordedEntry[]> {
  const { id: requestId, userIds, kind, amount, note = "" } = input;
  const { clubId } = manager;
  return runWithClubLock(context, clubId, async (context) => {
    const storedEntries = requestId ? await listRequestEntries(context, clubId, requestId) : [];
    if (storedEntries.length > 0) {
      assertSameRequest(storedEntries, input);
      return storedEntries.map(toRecordedEntry);
    }
    await getMemberBalances(context, clubId, userIds);
    const entry = { clubId, kind, amount, note, requestId, createdBy: manager.userId };
    const entries = await insertEntries(context, entry, userIds);
    return entries.map(toRecordedEntry);
  });
}

/** Reversing an entry again returns its one reversal, so a retry is safe. */
export function reverseEntry(
  context: Context,
  manager: Member,
  entryId: string,
): Promise<RecordedEntry> {
  return runWithClubLock(context, manager.clubId, async (context) => {
    const entry = getOnlyRow(
      await context.database.select().from(ledgerEntries).where(eq(ledgerEntries.id, entryId)),
    );
    if (entry.reversedEntryId) {
      throw new ApiError(409, "entry_is_reversal", `Entry ${entryId} is itself a reversal`);
    }
    return toRecordedEntry(await insertReversal(context, entry, manager.userId));
  });
}
