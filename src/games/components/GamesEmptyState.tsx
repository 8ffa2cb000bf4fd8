import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui";
import { useClub } from "@/session";
import type { GameFilter } from "../hooks";

type Props = { filter: GameFilter; date: string | undefined; onShowAll(): void };

export function GamesEmptyState({ filter, date, onShowAll }: Props): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  if (filter !== "all") {
    return (
      <EmptyState
        title={t(`games.empty.${filter}.title`)}
        message={t(`games.empty.${filter}.message`)}
        action={{ label: t("games.empty.showAll"), onPress: onShowAll }}
      />
    );
  }
  const title = date ? t("games.empty.day") : t("games.empty.title");
  if (club.role !== "manager") {
    return <EmptyState title={title} message={t("games.empty.playerMessage")} />;
  }
  return (
    <EmptyState
      title={title}
      message={t("games.empty.managerMessage")}
      action={{
        label: t("games.openGame"),
        icon: "add",
        onPress: () => router.push(`/${club.id}/open-game?date=${date ?? ""}`),
      }}
    />
  );
}
