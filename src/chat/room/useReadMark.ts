import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { requestApi } from "@/api/client";
import { useIsOnline } from "@/api/hooks";
import { useServices } from "@/services/context";

/** The server treats a conversation as open for 60 seconds after each mark. */
const RENEWAL_INTERVAL_MS = 45_000;

/** A failure is not shown, because the next mark supersedes this one. */
function sendReadMark(conversationId: string, body: { sequence: number; isOpen: boolean }): void {
  const options = { params: { conversationId }, body };
  requestApi("put", "/conversations/{conversationId}/read-mark", options).catch(() => undefined);
}

/** While the room is on screen, marks it as read up to `sequence` and silences its notifications. */
export function useReadMark(conversationId: string, sequence: number): void {
  const { push } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnScreen = useIsFocused() && isForeground;

  useEffect(() => {
    if (!isOnScreen) {
      return;
    }
    push.setOpenConversation(conversationId);
    void push.clearNotifications(conversationId);
    return () => {
      push.setOpenConversation(null);
      sendReadMark(conversationId, { sequence: 0, isOpen: false });
    };
  }, [conversationId, isOnScreen, push]);

  useEffect(() => {
    if (!isOnScreen || !isOnline) {
      return;
    }
    const renewMark = (): void => sendReadMark(conversationId, { sequence, isOpen: true });
    renewMark();
    const timer = setInterval(renewMark, RENEWAL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [conversationId, isOnScreen, isOnline, sequence]);
}
