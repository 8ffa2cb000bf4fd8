import { spawn } from "node:child_process";
import { once } from "node:events";
import { lanNetwork } from "lan-network";

// Starts the server, then Expo in the foreground, where it prints its QR code and reads keys.
const port = process.env.PORT ?? "4000";
const { address } = await lanNetwork();

const server = spawn(process.execPath, ["--import", "tsx", "dev/main.ts"], {
  cwd: "server",
  env: { PUBLIC_URL: `http://${address}:${port}`, ...process.env },
  stdio: ["ignore", "inherit", "inherit"],
});
const expo = spawn(process.execPath, ["node_modules/expo/bin/cli", "start", "dev"], {
  env: { ...process.env, EXPO_PUBLIC_API_PORT: port },
  stdio: "inherit",
});

function stopProcesses() {
  server.kill();
  expo.kill();
}

process.on("SIGINT", stopProcesses).on("SIGTERM", stopProcesses);
const [exitCode] = await Promise.race([once(server, "exit"), once(expo, "exit")]);
stopProcesses();
process.exitCode = exitCode ?? 0;
