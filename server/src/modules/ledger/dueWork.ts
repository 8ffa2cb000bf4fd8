import { subDays } from "date-fns";
import { and, eq, gt, isNull, lte, ne } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { clubs } from "../clubs/tables.ts";
import { games, signups } from "../games/tables.ts";
import { syncGameFees } from "./fees.ts";
import { sendAutomaticReminders } from "./reminders.ts";
import { getLatestMondayReminderTime } from "./rules.ts";
import { gameFees, reminderRuns } from "./tables.ts";

/** Bounds the search for uncharged games, and so the downtime that is caught up. */
const FEE_CATCH_UP_DAYS = 60;

export async function chargeEndedGames(context: Context): Promise<void> {
  const now = context.clock.getNow();
  const dueGames = await context.database
    .selectDistinct({ id: games.id, clubId: games.clubId, endsAt: games.endsAt })
    .from(games)
    .innerJoin(signups, eq(signups.gameId, games.id))
    .leftJoin(gameFees, and(eq(gameFees.gameId, games.id), eq(gameFees.userId, signups.userId)))
    .where(
      and(
        gt(games.feeAmount, 0),
        ne(games.state, "cancelled"),
        gt(games.startsAt, subDays(now, FEE_CATCH_UP_DAYS)),
        lte(games.endsAt, now),
        isNull(gameFees.entryId),
      ),
    )
    .orderBy(games.endsAt);
  for (const game of dueGames) {
    await runWithClubLock(context, game.clubId, (context) => syncGameFees(context, game.id));
  }
}

/** Runs once for each club and week: on Monday morning, or as soon as possible after it. */
export async function sendMondayReminders(context: Context): Promise<void> {
  const now = context.clock.getNow();
  const rows = await context.database
    .select({
      clubId: clubs.id,
      timeZone: clubs.timeZone,
      createdAt: clubs.createdAt,
      ranAt: reminderRuns.ranAt,
    })
    .from(clubs)
    .leftJoin(reminderRuns, eq(reminderRuns.clubId, clubs.id))
    .where(isNull(clubs.archivedAt));
  const dueClubs = rows.filter(
    ({ ranAt, createdAt, timeZone }) =>
      (ranAt ?? createdAt) < getLatestMondayReminderTime(now, timeZone),
  );
  for (const { clubId } of dueClubs) {
    await runWithClubLock(context, clubId, async (context) => {
      await sendAutomaticReminders(context, clubId);
      await context.database
        .insert(reminderRuns)
        .values({ clubId, ranAt: now })
        .onConflictDoUpdate({ target: reminderRuns.clubId, set: { ranAt: now } });
    });
  }
}
