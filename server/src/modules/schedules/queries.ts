import { and, eq, gt, gte, isNull, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { createNotFoundError } from "../../http/errors.ts";
import { formatClubDate } from "../../lib/clubTime.ts";
import { courts } from "../clubs/tables.ts";
import { gameStateColumns } from "../games/queries.ts";
import type { GameState } from "../games/rules.ts";
import { games } from "../games/tables.ts";
import type { Schedule } from "./schemas.ts";
import { schedules, type ScheduleRow } from "./tables.ts";

function isUpcoming(context: Context): SQL | undefined {
  return and(eq(games.state, "scheduled"), gt(games.startsAt, context.clock.getNow()));
}

function selectSchedules(context: Context, condition: SQL | undefined): Promise<Schedule[]> {
  const { id, weekday, time, durationMin, levelMin, levelMax, format, feeAmount, until } =
    schedules;
  return context.database
    .select({
      id,
      weekday,
      time,
      durationMin,
      court: { id: courts.id, name: courts.name },
      levelMin,
      levelMax,
      format,
      feeAmount,
      until,
      upcomingGameCount: context.database.$count(
        games,
        and(eq(games.scheduleId, id), isUpcoming(context)),
      ),
    })
    .from(schedules)
    .innerJoin(courts, eq(courts.id, schedules.courtId))
    .where(condition)
    .orderBy(sql`(${weekday} + 6) % 7`, time, courts.sortIndex);
}

/** Lists the schedules that have not ended, from Monday to Sunday. */
export function listSchedules(context: Context, viewer: Member): Promise<Schedule[]> {
  const today = formatClubDate(context.clock.getNow(), viewer.timeZone);
  return selectSchedules(
    context,
    and(
      eq(schedules.clubId, viewer.clubId),
      isNull(schedules.endedAt),
      gte(schedules.until, today),
    ),
  );
}

export async function getSchedule(
  context: Context,
  viewer: Member,
  scheduleId: string,
): Promise<Schedule> {
  const [schedule] = await selectSchedules(
    context,
    and(eq(schedules.clubId, viewer.clubId), eq(schedules.id, scheduleId)),
  );
  if (!schedule) {
    throw createNotFoundError("Schedule", scheduleId);
  }
  return schedule;
}

export async function findScheduleRow(
  context: Context,
  scheduleId: string,
): Promise<ScheduleRow | undefined> {
  const [row] = await context.database.select().from(schedules).where(eq(schedules.id, scheduleId));
  return row;
}

export function listUpcomingInstances(context: Context, scheduleId: string): Promise<GameState[]> {
  return context.database
    .select(gameStateColumns)
    .from(games)
    .where(and(eq(games.scheduleId, scheduleId), isUpcoming(context)))
    .orderBy(games.startsAt);
}
