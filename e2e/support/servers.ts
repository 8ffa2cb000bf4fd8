import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";
import { expect } from "@playwright/test";
import serveFiles from "serve-handler";
import { PREVIEW_DIRECTORY, ROOT_DIRECTORY } from "./exportPreview";

async function listenOnFreePort(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return server.address().port;
}

async function findFreePort() {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), "close");
  return port;
}

/** Starts the server's dev entry on a temporary database, with a clock of its own. */
export async function startApiServer(hasDemoData) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const flags = hasDemoData ? ["--temporary"] : ["--temporary", "--no-demo"];
  const server = spawn(process.execPath, ["--import", "tsx", "dev/main.ts", ...flags], {
    cwd: path.join(ROOT_DIRECTORY, "server"),
    env: { ...process.env, PORT: String(port), PUBLIC_URL: url },
    stdio: ["ignore", "inherit", "inherit"],
  });
  const exit = once(server, "exit");
  const isAnswering = () => fetch(`${url}/health`).then(Boolean, () => server.exitCode !== null);
  await expect.poll(isAnswering, { timeout: 240_000, intervals: [300] }).toBe(true);
  expect(server.exitCode, "The server exited during start-up").toBeNull();
  return {
    url,
    async stop() {
      server.kill();
      await exit;
    },
  };
}

export async function startPreviewServer() {
  const options = {
    public: PREVIEW_DIRECTORY,
    rewrites: [{ source: "**", destination: "/index.html" }],
  };
  const server = createServer((request, response) => serveFiles(request, response, options));
  const port = await listenOnFreePort(server);
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
