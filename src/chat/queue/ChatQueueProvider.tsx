import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type ReactNode,
} from "react";
import { useStore } from "@/lib/store";
import { useServices } from "@/services/context";
import { sessionStore } from "@/session/sessionStore";
import type { QueuedMessage } from "../types";
import { createQueueAdapter } from "./queueAdapter";
import { createSendQueue, type SendQueue } from "./sendQueue";

const SendQueueContext = createContext<SendQueue | null>(null);

/** Sends the signed-in user's queued messages, whichever screen is open. */
export function ChatQueueProvider({ children }: { children?: ReactNode }): ReactNode {
  const { files } = useServices();
  const userId = useStore(sessionStore)?.userId;
  const queue = useMemo(
    () => (userId ? createSendQueue(createQueueAdapter(files)) : null),
    [files, userId],
  );
  useEffect(() => queue?.startSending(), [queue]);
  return <SendQueueContext value={queue}>{children}</SendQueueContext>;
}

export function useSendQueue(): SendQueue {
  const queue = useContext(SendQueueContext);
  if (!queue) {
    throw new Error("useSendQueue requires ChatQueueProvider and a session");
  }
  return queue;
}

/** Returns the uploaded fraction while the message is uploading. */
export function useUploadProgress(messageId: string): number | undefined {
  const { progressStore } = useSendQueue();
  return useSyncExternalStore(progressStore.subscribe, () => progressStore.getValue()[messageId]);
}

export function useQueuedMessages(conversationId: string): QueuedMessage[] {
  const messages = useStore(useSendQueue().messageStore);
  return messages.filter((message) => message.conversationId === conversationId);
}
