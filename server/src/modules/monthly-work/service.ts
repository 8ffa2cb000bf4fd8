import { and, eq, isNull, lt, or } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { clubs } from "../clubs/tables.ts";
import { getClubMonth, listMonths, shiftMonth } from "./months.ts";
import { monthlyRuns, type MonthlyTask } from "./tables.ts";

/** UTC+14: no club's month starts earlier. */
const EARLIEST_TIME_ZONE = "Pacific/Kiritimati";

/** `month` is the month that has started. */
export type ClubMonth = { clubId: string; timeZone: string; month: string };

async function listDueMonths(
  context: Context,
  task: MonthlyTask,
  onlyClubId?: string,
): Promise<ClubMonth[]> {
  const now = context.clock.getNow();
  const rows = await context.database
    .select({
      clubId: clubs.id,
      timeZone: clubs.timeZone,
      createdAt: clubs.createdAt,
      lastMonth: monthlyRuns.lastMonth,
    })
    .from(clubs)
    .leftJoin(monthlyRuns, and(eq(monthlyRuns.clubId, clubs.id), eq(monthlyRuns.task, task)))
    .where(
      and(
        isNull(clubs.archivedAt),
        onlyClubId ? eq(clubs.id, onlyClubId) : undefined,
        or(
          isNull(monthlyRuns.lastMonth),
          lt(monthlyRuns.lastMonth, getClubMonth(now, EARLIEST_TIME_ZONE)),
        ),
      ),
    );
  return rows.flatMap(({ clubId, timeZone, createdAt, lastMonth }) => {
    const firstDueMonth = shiftMonth(lastMonth ?? getClubMonth(createdAt, timeZone), 1);
    const months = listMonths(firstDueMonth, getClubMonth(now, timeZone));
    return months.map((month) => ({ clubId, timeZone, month }));
  });
}

async function recordRun(context: Context, task: MonthlyTask, run: ClubMonth): Promise<void> {
  await context.database
    .insert(monthlyRuns)
    .values({ clubId: run.clubId, task, lastMonth: run.month })
    .onConflictDoUpdate({
      target: [monthlyRuns.clubId, monthlyRuns.task],
      set: { lastMonth: run.month },
    });
}

/**
 * Calls `runTask` under the club lock, exactly once for each 1st of a month since the club's
 * creation, oldest first. A club whose task fails does not block the other clubs.
 */
export async function runMonthlyTask(
  context: Context,
  task: MonthlyTask,
  runTask: (context: Context, clubMonth: ClubMonth) => Promise<void>,
): Promise<void> {
  const dueClubIds = new Set((await listDueMonths(context, task)).map(({ clubId }) => clubId));
  const errors: unknown[] = [];
  for (const clubId of dueClubIds) {
    await runWithClubLock(context, clubId, async (context) => {
      // Another process may have run the task before the lock was acquired.
      for (const clubMonth of await listDueMonths(context, task, clubId)) {
        await runTask(context, clubMonth);
        await recordRun(context, task, clubMonth);
      }
    }).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
