import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  CardsSkeleton,
  EmptyState,
  Header,
  QueryContent,
  Screen,
  ScrollBody,
} from "@/components/ui";
import { useResultDetail, useResultForm } from "../hooks";
import { formatResultLine } from "../text";
import type { Game, ResultDetail } from "../types";
import { ResultEditor } from "./ResultEditor";

function NoticeScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t("results.enter")} />}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

function UnavailableNotice({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  if (game.result) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={t("results.alreadyEntered")}
        message={formatResultLine(t, game, game.result)}
        action={{
          label: t("results.viewResult"),
          onPress: () => router.dismissTo(`/${game.clubId}/result/${game.id}`),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="time-outline"
      title={t("results.unavailableTitle")}
      message={t("results.unavailableMessage")}
      action={{
        label: t("results.viewGame"),
        onPress: () => router.dismissTo(`/${game.clubId}/game/${game.id}`),
      }}
    />
  );
}

function LoadedScreen({ detail }: { detail: ResultDetail }): ReactNode {
  const form = useResultForm(detail);
  if (form.isEditable) {
    return <ResultEditor game={detail.game} form={form} />;
  }
  return (
    <NoticeScreen>
      <UnavailableNotice game={detail.game} />
    </NoticeScreen>
  );
}

/** Enters a game's result, or corrects it if it has one. */
export function EnterResultScreen({ gameId }: { gameId: string }): ReactNode {
  const query = useResultDetail(gameId);
  if (query.data) {
    return <LoadedScreen key={gameId} detail={query.data} />;
  }
  return (
    <NoticeScreen>
      <QueryContent query={query} skeleton={<CardsSkeleton cardCount={2} />}>
        {() => null}
      </QueryContent>
    </NoticeScreen>
  );
}
