import type { FlashListRef } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import { useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Screen, useSheet } from "@/components/ui";
import { playSelectionHaptic } from "@/lib/haptics";
import { MediaViewer } from "@/media";
import { useDates } from "@/session";
import { findDirectRecipient, useViewerPlayer } from "../hooks";
import { useQueuedMessages } from "../queue/ChatQueueProvider";
import { getNewestSequence, getOlderCursor, type Room } from "../room/room";
import { RoomContext } from "../room/RoomContext";
import { buildTimeline, type TimelineRow } from "../room/timeline";
import { useReadMark } from "../room/useReadMark";
import type { Conversation, DisplayedMessage, MessagePreview } from "../types";
import { useVoicePlayer } from "../voice/useVoicePlayer";
import { useVoiceRecorder } from "../voice/useVoiceRecorder";
import { Composer } from "./Composer";
import { MessageActionSheet } from "./MessageActionSheet";
import { MessageList } from "./MessageList";
import { RoomHeader } from "./RoomHeader";
import { RoomPlaceholder } from "./RoomPlaceholder";
import { SendRestrictionNotice } from "./SendRestrictionNotice";

type Props = { conversation: Conversation; query: UseQueryResult<Room> };

export function ChatRoom({ conversation, query }: Props): ReactNode {
  const room = query.data;
  const { bottom } = useSafeAreaInsets();
  const { formatDayAndTime } = useDates();
  const viewer = useViewerPlayer();
  const queuedMessages = useQueuedMessages(conversation.id);
  const voicePlayer = useVoicePlayer();
  const voiceRecorder = useVoiceRecorder();
  const actionSheet = useSheet();
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [selectedMessage, setSelectedMessage] = useState<DisplayedMessage>();
  const [viewedMessage, setViewedMessage] = useState<DisplayedMessage>();
  const [replyTo, setReplyTo] = useState<MessagePreview | null>(null);
  const rows = buildTimeline(room, queuedMessages, viewer);

  useReadMark(conversation.id, room ? getNewestSequence(room) : 0);

  const controls = {
    voicePlayer,
    isRecording: voiceRecorder.isRecording,
    isGroup: !findDirectRecipient(conversation),
    showActions(message: DisplayedMessage): void {
      playSelectionHaptic();
      setSelectedMessage(message);
      actionSheet.open();
    },
    showMedia(message: DisplayedMessage): void {
      voicePlayer.stopPlayback();
      setViewedMessage(message);
    },
  };

  return (
    <RoomContext value={controls}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
        <Screen header={<RoomHeader conversation={conversation} />}>
          <View className="flex-1">
            {rows.length > 0 ? (
              <MessageList
                listRef={listRef}
                conversationId={conversation.id}
                rows={rows}
                olderCursor={room ? getOlderCursor(room) : null}
              />
            ) : (
              <RoomPlaceholder query={query} />
            )}
          </View>
          <View
            className="gap-2 border-t border-border bg-card px-3.5 pt-2.5"
            style={{ paddingBottom: bottom + 10 }}
          >
            {room?.sendRestriction ? (
              <SendRestrictionNotice
                conversation={conversation}
                restriction={room.sendRestriction}
              />
            ) : (
              <Composer
                conversationId={conversation.id}
                voiceRecorder={voiceRecorder}
                replyTo={replyTo}
                onClearReply={() => setReplyTo(null)}
                onSend={() => listRef.current?.scrollToEnd({ animated: false })}
              />
            )}
          </View>
        </Screen>
      </KeyboardAvoidingView>
      {selectedMessage && (
        <MessageActionSheet
          {...actionSheet.props}
          message={selectedMessage}
          onReply={room?.sendRestriction ? undefined : setReplyTo}
        />
      )}
      <MediaViewer
        media={viewedMessage?.media ?? null}
        title={viewedMessage?.sender.name}
        subtitle={viewedMessage && formatDayAndTime(viewedMessage.createdAt)}
        caption={viewedMessage?.body}
        onClose={() => setViewedMessage(undefined)}
      />
    </RoomContext>
  );
}
