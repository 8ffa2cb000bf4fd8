import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getPageItems, useApiPages } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import {
  Badge,
  Button,
  Card,
  CardsSkeleton,
  EmptyState,
  Header,
  IconButton,
  PagedList,
  Screen,
  Text,
  Touchable,
} from "@/components/ui";
import { formatSideNames } from "@/lib/score";
import { formatSignedNumber } from "@/lib/text";
import { useClub, useDates } from "@/session";
import { useCoinFormats } from "../format";
import { CoinAmount } from "./Coins";
import { PredictionOutcome } from "./PredictionOutcome";
import { SideAvatars } from "./SideAvatars";
import { StatusBadge } from "./StatusBadge";

function CoinSummary({ summary }: { summary: Schemas["MyPredictions"] }): ReactNode {
  const { t } = useTranslation();
  const { formatCoins } = useCoinFormats();
  const { coins, openStake, monthWinnings } = summary;
  return (
    <View className="items-center gap-2.5">
      <CoinAmount coins={coins} variant="hero" color="onHeader" />
      <View className="flex-row flex-wrap justify-center gap-1.5">
        {openStake > 0 && (
          <Badge
            tone="header"
            label={t("predictions.inPlay", { amount: formatCoins(openStake) })}
          />
        )}
        {monthWinnings !== 0 && (
          <Badge
            tone={monthWinnings > 0 ? "accent" : "header"}
            label={t("predictions.thisMonth", { amount: formatSignedNumber(monthWinnings) })}
          />
        )}
      </View>
      <Text variant="caption" color="onHeaderMuted" align="center">
        {t("predictions.disclaimer")}
      </Text>
    </View>
  );
}

function PredictionCard({ entry }: { entry: Schemas["PredictionEntry"] }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { formatDayAndTime } = useDates();
  const { side, signups } = entry;
  const opponentNames = formatSideNames(signups, side === "A" ? "B" : "A");
  return (
    <Touchable onPress={() => router.push(`/${club.id}/game/${entry.gameId}`)}>
      <Card className="gap-3">
        <View className="flex-row items-center gap-2">
          <Text variant="caption" weight="medium" color="muted" className="flex-1">
            {formatDayAndTime(entry.startsAt)}
          </Text>
          <StatusBadge prediction={entry} />
        </View>
        <View className="flex-row items-center gap-3">
          <SideAvatars players={signups.filter((signup) => signup.side === side)} />
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={2}>
              {formatSideNames(signups, side) || t("common.side", { side })}
            </Text>
            {!!opponentNames && (
              <Text variant="caption" color="muted" numberOfLines={2}>
                {t("predictions.toBeat", { names: opponentNames })}
              </Text>
            )}
          </View>
        </View>
        <PredictionOutcome prediction={entry} />
      </Card>
    </Touchable>
  );
}

export function MyPredictionsScreen(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const query = useApiPages("predictions", "/clubs/{clubId}/predictions/me", {
    params: { clubId: club.id },
  });
  const summary = query.data?.pages[0];
  return (
    <Screen
      header={
        <Header
          title={t("predictions.mine")}
          actions={
            <IconButton
              icon="podium-outline"
              label={t("predictions.table")}
              onPress={() => router.dismissTo(`/${club.id}/ranking?segment=predictions`)}
            />
          }
        >
          {summary && <CoinSummary summary={summary} />}
        </Header>
      }
      footer={
        <Button
          label={t("predictions.findGame")}
          icon="sparkles-outline"
          onPress={() => router.dismissTo(`/${club.id}`)}
        />
      }
    >
      <PagedList
        query={query}
        items={getPageItems(query.data)}
        layout="cards"
        getKey={(entry) => entry.id}
        renderItem={(entry) => <PredictionCard entry={entry} />}
        skeleton={<CardsSkeleton />}
        empty={
          <EmptyState
            icon="sparkles-outline"
            title={t("predictions.emptyTitle")}
            message={t("predictions.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
