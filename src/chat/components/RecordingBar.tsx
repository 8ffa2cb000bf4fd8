import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, Text } from "@/components/ui";
import { useStore } from "@/lib/store";
import { formatDuration } from "@/media";
import { MAX_RECORDING_MS, type VoiceRecorder } from "../voice/useVoiceRecorder";
import { WAVEFORM_BAR_COUNT } from "../voice/waveform";
import { Waveform } from "./Waveform";

const SILENT_LEVELS = Array<number>(WAVEFORM_BAR_COUNT).fill(0);

type Props = { recorder: VoiceRecorder; onSend(): void };

export function RecordingBar({ recorder, onSend }: Props): ReactNode {
  const { t } = useTranslation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { durationMs, levels } = useStore(recorder.progressStore);
  const recentLevels = [...SILENT_LEVELS, ...levels].slice(-WAVEFORM_BAR_COUNT);
  return (
    <>
      {durationMs >= MAX_RECORDING_MS && (
        <Text role="alert" variant="caption" color="muted" align="center">
          {t("chat.voice.limitReached")}
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="trash-outline"
          label={t("chat.voice.cancel")}
          variant="danger"
          onPress={recorder.cancelRecording}
        />
        <View className="flex-1 flex-row items-center gap-2 rounded-full bg-background px-4">
          <View className="h-2.5 w-2.5 rounded-full bg-loss" />
          <Text role="timer" weight="medium" isNumeric>
            {formatDuration(Math.floor(durationMs / 1000))}
          </Text>
          <View className="flex-1">
            <Waveform levels={recentLevels} progress={1} color="link" />
          </View>
        </View>
        <IconButton icon="send" label={t("chat.send")} variant="primary" onPress={onSend} />
      </View>
    </>
  );
}
