import { addDays, format, getDay, parseISO } from "date-fns";

/** `date` and the result are calendar dates, such as `2027-01-12`. */
export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), "yyyy-MM-dd");
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return getDay(parseISO(date));
}
