import { useApiQuery, type ApiQuery } from "@/api/hooks";
import type { Topic } from "@/api/queryClient";
import { useClub } from "@/session";

/** The queries that a change of membership makes stale. */
export const MEMBERSHIP_TOPICS: Topic[] = ["account", "club", "members", "ranking"];

/** Has no data for a player. */
export function useOverviewQuery(): ApiQuery<"/clubs/{clubId}/overview"> {
  const { id: clubId, role } = useClub();
  return useApiQuery(
    "club",
    "/clubs/{clubId}/overview",
    { params: { clubId } },
    { enabled: role === "manager" },
  );
}
