import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";
import { IconButton, Input, Text, useSheet } from "@/components/ui";
import { MediaPickerSheet, MediaThumbnail } from "@/media";
import { useRoomControls } from "../room/RoomContext";
import { toAttachmentMedia } from "../room/timeline";
import { useComposer, type ComposerOptions } from "../room/useComposer";
import type { Attachment } from "../types";
import { Quote } from "./Quote";
import { RecordingBar } from "./RecordingBar";

const MAX_TEXT_LENGTH = 4000;
const INPUT_STYLE = { maxHeight: 132, paddingTop: 11, paddingBottom: 11, lineHeight: 22 };

function AttachmentPreview({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      {attachment.type !== "voice" && (
        <MediaThumbnail media={toAttachmentMedia(attachment)} width={112} />
      )}
      <Text weight="medium" className="flex-1">
        {t(`chat.kinds.${attachment.type}`)}
      </Text>
    </View>
  );
}

type RemovableProps = { label: string; onRemove(): void; children: ReactNode };

function RemovableRow({ label, onRemove, children }: RemovableProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">{children}</View>
      <IconButton icon="close" label={label} variant="ghost" onPress={onRemove} />
    </View>
  );
}

export function Composer(props: ComposerOptions): ReactNode {
  const { voiceRecorder, replyTo, onClearReply } = props;
  const { t } = useTranslation();
  const { voicePlayer } = useRoomControls();
  const composer = useComposer(props);
  const pickerSheet = useSheet();
  const inputRef = useRef<TextInput>(null);
  const { draft, attachment } = composer;
  const excessLength = draft.trim().length - MAX_TEXT_LENGTH;
  const hasContent = draft.trim() !== "" || attachment !== null;

  useEffect(() => {
    if (replyTo) {
      inputRef.current?.focus();
    }
  }, [replyTo]);

  function startRecording(): void {
    voicePlayer.stopPlayback();
    void voiceRecorder.startRecording();
  }

  return (
    <>
      {replyTo && (
        <RemovableRow label={t("chat.cancelReply")} onRemove={onClearReply}>
          <Quote message={replyTo} />
        </RemovableRow>
      )}
      {attachment && (
        <RemovableRow
          label={t("chat.removeAttachment")}
          onRemove={() => composer.setAttachment(null)}
        >
          <AttachmentPreview attachment={attachment} />
        </RemovableRow>
      )}
      {excessLength > 0 && (
        <Text role="alert" variant="caption" color="loss" align="center">
          {t("chat.tooLong", { count: excessLength })}
        </Text>
      )}
      {voiceRecorder.isRecording ? (
        <RecordingBar recorder={voiceRecorder} onSend={composer.sendRecording} />
      ) : (
        <View className="flex-row items-end gap-2">
          <IconButton
            icon="add"
            label={t("chat.attach")}
            variant="secondary"
            onPress={pickerSheet.open}
          />
          <View className="flex-1 flex-row rounded-[22px] bg-background px-4">
            <Input
              ref={inputRef}
              aria-label={t("chat.kinds.text")}
              placeholder={attachment ? t("chat.addCaption") : t("chat.kinds.text")}
              multiline
              value={draft}
              onChangeText={composer.setDraft}
              style={INPUT_STYLE}
            />
          </View>
          <IconButton
            icon={hasContent ? "send" : "mic"}
            label={hasContent ? t("chat.send") : t("chat.voice.record")}
            variant="primary"
            isDisabled={excessLength > 0}
            onPress={hasContent ? composer.sendDraft : startRecording}
          />
        </View>
      )}
      <MediaPickerSheet {...pickerSheet.props} onPick={composer.setAttachment} />
    </>
  );
}
