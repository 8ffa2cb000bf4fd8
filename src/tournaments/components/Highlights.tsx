import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Entrance, Icon, Stripes, Text, Touchable } from "@/components/ui";
import { joinWithDots } from "@/lib/text";
import { useDates } from "@/session";
import { useTheme } from "@/theme/ThemeProvider";
import { formatEntrantName, formatPairing, formatStage } from "../labels";
import { getCourtName, isTimed, type TimedMatch } from "../matches";
import type { Match, MatchViewProps, Player } from "../types";
import { AvatarStack } from "./AvatarStack";

function ChampionCard({ champions }: { champions: Player[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = champions.length > 1 ? t("tournaments.champions") : t("tournaments.champion");
  return (
    <Entrance>
      <View
        role="region"
        aria-label={title}
        className="flex-row items-center gap-3 overflow-hidden rounded-card bg-accent p-4"
      >
        <Stripes color={colors.onAccent} opacity={0.06} />
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-1.5">
            <Icon name="trophy" size={16} color="onAccent" />
            <Text role="heading" variant="small" weight="semibold" color="onAccent">
              {title}
            </Text>
          </View>
          <Text variant="title" color="onAccent" numberOfLines={2}>
            {formatEntrantName(champions)}
          </Text>
        </View>
        <AvatarStack players={champions} size={48} />
      </View>
    </Entrance>
  );
}

function NextMatchCard({
  tournament,
  match,
  onPressMatch,
}: MatchViewProps & { match: TimedMatch }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDates();
  return (
    <Touchable onPress={() => onPressMatch(match)}>
      <Card className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="caption" weight="semibold" color="link">
            {joinWithDots(t("tournaments.nextMatch"), formatStage(t, tournament, match))}
          </Text>
          <Text variant="heading">
            {joinWithDots(formatDayAndTime(match.startsAt), getCourtName(tournament, match))}
          </Text>
          <Text variant="caption" color="muted">
            {formatPairing(t, tournament, match)}
          </Text>
        </View>
        <View className="h-9 w-9 items-center justify-center rounded-full bg-accent">
          <Icon
            name={
              match.allowedActions.includes("enter_score") ? "create-outline" : "chevron-forward"
            }
            color="onAccent"
          />
        </View>
      </Card>
    </Touchable>
  );
}

function ConflictNotice({
  tournament,
  match,
  onPressMatch,
}: MatchViewProps & { match: Match }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={() => onPressMatch(match)}
      className="flex-row items-center gap-3 rounded-card bg-warningTint p-4"
    >
      <Icon name="warning-outline" color="warning" />
      <Text variant="small" weight="medium" color="warning" className="flex-1">
        {t("tournaments.conflictNotice", { pairing: formatPairing(t, tournament, match) })}
      </Text>
      <Icon name="chevron-forward" size={18} color="warning" />
    </Touchable>
  );
}

/** What the viewer needs first: matches to move, their own next match, or the champion. */
export function Highlights(props: MatchViewProps): ReactNode {
  const { champions, matches, viewerNextMatchId } = props.tournament;
  const nextMatch = matches.filter(isTimed).find(({ id }) => id === viewerNextMatchId);
  const conflicts = matches.filter(
    (match) => match.hasPlayerConflict && match.allowedActions.includes("move"),
  );
  return (
    <>
      {conflicts.map((match) => (
        <ConflictNotice key={match.id} {...props} match={match} />
      ))}
      {champions.length > 0 && <ChampionCard champions={champions} />}
      {nextMatch && <NextMatchCard {...props} match={nextMatch} />}
    </>
  );
}
