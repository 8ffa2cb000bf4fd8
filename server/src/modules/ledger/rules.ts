import { format, parseISO, startOfISOWeek } from "date-fns";
import { formatClubDate, parseLocalTime } from "../../lib/clubTime.ts";
import { addCalendarDays } from "../games/dates.ts";
import type { GameRow } from "../games/tables.ts";
import type { EntryKind } from "./tables.ts";

/** In minor units: 999,999.99 in a currency with two decimals. */
export const MAX_AMOUNT = 99_999_999;

const REMINDER_INTERVAL_DAYS = 7;
const MONDAY_REMINDER_TIME = "09:00";

export const SKIP_REASONS = ["not_below_zero", "not_a_member", "recently_reminded"] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export type BalanceState = {
  isActive: boolean;
  balance: number;
  chargedAmount: number;
  paidAmount: number;
  remindedOn: string | null;
};

export function getOppositeKind(kind: EntryKind): EntryKind {
  return kind === "charge" ? "payment" : "charge";
}

/** Returns what the entry adds to the member's balance. */
export function getSignedAmount({ kind, amount }: { kind: EntryKind; amount: number }): number {
  return kind === "payment" ? amount : -amount;
}

/** A reversal lowers the sum that the reversed entry raised, so a mistake inflates neither sum. */
export function getSumChanges(entry: {
  kind: EntryKind;
  amount: number;
  reversedEntryId?: string | null;
}): { chargedAmount: number; paidAmount: number } {
  const affectedKind = entry.reversedEntryId ? getOppositeKind(entry.kind) : entry.kind;
  const change = entry.reversedEntryId ? -entry.amount : entry.amount;
  return affectedKind === "charge"
    ? { chargedAmount: change, paidAmount: 0 }
    : { chargedAmount: 0, paidAmount: change };
}

/** Returns the fee that each player in the lineup owes at `now`, or null if none is due. */
export function getDueFeeAmount(game: GameRow, now: Date): number | null {
  return game.state !== "cancelled" && game.endsAt <= now ? game.feeAmount : null;
}

function formatDate(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

export function getNextReminderDate(remindedOn: string): string {
  return addCalendarDays(remindedOn, REMINDER_INTERVAL_DAYS);
}

/** Returns the latest `remindedOn` that allows another reminder on `today`. */
export function getReminderCutoffDate(today: string): string {
  return addCalendarDays(today, -REMINDER_INTERVAL_DAYS);
}

/** Returns why the member gets no reminder on the club's date `today`, or null if they get one. */
export function getSkipReason(member: BalanceState, today: string): SkipReason | null {
  if (member.balance >= 0) {
    return "not_below_zero";
  }
  if (!member.isActive) {
    return "not_a_member";
  }
  if (member.remindedOn && member.remindedOn > getReminderCutoffDate(today)) {
    return "recently_reminded";
  }
  return null;
}

/** Returns the latest Monday 09:00 in `timeZone` that is not after `now`. */
export function getLatestMondayReminderTime(now: Date, timeZone: string): Date {
  const getReminderTime = (date: string): Date =>
    parseLocalTime(`${date}T${MONDAY_REMINDER_TIME}`, timeZone);
  const monday = formatDate(startOfISOWeek(parseISO(formatClubDate(now, timeZone))));
  const thisWeekTime = getReminderTime(monday);
  return thisWeekTime <= now ? thisWeekTime : getReminderTime(addCalendarDays(monday, -7));
}
