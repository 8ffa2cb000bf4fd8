import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Header,
  IconButton,
  Screen,
  SegmentedControl,
  Text,
  useSheet,
} from "@/components/ui";
import { joinWithDots } from "@/lib/text";
import { useAccount, useClub } from "@/session";
import { useCollection, useNextPackText } from "../hooks";
import { CardRulesSheet } from "./CardRulesSheet";
import { CollectionGrid } from "./CollectionGrid";
import { PackBanner } from "./PackBanner";
import { TradeList } from "./TradeList";

function appendCount(label: string, count = 0): string {
  return joinWithDots(label, count > 0 && String(count));
}

export function CardsScreen(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { user } = useAccount();
  const isTradesSegment = useLocalSearchParams<{ segment?: string }>().segment === "trades";
  const rulesSheet = useSheet();
  const collection = useCollection(user.id).data?.pages[0];
  const nextPackText = useNextPackText(collection);
  const segments = [
    { value: "collection", label: appendCount(t("cards.collection"), collection?.cardCount) },
    { value: "trades", label: appendCount(t("cards.trades"), collection?.pendingTradeCount) },
  ];
  return (
    <Screen
      header={
        <Header
          title={t("cards.title")}
          actions={
            collection && (
              <IconButton
                icon="help-circle-outline"
                label={t("cards.rulesTitle")}
                onPress={rulesSheet.open}
              />
            )
          }
        >
          <SegmentedControl
            surface="header"
            options={segments}
            value={isTradesSegment ? "trades" : "collection"}
            onChange={(segment) => router.setParams({ segment })}
          />
        </Header>
      }
      footer={
        !!collection?.cardCount && (
          <Button
            label={t("cards.offerTrade")}
            icon="swap-horizontal"
            onPress={() => router.push(`/${club.id}/offer-trade`)}
          />
        )
      }
    >
      {isTradesSegment ? (
        <TradeList />
      ) : (
        <CollectionGrid
          ownerId={user.id}
          emptyMessage={collection?.unopenedPackCount ? t("cards.emptyWithPack") : nextPackText}
          header={<PackBanner packCount={collection?.unopenedPackCount ?? 0} />}
          footer={
            <Text variant="small" color="muted" align="center">
              {nextPackText}
            </Text>
          }
        />
      )}
      {collection && <CardRulesSheet {...rulesSheet.props} collection={collection} />}
    </Screen>
  );
}
