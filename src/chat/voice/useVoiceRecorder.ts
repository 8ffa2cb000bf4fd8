import { useIsFocused } from "@react-navigation/native";
import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from "expo-audio";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { usePermissionExplanation } from "@/lib/dialogs";
import { playSelectionHaptic } from "@/lib/haptics";
import { createStore, type Store } from "@/lib/store";
import { showToast } from "@/lib/toast";
import type { Attachment } from "../types";
import { convertMeteringToLevel, resampleWaveform } from "./waveform";

export const MAX_RECORDING_MS = 5 * 60_000;
const MIN_RECORDING_MS = 500;
const SAMPLE_INTERVAL_MS = 100;

/** Five minutes of mono AAC at this rate take 2.4 MB. */
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

type RecordingProgress = { durationMs: number; levels: number[] };

export type VoiceRecorder = {
  isRecording: boolean;
  /** A store, so that ten updates a second render the recording bar only. */
  progressStore: Store<RecordingProgress>;
  startRecording(): Promise<void>;
  cancelRecording(): Promise<void>;
  /** Resolves with null, after telling the user why, if there is nothing to send. */
  finishRecording(): Promise<Attachment | null>;
};

/** A request pauses the Android activity and drops the socket, so it is made only when needed. */
async function ensureRecordingPermission(): Promise<boolean> {
  const { granted } = await getRecordingPermissionsAsync();
  return granted || (await requestRecordingPermissionsAsync()).granted;
}

export function useVoiceRecorder(): VoiceRecorder {
  const { t } = useTranslation();
  const explainPermission = usePermissionExplanation();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [progressStore] = useState(() =>
    createStore<RecordingProgress>({ durationMs: 0, levels: [] }),
  );
  const [isRecording, setIsRecording] = useState(false);
  const isStartingRef = useRef(false);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isRecording && !isFocused && recorder.getStatus().isRecording) {
      recorder.pause();
    }
  }, [isFocused, isRecording, recorder]);

  useEffect(() => {
    if (!isRecording) {
      return;
    }
    const timer = setInterval(() => {
      const status = recorder.getStatus();
      if (!status.isRecording) {
        return;
      }
      const levels = [...progressStore.getValue().levels, convertMeteringToLevel(status.metering)];
      progressStore.setValue({ durationMs: status.durationMillis, levels });
      if (status.durationMillis >= MAX_RECORDING_MS) {
        recorder.pause();
      }
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRecording, progressStore, recorder]);

  function showFailure(): void {
    showToast("error", t("chat.voice.recordingFailed"));
  }

  async function openMicrophone(): Promise<void> {
    if (!(await ensureRecordingPermission())) {
      await explainPermission("microphone");
      return;
    }
    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
    });
    await recorder.prepareToRecordAsync();
    playSelectionHaptic();
    recorder.record();
    progressStore.setValue({ durationMs: 0, levels: [] });
    setIsRecording(true);
  }

  async function startRecording(): Promise<void> {
    if (isStartingRef.current) {
      return;
    }
    isStartingRef.current = true;
    await openMicrophone().catch(showFailure);
    isStartingRef.current = false;
  }

  /** Resolves with the file's URI, or null if the recorder failed. */
  async function closeMicrophone(): Promise<string | null> {
    setIsRecording(false);
    const uri = await recorder.stop().then(
      () => recorder.uri,
      () => null,
    );
    await setAudioModeAsync({ allowsRecording: false });
    return uri;
  }

  async function finishRecording(): Promise<Attachment | null> {
    const { durationMs, levels } = progressStore.getValue();
    const uri = await closeMicrophone();
    if (durationMs < MIN_RECORDING_MS) {
      showToast("error", t("chat.voice.tooShort"));
      return null;
    }
    if (!uri) {
      showFailure();
      return null;
    }
    return {
      type: "voice",
      uri,
      name: "voice.m4a",
      mimeType: "audio/mp4",
      width: null,
      height: null,
      durationSec: Math.round(durationMs / 1000),
      waveform: resampleWaveform(levels),
    };
  }

  async function cancelRecording(): Promise<void> {
    await closeMicrophone();
  }

  return { isRecording, progressStore, startRecording, cancelRecording, finishRecording };
}
