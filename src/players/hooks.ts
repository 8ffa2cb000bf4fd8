import { useApiPages, useApiQuery, type ApiPages, type ApiQuery } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { useClub } from "@/session";

const PROFILE_PATH = "/clubs/{clubId}/players/{userId}";
const RECORDS_PATH = "/clubs/{clubId}/players/{userId}/records";
const RESULTS_PATH = "/clubs/{clubId}/players/{userId}/results";

type Relation = Schemas["Relation"];

export function usePlayerProfile(userId: string): ApiQuery<typeof PROFILE_PATH> {
  return useApiQuery("players", PROFILE_PATH, { params: { clubId: useClub().id, userId } });
}

export function usePairRecords(userId: string, relation: Relation): ApiPages<typeof RECORDS_PATH> {
  return useApiPages("players", RECORDS_PATH, {
    params: { clubId: useClub().id, userId },
    query: { relation },
  });
}

export function usePlayerResults(
  userId: string,
  query?: { relation: Relation; otherUserId: string },
): ApiPages<typeof RESULTS_PATH> {
  return useApiPages("players", RESULTS_PATH, { params: { clubId: useClub().id, userId }, query });
}
