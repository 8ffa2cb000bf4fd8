import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { promisify } from "node:util";
import type { Context } from "./context.ts";
import { startWorker } from "./jobs/worker.ts";
import { attachSocketServer } from "./realtime/socketServer.ts";

const SHUTDOWN_TIMEOUT_MS = 15_000;

export type RunningServer = { port: number; stop(): Promise<void> };

/** Serves HTTP and WebSocket requests. `stop` waits for the requests in progress. */
export async function startHttpServer(
  context: Context,
  app: RequestListener,
): Promise<RunningServer> {
  const httpServer = createServer(app);
  const socketServer = await attachSocketServer(context, httpServer);
  await once(httpServer.listen(context.config.PORT), "listening");
  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await socketServer.stop();
      await promisify(httpServer.close).call(httpServer);
    },
  };
}

/** Runs the HTTP server and the job worker until SIGINT or SIGTERM. */
export async function runServerProcess(context: Context, app: RequestListener): Promise<void> {
  const stopSignal = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  // graphile-worker does not await the query that releases a job, so a database connection that
  // drops at that moment would otherwise end the process.
  process.on("unhandledRejection", (err) => context.logger.error({ err }, "Unhandled rejection"));
  const worker = await startWorker(context);
  const server = await startHttpServer(context, app);
  context.logger.info(`Listening on port ${server.port}`);

  await stopSignal;
  context.logger.info("Shutting down");
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([server.stop(), worker.stop()]);
  await context.pool.end();
}
