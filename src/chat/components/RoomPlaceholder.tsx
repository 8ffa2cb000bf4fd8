import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryContent, ScrollBody, Skeleton, SkeletonBlock } from "@/components/ui";
import type { Room } from "../room/room";

function BubblesSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="h-12 w-3/5" />
      <SkeletonBlock className="h-12 w-2/5" />
      <SkeletonBlock className="h-12 w-1/2 self-end" />
      <SkeletonBlock className="h-12 w-2/3" />
      <SkeletonBlock className="h-12 w-2/5 self-end" />
    </Skeleton>
  );
}

/** The body of a room that has no message to show: loading, failed or empty. */
export function RoomPlaceholder({ query }: { query: UseQueryResult<Room> }): ReactNode {
  const { t } = useTranslation();
  const { data, error, isPaused, refetch } = query;
  return (
    <ScrollBody>
      <QueryContent
        query={{ data: error ? undefined : data, error, isPaused, refetch }}
        skeleton={<BubblesSkeleton />}
      >
        {({ conversation }) => (
          <EmptyState
            icon="chatbubbles-outline"
            title={t("chat.emptyRoom.title")}
            message={t(`chat.emptyRoom.${conversation.kind}`)}
          />
        )}
      </QueryContent>
    </ScrollBody>
  );
}
