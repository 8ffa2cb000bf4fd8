import pg from "pg";
import type { Context } from "../context.ts";
import { EVENT_CHANNEL, type EventEnvelope } from "./events.ts";

const RECONNECT_DELAY_MS = 1000;

type Callbacks = {
  onEvent(envelope: EventEnvelope): void;
  /** Events published while the connection was down are lost. */
  onReconnect(): void;
};

export async function startEventListener(
  context: Context,
  callbacks: Callbacks,
): Promise<{ stop(): Promise<void> }> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function logError(err: unknown): void {
    context.logger.warn({ err }, "Event listener connection failed");
  }

  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(
      () => connectClient().then(callbacks.onReconnect, logError),
      RECONNECT_DELAY_MS,
    );
  }

  async function connectClient(): Promise<void> {
    client = new pg.Client({ connectionString: context.config.DATABASE_URL, keepAlive: true });
    client.on("notification", ({ payload }) => payload && callbacks.onEvent(JSON.parse(payload)));
    client.on("error", logError);
    client.once("end", scheduleReconnect);
    await client.connect();
    await client.query(`listen ${EVENT_CHANNEL}`);
  }

  await connectClient();
  return {
    async stop() {
      clearTimeout(reconnectTimer);
      await client.off("end", scheduleReconnect).end();
    },
  };
}
