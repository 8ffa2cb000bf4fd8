import type { Schemas } from "@/api/types";
import { getDatePart, getMinutesBetween } from "@/lib/wallClock";
import type { DisplayMedia } from "@/media";
import type {
  Attachment,
  Conversation,
  DisplayedMessage,
  QueuedMessage,
  SendState,
} from "../types";
import { getOlderCursor, listRoomMessages, type Room } from "./room";

const MAX_GROUP_GAP_MINUTES = 5;

export type TimelineRow = {
  message: DisplayedMessage;
  isFirstOfDay: boolean;
  isFirstUnread: boolean;
  /** A group is a run of messages that one sender wrote within a few minutes of each other. */
  isFirstOfGroup: boolean;
};

export function getSentState(conversation: Conversation, sequence: number): SendState {
  return sequence <= conversation.readByOthersSequence ? "read" : "sent";
}

export function toAttachmentMedia(attachment: Attachment): DisplayMedia {
  return { ...attachment, url: attachment.uri, thumbnailUrl: null };
}

export function toDisplayedMessage(
  { attachment, ...message }: QueuedMessage,
  sender: Schemas["Player"],
): DisplayedMessage {
  return {
    ...message,
    sender,
    sequence: null,
    type: attachment?.type ?? "text",
    media: attachment && toAttachmentMedia(attachment),
    waveform: attachment?.waveform ?? null,
    proposal: null,
    isDeleted: false,
    allowedActions: ["delete"],
    sendState: message.failureReason ? "failed" : "queued",
  };
}

function listStoredMessages(room: Room, viewer: Schemas["Player"]): DisplayedMessage[] {
  return listRoomMessages(room).map((message) => {
    const isOwn = message.sender.userId === viewer.userId;
    return {
      ...message,
      sendState: isOwn ? getSentState(room.conversation, message.sequence) : null,
    };
  });
}

function listDisplayedMessages(
  room: Room | undefined,
  queuedMessages: QueuedMessage[],
  viewer: Schemas["Player"],
): DisplayedMessage[] {
  const storedMessages = room ? listStoredMessages(room, viewer) : [];
  // After a lost ack, a message is both stored and queued.
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  const unsentMessages = queuedMessages.filter(({ id }) => !storedIds.has(id));
  return [...storedMessages, ...unsentMessages.map((item) => toDisplayedMessage(item, viewer))];
}

function isSameGroup(previous: DisplayedMessage | undefined, message: DisplayedMessage): boolean {
  return (
    previous?.sender.userId === message.sender.userId &&
    getMinutesBetween(previous.createdAt, message.createdAt) <= MAX_GROUP_GAP_MINUTES
  );
}

/** Returns the rows of the chat room, oldest first, with the queued messages last. */
export function buildTimeline(
  room: Room | undefined,
  queuedMessages: QueuedMessage[],
  viewer: Schemas["Player"],
): TimelineRow[] {
  const messages = listDisplayedMessages(room, queuedMessages, viewer);
  const lastReadSequence = room?.unreadAfterSequence ?? Infinity;
  const firstUnreadMessage = messages.find(
    ({ sequence, sendState }) => sendState === null && (sequence ?? 0) > lastReadSequence,
  );
  const rows = messages.map((message, index) => {
    const previous = messages[index - 1];
    const isFirstOfDay =
      !previous || getDatePart(previous.createdAt) !== getDatePart(message.createdAt);
    const isFirstUnread = message === firstUnreadMessage;
    const isFirstOfGroup = isFirstOfDay || isFirstUnread || !isSameGroup(previous, message);
    return { message, isFirstOfDay, isFirstUnread, isFirstOfGroup };
  });
  // A row's height depends on the message before it. Holding back the oldest loaded message keeps
  // every shown row the same when an older page arrives, so the list does not jump.
  return room && getOlderCursor(room) ? rows.slice(1) : rows;
}
