import { execFileSync } from "node:child_process";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");

/** Builds the dev entry for the browser. `SKIP_EXPORT=1` reuses the last build. */
export default function exportPreview() {
  if (process.env.SKIP_EXPORT) {
    return;
  }
  execFileSync("npx", ["expo", "export", "--platform", "web", "--no-minify"], {
    cwd: path.dirname(PREVIEW_DIRECTORY),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}
