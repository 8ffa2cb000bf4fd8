import { useIsFocused } from "@react-navigation/native";
import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from "expo-audio";
import { useEffect, useState } from "react";

const PROGRESS_INTERVAL_MS = 100;

export type VoicePlayer = {
  audioPlayer: AudioPlayer;
  /** The message that is playing or paused. */
  activeMessageId: string | null;
  playMessage(messageId: string, url: string): Promise<void>;
  stopPlayback(): void;
};

/** A room has one player, so a message keeps playing off screen and two never play at once. */
export function useVoicePlayer(): VoicePlayer {
  const audioPlayer = useAudioPlayer(null, {
    updateInterval: PROGRESS_INTERVAL_MS,
    // Otherwise pause() on iOS deactivates the audio session under a recorder that has just started.
    keepAudioSessionActive: true,
  });
  const isFocused = useIsFocused();
  const [activeMessageId, setActiveMessageId] = useState<string | null>(null);

  useEffect(() => {
    const subscription = audioPlayer.addListener("playbackStatusUpdate", ({ didJustFinish }) => {
      if (didJustFinish) {
        setActiveMessageId(null);
      }
    });
    return () => subscription.remove();
  }, [audioPlayer]);

  useEffect(() => {
    if (!isFocused) {
      audioPlayer.pause();
    }
  }, [audioPlayer, isFocused]);

  async function playMessage(messageId: string, url: string): Promise<void> {
    // iOS plays through the earpiece while recording is allowed.
    await setAudioModeAsync({
      allowsRecording: false,
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
    });
    audioPlayer.pause();
    audioPlayer.replace({ uri: url });
    audioPlayer.play();
    setActiveMessageId(messageId);
  }

  function stopPlayback(): void {
    audioPlayer.pause();
    setActiveMessageId(null);
  }

  return { audioPlayer, activeMessageId, playMessage, stopPlayback };
}
