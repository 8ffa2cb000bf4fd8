import type { Message } from "./schemas.ts";
import type { MessageRow } from "./tables.ts";

export function listMessageActions(
  viewer: { userId: string },
  message: Pick<MessageRow, "senderId" | "deletedAt">,
): Message["allowedActions"] {
  if (message.deletedAt) {
    return [];
  }
  return message.senderId === viewer.userId ? ["delete"] : ["report"];
}

/** Identifies the notifications of one message. */
export function getNotificationKey(messageId: string): string {
  return `message:${messageId}`;
}
