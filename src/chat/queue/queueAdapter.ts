import { showErrorToast } from "@/lib/toast";
import { uploadMedia } from "@/media";
import { sendFrame, socketReadyStore } from "@/realtime";
import type { FileService } from "@/services/types";
import { userStorage } from "@/session";
import { addSentMessage } from "../room/roomCache";
import type { Message } from "../types";
import type { QueueAdapter } from "./sendQueue";

const STORAGE_KEY = "chatQueue";

export function createQueueAdapter(files: FileService): QueueAdapter {
  return {
    connectionStore: socketReadyStore,
    loadMessages: async () => JSON.parse((await userStorage.getItem(STORAGE_KEY)) ?? "[]"),
    saveMessages: (messages) => userStorage.setItem(STORAGE_KEY, JSON.stringify(messages)),
    async uploadAttachment(attachment, onProgress) {
      const { url } = await uploadMedia(files, attachment, onProgress);
      return url;
    },
    deleteAttachment: (attachment) => files.deleteDurableCopy(attachment),
    async sendMessage({ id, conversationId, body, mediaUrl, attachment, replyTo }) {
      const ack = await sendFrame({
        type: "message",
        id,
        conversationId,
        body,
        mediaUrl,
        waveform: attachment?.waveform,
        replyToId: replyTo?.id,
      });
      addSentMessage(ack.message as Message);
    },
    onStorageError: showErrorToast,
  };
}
