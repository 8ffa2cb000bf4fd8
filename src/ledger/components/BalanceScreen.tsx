import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getPageItems } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import {
  Avatar,
  Badge,
  EmptyState,
  Header,
  PagedList,
  Screen,
  SectionLabel,
  Text,
  useSheet,
} from "@/components/ui";
import { useAccount, useClub } from "@/session";
import { getBalanceStatus } from "../balanceStatus";
import { useBalanceHistory } from "../hooks";
import { useFormatMoney } from "../money";
import { PaymentCard, ReminderCard } from "./DebtCards";
import { EntryButtons } from "./EntryButtons";
import { EntryRow } from "./EntryRow";
import { EntrySheet } from "./EntrySheet";
import { PayButton } from "./PayButton";

function BalanceSummary({ member }: { member: Schemas["MemberBalance"] }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const status = getBalanceStatus(member.balance);
  return (
    <View className="flex-row items-center gap-4 py-1">
      <Avatar player={member} size={64} />
      <View className="flex-1">
        <Text weight="medium" color="onHeaderMuted" numberOfLines={2}>
          {member.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <Text role="heading" variant="hero" color="onHeader" isNumeric>
            {formatMoney(member.balance)}
          </Text>
          <Badge
            tone={status === "owing" ? "accent" : "header"}
            label={t(`ledger.status.${status}`)}
          />
        </View>
      </View>
    </View>
  );
}

export function BalanceScreen({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { role, paymentLink } = useClub();
  const isOwnBalance = useAccount().user.id === userId;
  const query = useBalanceHistory(userId);
  const entrySheet = useSheet();
  const [selectedEntryId, setSelectedEntryId] = useState<string>();
  const member = query.data?.pages[0]?.member;
  const entries = getPageItems(query.data);
  const selectedEntry = entries.find(({ id }) => id === selectedEntryId);
  const debtor = member && member.balance < 0 ? member : undefined;

  function openEntry(entryId: string): void {
    setSelectedEntryId(entryId);
    entrySheet.open();
  }

  function renderFooter(): ReactNode {
    if (role === "manager") {
      return member && <EntryButtons userId={userId} />;
    }
    return (
      debtor && paymentLink && <PayButton balance={debtor.balance} paymentLink={paymentLink} />
    );
  }

  return (
    <Screen
      header={
        <Header title={t(isOwnBalance ? "ledger.myBalance" : "ledger.balance")}>
          {member && <BalanceSummary member={member} />}
        </Header>
      }
      footer={renderFooter()}
    >
      <PagedList
        query={query}
        items={entries}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <EntryRow entry={entry} onPress={() => openEntry(entry.id)} />}
        header={
          entries.length > 0 && (
            <>
              {debtor && isOwnBalance && <PaymentCard member={debtor} />}
              {debtor && !isOwnBalance && <ReminderCard member={debtor} />}
              <SectionLabel label={t("ledger.history")} className="pt-2" />
            </>
          )
        }
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t("ledger.noEntriesTitle")}
            message={t(role === "manager" ? "ledger.noEntriesManager" : "ledger.noEntriesPlayer")}
          />
        }
      />
      {selectedEntry && <EntrySheet {...entrySheet.props} entry={selectedEntry} />}
    </Screen>
  );
}
