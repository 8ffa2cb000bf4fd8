import {
  keepPreviousData,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiPages,
  type ApiQuery,
} from "@/api/hooks";
import { createQueryKey } from "@/api/queryClient";
import type { Schemas } from "@/api/types";
import { playSuccessHaptic } from "@/lib/haptics";
import { showSuccessToast } from "@/lib/toast";
import { useClub } from "@/session";
import type { Tournament } from "./types";

/** A match starts to play by the clock, which sends no event. */
const STATUS_REFRESH_INTERVAL_MS = 60_000;
const PREVIEW_PATH = "/clubs/{clubId}/tournament-preview";

export type Period = "current" | "past";

export function useTournamentPages(period: Period): ApiPages<"/clubs/{clubId}/tournaments"> {
  const params = { clubId: useClub().id };
  return useApiPages("tournaments", "/clubs/{clubId}/tournaments", { params, query: { period } });
}

export function useTournament(tournamentId: string): ApiQuery<"/tournaments/{tournamentId}"> {
  return useApiQuery(
    "tournaments",
    "/tournaments/{tournamentId}",
    { params: { tournamentId } },
    { refetchInterval: STATUS_REFRESH_INTERVAL_MS },
  );
}

export function useTournamentPreview(
  body: Schemas["TournamentSettings"],
  isEnabled: boolean,
): UseQueryResult<Schemas["TournamentPreview"]> {
  const options = { params: { clubId: useClub().id }, body };
  return useQuery({
    queryKey: createQueryKey("tournaments", PREVIEW_PATH, options),
    queryFn: () => requestApi("post", PREVIEW_PATH, options),
    placeholderData: keepPreviousData,
    gcTime: 0,
    enabled: isEnabled,
  });
}

/** Draws a draft, or replaces the draw that is on screen. */
export function useDraw({
  id,
  drawNumber,
}: Tournament): UseMutationResult<Tournament, Error, void> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () =>
      requestApi("post", "/tournaments/{tournamentId}/draw", {
        params: { tournamentId: id },
        body: { replacedDrawNumber: drawNumber },
      }),
    invalidates: ["tournaments", "games"],
    onSuccess() {
      playSuccessHaptic();
      showSuccessToast(t("tournaments.drawn"));
    },
  });
}
