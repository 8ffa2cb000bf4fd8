import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui";
import { useOpenConversation } from "../hooks";

/** For a profile's header. */
export function MessageButton({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useOpenConversation();
  return (
    <IconButton
      icon="chatbubble-outline"
      label={t("chat.messagePlayer")}
      isLoading={isPending}
      onPress={() => mutate({ userId })}
    />
  );
}

/** For the footer of a game whose viewer is in the lineup or a manager. */
export function GameChatButton({ gameId }: { gameId: string }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useOpenConversation();
  return (
    <IconButton
      icon="chatbubble-outline"
      label={t("chat.openChat")}
      variant="secondary"
      size="large"
      isLoading={isPending}
      onPress={() => mutate({ gameId })}
    />
  );
}
