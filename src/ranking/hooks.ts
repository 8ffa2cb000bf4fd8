import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type RefObject } from "react";
import { getPageItems, useApiPages, type ApiPages } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { useClub } from "@/session";

const RANKING_PATH = "/clubs/{clubId}/ranking";

type Row = Schemas["RankingRow"];
type RankingQuery = ApiPages<typeof RANKING_PATH>;

export function useRanking(search: string): RankingQuery {
  return useApiPages(
    "ranking",
    RANKING_PATH,
    { params: { clubId: useClub().id }, query: { search } },
    { shouldKeepPreviousData: true },
  );
}

type RowScroll = { listRef: RefObject<FlashListRef<Row> | null>; scrollToRow(): void };

/** `scrollToRow` loads pages until one holds the row of `userId`, then centers that row. */
export function useRowScroll(query: RankingQuery, userId: string): RowScroll {
  const listRef = useRef<FlashListRef<Row>>(null);
  const [isRequested, setIsRequested] = useState(false);
  const index = getPageItems(query.data).findIndex((row) => row.userId === userId);
  const { fetchNextPage } = query;
  const canFetchNextPage = query.hasNextPage && query.fetchStatus === "idle" && !query.isError;
  const pageCount = query.data?.pages.length;

  useEffect(() => {
    if (isRequested && index >= 0) {
      void listRef.current
        ?.scrollToIndex({ index, viewPosition: 0.5, animated: true })
        .then(() => setIsRequested(false));
    } else if (isRequested && canFetchNextPage) {
      void fetchNextPage();
    }
  }, [isRequested, index, canFetchNextPage, pageCount, fetchNextPage]);

  return { listRef, scrollToRow: () => setIsRequested(true) };
}
