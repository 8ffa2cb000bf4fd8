import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Text } from "@/components/ui";
import type { ColorName } from "@/theme/createTheme";
import { CoinAmount } from "./Coins";

type Prediction = Schemas["Prediction"];

const PAYOUT_COLORS: Record<Prediction["status"], ColorName> = {
  open: "link",
  won: "win",
  lost: "muted",
  returned: "foreground",
  refunded: "foreground",
};

/** The stake beside what it pays, and the reason for a refund. */
export function PredictionOutcome({ prediction }: { prediction: Prediction }): ReactNode {
  const { t } = useTranslation();
  const { stake, status, payout, refundReason } = prediction;
  const payoutLabel = status === "open" ? t("predictions.possiblePayout") : t("predictions.payout");
  return (
    <View className="gap-2 rounded-button bg-background px-3.5 py-2.5">
      <View className="flex-row justify-between gap-3">
        <View className="gap-0.5">
          <Text variant="caption" color="muted">
            {t("predictions.stake")}
          </Text>
          <CoinAmount coins={stake} />
        </View>
        <View className="shrink items-end gap-0.5">
          <Text variant="caption" color="muted" align="end">
            {refundReason ? t("predictions.statuses.refunded") : payoutLabel}
          </Text>
          <CoinAmount coins={payout} color={PAYOUT_COLORS[status]} />
        </View>
      </View>
      {refundReason && (
        <Text variant="caption" color="muted">
          {t(`predictions.refundReasons.${refundReason}`)}
        </Text>
      )}
    </View>
  );
}
