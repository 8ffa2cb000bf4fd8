import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { subscribeToFrames } from "@/realtime";
import type { Room } from "./room";
import { fetchNewestPage, fetchRoomChanges, getRoomKey, synchronizeRoom } from "./roomCache";

/**
 * Opening loads the newest page, which renews media addresses and keeps the cache small. From
 * then on, each event and each reconnect fetches only the changes.
 */
export function useRoom(conversationId: string): UseQueryResult<Room> {
  const hasLoadedRef = useRef(false);

  useEffect(
    () =>
      subscribeToFrames((frame) => {
        if (frame.type === "ready" || frame.conversationId === conversationId) {
          void synchronizeRoom(conversationId);
        }
      }),
    [conversationId],
  );

  return useQuery({
    queryKey: getRoomKey(conversationId),
    async queryFn() {
      const fetchRoom = hasLoadedRef.current ? fetchRoomChanges : fetchNewestPage;
      const room = await fetchRoom(conversationId);
      hasLoadedRef.current = true;
      return room;
    },
    refetchOnMount: "always",
  });
}
