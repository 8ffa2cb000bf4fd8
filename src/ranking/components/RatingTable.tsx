import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getPageItems } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { EmptyState, Icon, PagedList, Text, Touchable } from "@/components/ui";
import { useDebouncedValue } from "@/lib/useDebouncedValue";
import { useAccount, useClub } from "@/session";
import { useRanking, useRowScroll } from "../hooks";
import { RankingRow } from "./RankingRow";

/** These rows fit on the smallest screen without scrolling. */
const VISIBLE_ROW_COUNT = 4;

function ViewerShortcut({
  row,
  onPress,
}: {
  row: Schemas["RankingRow"];
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { rank, rating } = row;
  return (
    <Touchable
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 rounded-button bg-tint px-4 py-1"
    >
      <Text variant="small" weight="semibold" className="flex-1">
        {rank === null ? t("ranking.viewerUnrated") : t("ranking.viewerRank", { rank, rating })}
      </Text>
      <Text variant="small" weight="semibold" color="link">
        {t("ranking.showViewer")}
      </Text>
      <Icon name="arrow-down" size={16} color="link" />
    </Touchable>
  );
}

export function RatingTable({ search }: { search: string }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const viewerId = useAccount().user.id;
  const debouncedSearch = useDebouncedValue(search.trim());
  const query = useRanking(debouncedSearch);
  const { listRef, scrollToRow } = useRowScroll(query, viewerId);
  const rows = getPageItems(query.data);
  const viewerRow = query.data?.pages[0]?.viewerRow;

  function renderListHeader(): ReactNode {
    if (!viewerRow || debouncedSearch || query.isPlaceholderData) {
      return null;
    }
    if (rows[0]?.rating === null) {
      return (
        <EmptyState
          title={t("ranking.emptyTitle")}
          message={t("ranking.emptyMessage")}
          action={{ label: t("players.findGame"), onPress: () => router.navigate(`/${club.id}`) }}
        />
      );
    }
    const isViewerVisible = rows
      .slice(0, VISIBLE_ROW_COUNT)
      .some(({ userId }) => userId === viewerId);
    return !isViewerVisible && <ViewerShortcut row={viewerRow} onPress={scrollToRow} />;
  }

  return (
    <PagedList
      key={debouncedSearch}
      ref={listRef}
      query={query}
      items={rows}
      getKey={(row) => row.userId}
      renderItem={(row) => <RankingRow row={row} isViewer={row.userId === viewerId} />}
      header={renderListHeader()}
      empty={
        <EmptyState
          icon="search-outline"
          title={t("common.noMembersTitle")}
          message={t("common.noMembersMessage")}
        />
      }
    />
  );
}
