import { ApiError, createNetworkError } from "@/api/errors";
import { createStore } from "@/lib/store";

const HEARTBEAT_INTERVAL_MS = 25_000;
const ANSWER_TIMEOUT_MS = 15_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export type Frame = { type: string; [field: string]: unknown };

type PendingFrame = { resolve(ack: Frame): void; reject(error: ApiError): void };

/** True from the server's `ready` frame until the connection ends. */
export const socketReadyStore = createStore(false);

const frameListeners = new Set<(frame: Frame) => void>();
const pendingFrames = new Map<unknown, PendingFrame>();
let activeSocket: WebSocket | undefined;

export function subscribeToFrames(listener: (frame: Frame) => void): () => void {
  frameListeners.add(listener);
  return () => frameListeners.delete(listener);
}

/** Resolves with the server's ack. Rejects with its refusal, or with a retryable network error. */
export function sendFrame(frame: Frame & { id: string }): Promise<Frame> {
  if (!socketReadyStore.getValue()) {
    return Promise.reject(createNetworkError("The socket is not connected"));
  }
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Frame>((resolve, reject) => {
    pendingFrames.set(frame.id, { resolve, reject });
    timer = setTimeout(
      () => reject(createNetworkError(`No ack for frame ${frame.id}`)),
      ANSWER_TIMEOUT_MS,
    );
    activeSocket?.send(JSON.stringify(frame));
  }).finally(() => {
    clearTimeout(timer);
    pendingFrames.delete(frame.id);
  });
}

function dispatchFrame(frame: Frame): void {
  if (frame.type === "ack") {
    pendingFrames.get(frame.id)?.resolve(frame);
  } else if (frame.type === "error") {
    const body = frame as Frame & ConstructorParameters<typeof ApiError>[1];
    pendingFrames.get(frame.id)?.reject(new ApiError(Number(frame.status), body));
  } else if (frame.type === "ready") {
    socketReadyStore.setValue(true);
  }
  frameListeners.forEach((listener) => listener(frame));
}

/** Doubles with each failure. The jitter spreads out the clients of a restarted server. */
export function getBackoffDelay(failureCount: number): number {
  return Math.min(MAX_RECONNECT_DELAY_MS, 1000 * 2 ** failureCount) * (0.5 + Math.random() / 2);
}

/** Stays connected, with heartbeat and backoff, until the returned function is called. */
export function connectSocket(url: string, token: string): () => void {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout>;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    if (activeSocket) {
      activeSocket.onopen = null;
      activeSocket.onmessage = null;
      activeSocket.onclose = null;
      activeSocket.close();
      activeSocket = undefined;
    }
    socketReadyStore.setValue(false);
    pendingFrames.forEach(({ reject }) => reject(createNetworkError("The socket closed")));
  }

  function scheduleReconnect(): void {
    closeSocket();
    setTimer(openSocket, getBackoffDelay(failureCount));
    failureCount += 1;
  }

  function openSocket(): void {
    const socket = new WebSocket(url);
    activeSocket = socket;
    let lastPingTime = Date.now();

    function sendPing(): void {
      lastPingTime = Date.now();
      socket.send(JSON.stringify({ type: "ping" }));
      setTimer(scheduleReconnect, ANSWER_TIMEOUT_MS);
    }

    setTimer(scheduleReconnect, ANSWER_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify({ type: "auth", token }));
    socket.onclose = scheduleReconnect;
    socket.onmessage = ({ data }) => {
      const frame: Frame = JSON.parse(data);
      if (frame.type === "ready") {
        failureCount = 0;
      }
      setTimer(sendPing, lastPingTime + HEARTBEAT_INTERVAL_MS - Date.now());
      dispatchFrame(frame);
    };
  }

  openSocket();
  return closeSocket;
}
