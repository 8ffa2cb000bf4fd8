import clsx from "clsx";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar, Button, Text, Touchable } from "@/components/ui";
import { useClub, useDates } from "@/session";
import { useSendQueue } from "../queue/ChatQueueProvider";
import { useRoomControls } from "../room/RoomContext";
import type { TimelineRow } from "../room/timeline";
import { useDeleteMessage } from "../room/useDeleteMessage";
import type { DisplayedMessage } from "../types";
import { MessageBubble } from "./MessageBubble";

function DaySeparator({ time }: { time: string }): ReactNode {
  const { today, formatDay, formatDate } = useDates();
  const isThisYear = time.slice(0, 4) === today.slice(0, 4);
  return (
    <Text role="heading" variant="caption" color="muted" align="center" className="pt-3">
      {isThisYear ? formatDay(time) : formatDate(time, { dateStyle: "long" })}
    </Text>
  );
}

function UnreadSeparator(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 pt-3">
      <View className="h-px flex-1 bg-link opacity-30" />
      <Text variant="caption" weight="semibold" color="link">
        {t("chat.unreadSeparator")}
      </Text>
      <View className="h-px flex-1 bg-link opacity-30" />
    </View>
  );
}

function SenderAvatar({ sender }: Pick<DisplayedMessage, "sender">): ReactNode {
  const club = useClub();
  return (
    <Touchable
      aria-label={sender.name}
      hitSlop={7}
      onPress={() => router.push(`/${club.id}/player/${sender.userId}`)}
    >
      <Avatar player={sender} size={30} />
    </Touchable>
  );
}

function FailureNotice({ message }: { message: DisplayedMessage }): ReactNode {
  const { t } = useTranslation();
  const queue = useSendQueue();
  const deleteMessage = useDeleteMessage();
  return (
    <View className="items-end gap-2 py-1.5">
      <Text role="alert" variant="caption" color="loss" align="end" className="max-w-[82%]">
        {message.failureReason}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          label={t("common.delete")}
          variant="danger"
          size="small"
          onPress={() => deleteMessage(message)}
        />
        <Button
          label={t("common.retry")}
          icon="refresh"
          variant="secondary"
          size="small"
          onPress={() => queue.retryMessage(message.id)}
        />
      </View>
    </View>
  );
}

export function MessageRow({ row }: { row: TimelineRow }): ReactNode {
  const { message, isFirstOfDay, isFirstUnread, isFirstOfGroup } = row;
  const { isGroup } = useRoomControls();
  const isOwn = message.sendState !== null;
  const hasSenderColumn = isGroup && !isOwn;
  return (
    <View>
      {isFirstOfDay && <DaySeparator time={message.createdAt} />}
      {isFirstUnread && <UnreadSeparator />}
      <View
        className={clsx(
          "flex-row gap-1.5",
          isOwn && "justify-end",
          isFirstOfGroup ? "pt-2.5" : "pt-1",
        )}
      >
        {hasSenderColumn && (
          <View className="w-[30px]">
            {isFirstOfGroup && <SenderAvatar sender={message.sender} />}
          </View>
        )}
        <MessageBubble message={message} hasSenderName={hasSenderColumn && isFirstOfGroup} />
      </View>
      {message.sendState === "failed" && <FailureNotice message={message} />}
    </View>
  );
}
