import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "@/api/hooks";
import {
  Avatar,
  ListCard,
  ListRow,
  Sheet,
  SwitchRow,
  Text,
  type SheetProps,
} from "@/components/ui";
import { formatLevel } from "@/lib/text";
import { useClub } from "@/session";
import { useConversationTitle, useToggleMute } from "../hooks";
import type { Conversation } from "../types";

type Props = SheetProps & { conversation: Conversation };

/** Who is in a conversation, and its settings. */
export function ConversationSheet({ conversation, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const isOnline = useIsOnline();
  const title = useConversationTitle(conversation);
  const toggleMute = useToggleMute();
  const { game, otherPlayers, isMuted } = conversation;

  function navigateTo(href: Href): void {
    sheet.onClose();
    router.navigate(href);
  }

  return (
    <Sheet {...sheet} title={title}>
      <Text variant="small" color="muted">
        {t(`chat.audiences.${conversation.kind}`)}
      </Text>
      {otherPlayers.length > 0 && (
        <ListCard>
          {otherPlayers.map((player) => (
            <ListRow
              key={player.userId}
              title={player.name}
              subtitle={t("common.level", { level: formatLevel(player.level) })}
              start={<Avatar player={player} />}
              onPress={() => navigateTo(`/${club.id}/player/${player.userId}`)}
            />
          ))}
        </ListCard>
      )}
      <ListCard>
        {game && (
          <ListRow
            icon="tennisball-outline"
            title={t("chat.viewGame")}
            value={game.courtName}
            onPress={() => navigateTo(`/${club.id}/game/${game.id}`)}
          />
        )}
        <SwitchRow
          icon="notifications-off-outline"
          title={t("chat.mute")}
          subtitle={isOnline ? undefined : t("common.needsConnection")}
          value={toggleMute.isPending ? !toggleMute.variables.isMuted : isMuted}
          isDisabled={!isOnline || toggleMute.isPending}
          onChange={() => toggleMute.mutate(conversation)}
        />
      </ListCard>
    </Sheet>
  );
}
