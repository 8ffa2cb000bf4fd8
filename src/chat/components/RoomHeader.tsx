import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Header, Icon, IconButton, Text, Touchable, useSheet } from "@/components/ui";
import { formatLevel, isolateName, joinWithDots } from "@/lib/text";
import { useIsNarrowScreen } from "@/lib/useIsNarrowScreen";
import { useClub } from "@/session";
import { findDirectRecipient, useConversationTitle } from "../hooks";
import type { Conversation } from "../types";
import { ConversationAvatar } from "./ConversationAvatar";
import { ConversationSheet } from "./ConversationSheet";

function useConversationSubtitle(conversation: Conversation): string {
  const { t } = useTranslation();
  const club = useClub();
  const recipient = findDirectRecipient(conversation);
  if (recipient) {
    return t("common.level", { level: formatLevel(recipient.level) });
  }
  if (conversation.kind === "club") {
    return t("chat.memberCount", { count: club.memberCount });
  }
  const { game, otherPlayers } = conversation;
  const names = otherPlayers.map(({ name }) => isolateName(name));
  return joinWithDots(game && isolateName(game.courtName), names.join(", "));
}

export function RoomHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const sheet = useSheet();
  const title = useConversationTitle(conversation);
  const subtitle = useConversationSubtitle(conversation);
  const recipient = findDirectRecipient(conversation);
  const hasAvatar = !useIsNarrowScreen() && !conversation.game;

  const center = (
    <Touchable
      accessibilityHint={t("chat.details")}
      onPress={sheet.open}
      className="min-h-11 flex-row items-center gap-3"
    >
      {hasAvatar && <ConversationAvatar conversation={conversation} size={40} />}
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text
            variant="heading"
            color="onHeader"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.85}
            className="shrink"
          >
            {title}
          </Text>
          {conversation.isMuted && (
            <Icon name="notifications-off" size={14} color="onHeaderMuted" />
          )}
        </View>
        <Text variant="caption" color="onHeaderMuted" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
  const action = recipient ? (
    <IconButton
      icon="tennisball-outline"
      label={t("chat.proposeMatch")}
      onPress={() => router.push(`/${club.id}/propose/${recipient.userId}`)}
    />
  ) : (
    <IconButton icon="ellipsis-horizontal" label={t("chat.details")} onPress={sheet.open} />
  );

  return (
    <>
      <Header center={center} actions={action} offlineMessage={t("chat.offlineBanner")} />
      <ConversationSheet {...sheet.props} conversation={conversation} />
    </>
  );
}
