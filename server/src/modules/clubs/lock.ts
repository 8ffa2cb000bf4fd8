import { eq } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import { clubs } from "./tables.ts";

/**
 * Serializes changes to one club's games, ratings, money, coins and cards. `callback` checks state
 * and time after the lock is held. "No key update" leaves inserts that reference the club unblocked.
 */
export function runWithClubLock<T>(
  context: Context,
  clubId: string,
  callback: (context: Context) => Promise<T>,
): Promise<T> {
  return runInTransaction(context, async (context) => {
    await context.database
      .select({ id: clubs.id })
      .from(clubs)
      .where(eq(clubs.id, clubId))
      .for("no key update");
    return callback(context);
  });
}
