import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Lineup } from "@/components/Lineup";
import { Card, Icon, Text, Touchable } from "@/components/ui";
import { useFormatMoney } from "@/ledger";
import { formatScore, formatSideNames } from "@/lib/score";
import { joinWithDots } from "@/lib/text";
import { formatTimeRange, getDatePart } from "@/lib/wallClock";
import { useDates } from "@/session";
import { useGameActions } from "../hooks";
import { describeGame, formatTemperature } from "../text";
import { findPrimaryAction, GameActionButton } from "./GameActionButton";
import { GameAwards } from "./GameAwards";
import { StatusBadge, ViewerBadge } from "./GameBadge";
import { WEATHER_ICONS } from "./Weather";

type Props = { game: Schemas["GameCard"] };

function ScoreLine({ game, score }: Props & { score: Schemas["Score"] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 rounded-button bg-tint px-3 py-2.5">
      <Icon name="trophy" size={16} color="link" />
      <Text variant="small" weight="medium" numberOfLines={1} className="flex-1">
        {formatSideNames(game.signups, score.winnerSide)}
      </Text>
      <Text variant="small" weight="bold" color="link" isNumeric className="shrink">
        {formatScore(t, score)}
      </Text>
    </View>
  );
}

function CardFooter({ game }: Props): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const actions = useGameActions(game);
  const { weather, feeAmount, waitlistCount } = game;
  const facts = joinWithDots(
    weather && formatTemperature(weather),
    feeAmount !== null && formatMoney(feeAmount),
    waitlistCount > 0 && t("games.waitingCount", { count: waitlistCount }),
  );
  const action = findPrimaryAction(game);
  // Leaving a game is offered only on its own screen, where it is not tapped by accident.
  const hasButton = action !== undefined && action !== "withdraw" && action !== "leave_waitlist";
  if (game.result || (!facts && !hasButton)) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-1.5">
      {weather && <Icon name={WEATHER_ICONS[weather.condition]} size={18} color="muted" />}
      <Text variant="small" color="muted" className="flex-1">
        {facts}
      </Text>
      {hasButton && (
        <GameActionButton
          game={game}
          actions={actions}
          size="small"
          className="min-w-[42%] max-w-[60%]"
        />
      )}
    </View>
  );
}

export function GameCard({ game }: Props): ReactNode {
  const { t } = useTranslation();
  const { today, formatDay } = useDates();
  // A suggestion is listed outside its day's section.
  const isDayShown = game.isSuggested && getDatePart(game.startsAt) !== today;
  return (
    <Card role="article" className="gap-3">
      <Touchable onPress={() => router.push(`/${game.clubId}/game/${game.id}`)} className="gap-3">
        <View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 pb-0.5">
            <Text variant="heading" weight="bold" isNumeric>
              {joinWithDots(
                isDayShown && formatDay(game.startsAt),
                formatTimeRange(game.startsAt, game.endsAt),
              )}
            </Text>
            <ViewerBadge game={game} fallback={<StatusBadge game={game} />} />
          </View>
          <Text variant="caption" color="muted">
            {describeGame(t, game)}
          </Text>
        </View>
        <Lineup format={game.format} signups={game.signups} />
        {game.result && <ScoreLine game={game} score={game.result} />}
        <GameAwards game={game} isOnePerPlayer />
      </Touchable>
      <CardFooter game={game} />
    </Card>
  );
}

/** A compact card for a game of the viewer that has no result yet. */
export function AwaitingResultCard({ game }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDates();
  const actions = useGameActions(game);
  const sideA = formatSideNames(game.signups, "A");
  const sideB = formatSideNames(game.signups, "B");
  return (
    <Card role="article" className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <Touchable
        onPress={() => router.push(`/${game.clubId}/game/${game.id}`)}
        className="min-h-11 grow-[99] basis-[150px] justify-center"
      >
        <Text weight="semibold">{formatDayAndTime(game.startsAt)}</Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {t("games.matchup", { sideA, sideB })}
        </Text>
      </Touchable>
      <GameActionButton game={game} actions={actions} size="small" className="grow" />
    </Card>
  );
}
