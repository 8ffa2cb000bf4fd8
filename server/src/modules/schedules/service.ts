import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { formatClubDate } from "../../lib/clubTime.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { getCourt } from "../clubs/service.ts";
import { applyGameCancellation } from "../lineups/changes.ts";
import { createDueInstances, updateInstances } from "./instances.ts";
import { findScheduleRow, getSchedule, listUpcomingInstances } from "./queries.ts";
import { findNextDate, type Recurrence } from "./rules.ts";
import type { SavedSchedule, ScheduleInput, ScheduleUpdate } from "./schemas.ts";
import { schedules, type ScheduleRow } from "./tables.ts";

/** Throws 422 if no occurrence is left before `until`. */
function getNextDate(context: Context, recurrence: Recurrence, timeZone: string): string {
  const nextDate = findNextDate(recurrence, context.clock.getNow(), timeZone);
  if (nextDate > recurrence.until) {
    const message = `until ${recurrence.until} is before the next occurrence, ${nextDate}`;
    throw new ApiError(422, "schedule_without_games", message, { field: "until" });
  }
  return nextDate;
}

async function completeSave(
  context: Context,
  manager: Member,
  schedule: ScheduleRow,
): Promise<SavedSchedule> {
  const { timeZone, userId: managerId } = manager;
  await updateInstances(context, schedule, { timeZone, managerId });
  const skippedDates = await createDueInstances(context, schedule, { timeZone, managerId });
  return { ...(await getSchedule(context, manager, schedule.id)), skippedDates };
}

export function createSchedule(
  context: Context,
  manager: Member,
  input: ScheduleInput,
): Promise<SavedSchedule> {
  const { clubId, timeZone } = manager;
  return runWithClubLock(context, clubId, async (context) => {
    if (input.id && (await findScheduleRow(context, input.id))) {
      return { ...(await getSchedule(context, manager, input.id)), skippedDates: [] };
    }
    await getCourt(context, clubId, input.courtId);
    const now = context.clock.getNow();
    const fields = { ...input, startDate: input.startDate ?? formatClubDate(now, timeZone) };
    const nextDate = getNextDate(context, fields, timeZone);
    const rows = await context.database
      .insert(schedules)
      .values({ ...fields, clubId, nextDate, createdAt: now })
      .returning();
    return completeSave(context, manager, getOnlyRow(rows));
  });
}

export function updateSchedule(
  context: Context,
  manager: Member,
  scheduleId: string,
  input: ScheduleUpdate,
): Promise<SavedSchedule> {
  return runWithClubLock(context, manager.clubId, async (context) => {
    const schedule = await findScheduleRow(context, scheduleId);
    if (!schedule || schedule.endedAt) {
      throw new ApiError(409, "schedule_ended", `Schedule ${scheduleId} has ended`);
    }
    await getCourt(context, manager.clubId, input.courtId);
    const nextDate = getNextDate(context, { ...schedule, ...input }, manager.timeZone);
    const rows = await context.database
      .update(schedules)
      .set({ ...input, feeAmount: input.feeAmount ?? null, nextDate })
      .where(eq(schedules.id, scheduleId))
      .returning();
    return completeSave(context, manager, getOnlyRow(rows));
  });
}

export function endSchedule(
  context: Context,
  manager: Member,
  scheduleId: string,
  { shouldCancelGames }: { shouldCancelGames: boolean },
): Promise<void> {
  return runWithClubLock(context, manager.clubId, async (context) => {
    await context.database
      .update(schedules)
      .set({ endedAt: context.clock.getNow() })
      .where(eq(schedules.id, scheduleId));
    if (!shouldCancelGames) {
      return;
    }
    for (const game of await listUpcomingInstances(context, scheduleId)) {
      await applyGameCancellation(context, game, manager.userId);
    }
  });
}
