import clsx from "clsx";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getPageItems, useApiPages } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { MonthSwitcher } from "@/components/MonthSwitcher";
import {
  Avatar,
  Card,
  EmptyState,
  Icon,
  PagedList,
  Screen,
  Text,
  Touchable,
} from "@/components/ui";
import { useAccount, useClub } from "@/session";
import { MEDAL_COLORS, ON_MEDAL_COLOR } from "@/theme/collectibleColors";
import { useCoinFormats } from "../format";
import { Coin, CoinAmount, Winnings } from "./Coins";

type Predictor = Schemas["Predictor"];

function Rank({ predictor: { rank, isAboveStart } }: { predictor: Predictor }): ReactNode {
  // Members who never predicted tie on their starting coins, which earns no medal.
  const medalColor = isAboveStart ? MEDAL_COLORS[rank - 1] : undefined;
  return (
    <View
      className="h-7 min-w-7 items-center justify-center rounded-full"
      style={{ backgroundColor: medalColor }}
    >
      <Text
        variant="small"
        weight="semibold"
        color="muted"
        isNumeric
        style={!!medalColor && { color: ON_MEDAL_COLOR }}
      >
        {rank}
      </Text>
    </View>
  );
}

function PredictorRow({ predictor }: { predictor: Predictor }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const isViewer = useAccount().user.id === predictor.userId;
  const total = predictor.wonCount + predictor.lostCount;
  return (
    <Touchable
      onPress={() => router.push(`/${club.id}/player/${predictor.userId}`)}
      className={clsx(
        "min-h-16 flex-row items-center gap-2.5 py-2 pe-4 ps-3",
        isViewer && "bg-tint",
      )}
    >
      <Rank predictor={predictor} />
      <Avatar player={predictor} size={36} />
      <View className="flex-1">
        <Text variant="small" weight="semibold" numberOfLines={2}>
          {predictor.name}
        </Text>
        {total > 0 && (
          <Text variant="caption" color="muted">
            {t("predictions.record", { won: predictor.wonCount, total })}
          </Text>
        )}
      </View>
      <View className="items-end">
        <CoinAmount coins={predictor.coins} />
        <Winnings coins={predictor.winnings} />
      </View>
    </Touchable>
  );
}

function ViewerStanding({ predictor: { coins, rank } }: { predictor: Predictor }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const amount = useCoinFormats().formatCoins(coins);
  return (
    <Touchable onPress={() => router.push(`/${club.id}/predictions`)}>
      <Card className="flex-row items-center gap-3">
        <Coin size={44} />
        <View className="flex-1">
          <Text variant="heading">{t("predictions.coinCount", { count: coins, amount })}</Text>
          <Text variant="caption" color="muted">
            {t("predictions.yourRank", { rank })}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Card>
    </Touchable>
  );
}

/** The Predictions segment of the Ranking tab. */
export function PredictionTable({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const [month, setMonth] = useState<string>();
  const query = useApiPages(
    "predictions",
    "/clubs/{clubId}/prediction-table",
    { params: { clubId: club.id }, query: { month } },
    { shouldKeepPreviousData: true },
  );
  const table = query.data?.pages[0];
  return (
    <Screen header={header}>
      <PagedList
        query={query}
        items={getPageItems(query.data)}
        getKey={(predictor) => predictor.userId}
        renderItem={(predictor) => <PredictorRow predictor={predictor} />}
        header={
          table && (
            <>
              <MonthSwitcher
                period={table.period}
                caption={t("predictions.tableCaption")}
                onChange={setMonth}
              />
              {table.viewerEntry && <ViewerStanding predictor={table.viewerEntry} />}
            </>
          )
        }
        empty={
          <EmptyState
            icon="sparkles-outline"
            title={t("predictions.emptyTitle")}
            message={t("predictions.emptyMonth")}
          />
        }
      />
    </Screen>
  );
}
