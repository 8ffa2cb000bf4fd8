import * as Linking from "expo-linking";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { GameChatButton } from "@/chat";
import { ShareSheet, useShareMessage } from "@/components/ShareSheet";
import {
  Badge,
  Button,
  CardsSkeleton,
  Header,
  IconButton,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
  ScrollBody,
  Text,
  useSheet,
} from "@/components/ui";
import { useFormatMoney } from "@/ledger";
import { shareToWhatsApp } from "@/lib/sharing";
import { joinWithDots } from "@/lib/text";
import { formatTime, formatTimeRange } from "@/lib/wallClock";
import { GamePredictions } from "@/predictions";
import { useClub, useDates } from "@/session";
import { useGame, useGameActions, type GameActions } from "../hooks";
import { createShareText, formatLevelRange } from "../text";
import { findPrimaryAction, GameActionButton } from "./GameActionButton";
import { ViewerBadge } from "./GameBadge";
import { LineupCard, ManagerSection, ResultCard, WaitlistSection } from "./GameDetailCards";
import { WeatherCard } from "./Weather";

type GameProps = { game: Schemas["GameDetail"] };

function GameHeader({ game, onShare }: GameProps & { onShare(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useDates();
  return (
    <Header
      isOverlapped
      title={t("games.detailTitle")}
      actions={<IconButton icon="share-outline" label={t("common.share")} onPress={onShare} />}
    >
      <View>
        <Text variant="small" color="onHeaderMuted">
          {formatLongDate(game.startsAt)}
        </Text>
        <Text variant="hero" color="onHeader" isNumeric maxFontSizeMultiplier={1.2}>
          {formatTimeRange(game.startsAt, game.endsAt)}
        </Text>
        <View className="mb-1 mt-2 flex-row flex-wrap gap-1.5">
          <Badge tone="header" label={game.court.name} />
          <Badge tone="header" label={t(`common.formats.${game.format}`)} />
          <Badge tone="header" label={formatLevelRange(t, game)} />
          <ViewerBadge game={game} />
        </View>
      </View>
    </Header>
  );
}

function GameFooter(props: GameProps & { actions: GameActions; onShare(): void }): ReactNode {
  const { game, actions, onShare } = props;
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const hasChat = useClub().role === "manager" || game.isViewerPlaying;
  const fee = game.feeAmount !== null && formatMoney(game.feeAmount);
  const fallbackButton = game.result
    ? {
        label: t("games.viewResult"),
        onPress: () => router.push(`/${game.clubId}/result/${game.id}`),
      }
    : { label: t("games.shareGame"), onPress: onShare };
  return (
    <View className="flex-row gap-2">
      {hasChat && <GameChatButton gameId={game.id} />}
      {findPrimaryAction(game) ? (
        <GameActionButton
          game={game}
          actions={actions}
          size="large"
          signUpLabel={joinWithDots(t("games.signUp"), fee)}
          className="flex-1"
        />
      ) : (
        <Button {...fallbackButton} variant="secondary" className="flex-1" />
      )}
    </View>
  );
}

function GameLinks({ game, shareMessage }: GameProps & { shareMessage: string }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const isUpcoming = game.status === "open" || game.status === "full";
  return (
    <ListCard>
      {game.feeAmount !== null && game.status !== "cancelled" && (
        <ListRow
          icon="wallet-outline"
          title={t("games.feePerPlayer", { amount: formatMoney(game.feeAmount) })}
          subtitle={t("games.form.feeHint")}
        />
      )}
      {game.tournamentId && (
        <ListRow
          icon="trophy-outline"
          title={t("games.viewTournament")}
          onPress={() => router.push(`/${game.clubId}/tournament/${game.tournamentId}`)}
        />
      )}
      <ListRow
        icon="logo-whatsapp"
        title={t("common.shareOnWhatsApp")}
        onPress={() => shareToWhatsApp(shareMessage)}
      />
      {isUpcoming && (
        <ListRow
          icon="calendar-outline"
          title={t("games.addToCalendar")}
          onPress={() => Linking.openURL(game.calendarUrl)}
        />
      )}
    </ListCard>
  );
}

function GameDetail({ game, onRefresh }: GameProps & { onRefresh(): Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useDates();
  const actions = useGameActions(game);
  const shareSheet = useSheet();
  const formattedStart = t("dates.dayAndTime", {
    day: formatLongDate(game.startsAt),
    time: formatTime(game.startsAt),
  });
  const shareContent = {
    text: createShareText(t, game, { clubName: useClub().name, formattedStart }),
    path: `/${game.clubId}/game/${game.id}`,
  };
  const shareMessage = useShareMessage(shareContent).message;
  return (
    <Screen
      header={<GameHeader game={game} onShare={shareSheet.open} />}
      footer={<GameFooter game={game} actions={actions} onShare={shareSheet.open} />}
    >
      <ScrollBody onRefresh={onRefresh}>
        {/* Starts at the header's edge and scrolls over it, so no text lands on the gradient. */}
        <View className="absolute inset-x-0 bottom-0 top-12 bg-background" />
        <LineupCard game={game} actions={actions} />
        {game.result && <ResultCard game={game} score={game.result} />}
        {game.weather && <WeatherCard weather={game.weather} />}
        <GamePredictions game={game} />
        <GameLinks game={game} shareMessage={shareMessage} />
        {game.status === "full" && game.waitlist.length > 0 && <WaitlistSection game={game} />}
        {game.allowedActions.includes("edit") && <ManagerSection game={game} actions={actions} />}
      </ScrollBody>
      <ShareSheet {...shareSheet.props} {...shareContent} />
    </Screen>
  );
}

export function GameDetailScreen({ gameId }: { gameId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGame(gameId);
  if (query.data) {
    return <GameDetail game={query.data} onRefresh={query.refetch} />;
  }
  return (
    <Screen header={<Header title={t("games.detailTitle")} />}>
      <ScrollBody>
        <QueryContent query={query} skeleton={<CardsSkeleton cardCount={2} />}>
          {() => null}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
