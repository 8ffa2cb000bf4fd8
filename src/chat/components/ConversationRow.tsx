import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CountBadge, Icon, Text, Touchable } from "@/components/ui";
import { getFirstName } from "@/lib/text";
import { formatTime, getDatePart } from "@/lib/wallClock";
import { useClub, useDates } from "@/session";
import { findDirectRecipient, useConversationTitle, useViewerPlayer } from "../hooks";
import { useQueuedMessages } from "../queue/ChatQueueProvider";
import { getSentState, toDisplayedMessage } from "../room/timeline";
import type { Conversation, DisplayedMessage } from "../types";
import { ConversationAvatar } from "./ConversationAvatar";
import { MessageSummary } from "./MessageSummary";
import { SendStateIcon } from "./SendStateIcon";

const STATE_COLORS = { queued: "muted", failed: "loss", sent: "muted", read: "link" } as const;

type LastMessage = Pick<
  DisplayedMessage,
  "type" | "body" | "isDeleted" | "sender" | "createdAt" | "sendState"
>;

function useLastMessage(conversation: Conversation): LastMessage | null {
  const viewer = useViewerPlayer();
  const queuedMessage = useQueuedMessages(conversation.id).at(-1);
  const { lastMessage } = conversation;
  if (queuedMessage) {
    return toDisplayedMessage(queuedMessage, viewer);
  }
  if (!lastMessage) {
    return null;
  }
  const isOwn = lastMessage.sender.userId === viewer.userId;
  return {
    ...lastMessage,
    sendState: isOwn ? getSentState(conversation, lastMessage.sequence) : null,
  };
}

function LastMessageLine(props: { message: LastMessage; isGroup: boolean }): ReactNode {
  const { t } = useTranslation();
  const { sendState, sender, isDeleted } = props.message;
  return (
    <>
      {sendState && !isDeleted && (
        <SendStateIcon state={sendState} color={STATE_COLORS[sendState]} />
      )}
      {!sendState && props.isGroup && (
        <Text variant="small" numberOfLines={1} className="max-w-[45%] shrink-0">
          {t("chat.senderPrefix", { name: getFirstName(sender.name) })}
        </Text>
      )}
      <MessageSummary message={props.message} />
    </>
  );
}

type Props = { conversation: Conversation; onLongPress(): void };

export function ConversationRow({ conversation, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { today, formatDay } = useDates();
  const title = useConversationTitle(conversation);
  const message = useLastMessage(conversation);
  const { unreadCount, isMuted } = conversation;
  const hasUnread = unreadCount > 0;
  const formatDate = message && getDatePart(message.createdAt) === today ? formatTime : formatDay;
  return (
    <Touchable
      onPress={() => router.push(`/${club.id}/conversation/${conversation.id}`)}
      onLongPress={onLongPress}
      className="min-h-[76px] flex-row items-center gap-3 px-4 py-3"
    >
      <ConversationAvatar conversation={conversation} size={48} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <Text
            weight={hasUnread ? "bold" : "medium"}
            numberOfLines={conversation.game ? 2 : 1}
            className="flex-1"
          >
            {title}
          </Text>
          {message && (
            <Text
              variant="caption"
              weight={hasUnread ? "semibold" : "regular"}
              color={hasUnread ? "link" : "muted"}
              isNumeric
            >
              {formatDate(message.createdAt)}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row items-center gap-1">
            {message ? (
              <LastMessageLine message={message} isGroup={!findDirectRecipient(conversation)} />
            ) : (
              <Text variant="small" color="muted" numberOfLines={1}>
                {t("chat.emptyRoom.title")}
              </Text>
            )}
          </View>
          {isMuted && (
            <View role="img" aria-label={t("chat.muted")}>
              <Icon name="notifications-off" size={16} color="muted" />
            </View>
          )}
          {hasUnread && (
            <View role="img" aria-label={t("chat.unreadCount", { count: unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}
