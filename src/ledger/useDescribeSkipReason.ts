import { useTranslation } from "react-i18next";
import type { Schemas } from "@/api/types";
import { useDates } from "@/session";

/** Returns a function that says why a member with a `skipReason` gets no reminder today. */
export function useDescribeSkipReason(): (member: Schemas["MemberBalance"]) => string {
  const { t } = useTranslation();
  const { formatDate } = useDates();
  return ({ skipReason, nextReminderOn }) => {
    if (skipReason === "recently_reminded" && nextReminderOn) {
      const date = formatDate(nextReminderOn, { day: "numeric", month: "short" });
      return t("ledger.reminders.nextOn", { date });
    }
    return t(
      skipReason === "not_a_member" ? "ledger.formerMember" : "ledger.reminders.notBelowZero",
    );
  };
}
