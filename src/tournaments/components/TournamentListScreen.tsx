import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getPageItems } from "@/api/hooks";
import {
  Button,
  CardsSkeleton,
  EmptyState,
  Header,
  PagedList,
  Screen,
  SegmentedControl,
} from "@/components/ui";
import { useClub } from "@/session";
import { useTournamentPages, type Period } from "../hooks";
import { TournamentCard } from "./TournamentCard";

const PERIODS: Period[] = ["current", "past"];

export function TournamentListScreen(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const [period, setPeriod] = useState<Period>("current");
  const query = useTournamentPages(period);
  const emptyMessage =
    period === "past"
      ? t("tournaments.list.past.emptyMessage")
      : t(`tournaments.list.current.${club.role}Message`);
  return (
    <Screen
      header={
        <Header title={t("tournaments.title")}>
          <SegmentedControl
            surface="header"
            options={PERIODS.map((value) => ({ value, label: t(`tournaments.list.${value}.tab`) }))}
            value={period}
            onChange={setPeriod}
          />
        </Header>
      }
      footer={
        club.role === "manager" && (
          <Button
            label={t("tournaments.form.createTitle")}
            icon="add"
            onPress={() => router.push(`/${club.id}/create-tournament`)}
          />
        )
      }
    >
      <PagedList
        query={query}
        items={getPageItems(query.data)}
        layout="cards"
        getKey={({ id }) => id}
        renderItem={(tournament) => <TournamentCard tournament={tournament} />}
        skeleton={<CardsSkeleton />}
        empty={
          <EmptyState
            icon="trophy-outline"
            title={t(`tournaments.list.${period}.emptyTitle`)}
            message={emptyMessage}
          />
        }
      />
    </Screen>
  );
}
