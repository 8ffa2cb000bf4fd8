import clsx from "clsx";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import type { Schemas } from "@/api/types";
import { Avatar, Text, Touchable } from "@/components/ui";
import { FormStrip } from "@/components/FormStrip";
import { isolateName } from "@/lib/text";
import { RatingDelta } from "@/results";
import { useClub } from "@/session";

/** Below this width in scaled text, the form goes under the name. */
const MIN_SINGLE_LINE_WIDTH = 370;

type Props = { row: Schemas["RankingRow"]; isViewer: boolean };

export function RankingRow({ row, isViewer }: Props): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const { rating, lastChange, winCount, lossCount } = row;
  return (
    <Touchable
      onPress={() => router.push(`/${club.id}/player/${row.userId}`)}
      className={clsx(
        "min-h-[58px] flex-row items-center gap-2 px-3 py-2",
        isViewer ? "bg-tint" : "bg-card",
      )}
    >
      <Text
        variant="caption"
        weight="semibold"
        color={isViewer ? "link" : "muted"}
        align="center"
        isNumeric
        className="min-w-5"
      >
        {row.rank ?? "–"}
      </Text>
      <Avatar player={row} size={34} />
      <View className="flex-1">
        <Text variant="small" weight="semibold" numberOfLines={1}>
          {isolateName(row.name)}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="caption" color="muted">
            {rating === null ? t("ranking.unrated") : t("ranking.record", { winCount, lossCount })}
          </Text>
          {isNarrow && <FormStrip form={row.form} />}
        </View>
      </View>
      {!isNarrow && <FormStrip form={row.form} />}
      {lastChange !== null && (
        <View>
          <Text weight="bold" align="end" isNumeric>
            {rating}
          </Text>
          <RatingDelta value={lastChange} />
        </View>
      )}
    </Touchable>
  );
}
