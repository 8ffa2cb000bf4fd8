import clsx from "clsx";
import * as Linking from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Text, Touchable } from "@/components/ui";
import { joinWithDots } from "@/lib/text";
import { showErrorToast } from "@/lib/toast";
import { formatTime } from "@/lib/wallClock";
import { getWritingDirection } from "@/lib/writingDirection";
import { ProposalCard } from "@/proposals";
import { useUploadProgress } from "../queue/ChatQueueProvider";
import { splitLinks } from "../room/links";
import { useRoomControls } from "../room/RoomContext";
import type { DisplayedMessage } from "../types";
import { MediaContent } from "./MediaContent";
import { MessageSummary } from "./MessageSummary";
import { Quote } from "./Quote";
import { SendStateIcon } from "./SendStateIcon";
import { VoiceContent } from "./VoiceContent";

const FOOTER_HIT_SLOP = { top: 14, bottom: 14, left: 8, right: 8 };

type PartProps = { message: DisplayedMessage; isOnPrimary: boolean };

function LinkedText({ message, isOnPrimary }: PartProps): ReactNode {
  return (
    <Text
      color={isOnPrimary ? "onPrimary" : "foreground"}
      className="max-w-full"
      style={{ writingDirection: getWritingDirection(message.body) }}
    >
      {splitLinks(message.body).map(({ text, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            color={isOnPrimary ? "onPrimary" : "link"}
            className="underline"
            onPress={() => Linking.openURL(url).catch(showErrorToast)}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

/** The time opens the message's actions too, for users who cannot press and hold. */
function BubbleFooter({ message, isOnPrimary }: PartProps): ReactNode {
  const { t } = useTranslation();
  const { showActions } = useRoomControls();
  const progress = useUploadProgress(message.id);
  const { sendState, isDeleted } = message;
  const color = isOnPrimary ? "onPrimary" : "muted";
  const readColor = isOnPrimary ? "headerAccent" : "link";
  const time = formatTime(message.createdAt);
  const progressLabel =
    message.type === "voice" &&
    progress !== undefined &&
    t("chat.uploadProgress", { percent: Math.round(progress * 100) });
  const label = (
    <Text variant="tiny" color={color} isNumeric>
      {joinWithDots(progressLabel, time)}
    </Text>
  );
  return (
    <View className="ms-auto flex-row items-center gap-1 pt-0.5">
      {isDeleted ? (
        label
      ) : (
        <Touchable
          aria-label={t("chat.messageOptions", { time })}
          hitSlop={FOOTER_HIT_SLOP}
          onPress={() => showActions(message)}
          className="flex-row items-center gap-2"
        >
          {message.proposal && <Icon name="ellipsis-horizontal" size={16} color={color} />}
          {label}
        </Touchable>
      )}
      {sendState && !isDeleted && (
        <SendStateIcon state={sendState} color={sendState === "read" ? readColor : color} />
      )}
    </View>
  );
}

type Props = { message: DisplayedMessage; hasSenderName: boolean };

export function MessageBubble({ message, hasSenderName }: Props): ReactNode {
  const { showActions } = useRoomControls();
  const { media, proposal, replyTo, isDeleted } = message;
  const isOwn = message.sendState !== null;
  const isOnPrimary = isOwn && !isDeleted;
  const parts = { message, isOnPrimary };
  if (proposal) {
    return (
      <Touchable
        role="article"
        accessible={false}
        onLongPress={() => showActions(message)}
        className="shrink gap-0.5"
      >
        <ProposalCard proposal={proposal} />
        <View className="flex-row px-2">
          <BubbleFooter message={message} isOnPrimary={false} />
        </View>
      </Touchable>
    );
  }
  return (
    <Touchable
      role="article"
      accessible={false}
      onLongPress={isDeleted ? undefined : () => showActions(message)}
      className={clsx(
        "max-w-[82%] shrink gap-1 rounded-[18px] border p-1",
        isOwn ? "rounded-ee-md" : "rounded-es-md",
        isOnPrimary ? "border-primaryBorder bg-primary" : "border-border bg-card",
        media && "w-[250px]",
      )}
    >
      {hasSenderName && (
        <Text
          variant="caption"
          weight="semibold"
          color="link"
          numberOfLines={1}
          className="px-2 pt-1"
        >
          {message.sender.name}
        </Text>
      )}
      {replyTo && <Quote message={replyTo} />}
      {media?.type === "voice" && <VoiceContent {...parts} media={media} />}
      {media && media.type !== "voice" && <MediaContent message={message} media={media} />}
      <View
        className={clsx(
          "flex-row flex-wrap items-end gap-x-2.5 px-2 pb-1",
          !hasSenderName && !media && "pt-1",
        )}
      >
        {isDeleted && <MessageSummary message={message} />}
        {message.body !== "" && <LinkedText {...parts} />}
        <BubbleFooter {...parts} />
      </View>
    </Touchable>
  );
}
