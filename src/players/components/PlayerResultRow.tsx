import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Text, Touchable } from "@/components/ui";
import { formatScore } from "@/lib/score";
import { getFirstName, joinWithDots } from "@/lib/text";
import { RatingDelta } from "@/results";
import { useClub, useDates } from "@/session";
import { OutcomeMark } from "@/components/FormStrip";

type Props = { result: Schemas["PlayerResult"]; onBeforeOpen?(): void };

export function PlayerResultRow({ result, onBeforeOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { formatDay } = useDates();
  const { score, side, partners, opponents } = result;
  const [partner] = partners;
  const names = opponents.map(({ name }) => getFirstName(name)).join(" / ");

  function openResult(): void {
    onBeforeOpen?.();
    router.push(`/${club.id}/result/${result.gameId}`);
  }

  return (
    <Touchable onPress={openResult} className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      <OutcomeMark outcome={score.winnerSide === side ? "win" : "loss"} isLarge />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="small" weight="semibold" numberOfLines={2} className="shrink">
            {t("players.against", { name: names })}
          </Text>
          <Text variant="small" weight="semibold" isNumeric className="shrink">
            {formatScore(t, score, side)}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="caption" color="muted" numberOfLines={2} className="flex-1">
            {joinWithDots(
              formatDay(result.startsAt),
              partner && t("players.with", { name: getFirstName(partner.name) }),
            )}
          </Text>
          <RatingDelta value={result.ratingChange} />
        </View>
      </View>
    </Touchable>
  );
}
