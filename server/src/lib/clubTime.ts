import { TZDate, tzOffset } from "@date-fns/tz";
import { parseISO } from "date-fns";

const MILLISECONDS_PER_MINUTE = 60_000;

/** Converts `2027-01-12T19:00` or `2027-01-12`, read as wall-clock time in `timeZone`, to an instant. */
export function parseLocalTime(localTime: string, timeZone: string): Date {
  const localDate = parseISO(localTime, { in: (value) => new TZDate(+new Date(value), timeZone) });
  return new Date(localDate.getTime());
}

function formatOffset(offsetMinutes: number): string {
  const hoursAndMinutes = new Date(Math.abs(offsetMinutes) * MILLISECONDS_PER_MINUTE)
    .toISOString()
    .slice(11, 16);
  return `${offsetMinutes < 0 ? "-" : "+"}${hoursAndMinutes}`;
}

/** Returns `2027-01-12T19:00:00+02:00`: the app shows the wall-clock part as it is. */
export function formatClubTime(instant: Date, timeZone: string): string {
  const offsetMinutes = tzOffset(timeZone, instant);
  const wallClock = new Date(instant.getTime() + offsetMinutes * MILLISECONDS_PER_MINUTE);
  return wallClock.toISOString().slice(0, 19) + formatOffset(offsetMinutes);
}

/** Returns the calendar date in `timeZone`, as `2027-01-12`. */
export function formatClubDate(instant: Date, timeZone: string): string {
  return formatClubTime(instant, timeZone).slice(0, 10);
}
