import { z } from "zod";
import type { Language } from "../../i18n/languages.ts";
import { formatClubDate, parseLocalTime } from "../../lib/clubTime.ts";

// A month is a `YYYY-MM` string, so string order is chronological order.

export const monthSchema = z
  .string()
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, "must be a month from 2000-01 to 2099-12");

export function getClubMonth(instant: Date, timeZone: string): string {
  return formatClubDate(instant, timeZone).slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01T00:00:00Z`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

/** Both ends are included. The list is empty if `lastMonth` is before `firstMonth`. */
export function listMonths(firstMonth: string, lastMonth: string): string[] {
  const months: string[] = [];
  for (let month = firstMonth; month <= lastMonth; month = shiftMonth(month, 1)) {
    months.push(month);
  }
  return months;
}

export function getMonthStart(month: string, timeZone: string): Date {
  return parseLocalTime(`${month}-01`, timeZone);
}

/** Returns "January 2027" in the given language. */
export function formatMonthName(month: string, language: Language): string {
  return getMonthStart(month, "UTC").toLocaleString(language, {
    timeZone: "UTC",
    month: "long",
    year: "numeric",
    numberingSystem: "latn",
  });
}
