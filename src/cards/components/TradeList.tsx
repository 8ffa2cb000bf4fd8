import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getPageItems, useApiPages } from "@/api/hooks";
import { CardsSkeleton, EmptyState, PagedList } from "@/components/ui";
import { useClub } from "@/session";
import { TradeCard } from "./TradeCard";

export function TradeList(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const query = useApiPages("cards", "/clubs/{clubId}/trades", { params: { clubId: club.id } });
  return (
    <PagedList
      query={query}
      items={getPageItems(query.data)}
      layout="cards"
      getKey={(trade) => trade.id}
      renderItem={(trade) => <TradeCard trade={trade} />}
      skeleton={<CardsSkeleton />}
      empty={
        <EmptyState
          icon="swap-horizontal"
          title={t("cards.noTradesTitle")}
          message={t("cards.noTradesMessage")}
        />
      }
    />
  );
}
