import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getPageItems } from "@/api/hooks";
import { ListCard, ListRow, QueryContent, RowsSkeleton, Section, Text } from "@/components/ui";
import { useAccount, useClub } from "@/session";
import { BALANCE_COLORS, getBalanceStatus } from "../balanceStatus";
import { useBalanceHistory } from "../hooks";
import { useFormatMoney } from "../money";
import { EntryRow } from "./EntryRow";
import { PayButton } from "./PayButton";

const RECENT_ENTRY_COUNT = 2;

function CurrentBalance({ balance }: { balance: number }): ReactNode {
  const { t } = useTranslation();
  const { paymentLink } = useClub();
  const formatMoney = useFormatMoney();
  const status = getBalanceStatus(balance);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-3 p-4">
      <View>
        <Text variant="title" color={BALANCE_COLORS[status]} isNumeric>
          {formatMoney(balance)}
        </Text>
        <Text variant="caption" color="muted">
          {t(`ledger.status.${status}`)}
        </Text>
      </View>
      {status === "owing" && paymentLink && (
        <PayButton balance={balance} paymentLink={paymentLink} size="small" />
      )}
    </View>
  );
}

export function MyBalanceCard(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { user } = useAccount();
  const query = useBalanceHistory(user.id);
  return (
    <Section label={t("ledger.myBalance")}>
      <QueryContent query={query} skeleton={<RowsSkeleton rowCount={RECENT_ENTRY_COUNT} />}>
        {(data) => (
          <ListCard>
            {data.pages[0] && <CurrentBalance balance={data.pages[0].member.balance} />}
            {getPageItems(data)
              .slice(0, RECENT_ENTRY_COUNT)
              .map((entry) => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
            <ListRow
              icon="time-outline"
              title={t("ledger.history")}
              onPress={() => router.push(`/${club.id}/balance/${user.id}`)}
            />
          </ListCard>
        )}
      </QueryContent>
    </Section>
  );
}
