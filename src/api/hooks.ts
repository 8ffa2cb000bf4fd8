import {
  keepPreviousData,
  onlineManager,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { showErrorToast } from "@/lib/toast";
import { requestApi } from "./client";
import { createQueryKey, invalidateTopics, type Topic } from "./queryClient";
import type { ApiPath, RequestOptions, ResponseBody } from "./types";

type QuerySettings = {
  enabled?: boolean;
  refetchInterval?: number;
  /** Keeps the last result on screen while a changed search or filter loads. */
  shouldKeepPreviousData?: boolean;
};

export type ApiQuery<P extends ApiPath<"get">> = UseQueryResult<ResponseBody<"get", P>>;

export function useApiQuery<P extends ApiPath<"get">>(
  topic: Topic,
  path: P,
  options: RequestOptions<"get", P>,
  { shouldKeepPreviousData, ...settings }: QuerySettings = {},
): ApiQuery<P> {
  return useQuery({
    queryKey: createQueryKey(topic, path, options),
    queryFn: () => requestApi("get", path, options),
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
    ...settings,
  });
}

export type Page<Item> = { items: Item[]; nextCursor: string | null };
export type PagedQuery<P> = UseInfiniteQueryResult<InfiniteData<P>>;
export type ApiPages<P extends ApiPath<"get">> = PagedQuery<ResponseBody<"get", P>>;

/** Reads a cursor-paginated list. `PagedList` renders the result. */
export function useApiPages<P extends ApiPath<"get">>(
  topic: Topic,
  path: P,
  options: RequestOptions<"get", P>,
  { shouldKeepPreviousData, ...settings }: QuerySettings = {},
): ApiPages<P> {
  const { query } = options as { query?: object };
  return useInfiniteQuery({
    queryKey: createQueryKey(topic, path, { ...options, isPaged: true }),
    queryFn: ({ pageParam: cursor }) =>
      requestApi("get", path, { ...options, query: { ...query, cursor: cursor ?? undefined } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as unknown as Page<unknown>).nextCursor,
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
    ...settings,
  });
}

export function getPageItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export type MutationSettings<Result, Input> = {
  mutationFn(input: Input): Promise<Result>;
  /** Refetched after success and after a refusal, which often means that the screen is stale. */
  invalidates?: Topic[];
  onSuccess?(result: Result, input: Input): unknown;
  /** The default shows a toast. Pass null when the screen shows the mutation's `error` itself. */
  onError?: ((error: Error, input: Input) => unknown) | null;
};

export function useApiMutation<Result, Input = void>({
  mutationFn,
  invalidates = [],
  onSuccess,
  onError = showErrorToast,
}: MutationSettings<Result, Input>): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn,
    async onSuccess(result, input) {
      await invalidateTopics(invalidates);
      await onSuccess?.(result, input);
    },
    onError(error, input) {
      void invalidateTopics(invalidates);
      onError?.(error, input);
    },
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
