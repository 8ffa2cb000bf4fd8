import type { RawData, WebSocket } from "ws";
import { z } from "zod";
import type { Context } from "../context.ts";
import { assertSubscribed, authenticateViewer } from "../http/access.ts";
import { toApiError } from "../http/errorHandler.ts";
import { ApiError } from "../http/errors.ts";
import { parseInput } from "../http/validation.ts";
import { frameHandlers } from "./registry.ts";

const AUTHENTICATION_TIMEOUT_MS = 10_000;
/** The app sends a ping frame every 25 seconds. */
const IDLE_TIMEOUT_MS = 75_000;
const MAX_PENDING_FRAME_COUNT = 500;
/** A close code is this base plus the equivalent HTTP status. */
const CLOSE_CODE_BASE = 4000;

const envelopeSchema = z.looseObject({ type: z.string(), id: z.string().max(100).optional() });
const authFrameSchema = z.object({ type: z.literal("auth"), token: z.string() });

type Envelope = z.infer<typeof envelopeSchema>;

function parseEnvelope(data: RawData): Envelope {
  try {
    return envelopeSchema.parse(JSON.parse(data.toString()));
  } catch {
    throw new ApiError(400, "invalid_input", "A frame must be a JSON object with a string type");
  }
}

async function answerFrame(context: Context, token: string, envelope: Envelope): Promise<object> {
  if (envelope.type === "ping") {
    return { type: "pong" };
  }
  const handler = frameHandlers.find(({ type }) => type === envelope.type);
  if (!handler) {
    throw new ApiError(400, "invalid_input", `Unknown frame type ${envelope.type}`);
  }
  const frame = parseInput(handler.schema, envelope);
  return { type: "ack", id: envelope.id, ...(await handler.handle({ context, token, frame })) };
}

/** Expects an `auth` frame first, then answers the socket's frames one at a time, in order. */
export function serveConnection(
  context: Context,
  socket: WebSocket,
  onAuthenticated: (sessionId: string) => void,
): void {
  let token: string | undefined;
  let lastFrameTask = Promise.resolve();
  let pendingFrameCount = 0;
  const authenticationTimer = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);
  const idleTimer = setTimeout(() => socket.terminate(), IDLE_TIMEOUT_MS);

  async function authenticateSocket(envelope: Envelope): Promise<object> {
    const frame = parseInput(authFrameSchema, envelope);
    const viewer = await authenticateViewer(context, frame.token);
    assertSubscribed(viewer);
    token = frame.token;
    clearTimeout(authenticationTimer);
    onAuthenticated(viewer.sessionId);
    return { type: "ready" };
  }

  async function processFrame(data: RawData): Promise<void> {
    let envelope: Envelope | undefined;
    try {
      envelope = parseEnvelope(data);
      const answer = token ? answerFrame(context, token, envelope) : authenticateSocket(envelope);
      socket.send(JSON.stringify(await answer));
    } catch (error) {
      const apiError = toApiError(error, context.logger);
      const { status } = apiError;
      socket.send(
        JSON.stringify({ type: "error", id: envelope?.id, status, ...apiError.toJSON() }),
      );
      if (!token) {
        socket.close(CLOSE_CODE_BASE + status);
      }
    }
    pendingFrameCount -= 1;
  }

  socket.on("message", (data) => {
    if (pendingFrameCount >= MAX_PENDING_FRAME_COUNT) {
      socket.close(CLOSE_CODE_BASE + 429);
      return;
    }
    idleTimer.refresh();
    pendingFrameCount += 1;
    lastFrameTask = lastFrameTask.then(() => processFrame(data));
  });
  socket.on("error", (err) => context.logger.debug({ err }, "Socket protocol error"));
  socket.on("close", () => {
    clearTimeout(authenticationTimer);
    clearTimeout(idleTimer);
  });
}
