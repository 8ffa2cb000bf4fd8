import { addMinutes } from "date-fns";
import { and, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { courts } from "../clubs/tables.ts";
import { findCourtConflict } from "../games/conflicts.ts";
import { announceGames } from "../games/jobs.ts";
import { sendGameMessage } from "../games/notifications.ts";
import { insertGame, updateGameFields } from "../games/service.ts";
import { games, type GameRow } from "../games/tables.ts";
import { applyGameCancellation, applyGameChange, type GameChange } from "../lineups/changes.ts";
import { listActiveMemberIds } from "../members/queries.ts";
import { listUpcomingInstances } from "./queries.ts";
import { getOccurrenceStart, isOccurrenceDate, listDueOccurrences } from "./rules.ts";
import { schedules, type ScheduleRow } from "./tables.ts";

// The caller of each function here holds the club lock.

type InstanceFields = Omit<GameChange, "lineup">;

function getInstanceFields(schedule: ScheduleRow, date: string, timeZone: string): InstanceFields {
  const { courtId, levelMin, levelMax, format, feeAmount } = schedule;
  const startsAt = getOccurrenceStart(schedule, date, timeZone);
  const endsAt = addMinutes(startsAt, schedule.durationMin);
  return { startsAt, endsAt, courtId, levelMin, levelMax, format, feeAmount };
}

async function hasInstance(context: Context, scheduleId: string, date: string): Promise<boolean> {
  const isInstance = and(eq(games.scheduleId, scheduleId), eq(games.scheduleDate, date));
  return (await context.database.$count(games, isInstance)) > 0;
}

async function isCourtAvailable(
  context: Context,
  instance: InstanceFields & { clubId: string },
): Promise<boolean> {
  const [court] = await context.database
    .select()
    .from(courts)
    .where(eq(courts.id, instance.courtId));
  return !court?.removedAt && !(await findCourtConflict(context, instance));
}

/**
 * Creates and announces the instances that have entered the window, except to `managerId`. Returns
 * the dates that were skipped because the court is not available; the managers are told of each.
 */
export async function createDueInstances(
  context: Context,
  schedule: ScheduleRow,
  { timeZone, managerId }: { timeZone: string; managerId?: string },
): Promise<string[]> {
  const { id: scheduleId, clubId } = schedule;
  const { dates, nextDate } = listDueOccurrences(schedule, context.clock.getNow(), timeZone);
  const newGames: GameRow[] = [];
  const skippedDates: string[] = [];
  for (const date of dates) {
    if (await hasInstance(context, scheduleId, date)) {
      continue;
    }
    const instance = { ...getInstanceFields(schedule, date, timeZone), clubId };
    if (await isCourtAvailable(context, instance)) {
      newGames.push(await insertGame(context, { ...instance, scheduleId, scheduleDate: date }));
      continue;
    }
    skippedDates.push(date);
    await sendGameMessage(context, instance, {
      message: "skipped",
      userIds: await listActiveMemberIds(context, clubId, "manager"),
      link: `/${clubId}/schedules`,
      deduplicationKey: `schedule_conflict:${scheduleId}:${date}`,
    });
  }
  await context.database.update(schedules).set({ nextDate }).where(eq(schedules.id, scheduleId));
  await announceGames(context, newGames, managerId ? [managerId] : []);
  return skippedDates;
}

/** Applies an edited schedule to its upcoming instances, except those that were edited alone. */
export async function updateInstances(
  context: Context,
  schedule: ScheduleRow,
  { timeZone, managerId }: { timeZone: string; managerId: string },
): Promise<void> {
  for (const game of await listUpcomingInstances(context, schedule.id)) {
    if (game.isEdited || !game.scheduleDate) {
      continue;
    }
    if (!isOccurrenceDate(schedule, game.scheduleDate)) {
      await applyGameCancellation(context, game, managerId);
      // Frees the date, in case a later edit makes it an occurrence again.
      await updateGameFields(context, game.id, { scheduleId: null });
      continue;
    }
    const fields = getInstanceFields(schedule, game.scheduleDate, timeZone);
    if (fields.startsAt > context.clock.getNow()) {
      await applyGameChange(context, game, { ...fields, lineup: game.signups }, managerId);
    }
  }
}
