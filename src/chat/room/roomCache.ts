import type { QueryKey } from "@tanstack/react-query";
import { requestApi } from "@/api/client";
import { createQueryKey, queryClient } from "@/api/queryClient";
import type { Message, MessagePage } from "../types";
import { appendOlderPage, applyMessagePage, mergeMessages, type Room } from "./room";

const MESSAGES_PATH = "/conversations/{conversationId}/messages";

export function getRoomKey(conversationId: string): QueryKey {
  return createQueryKey("messages", MESSAGES_PATH, { conversationId });
}

function getCachedRoom(conversationId: string): Room | undefined {
  return queryClient.getQueryData(getRoomKey(conversationId));
}

function updateCachedRoom(conversationId: string, update: (room: Room) => Room): void {
  queryClient.setQueryData<Room>(getRoomKey(conversationId), (room) => room && update(room));
}

function requestMessages(
  conversationId: string,
  query: { cursor?: string; afterRevision?: number },
): Promise<MessagePage> {
  return requestApi("get", MESSAGES_PATH, { params: { conversationId }, query });
}

export async function fetchNewestPage(conversationId: string): Promise<Room> {
  return applyMessagePage(undefined, await requestMessages(conversationId, {}));
}

/** Fetches what changed after the cached revision. */
export async function fetchRoomChanges(conversationId: string): Promise<Room> {
  const room = getCachedRoom(conversationId);
  const page = await requestMessages(conversationId, { afterRevision: room?.revision });
  // A block or an unblock changes which of the earlier messages are visible.
  if (room && page.blockedUserIds.join() !== room.blockedUserIds.join()) {
    return fetchNewestPage(conversationId);
  }
  // An ack or an older page may have changed the cache during the request.
  return applyMessagePage(getCachedRoom(conversationId), page);
}

export async function fetchOlderPage(conversationId: string, cursor: string): Promise<void> {
  const page = await requestMessages(conversationId, { cursor });
  updateCachedRoom(conversationId, (room) => appendOlderPage(room, cursor, page));
}

export function addSentMessage(message: Message): void {
  updateCachedRoom(message.conversationId, (room) => mergeMessages(room, [message]));
}

/** A request in flight may predate the event, so one more follows it. A burst shares that one. */
export async function synchronizeRoom(conversationId: string): Promise<void> {
  const filters = { queryKey: getRoomKey(conversationId) };
  if (queryClient.isFetching(filters) > 0) {
    await queryClient.refetchQueries(filters, { cancelRefetch: false });
  }
  await queryClient.refetchQueries(filters, { cancelRefetch: false });
}
