/** `date` and the result are calendar dates, such as `2027-01-12`. */
export function addCalendarDays(date: string, dayCount: number): string {
  const day = new Date(date);
  day.setUTCDate(day.getUTCDate() + dayCount);
  return day.toISOString().slice(0, 10);
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}
