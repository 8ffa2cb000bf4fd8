import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

export const SERVER_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));

export type ServerProcess = {
  url: string;
  child: ChildProcess;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

/** Complete settings for the production entry, on a free port and without a request-rate limit. */
export function createProductionSettings(
  databaseUrl: string,
  mediaDirectory: string,
): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: "0",
    PUBLIC_URL: "https://netcord.example.com",
    SIGNING_SECRET: "a-secret-of-at-least-thirty-two-characters",
    SMTP_URL: "smtp://127.0.0.1:1025",
    MAIL_FROM: "no-reply@example.com",
    SUPPORT_EMAIL: "support@example.com",
    REQUESTS_PER_MINUTE: "0",
  };
}

/** Runs Node with `nodeArguments`, and resolves when the process logs its port. */
export async function startServerProcess(
  nodeArguments: string[],
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: settings,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  for await (const line of createInterface(child.stdout)) {
    const port = /Listening on port (\d+)/.exec(line)?.[1];
    if (port) {
      setImmediate(() => child.stdout.resume());
      return {
        url: `http://127.0.0.1:${port}`,
        child,
        async stop(signal) {
          child.kill(signal);
          return (await exit)[0];
        },
      };
    }
  }
  throw new Error(`node ${nodeArguments.join(" ")} exited before it listened`);
}
