import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ShareSheet } from "@/components/ShareSheet";
import {
  Badge,
  Button,
  CardsSkeleton,
  EmptyState,
  Entrance,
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
import { useConfirm } from "@/lib/dialogs";
import { isolateName, joinWithDots } from "@/lib/text";
import { useClub, useDates } from "@/session";
import { useResultDetail, useVoidResult } from "../hooks";
import { toDraftSet } from "../scoreDraft";
import { formatShareText, formatWinners } from "../text";
import type { Game, ResultDetail, Score } from "../types";
import { HistorySection, RatingChangeSection } from "./ResultSections";
import { ScoreGrid } from "./ScoreGrid";

function openResultForm(game: Game): void {
  router.push(`/${game.clubId}/enter-result/${game.id}`);
}

function ResultHeader({ game, score }: { game: Game; score: Score }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { formatDayAndTime, formatLongDate } = useDates();
  const shareSheet = useSheet();
  return (
    <>
      <Header
        isOverlapped
        title={t("results.title")}
        actions={
          <IconButton icon="share-outline" label={t("common.share")} onPress={shareSheet.open} />
        }
      >
        <View className="gap-1">
          <Text variant="small" color="onHeaderMuted">
            {formatDayAndTime(game.startsAt)}
          </Text>
          <Text variant="title" color="onHeader" numberOfLines={2}>
            {formatWinners(t, game, score.winnerSide)}
          </Text>
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            <Badge label={game.court.name} tone="header" />
            <Badge label={t(`common.formats.${game.format}`)} tone="header" />
            {score.outcome !== "completed" && (
              <Badge label={t(`common.outcomes.${score.outcome}`)} tone="accent" />
            )}
          </View>
        </View>
      </Header>
      <ShareSheet
        {...shareSheet.props}
        text={formatShareText(
          t,
          game,
          score,
          joinWithDots(isolateName(club.name), formatLongDate(game.startsAt)),
        )}
        path={`/${game.clubId}/result/${game.id}`}
      />
    </>
  );
}

function ManagerActions({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const voidResult = useVoidResult(game.id);

  async function confirmVoid(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("results.voidTitle"),
      message: t("results.voidMessage"),
      confirmLabel: t("results.void"),
      isDestructive: true,
    });
    if (isConfirmed) {
      voidResult.mutate();
    }
  }

  return (
    <View className="flex-row gap-2">
      <Button
        label={t("results.void")}
        variant="danger"
        requiresConnection
        isLoading={voidResult.isPending}
        onPress={confirmVoid}
        className="shrink"
      />
      <Button
        label={t("results.correct")}
        requiresConnection
        onPress={() => openResultForm(game)}
        className="shrink grow"
      />
    </View>
  );
}

function MissingResult({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const canEnter = game.allowedActions.includes("enter_result");
  return (
    <EmptyState
      title={t("results.missingTitle")}
      message={t("results.unavailableMessage")}
      action={
        canEnter ? { label: t("results.enter"), onPress: () => openResultForm(game) } : undefined
      }
    />
  );
}

function ResultBody({ detail }: { detail: ResultDetail }): ReactNode {
  const { t } = useTranslation();
  const { game } = detail;
  return (
    <>
      {game.result ? (
        <>
          <ScoreGrid
            game={game}
            sets={game.result.sets.map(toDraftSet)}
            winnerSide={game.result.winnerSide}
          />
          <Entrance>
            <RatingChangeSection detail={detail} />
          </Entrance>
        </>
      ) : (
        <MissingResult game={game} />
      )}
      <HistorySection detail={detail} />
      <ListCard>
        <ListRow
          icon="tennisball-outline"
          title={t("results.viewGame")}
          onPress={() => router.push(`/${game.clubId}/game/${game.id}`)}
        />
      </ListCard>
    </>
  );
}

export function ResultScreen({ gameId }: { gameId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useResultDetail(gameId);
  const game = query.data?.game;
  return (
    <Screen
      header={
        game?.result ? (
          <ResultHeader game={game} score={game.result} />
        ) : (
          <Header title={t("results.title")} />
        )
      }
      footer={game?.allowedActions.includes("correct_result") && <ManagerActions game={game} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        {/* Starts at the header's edge and scrolls over it, so no text lands on the gradient. */}
        <View className="absolute inset-x-0 bottom-0 top-12 bg-background" />
        <QueryContent query={query} skeleton={<CardsSkeleton cardCount={2} />}>
          {(detail) => <ResultBody detail={detail} />}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
