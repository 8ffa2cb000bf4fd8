import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useApiPages, type ApiPages } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { useClub, useDates } from "@/session";

export const RARITIES: Schemas["Rarity"][] = ["epic", "rare", "common"];

export type CollectionQuery = ApiPages<"/clubs/{clubId}/members/{userId}/cards">;

/** The query is disabled while `userId` is empty. */
export function useCollection(userId: string, rarity?: Schemas["Rarity"]): CollectionQuery {
  const club = useClub();
  return useApiPages(
    "cards",
    "/clubs/{clubId}/members/{userId}/cards",
    { params: { clubId: club.id, userId }, query: { rarity } },
    { enabled: userId !== "", shouldKeepPreviousData: rarity !== undefined },
  );
}

/** Loads every page, so that a selected card is never on a page that is missing. */
export function useCompleteCollection(userId: string): CollectionQuery {
  const query = useCollection(userId);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}

/** Returns "Three new cards arrive on 1 February". */
export function useNextPackText(collection: Schemas["Collection"] | undefined): string {
  const { t } = useTranslation();
  const { formatDate } = useDates();
  if (!collection) {
    return "";
  }
  const date = formatDate(collection.nextPackDate, { day: "numeric", month: "long" });
  return t("cards.nextPack", { date });
}
