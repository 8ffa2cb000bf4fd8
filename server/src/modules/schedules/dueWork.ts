import { and, eq, isNull, lte } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { formatClubDate } from "../../lib/clubTime.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { clubs } from "../clubs/tables.ts";
import { addCalendarDays } from "../games/dates.ts";
import { createDueInstances } from "./instances.ts";
import { findScheduleRow } from "./queries.ts";
import { listDueOccurrences, WINDOW_DAYS } from "./rules.ts";
import { schedules } from "./tables.ts";

/** Keeps every schedule 14 days ahead. */
export async function extendSchedules(context: Context): Promise<void> {
  const now = context.clock.getNow();
  // No time zone's date is more than one day ahead of UTC.
  const lastDay = addCalendarDays(formatClubDate(now, "UTC"), WINDOW_DAYS + 1);
  const candidates = await context.database
    .select({ schedule: schedules, timeZone: clubs.timeZone })
    .from(schedules)
    .innerJoin(clubs, eq(clubs.id, schedules.clubId))
    .where(
      and(
        isNull(schedules.endedAt),
        lte(schedules.nextDate, schedules.until),
        lte(schedules.nextDate, lastDay),
        isNull(clubs.archivedAt),
      ),
    );
  for (const { schedule, timeZone } of candidates) {
    if (listDueOccurrences(schedule, now, timeZone).nextDate === schedule.nextDate) {
      continue;
    }
    await runWithClubLock(context, schedule.clubId, async (context) => {
      const currentSchedule = await findScheduleRow(context, schedule.id);
      if (currentSchedule && !currentSchedule.endedAt) {
        await createDueInstances(context, currentSchedule, { timeZone });
      }
    });
  }
}
