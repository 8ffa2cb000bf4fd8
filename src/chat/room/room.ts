import type { Page } from "@/api/hooks";
import type { Message, MessagePage } from "../types";

/** The cached state of one conversation. `pages` starts with the newest. */
export type Room = Omit<MessagePage, "items" | "nextCursor" | "isDelta"> & {
  pages: Page<Message>[];
  /** The user's read mark when the room was opened, if unread messages followed it. */
  unreadAfterSequence: number | null;
};

/** Oldest first. */
export function listRoomMessages(room: Room): Message[] {
  const messages = room.pages.flatMap((page) => page.items);
  return messages.sort((first, second) => first.sequence - second.sequence);
}

export function getNewestSequence(room: Room): number {
  return listRoomMessages(room).at(-1)?.sequence ?? 0;
}

export function getOlderCursor(room: Room): string | null {
  return room.pages.at(-1)?.nextCursor ?? null;
}

/** Replaces loaded messages and adds new ones. A change to a page not loaded yet comes with it. */
export function mergeMessages(room: Room, changes: Message[]): Room {
  const loadedMessages = listRoomMessages(room);
  const loadedIds = new Set(loadedMessages.map(({ id }) => id));
  const oldestSequence = getOlderCursor(room) ? (loadedMessages[0]?.sequence ?? 0) : 0;
  const additions = changes.filter(
    ({ id, sequence }) => !loadedIds.has(id) && sequence > oldestSequence,
  );
  const changesById = new Map(changes.map((message) => [message.id, message]));
  const pages = room.pages.map(({ items, nextCursor }, pageIndex) => ({
    nextCursor,
    items: [
      ...items.map((message) => changesById.get(message.id) ?? message),
      ...(pageIndex === 0 ? additions : []),
    ],
  }));
  return { ...room, pages };
}

/** Applies a delta to `room`, or starts again from the newest page. */
export function applyMessagePage(room: Room | undefined, page: MessagePage): Room {
  const { items, nextCursor, isDelta, ...detail } = page;
  if (room && isDelta) {
    return mergeMessages({ ...room, ...detail }, items);
  }
  const { unreadCount, lastReadSequence } = detail.conversation;
  return {
    ...detail,
    pages: [{ items, nextCursor }],
    unreadAfterSequence: unreadCount > 0 ? lastReadSequence : null,
  };
}

/** Ignores a page whose `cursor` no longer continues the room, as after a reload. */
export function appendOlderPage(room: Room, cursor: string, page: Page<Message>): Room {
  if (getOlderCursor(room) !== cursor) {
    return room;
  }
  return { ...room, pages: [...room.pages, { items: page.items, nextCursor: page.nextCursor }] };
}
