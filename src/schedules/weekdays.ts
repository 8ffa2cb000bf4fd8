import { addCalendarDays } from "@/lib/wallClock";

const REFERENCE_SUNDAY = "2023-01-01";

/** Monday to Sunday. 0 is Sunday, as in the API. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** Returns some date that falls on `weekday`, from which a formatter takes the weekday's name. */
export function getWeekdayDate(weekday: number): string {
  return addCalendarDays(REFERENCE_SUNDAY, weekday);
}
