import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getPageItems } from "@/api/hooks";
import { EmptyState, Footer, Text } from "@/components/ui";
import { useClub } from "@/session";
import { useBalances } from "../hooks";
import { useFormatMoney } from "../money";
import { BalanceList } from "./BalanceList";
import { ReminderButton } from "./ReminderButton";

function DebtSummary({ owedAmount }: { owedAmount: number }): ReactNode {
  const { t } = useTranslation();
  const { paymentLink } = useClub();
  const formatMoney = useFormatMoney();
  return (
    <View className="gap-3 px-4">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="small" color="muted" className="shrink">
          {t("ledger.totals.owed")}
        </Text>
        <Text variant="heading" weight="bold" isNumeric>
          {formatMoney(owedAmount)}
        </Text>
      </View>
      {paymentLink && (
        <Text variant="caption" color="muted">
          {t("ledger.reminders.automatic")}
        </Text>
      )}
    </View>
  );
}

type Props = { header?: ReactNode; search?: string };

/** The members below zero, with Send reminder pinned under them. It fills a screen's body. */
export function DebtorList({ header, search = "" }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useBalances("below_zero", search);
  const totals = query.data?.pages[0]?.totals;
  const hasDebtors = totals !== undefined && totals.debtorCount > 0;
  // During a search, the button addresses only the members that it found.
  const foundIds = search.trim()
    ? getPageItems(query.data)
        .filter(({ skipReason }) => !skipReason)
        .map(({ userId }) => userId)
    : undefined;
  const recipientCount = foundIds?.length ?? totals?.remindableCount ?? 0;

  return (
    <View className="flex-1">
      <BalanceList
        query={query}
        header={header}
        footer={hasDebtors && <DebtSummary owedAmount={totals.owedAmount} />}
        empty={
          !hasDebtors && (
            <EmptyState
              icon="checkmark-done-outline"
              title={t("ledger.noDebtorsTitle")}
              message={t("ledger.noDebtorsMessage")}
            />
          )
        }
      />
      {hasDebtors && (
        <Footer>
          <ReminderButton
            userIds={foundIds}
            isDisabled={recipientCount === 0}
            label={
              recipientCount > 0
                ? t("ledger.reminders.sendToCount", { total: recipientCount })
                : t("ledger.reminders.noneDue")
            }
          />
        </Footer>
      )}
    </View>
  );
}
