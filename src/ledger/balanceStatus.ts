import type { TFunction } from "i18next";
import type { Schemas } from "@/api/types";
import type { ColorName } from "@/theme/createTheme";

export type BalanceStatus = "owing" | "settled" | "credit";

export const BALANCE_COLORS: Record<BalanceStatus, ColorName> = {
  owing: "loss",
  settled: "foreground",
  credit: "win",
};

export function getBalanceStatus(balance: number): BalanceStatus {
  if (balance === 0) {
    return "settled";
  }
  return balance < 0 ? "owing" : "credit";
}

/** Returns the line under a member's name: for a debtor, when they were last reminded. */
export function describeBalance(t: TFunction, member: Schemas["MemberBalance"]): string {
  const { isActive, balance, daysSinceReminder } = member;
  if (!isActive) {
    return t("ledger.formerMember");
  }
  if (balance >= 0) {
    return t(`ledger.status.${getBalanceStatus(balance)}`);
  }
  if (daysSinceReminder === null) {
    return t("ledger.reminders.never");
  }
  return daysSinceReminder === 0
    ? t("ledger.reminders.today")
    : t("ledger.reminders.daysAgo", { count: daysSinceReminder });
}
