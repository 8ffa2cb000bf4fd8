import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Button, Text } from "@/components/ui";
import { formatTime, getDatePart } from "@/lib/wallClock";
import { useDates } from "@/session";
import { SCREEN_PADDING } from "@/theme/constants";
import { formatStage } from "../labels";
import { isPending, isTimed, type TimedMatch } from "../matches";
import type { Match, MatchViewProps } from "../types";
import { ChipRow } from "./ChipRow";
import { useMatchCardHeight } from "./layout";
import { MatchCard } from "./MatchCard";

const TIME_COLUMN_WIDTH = 52;
const MIN_CELL_WIDTH = 196;
const COURT_HEADER_HEIGHT = 32;

function listDistinct(values: string[]): string[] {
  return [...new Set(values)].sort();
}

function canMove({ allowedActions }: Match): boolean {
  return allowedActions.includes("move");
}

type GridProps = MatchViewProps & { matches: TimedMatch[]; isMoving: boolean };

/** Times run down a fixed column, and the courts scroll sideways. */
function ScheduleGrid({ tournament, matches, isMoving, onPressMatch }: GridProps): ReactNode {
  const { t } = useTranslation();
  const height = useMatchCardHeight();
  const startTimes = listDistinct(matches.map(({ startsAt }) => startsAt));
  const courts = tournament.courts.filter(({ id }) =>
    matches.some(({ courtId }) => courtId === id),
  );
  const gridWidth = useWindowDimensions().width - 2 * SCREEN_PADDING - TIME_COLUMN_WIDTH;
  const width = Math.max(MIN_CELL_WIDTH, gridWidth / courts.length);

  function renderCell(courtId: string, startsAt: string): ReactNode {
    const match = matches.find((match) => match.courtId === courtId && match.startsAt === startsAt);
    if (!match) {
      return (
        <View
          key={startsAt}
          className="rounded-button border border-dashed border-border"
          style={{ height }}
        />
      );
    }
    return (
      <MatchCard
        key={startsAt}
        tournament={tournament}
        match={match}
        caption={formatStage(t, tournament, match)}
        isDisabled={isMoving && !canMove(match)}
        onPress={onPressMatch}
      />
    );
  }

  return (
    <View className="-me-5 flex-row">
      <View className="gap-2" style={{ minWidth: TIME_COLUMN_WIDTH }}>
        <View style={{ height: COURT_HEADER_HEIGHT }} />
        {startTimes.map((startsAt) => (
          <View key={startsAt} className="pe-2 pt-1" style={{ height }}>
            <Text variant="small" weight="semibold" isNumeric>
              {formatTime(startsAt)}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView horizontal>
        <View className="flex-row gap-2 pb-4 pe-5">
          {courts.map(({ id, name }) => (
            <View key={id} role="group" aria-label={name} className="gap-2" style={{ width }}>
              <View
                className="justify-center rounded-chip bg-tint px-3"
                style={{ height: COURT_HEADER_HEIGHT }}
              >
                <Text variant="caption" weight="semibold" color="link" numberOfLines={1}>
                  {name}
                </Text>
              </View>
              {startTimes.map((startsAt) => renderCell(id, startsAt))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

type Props = MatchViewProps & { onMoveMatch(match: Match): void };

export function ScheduleView({ tournament, onPressMatch, onMoveMatch }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useDates();
  const [chosenDay, setChosenDay] = useState<string>();
  const [isMoving, setIsMoving] = useState(false);
  const matches = tournament.matches.filter(isTimed);
  const listDays = (matches: TimedMatch[]): string[] =>
    listDistinct(matches.map(({ startsAt }) => getDatePart(startsAt)));
  const days = listDays(matches);
  const day =
    days.find((day) => day === chosenDay) ?? listDays(matches.filter(isPending))[0] ?? days[0];

  function moveMatch(match: Match): void {
    setIsMoving(false);
    onMoveMatch(match);
  }

  return (
    <>
      {days.length > 1 && (
        <ChipRow
          options={days.map((value) => ({ value, label: formatDay(value) }))}
          value={day}
          onChange={setChosenDay}
        />
      )}
      {matches.some(canMove) && (
        <View className="flex-row items-center gap-3">
          <Text variant="caption" color="muted" aria-live="polite" className="flex-1">
            {isMoving ? t("tournaments.move.chooseHint") : t("tournaments.move.scoreHint")}
          </Text>
          <Button
            label={isMoving ? t("common.cancel") : t("tournaments.move.start")}
            icon={isMoving ? "close" : "swap-horizontal"}
            variant="secondary"
            size="small"
            className="max-w-[60%]"
            onPress={() => setIsMoving(!isMoving)}
          />
        </View>
      )}
      <ScheduleGrid
        tournament={tournament}
        matches={matches.filter(({ startsAt }) => getDatePart(startsAt) === day)}
        isMoving={isMoving}
        onPressMatch={isMoving ? moveMatch : onPressMatch}
      />
    </>
  );
}
