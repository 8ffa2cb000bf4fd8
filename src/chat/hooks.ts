import type { UseMutationResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { getPageItems, useApiMutation, useApiPages, type ApiPages } from "@/api/hooks";
import type { RequestBody, Schemas } from "@/api/types";
import { getFirstName, isolateName } from "@/lib/text";
import { useAccount, useClub, useDates } from "@/session";
import type { Conversation } from "./types";

const CONVERSATIONS_PATH = "/clubs/{clubId}/conversations";

type ConversationTarget = RequestBody<"post", typeof CONVERSATIONS_PATH>;

export function useConversations(): ApiPages<typeof CONVERSATIONS_PATH> {
  const club = useClub();
  return useApiPages("conversations", CONVERSATIONS_PATH, { params: { clubId: club.id } });
}

export function useUnreadMessageCount(): number {
  return useConversations().data?.pages[0]?.unreadCount ?? 0;
}

/** Returns the other member of a two-person private conversation. */
export function findDirectRecipient(conversation: Conversation): Schemas["Player"] | undefined {
  const { kind, otherPlayers } = conversation;
  return kind === "private" && otherPlayers.length === 1 ? otherPlayers[0] : undefined;
}

function isTarget(conversation: Conversation, target: ConversationTarget): boolean {
  return "gameId" in target
    ? conversation.game?.id === target.gameId
    : findDirectRecipient(conversation)?.userId === target.userId;
}

/** A conversation that is already listed opens without a request, so also offline. */
export function useOpenConversation(): UseMutationResult<Conversation, Error, ConversationTarget> {
  const club = useClub();
  const conversations = getPageItems(useConversations().data);
  return useApiMutation({
    mutationFn: async (target: ConversationTarget) =>
      conversations.find((conversation) => isTarget(conversation, target)) ??
      requestApi("post", CONVERSATIONS_PATH, { params: { clubId: club.id }, body: target }),
    onSuccess: ({ id }) => router.navigate(`/${club.id}/conversation/${id}`),
  });
}

export function useToggleMute(): UseMutationResult<void, Error, Conversation> {
  return useApiMutation({
    mutationFn: ({ id, isMuted }: Conversation) =>
      requestApi("put", "/conversations/{conversationId}/mute", {
        params: { conversationId: id },
        body: { isMuted: !isMuted },
      }),
    invalidates: ["conversations", "messages"],
  });
}

export function useConversationTitle(conversation: Conversation): string {
  const { t } = useTranslation();
  const club = useClub();
  const { formatDayAndTime } = useDates();
  if (conversation.kind === "club") {
    return isolateName(club.name);
  }
  if (conversation.game) {
    return t("chat.gameTitle", { time: formatDayAndTime(conversation.game.startsAt) });
  }
  const firstNames = conversation.otherPlayers.map(({ name }) => isolateName(getFirstName(name)));
  return findDirectRecipient(conversation)?.name ?? firstNames.join(", ");
}

export function useViewerPlayer(): Schemas["Player"] {
  const { id, name, photoUrl, level } = useAccount().user;
  return { userId: id, name, photoUrl, level };
}
