import clsx from "clsx";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text, Touchable } from "@/components/ui";
import { useIsRightToLeft } from "@/i18n/language";
import { SIDES, formatScore } from "@/lib/score";
import { isolateLeftToRight, joinWithDots } from "@/lib/text";
import { formatTime, getDatePart } from "@/lib/wallClock";
import { useAccount, useDates } from "@/session";
import { CARD_SHADOW } from "@/theme/constants";
import type { ColorName } from "@/theme/createTheme";
import { formatPairing, formatSide } from "../labels";
import { getCourtName, getSideUserIds, isTimed, listSideScores } from "../matches";
import { type Match, type Side, type Tournament } from "../types";
import { useMatchCardHeight } from "./layout";

type MatchProps = { tournament: Tournament; match: Match };

function getStatusNote(t: TFunction, match: Match): { text: string; color: ColorName } | undefined {
  if (match.hasPlayerConflict) {
    return { text: t("tournaments.match.conflict"), color: "warning" };
  }
  if (match.result && match.result.outcome !== "completed") {
    return { text: t(`common.outcomes.${match.result.outcome}`), color: "muted" };
  }
  if (match.status === "bye" || match.status === "scheduled") {
    return undefined;
  }
  return {
    text: t(`tournaments.match.statuses.${match.status}`),
    color: match.status === "playing" ? "loss" : "muted",
  };
}

function SideRow({ tournament, match, side }: MatchProps & { side: Side }): ReactNode {
  const { t } = useTranslation();
  const userIds = getSideUserIds(match, side);
  const isViewer = userIds.includes(useAccount().user.id);
  const isWinner = match.winnerSide === side;
  const isMuted = userIds.length === 0 || (match.winnerSide !== null && !isWinner);
  // Sets run from the left in every language, as in a written score.
  const directionClass = useIsRightToLeft() ? "flex-row-reverse" : "flex-row";
  const textStyle = {
    variant: "small",
    weight: isWinner ? "semibold" : "regular",
    color: isMuted ? "muted" : "foreground",
  } as const;
  return (
    <View className={clsx("flex-1 flex-row items-center gap-1 pe-2.5 ps-3", isViewer && "bg-tint")}>
      {isWinner && <View className="absolute inset-y-0 start-0 w-[3px] bg-link" />}
      <Text {...textStyle} numberOfLines={1} className="flex-1">
        {formatSide(t, tournament, match, side)}
      </Text>
      <View className={clsx("gap-0.5", directionClass)}>
        {listSideScores(match, side).map((score, setIndex) => (
          <Text key={setIndex} {...textStyle} align="center" isNumeric className="min-w-[18px]">
            {score}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** Returns "10:00 · Court 1", with the day if it is not the tournament's first. */
function useSlotText({ tournament, match }: MatchProps): string {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDates();
  if (!isTimed(match)) {
    return t("tournaments.match.bye");
  }
  const isFirstDay = getDatePart(match.startsAt) === getDatePart(tournament.startsAt);
  const time = isFirstDay ? formatTime(match.startsAt) : formatDayAndTime(match.startsAt);
  return joinWithDots(time, getCourtName(tournament, match));
}

type Props = MatchProps & {
  /** Replaces the time and court, where the surroundings show them. */
  caption?: string;
  isDisabled?: boolean;
  onPress(match: Match): void;
};

export function MatchCard({ tournament, match, caption, isDisabled, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const height = useMatchCardHeight();
  const slotText = useSlotText({ tournament, match });
  const note = getStatusNote(t, match);
  const numberText =
    match.stage === "knockout" && !match.isBye && isolateLeftToRight(`#${match.number}`);
  const content = (
    <View
      className={clsx(
        "overflow-hidden rounded-button border bg-card",
        match.hasPlayerConflict ? "border-warning" : "border-border",
      )}
      style={{ ...CARD_SHADOW, height }}
    >
      <View className="flex-row items-center gap-2 border-b border-border bg-background px-3 py-1.5">
        <Text variant="tiny" weight="medium" color="muted" numberOfLines={1} className="flex-1">
          {joinWithDots(numberText, caption ?? slotText)}
        </Text>
        {note && (
          <Text
            variant="tiny"
            weight="semibold"
            color={note.color}
            numberOfLines={1}
            className="max-w-[50%]"
          >
            {note.text}
          </Text>
        )}
      </View>
      {SIDES.map((side) => (
        <SideRow key={side} tournament={tournament} match={match} side={side} />
      ))}
    </View>
  );
  if (match.isBye) {
    return content;
  }
  const label = joinWithDots(
    formatPairing(t, tournament, match),
    slotText,
    note?.text,
    match.result && formatScore(t, match.result, "A"),
    match.points && `${match.points.A}-${match.points.B}`,
  );
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress(match)}>
      {content}
    </Touchable>
  );
}
