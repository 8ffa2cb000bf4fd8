import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Badge, Card, Text } from "@/components/ui";
import { useFormatMoney } from "../money";

function Total({ label, amount }: { label: string; amount: number }): ReactNode {
  const formatMoney = useFormatMoney();
  return (
    <View className="grow gap-0.5">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="small" weight="semibold" isNumeric>
        {formatMoney(amount)}
      </Text>
    </View>
  );
}

export function TotalsCard({ totals }: { totals: Schemas["LedgerTotals"] }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text variant="small" weight="medium" color="muted">
          {t("ledger.totals.owed")}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="hero" isNumeric>
            {formatMoney(totals.owedAmount)}
          </Text>
          {totals.debtorCount > 0 && (
            <Badge
              tone="danger"
              label={t("ledger.totals.debtors", { count: totals.debtorCount })}
            />
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-3 border-t border-border pt-3">
        <Total label={t("ledger.totals.charged")} amount={totals.chargedAmount} />
        <Total label={t("ledger.totals.paid")} amount={totals.paidAmount} />
        <Total label={t("ledger.totals.credit")} amount={totals.creditAmount} />
      </View>
    </Card>
  );
}
