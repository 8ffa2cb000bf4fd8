import { spawn } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";

// Starts the server, then Expo in the foreground, where it prints its QR code and reads keys.
const port = process.env.PORT ?? "4000";
// A phone loads photos from the address in PUBLIC_URL, so that is the computer's network address.
const { address = "localhost" } =
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal) ?? {};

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
