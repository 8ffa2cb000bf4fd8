import { usePreventRemove } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useConfirm } from "@/lib/dialogs";
import { showToast } from "@/lib/toast";
import { useServices } from "@/services/context";
import { useDates } from "@/session";
import { useSendQueue } from "../queue/ChatQueueProvider";
import type { Attachment, MessagePreview } from "../types";
import type { VoiceRecorder } from "../voice/useVoiceRecorder";
import { useDraft } from "./useDraft";

export type ComposerOptions = {
  conversationId: string;
  voiceRecorder: VoiceRecorder;
  replyTo: MessagePreview | null;
  onClearReply(): void;
  onSend(): void;
};

type ComposerState = {
  draft: string;
  setDraft(text: string): void;
  /** Picked or recorded, and not sent yet. */
  attachment: Attachment | null;
  setAttachment(attachment: Attachment | null): void;
  sendDraft(): Promise<void>;
  sendRecording(): Promise<void>;
};

/** Text is kept as a draft, but an unsent file would be lost. */
function useLeaveConfirmation(hasUnsentFile: boolean): void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  usePreventRemove(hasUnsentFile, async ({ data }) => {
    const question = { title: t("chat.discardTitle"), confirmLabel: t("common.discard") };
    if (await confirm({ ...question, isDestructive: true })) {
      navigation.dispatch(data.action);
    }
  });
}

export function useComposer(options: ComposerOptions): ComposerState {
  const { conversationId, voiceRecorder, replyTo, onClearReply, onSend } = options;
  const { t } = useTranslation();
  const { files } = useServices();
  const { localNow } = useDates();
  const queue = useSendQueue();
  const [draft, setDraft] = useDraft(conversationId);
  const [attachment, setAttachment] = useState<Attachment | null>(null);

  useLeaveConfirmation(voiceRecorder.isRecording || attachment !== null);

  function enqueueMessage(body: string, durableAttachment: Attachment | null): void {
    queue.addMessage({
      id: randomUUID(),
      conversationId,
      body,
      attachment: durableAttachment,
      replyTo,
      createdAt: localNow,
    });
    onClearReply();
    onSend();
  }

  /** If the file cannot be copied, as on a full disk, it returns to the composer. */
  async function sendAttachment(file: Attachment, caption: string): Promise<void> {
    setAttachment(null);
    const copy = await files.saveDurableCopy(file).catch(() => null);
    if (copy) {
      enqueueMessage(caption, { ...file, ...copy });
      return;
    }
    setAttachment(file);
    setDraft(caption);
    showToast("error", t("chat.saveFailed"));
  }

  async function sendDraft(): Promise<void> {
    setDraft("");
    if (attachment) {
      await sendAttachment(attachment, draft.trim());
    } else {
      enqueueMessage(draft.trim(), null);
    }
  }

  async function sendRecording(): Promise<void> {
    const recording = await voiceRecorder.finishRecording();
    if (recording) {
      await sendAttachment(recording, "");
    }
  }

  return { draft, setDraft, attachment, setAttachment, sendDraft, sendRecording };
}
