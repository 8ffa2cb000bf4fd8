import { createContext, useContext } from "react";
import type { DisplayedMessage } from "../types";
import type { VoicePlayer } from "../voice/useVoicePlayer";

type RoomControls = {
  voicePlayer: VoicePlayer;
  isRecording: boolean;
  /** Bubbles name their sender in a conversation of more than two. */
  isGroup: boolean;
  showActions(message: DisplayedMessage): void;
  showMedia(message: DisplayedMessage): void;
};

export const RoomContext = createContext<RoomControls | null>(null);

export function useRoomControls(): RoomControls {
  const controls = useContext(RoomContext);
  if (!controls) {
    throw new Error("useRoomControls requires RoomContext");
  }
  return controls;
}
