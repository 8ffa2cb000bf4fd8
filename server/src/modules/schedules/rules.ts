import { formatClubDate, formatClubTime, parseLocalTime } from "../../lib/clubTime.ts";
import { addCalendarDays, getWeekday } from "../games/dates.ts";
import type { ScheduleRow } from "./tables.ts";

export const WINDOW_DAYS = 14;
const DAYS_PER_WEEK = 7;

export type Recurrence = Pick<ScheduleRow, "weekday" | "time" | "startDate" | "until">;

export function getOccurrenceStart(recurrence: Recurrence, date: string, timeZone: string): Date {
  return parseLocalTime(`${date}T${recurrence.time}`, timeZone);
}

export function isOccurrenceDate(recurrence: Recurrence, date: string): boolean {
  const { weekday, startDate, until } = recurrence;
  return getWeekday(date) === weekday && startDate <= date && date <= until;
}

/** Returns the date of the first occurrence after `now`, which may be past `until`. */
export function findNextDate(recurrence: Recurrence, now: Date, timeZone: string): string {
  const today = formatClubDate(now, timeZone);
  const firstDay = recurrence.startDate > today ? recurrence.startDate : today;
  const dayOffset = (recurrence.weekday - getWeekday(firstDay) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const date = addCalendarDays(firstDay, dayOffset);
  const isAfterNow = getOccurrenceStart(recurrence, date, timeZone) > now;
  return isAfterNow ? date : addCalendarDays(date, DAYS_PER_WEEK);
}

/**
 * Lists the occurrences from `schedule.nextDate` on that start in `(now, now + 14 local days]`, and
 * returns the `nextDate` that follows them. Occurrences missed during downtime are left out.
 */
export function listDueOccurrences(
  schedule: Recurrence & { nextDate: string },
  now: Date,
  timeZone: string,
): { dates: string[]; nextDate: string } {
  const lastDay = addCalendarDays(formatClubDate(now, timeZone), WINDOW_DAYS);
  const windowEnd = `${lastDay}T${formatClubTime(now, timeZone).slice(11, 16)}`;
  const dates: string[] = [];
  let date = schedule.nextDate;
  while (date <= schedule.until && `${date}T${schedule.time}` <= windowEnd) {
    if (getOccurrenceStart(schedule, date, timeZone) > now) {
      dates.push(date);
    }
    date = addCalendarDays(date, DAYS_PER_WEEK);
  }
  return { dates, nextDate: date };
}
