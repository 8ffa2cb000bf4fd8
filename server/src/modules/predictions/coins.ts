import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { STARTING_COINS } from "./rules.ts";
import { coinChanges } from "./tables.ts";

type SqlValue = SQLWrapper | string;

/** A member's coins, as an aggregate over their rows of `coinChanges`. */
export const coinTotal = sql<number>`(${STARTING_COINS} + coalesce(sum(coin_changes.amount), 0))::int`;

/** Selects a member's coins: at the end of `lastMonth` if it is given, otherwise now. */
export function selectCoins(clubId: SqlValue, userId: SqlValue, lastMonth?: SqlValue): SQL<number> {
  const monthFilter = lastMonth ? sql`and coin_changes.month <= ${lastMonth}` : sql``;
  return sql<number>`(
    select ${coinTotal} from coin_changes
    where coin_changes.club_id = ${clubId} and coin_changes.user_id = ${userId} ${monthFilter})`;
}

/** The caller holds the club lock. A user appears in `changes` at most once. */
export async function addCoins(
  context: Context,
  { clubId, month }: { clubId: string; month: string },
  changes: { userId: string; amount: number }[],
): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  await context.database
    .insert(coinChanges)
    .values(changes.map(({ userId, amount }) => ({ clubId, month, userId, amount })))
    .onConflictDoUpdate({
      target: [coinChanges.clubId, coinChanges.userId, coinChanges.month],
      set: { amount: sql`${coinChanges.amount} + excluded.amount` },
    });
}
