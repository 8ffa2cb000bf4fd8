export { useIsSocketReady, useRealtimeConnection, useServerEvent } from "./hooks";
export {
  getBackoffDelay,
  sendFrame,
  socketReadyStore,
  subscribeToFrames,
  type Frame,
} from "./socket";
