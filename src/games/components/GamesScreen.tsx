import { router } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { getPageItems } from "@/api/hooks";
import { ClubSwitcher } from "@/clubs";
import {
  CardsSkeleton,
  Chip,
  IconButton,
  PagedList,
  Screen,
  SectionLabel,
  TabHeader,
  Text,
} from "@/components/ui";
import { SetupChecklist } from "@/members";
import { NotificationButton } from "@/notifications";
import { useClub, useDates } from "@/session";
import { FLOATING_SHADOW } from "@/theme/constants";
import { TournamentSection } from "@/tournaments";
import { GAME_FILTERS, useGameList, type GameFilter } from "../hooks";
import { createOverviewRows, createRowsFromDate, groupByDay, type ListRow } from "../listRows";
import { DayStrip } from "./DayStrip";
import { AwaitingResultCard, GameCard } from "./GameCard";
import { GamesEmptyState } from "./GamesEmptyState";

function ClubSections(): ReactNode {
  return (
    <View className="gap-3">
      <SetupChecklist />
      <TournamentSection />
    </View>
  );
}

function Row({ row }: { row: ListRow }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useDates();
  switch (row.type) {
    case "heading":
      return <SectionLabel label={t(`games.sections.${row.name}`)} className="pt-1" />;
    case "day":
      return <SectionLabel label={formatDay(row.date)} className="pt-1" />;
    case "emptyDay":
      return (
        <View className="rounded-card border-[1.5px] border-dashed border-border p-4">
          <Text variant="small" color="muted" align="center">
            {t("games.empty.day")}
          </Text>
        </View>
      );
    case "game":
      return <GameCard game={row.game} />;
    case "awaitingResult":
      return <AwaitingResultCard game={row.game} />;
    case "clubSections":
      return <ClubSections />;
  }
}

function renderRow(row: ListRow): ReactElement {
  return <Row row={row} />;
}

type FilterProps = { filter: GameFilter; onChange(filter: GameFilter): void };

function FilterChips({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-mx-5">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" className="flex-row gap-2 px-5">
          {GAME_FILTERS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`games.filters.${option}`)}
              isSelected={option === filter}
              onPress={() => onChange(option)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

/** Floats over the list. Among the past games it records one; otherwise it opens one. */
function NewGameButton({ isPast, date }: { isPast: boolean; date?: string }): ReactNode {
  const { t } = useTranslation();
  const clubId = useClub().id;
  return (
    <View className="absolute bottom-4 end-5 rounded-button" style={FLOATING_SHADOW}>
      <IconButton
        icon="add"
        variant="accent"
        size="large"
        label={isPast ? t("games.recordGame") : t("games.openGame")}
        onPress={() =>
          router.push(isPast ? `/${clubId}/record-game` : `/${clubId}/open-game?date=${date ?? ""}`)
        }
      />
    </View>
  );
}

export function GamesScreen(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { today } = useDates();
  const [filter, setFilter] = useState<GameFilter>("all");
  const [selectedDate, setSelectedDate] = useState(today);
  const isPast = filter === "past";
  const isManager = club.role === "manager";
  const date = !isPast && selectedDate > today ? selectedDate : undefined;
  const isOverview = filter === "all" && !date;
  const query = useGameList(filter, date);
  // On today this is the same query. On a later day it keeps the strip's marks while that day loads.
  const firstPage = useGameList(filter).data?.pages[0];

  function createRows(): ListRow[] {
    const games = getPageItems(query.data);
    if (isOverview) {
      return createOverviewRows(games, firstPage?.awaitingResult ?? [], today);
    }
    return date ? createRowsFromDate(games, date) : groupByDay(games);
  }

  function selectDate(newDate: string): void {
    setSelectedDate(newDate);
    setFilter(isPast ? "all" : filter);
  }

  function showAllGames(): void {
    setSelectedDate(today);
    setFilter("all");
  }

  const rows = createRows();
  const header = (
    <TabHeader
      center={<ClubSwitcher />}
      actions={
        <>
          {isManager && (
            <IconButton
              icon="settings-outline"
              label={t("games.manageClub")}
              onPress={() => router.push(`/${club.id}/manage`)}
            />
          )}
          <NotificationButton />
        </>
      }
    >
      <DayStrip
        days={firstPage?.days ?? []}
        selectedDate={isPast ? null : (date ?? today)}
        onSelect={selectDate}
      />
    </TabHeader>
  );
  const hasFloatingButton = isManager && (rows.length > 0 || filter !== "all");
  return (
    <Screen header={header}>
      <PagedList
        // A new list starts at its top.
        key={date}
        query={query}
        items={rows}
        layout="cards"
        getKey={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        skeleton={<CardsSkeleton />}
        header={<FilterChips filter={filter} onChange={setFilter} />}
        empty={<GamesEmptyState filter={filter} date={date} onShowAll={showAllGames} />}
        footer={
          <>
            {isOverview && query.data && rows.length === 0 && <ClubSections />}
            {hasFloatingButton && <View className="h-10" />}
          </>
        }
      />
      {hasFloatingButton && <NewGameButton isPast={isPast} date={date} />}
    </Screen>
  );
}
