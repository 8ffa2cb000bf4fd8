import type { Server } from "node:http";
import { WebSocketServer, type WebSocket } from "ws";
import type { Context } from "../context.ts";
import { serveConnection } from "./connection.ts";
import { startEventListener } from "./eventListener.ts";
import type { EventEnvelope } from "./events.ts";
import { listRecipientSessionIds } from "./recipients.ts";

const MAX_FRAME_BYTES = 32 * 1024;
const SERVICE_RESTART_CLOSE_CODE = 1012;

export async function attachSocketServer(
  context: Context,
  httpServer: Server,
): Promise<{ stop(): Promise<void> }> {
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: "/ws",
    maxPayload: MAX_FRAME_BYTES,
  });
  const socketsBySessionId = new Map<string, Set<WebSocket>>();

  function registerSocket(socket: WebSocket, sessionId: string): void {
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    const sockets = socketsBySessionId.get(sessionId) ?? new Set();
    socketsBySessionId.set(sessionId, sockets.add(socket));
    socket.on("close", () => {
      sockets.delete(socket);
      if (sockets.size === 0) {
        socketsBySessionId.delete(sessionId);
      }
    });
  }

  /** A client that reconnects refetches, which recovers the events that it missed. */
  function closeAllSockets(): void {
    socketServer.clients.forEach((socket) => socket.close(SERVICE_RESTART_CLOSE_CODE));
  }

  async function deliverEvent({ audience, event }: EventEnvelope): Promise<void> {
    if (socketsBySessionId.size === 0) {
      return;
    }
    const frame = Buffer.from(JSON.stringify(event));
    for (const sessionId of await listRecipientSessionIds(context, audience)) {
      socketsBySessionId.get(sessionId)?.forEach((socket) => socket.send(frame, { binary: false }));
    }
  }

  socketServer.on("connection", (socket) => {
    serveConnection(context, socket, (sessionId) => registerSocket(socket, sessionId));
  });
  const listener = await startEventListener(context, {
    onEvent(envelope) {
      deliverEvent(envelope).catch((err) => {
        context.logger.error({ err }, "Event delivery failed");
        closeAllSockets();
      });
    },
    onReconnect: closeAllSockets,
  });

  return {
    async stop() {
      socketServer.close();
      socketServer.clients.forEach((socket) => socket.terminate());
      await listener.stop();
    },
  };
}
