import { createStore } from "@/lib/store";
import type { PushPayload, PushService } from "@/services/types";
import { sessionStore } from "@/session/sessionStore";

export type PushMessage = { pushToken: string; title: string; body: string; data: PushPayload };

/** The notifications that a phone's tray would hold. */
export const pushTrayStore = createStore<PushMessage[]>([]);

const openHandlers = new Set<(payload: PushPayload) => void>();
let openConversationId: string | null = null;

function getPushToken(): string {
  return `dev:${sessionStore.getValue()?.userId}`;
}

export function receivePushMessage(message: PushMessage): void {
  const { conversationId } = message.data;
  const isSuppressed = conversationId !== null && conversationId === openConversationId;
  if (message.pushToken === getPushToken() && !isSuppressed) {
    console.log("Push message", message);
    pushTrayStore.setValue([message, ...pushTrayStore.getValue()]);
  }
}

export function openPushMessage(message: PushMessage): void {
  pushTrayStore.setValue(pushTrayStore.getValue().filter((other) => other !== message));
  openHandlers.forEach((handler) => handler(message.data));
}

export const fakePushService: PushService = {
  registerDevice: async () => getPushToken(),
  onOpen(handler) {
    openHandlers.add(handler);
    return () => openHandlers.delete(handler);
  },
  async clearNotifications(conversationId) {
    const messages = pushTrayStore.getValue();
    pushTrayStore.setValue(messages.filter(({ data }) => data.conversationId !== conversationId));
  },
  setOpenConversation(conversationId) {
    openConversationId = conversationId;
  },
};
