import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { useApiMutation } from "@/api/hooks";
import { useConfirm } from "@/lib/dialogs";
import { useSendQueue } from "../queue/ChatQueueProvider";
import type { DisplayedMessage } from "../types";
import { useRoomControls } from "./RoomContext";

/** Returns a function that asks first, then deletes a stored message or drops a queued one. */
export function useDeleteMessage(): (message: DisplayedMessage) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queue = useSendQueue();
  const { voicePlayer } = useRoomControls();
  const { mutate } = useApiMutation({
    mutationFn: ({ id, conversationId }: DisplayedMessage) =>
      requestApi("delete", "/conversations/{conversationId}/messages/{messageId}", {
        params: { conversationId, messageId: id },
      }),
    invalidates: ["messages", "conversations"],
  });

  return async (message) => {
    const isQueued = message.sequence === null;
    const isConfirmed = await confirm({
      title: t("chat.delete.title"),
      message: isQueued ? t("chat.delete.queuedMessage") : t("chat.delete.sentMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (voicePlayer.activeMessageId === message.id) {
      voicePlayer.stopPlayback();
    }
    // A queued message may have been sent while the question was on screen.
    if (queue.messageStore.getValue().some(({ id }) => id === message.id)) {
      queue.removeMessage(message.id);
    } else {
      mutate(message);
    }
  };
}
