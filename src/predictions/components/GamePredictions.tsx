import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Card, Sheet, Text, Touchable, useSheet } from "@/components/ui";
import { SIDES } from "@/lib/score";
import { joinWithDots } from "@/lib/text";
import { useCoinFormats } from "../format";
import { CoinAmount } from "./Coins";
import { PredictionForm, type PredictedGame } from "./PredictionForm";
import { PredictionOutcome } from "./PredictionOutcome";
import { StatusBadge } from "./StatusBadge";

type Side = Schemas["Side"];

function PoolBar({ odds }: { odds: Schemas["GameOdds"] }): ReactNode {
  const { A, B } = odds.sides;
  if (odds.totalPool === 0) {
    return <View className="h-2.5 rounded-full bg-border" />;
  }
  return (
    <View aria-hidden className="h-2.5 flex-row gap-1">
      {A.pool > 0 && <View className="rounded-full bg-link" style={{ flex: A.pool }} />}
      {B.pool > 0 && <View className="rounded-full bg-accent" style={{ flex: B.pool }} />}
    </View>
  );
}

type SideOddsProps = { odds: Schemas["GameOdds"]; side: Side; onPress(): void };

function SideOdds({ odds, side, onPress }: SideOddsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMultiplier } = useCoinFormats();
  const { multiplier } = odds.sides[side];
  const label = joinWithDots(
    t("common.side", { side }),
    multiplier !== null && formatMultiplier(multiplier),
  );
  if (odds.availability !== "open") {
    return (
      <Text
        variant="small"
        weight="semibold"
        align={side === "A" ? "start" : "end"}
        className="flex-1"
      >
        {label}
      </Text>
    );
  }
  return (
    <Touchable
      aria-label={t("predictions.predictSide", { label })}
      onPress={onPress}
      className="min-h-11 flex-1 justify-center rounded-button bg-tint p-1"
    >
      <Text variant="small" weight="semibold" color="link" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

function ViewerPrediction({ prediction }: { prediction: Schemas["Prediction"] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2 border-t border-border pt-3">
      <View className="flex-row items-center gap-2">
        <Text variant="small" weight="semibold" className="flex-1">
          {t("predictions.yourPick", { side: prediction.side })}
        </Text>
        <StatusBadge prediction={prediction} />
      </View>
      <PredictionOutcome prediction={prediction} />
    </View>
  );
}

/** The odds card of Game detail. It is hidden when there is nothing to show or to do. */
export function GamePredictions({ game }: { game: PredictedGame }): ReactNode {
  const { t } = useTranslation();
  const { formatCoins } = useCoinFormats();
  const sheet = useSheet();
  const [side, setSide] = useState<Side>("A");
  const { odds } = game;
  const { availability, totalPool, viewerPrediction } = odds;
  if (availability !== "open" && totalPool === 0 && !viewerPrediction) {
    return null;
  }

  function openSheet(selectedSide: Side): void {
    setSide(selectedSide);
    sheet.open();
  }

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading">
          {t("predictions.title")}
        </Text>
        <Text variant="caption" color="muted">
          {totalPool > 0
            ? t("predictions.pool", { count: totalPool, amount: formatCoins(totalPool) })
            : t("predictions.emptyPool")}
        </Text>
      </View>
      <PoolBar odds={odds} />
      <View className="flex-row gap-2">
        {SIDES.map((side) => (
          <SideOdds key={side} odds={odds} side={side} onPress={() => openSheet(side)} />
        ))}
      </View>
      {viewerPrediction && <ViewerPrediction prediction={viewerPrediction} />}
      {availability === "own_game" || availability === "closed" ? (
        <Text variant="caption" color="muted">
          {t(`predictions.availability.${availability}`)}
        </Text>
      ) : (
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="caption" color="muted" className="shrink">
            {t("predictions.yourVirtualCoins")}
          </Text>
          <CoinAmount coins={odds.viewerCoins} />
        </View>
      )}
      <Sheet {...sheet.props} title={t("predictions.sheetTitle")}>
        <PredictionForm game={game} side={side} onChangeSide={setSide} onPlaced={sheet.close} />
      </Sheet>
    </Card>
  );
}
