import { Redirect, type Href } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { ApiError } from "@/api/errors";
import { useApiQuery } from "@/api/hooks";
import { Header, QueryContent, Screen, ScrollBody } from "@/components/ui";
import { usePreferences } from "@/lib/preferences";
import { useAccount } from "@/session";
import { forgetLink } from "../pendingLink";

function useCurrentClubId(): string | undefined {
  const { clubs } = useAccount();
  const { lastClubId } = usePreferences();
  return (clubs.find(({ id }) => id === lastClubId) ?? clubs[0])?.id;
}

/** Opens the pending link, else the current club, else a waiting request, else Join or create. */
export function HomeRedirect(): ReactNode {
  const { pendingLink } = usePreferences();
  const waitingRequest = useAccount().joinRequests.find(({ status }) => status === "pending");
  const clubId = useCurrentClubId() ?? waitingRequest?.club.id;
  return <Redirect href={(pendingLink ?? (clubId ? `/${clubId}` : "/start")) as Href} />;
}

export function RankingRedirect(): ReactNode {
  const clubId = useCurrentClubId();
  useEffect(forgetLink, []);
  return <Redirect href={clubId ? `/${clubId}/ranking` : "/start"} />;
}

/** Finds the club of a result link that names only the game. A refusal names the club too. */
export function ResultRedirect({ gameId }: { gameId: string }): ReactNode {
  const query = useApiQuery("games", "/games/{gameId}", { params: { gameId } });
  const clubId =
    query.data?.clubId ?? (query.error instanceof ApiError && query.error.details.clubId);
  useEffect(forgetLink, []);
  if (typeof clubId === "string") {
    return <Redirect href={`/${clubId}/result/${gameId}`} />;
  }
  return (
    <Screen header={<Header />}>
      <ScrollBody>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScrollBody>
    </Screen>
  );
}
