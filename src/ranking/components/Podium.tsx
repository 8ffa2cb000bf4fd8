import clsx from "clsx";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Avatar, Text, Touchable } from "@/components/ui";
import { getFirstName } from "@/lib/text";
import { useClub } from "@/session";

/** The leader stands in the middle. */
const DISPLAY_ORDER = [1, 0, 2];

type Row = Schemas["RankingRow"];

function PodiumPlayer({ row, isCenter }: { row: Row; isCenter: boolean }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { rank, name, rating } = row;
  const isLeader = rank === 1;
  return (
    <Touchable
      aria-label={t("ranking.podiumLabel", { rank, name, rating })}
      onPress={() => router.push(`/${club.id}/player/${row.userId}`)}
      className="items-center"
    >
      <View
        className={clsx(
          "rounded-full border-[3px]",
          isLeader ? "border-accent" : "border-headerOverlay",
        )}
      >
        <Avatar player={row} size={isCenter ? 72 : 56} />
      </View>
      <View
        className={clsx(
          "-mt-3.5 h-6 min-w-6 items-center justify-center rounded-full",
          isLeader ? "bg-accent" : "bg-card",
        )}
      >
        <Text
          variant="caption"
          weight="bold"
          color={isLeader ? "onAccent" : "foreground"}
          maxFontSizeMultiplier={1.1}
        >
          {rank}
        </Text>
      </View>
      <Text
        variant="small"
        weight="semibold"
        color="onHeader"
        numberOfLines={1}
        className="mt-0.5 max-w-full"
      >
        {getFirstName(name)}
      </Text>
      <Text
        variant="heading"
        weight="bold"
        color={isLeader ? "headerAccent" : "onHeader"}
        isNumeric
      >
        {rating}
      </Text>
    </Touchable>
  );
}

/** `rows` are rated and in ranking order. */
export function Podium({ rows }: { rows: Row[] }): ReactNode {
  return (
    <View className="flex-row items-end gap-2 px-2">
      {DISPLAY_ORDER.map((index) => (
        <View key={index} className="flex-1">
          {rows[index] && <PodiumPlayer row={rows[index]} isCenter={index === 0} />}
        </View>
      ))}
    </View>
  );
}
