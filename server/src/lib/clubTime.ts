import { TZDate, tzOffset } from "@date-fns/tz";
import { parseISO } from "date-fns";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

const MAX_MEMOIZED_DAY_COUNT = 10_000;

const offsetsByDay = new Map<string, number>();

/** Memoized, because `tzOffset` formats a date through `Intl` on every call. */
function getOffsetAtDayStart(dayIndex: number, timeZone: string): number {
  const key = `${timeZone} ${dayIndex}`;
  let offsetMinutes = offsetsByDay.get(key);
  if (offsetMinutes === undefined) {
    if (offsetsByDay.size >= MAX_MEMOIZED_DAY_COUNT) {
      offsetsByDay.clear();
    }
    offsetMinutes = tzOffset(timeZone, new Date(dayIndex * millisecondsInDay));
    offsetsByDay.set(key, offsetMinutes);
  }
  return offsetMinutes;
}

/** Returns the offset in minutes, or `undefined` if it changes within a day of `instant`'s UTC day. */
function findConstantOffset(instant: Date, timeZone: string): number | undefined {
  const dayIndex = Math.floor(instant.getTime() / millisecondsInDay);
  const offsetMinutes = getOffsetAtDayStart(dayIndex - 1, timeZone);
  return offsetMinutes === getOffsetAtDayStart(dayIndex + 2, timeZone) ? offsetMinutes : undefined;
}

/** Converts `2027-01-12T19:00` or `2027-01-12`, read as wall-clock time in `timeZone`, to an instant. */
export function parseLocalTime(localTime: string, timeZone: string): Date {
  const wallClock = new Date(`${localTime}Z`);
  const offsetMinutes = findConstantOffset(wallClock, timeZone);
  if (offsetMinutes !== undefined) {
    return new Date(wallClock.getTime() - offsetMinutes * millisecondsInMinute);
  }
  const localDate = parseISO(localTime, { in: (value) => new TZDate(+new Date(value), timeZone) });
  return new Date(localDate.getTime());
}

function formatOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, "0");
  const minutes = String(Math.floor(Math.abs(offsetMinutes) % 60)).padStart(2, "0");
  return `${offsetMinutes < 0 ? "-" : "+"}${hours}:${minutes}`;
}

/** Returns `2027-01-12T19:00:00+02:00`: the app shows the wall-clock part as it is. */
export function formatClubTime(instant: Date, timeZone: string): string {
  const offsetMinutes = findConstantOffset(instant, timeZone) ?? tzOffset(timeZone, instant);
  const wallClock = new Date(instant.getTime() + offsetMinutes * millisecondsInMinute);
  return wallClock.toISOString().slice(0, 19) + formatOffset(offsetMinutes);
}

/** Returns the calendar date in `timeZone`, as `2027-01-12`. */
export function formatClubDate(instant: Date, timeZone: string): string {
  return formatClubTime(instant, timeZone).slice(0, 10);
}
