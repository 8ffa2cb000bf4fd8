import { QueryClient, type QueryKey } from "@tanstack/react-query";
import { isRetryableError } from "./errors";

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60_000;
const MAX_RETRY_COUNT = 2;

/** Every query key starts with a topic. Mutations and server events invalidate by topic. */
export type Topic =
  | "account"
  | "club"
  | "members"
  | "games"
  | "schedules"
  | "ranking"
  | "players"
  | "tournaments"
  | "conversations"
  | "messages"
  | "feed"
  | "reports"
  | "blocks"
  | "balances"
  | "predictions"
  | "cards"
  | "awards"
  | "notifications";

export function createQueryKey(topic: Topic, path: string, options: object = {}): QueryKey {
  return [topic, path, options];
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: CACHE_LIFETIME_MS,
      staleTime: 5000,
      retry: (failureCount, error) => isRetryableError(error) && failureCount < MAX_RETRY_COUNT,
    },
    // An offline write fails at once and keeps its form, and is never sent later by surprise.
    mutations: { networkMode: "always" },
  },
});

/** Resolves when the mounted queries of `topics` have refetched. */
export async function invalidateTopics(topics: Iterable<Topic>): Promise<void> {
  await Promise.all(
    Array.from(topics, (topic) => queryClient.invalidateQueries({ queryKey: [topic] })),
  );
}
