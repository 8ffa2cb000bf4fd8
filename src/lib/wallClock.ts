import { isolateLeftToRight } from "./text";

// The server sends times with the club's offset, so their first 16 characters are the club's
// wall-clock time. These functions read that part as UTC, which the device's time zone cannot shift.

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 24 * 60;

/** Accepts `2027-01`, `2027-01-12`, `2027-01-12T19:00` or a server time. */
export function parseWallClock(time: string): Date {
  const dateTime = time.slice(0, 16);
  return new Date(`${dateTime}${"0000-01-01T00:00".slice(dateTime.length)}:00Z`);
}

/** Returns `2027-01-12`. */
export function getDatePart(time: string): string {
  return time.slice(0, 10);
}

/** Returns `19:00`. */
export function formatTime(time: string): string {
  return time.slice(11, 16);
}

export function formatTimeRange(startsAt: string, endsAt: string): string {
  return isolateLeftToRight(`${formatTime(startsAt)} – ${formatTime(endsAt)}`);
}

/** Returns `2027-01-12T19:00`, the format of `localStartsAt`. */
export function addWallClockMinutes(time: string, minuteCount: number): string {
  const milliseconds = parseWallClock(time).getTime() + minuteCount * MILLISECONDS_PER_MINUTE;
  return new Date(milliseconds).toISOString().slice(0, 16);
}

/** Returns `2027-01-12`. */
export function addCalendarDays(time: string, dayCount: number): string {
  return getDatePart(addWallClockMinutes(time, dayCount * MINUTES_PER_DAY));
}

export function getMinutesBetween(earlierTime: string, laterTime: string): number {
  const milliseconds = parseWallClock(laterTime).getTime() - parseWallClock(earlierTime).getTime();
  return milliseconds / MILLISECONDS_PER_MINUTE;
}

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Caches each `Intl.DateTimeFormat`, which is slow to construct on Hermes. */
export function formatWallClock(
  time: string,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const cacheKey = locale + JSON.stringify(options);
  const dateFormat =
    dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
  dateFormats.set(cacheKey, dateFormat);
  return dateFormat.format(parseWallClock(time));
}
