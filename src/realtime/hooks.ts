import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { useIsOnline } from "@/api/hooks";
import { invalidateTopics, queryClient, type Topic } from "@/api/queryClient";
import { useStore } from "@/lib/store";
import { useServices } from "@/services/context";
import { TOPICS_BY_EVENT } from "./eventTopics";
import { connectSocket, socketReadyStore, subscribeToFrames, type Frame } from "./socket";

/** One change publishes several events, which share one refetch. */
const EVENT_BATCH_DELAY_MS = 100;

const staleTopics = new Set<Topic>();

function invalidateForFrame({ type }: Frame): void {
  if (type === "ready" || type === "error") {
    // Events were missed while disconnected, and a refusal can mean that access has ended.
    const queryKey = type === "error" ? ["account"] : undefined;
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    return;
  }
  const isFlushScheduled = staleTopics.size > 0;
  TOPICS_BY_EVENT[type]?.forEach((topic) => staleTopics.add(topic));
  if (!isFlushScheduled && staleTopics.size > 0) {
    setTimeout(() => {
      void invalidateTopics(staleTopics);
      staleTopics.clear();
    }, EVENT_BATCH_DELAY_MS);
  }
}

/** Keeps the socket open while the app has a token, is online and is in the foreground. */
export function useRealtimeConnection(token: string | undefined): void {
  const { apiUrl } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => subscribeToFrames(invalidateForFrame), []);
  useEffect(() => {
    if (token && isOnline && isForeground) {
      return connectSocket(`${apiUrl.replace(/^http/, "ws")}/ws`, token);
    }
  }, [apiUrl, token, isOnline, isForeground]);
}

/** The type "ready" reports each connection and reconnection. */
export function useServerEvent(type: string, handler: (frame: Frame) => void): void {
  const handleFrame = useEffectEvent(handler);
  useEffect(() => subscribeToFrames((frame) => frame.type === type && handleFrame(frame)), [type]);
}

export function useIsSocketReady(): boolean {
  return useStore(socketReadyStore);
}
