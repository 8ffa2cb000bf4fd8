import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getPageItems } from "@/api/hooks";
import { EmptyState, PagedList } from "@/components/ui";
import { useClub } from "@/session";
import { describeBalance } from "../balanceStatus";
import type { BalancesQuery } from "../hooks";
import { BalanceRow } from "./BalanceRow";

type Props = {
  query: BalancesQuery;
  header?: ReactNode;
  footer?: ReactNode;
  /** The default says that the search found nobody. */
  empty?: ReactNode;
};

export function BalanceList({ query, header, footer, empty }: Props): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  return (
    <PagedList
      query={query}
      items={getPageItems(query.data)}
      getKey={(member) => member.userId}
      header={header}
      footer={footer}
      renderItem={(member) => (
        <BalanceRow
          member={member}
          subtitle={describeBalance(t, member)}
          onPress={() => router.push(`/${club.id}/balance/${member.userId}`)}
        />
      )}
      empty={
        empty || (
          <EmptyState
            icon="search-outline"
            title={t("common.noMembersTitle")}
            message={t("common.noMembersMessage")}
          />
        )
      }
    />
  );
}
