import { eq, exists, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { getCurrencyDecimals } from "../../lib/money.ts";
import { games } from "../games/tables.ts";
import { ledgerEntries } from "../ledger/tables.ts";
import { assertOwnPhoto } from "../media/service.ts";
import { schedules } from "../schedules/tables.ts";
import { replaceCourts } from "./courts.ts";
import { runWithClubLock } from "./lock.ts";
import type { ClubChanges, ClubSettings } from "./schemas.ts";
import { publishClubUpdate } from "./service.ts";
import { clubs } from "./tables.ts";
import { clubViewColumns, toClub, toLocation, toLocationColumns } from "./views.ts";

export async function getClubSettings(context: Context, clubId: string): Promise<ClubSettings> {
  const { database } = context;
  const entries = database.select().from(ledgerEntries).where(eq(ledgerEntries.clubId, clubId));
  const row = getOnlyRow(
    await database
      .select({ ...clubViewColumns, isCurrencyFixed: exists(entries).mapWith(Boolean) })
      .from(clubs)
      .where(eq(clubs.id, clubId)),
  );
  return {
    ...toClub(context, row),
    location: toLocation(row),
    isCurrencyFixed: row.isCurrencyFixed,
  };
}

function assertCurrencyChangeable(settings: ClubSettings): void {
  if (settings.isCurrencyFixed) {
    const message = `Club ${settings.id} has ledger entries in ${settings.currency}`;
    throw new ApiError(409, "currency_fixed", message, { field: "currency" });
  }
}

/** Fees are stored in minor units: a fee of 9.00 EUR has to become 9 JPY, not 900. */
async function rescaleFees(
  context: Context,
  current: ClubSettings,
  currency: string,
): Promise<void> {
  const exponent = getCurrencyDecimals(currency) - current.currencyDecimals;
  if (exponent === 0) {
    return;
  }
  for (const table of [games, schedules]) {
    await context.database
      .update(table)
      .set({
        feeAmount: sql`nullif(round(${table.feeAmount} * power(10, ${exponent}::numeric)), 0)`,
      })
      .where(eq(table.clubId, current.id));
  }
}

/** Changes only the fields that `changes` has. */
export function updateClub(
  context: Context,
  { clubId, userId }: Member,
  { courts, location, ...changes }: ClubChanges,
): Promise<ClubSettings> {
  return runWithClubLock(context, clubId, async (context) => {
    const current = await getClubSettings(context, clubId);
    if (changes.currency && changes.currency !== current.currency) {
      assertCurrencyChangeable(current);
      await rescaleFees(context, current, changes.currency);
    }
    if (changes.logoMediaId) {
      await assertOwnPhoto(context, userId, changes.logoMediaId);
    }
    if (courts) {
      await replaceCourts(context, current, courts);
    }
    const columns = { ...changes, ...toLocationColumns(location) };
    if (Object.keys(columns).length > 0) {
      await context.database.update(clubs).set(columns).where(eq(clubs.id, clubId));
    }
    await publishClubUpdate(context, clubId);
    return getClubSettings(context, clubId);
  });
}
