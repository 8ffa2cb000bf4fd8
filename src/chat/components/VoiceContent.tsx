import clsx from "clsx";
import { useAudioPlayerStatus } from "expo-audio";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Icon, Text, Touchable } from "@/components/ui";
import { useIsRightToLeft } from "@/i18n/language";
import { showErrorToast } from "@/lib/toast";
import { formatDuration, type DisplayMedia } from "@/media";
import { useRoomControls } from "../room/RoomContext";
import type { DisplayedMessage } from "../types";
import { resampleWaveform } from "../voice/waveform";
import { Waveform } from "./Waveform";

type Props = { message: DisplayedMessage; media: DisplayMedia; isOnPrimary: boolean };

type ControlsProps = {
  isOnPrimary: boolean;
  isPlaying: boolean;
  seconds: number;
  onToggle(): void;
  children: ReactNode;
};

function VoiceControls(props: ControlsProps): ReactNode {
  const { isOnPrimary, isPlaying, seconds, onToggle, children } = props;
  const { t } = useTranslation();
  const { isRecording } = useRoomControls();
  return (
    <View className="-mb-1.5 flex-row items-center gap-2.5 px-1.5 pt-1">
      <Touchable
        aria-label={isPlaying ? t("chat.voice.pause") : t("chat.voice.play")}
        disabled={isRecording}
        hitSlop={4}
        onPress={onToggle}
        className={clsx(
          "h-9 w-9 items-center justify-center rounded-full",
          isOnPrimary ? "bg-onPrimary" : "bg-primary",
        )}
      >
        <Icon
          name={isPlaying ? "pause" : "play"}
          size={18}
          color={isOnPrimary ? "primary" : "onPrimary"}
        />
      </Touchable>
      <View className="flex-1">{children}</View>
      <Text variant="small" color={isOnPrimary ? "onPrimary" : "foreground"} isNumeric>
        {formatDuration(seconds)}
      </Text>
    </View>
  );
}

function VoiceWaveform({
  message,
  isOnPrimary,
  progress,
}: Props & { progress: number }): ReactNode {
  const levels = resampleWaveform(message.waveform ?? []);
  return (
    <Waveform levels={levels} progress={progress} color={isOnPrimary ? "onPrimary" : "link"} />
  );
}

/** Only the active message follows the player's status. A tap on its waveform seeks. */
function ActiveVoiceContent(props: Props): ReactNode {
  const { audioPlayer } = useRoomControls().voicePlayer;
  const { playing: isPlaying, currentTime } = useAudioPlayerStatus(audioPlayer);
  const isRightToLeft = useIsRightToLeft();
  const [width, setWidth] = useState(1);
  const durationSec = props.media.durationSec ?? 1;
  const seekGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => {
      const fraction = isRightToLeft ? 1 - x / width : x / width;
      void audioPlayer.seekTo(fraction * durationSec);
    });
  return (
    <VoiceControls
      isOnPrimary={props.isOnPrimary}
      isPlaying={isPlaying}
      seconds={Math.floor(currentTime)}
      onToggle={() => (isPlaying ? audioPlayer.pause() : audioPlayer.play())}
    >
      <GestureDetector gesture={seekGesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <VoiceWaveform {...props} progress={currentTime / durationSec} />
        </View>
      </GestureDetector>
    </VoiceControls>
  );
}

export function VoiceContent(props: Props): ReactNode {
  const { message, media, isOnPrimary } = props;
  const { activeMessageId, playMessage } = useRoomControls().voicePlayer;
  if (activeMessageId === message.id) {
    return <ActiveVoiceContent {...props} />;
  }
  return (
    <VoiceControls
      isOnPrimary={isOnPrimary}
      isPlaying={false}
      seconds={media.durationSec ?? 0}
      onToggle={() => playMessage(message.id, media.url).catch(showErrorToast)}
    >
      <VoiceWaveform {...props} progress={0} />
    </VoiceControls>
  );
}
