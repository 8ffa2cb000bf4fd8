import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Icon, Text, Touchable, type IconName } from "@/components/ui";
import { useDates } from "@/session";
import { formatEntrantName, formatStructure } from "../labels";
import type { TournamentSummary } from "../types";
import { StatusBadge } from "./StatusBadge";

type Props = { tournament: TournamentSummary };

/** The one fact that matters most to the viewer in the tournament's current state. */
function useHighlight(tournament: TournamentSummary): {
  icon: IconName;
  text: string;
  day?: string;
} {
  const { t } = useTranslation();
  const { formatDayAndTime, formatDay } = useDates();
  const { champions, viewerNextMatch, startsAt } = tournament;
  if (champions.length > 0) {
    return { icon: "trophy", text: formatEntrantName(champions), day: formatDay(startsAt) };
  }
  if (viewerNextMatch) {
    const time = formatDayAndTime(viewerNextMatch.startsAt);
    return {
      icon: "tennisball",
      text: t("tournaments.card.nextMatch", { time, court: viewerNextMatch.courtName }),
    };
  }
  if (tournament.status === "running") {
    const progress = { played: tournament.playedMatchCount, total: tournament.matchCount };
    return { icon: "pulse", text: t("tournaments.progress", progress) };
  }
  return { icon: "calendar-outline", text: formatDayAndTime(startsAt) };
}

export function TournamentCard({ tournament }: Props): ReactNode {
  const { t } = useTranslation();
  const highlight = useHighlight(tournament);
  return (
    <Touchable onPress={() => router.push(`/${tournament.clubId}/tournament/${tournament.id}`)}>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <View className="h-11 w-11 items-center justify-center rounded-button border border-primaryBorder bg-primary">
            <Icon name="trophy-outline" size={22} color="onPrimary" />
          </View>
          <View className="flex-1">
            <Text variant="heading" numberOfLines={2}>
              {tournament.name}
            </Text>
            <View className="flex-row flex-wrap items-center justify-between gap-0.5">
              <Text variant="caption" color="muted">
                {formatStructure(t, tournament)}
              </Text>
              <StatusBadge status={tournament.status} />
            </View>
          </View>
        </View>
        <View className="flex-row items-center gap-2 rounded-chip bg-tint px-3 py-2">
          <Icon name={highlight.icon} size={15} color="link" />
          <Text variant="caption" weight="semibold" color="link" className="flex-1">
            {highlight.text}
          </Text>
          {!!highlight.day && (
            <Text variant="caption" color="link">
              {highlight.day}
            </Text>
          )}
        </View>
      </Card>
    </Touchable>
  );
}
