import { defineConfig } from "@playwright/test";
import which from "which";

const executablePath =
  process.env.CHROMIUM_PATH ??
  which.sync("chromium", { nothrow: true }) ??
  which.sync("chromium-browser");

export default defineConfig({
  globalSetup: "./e2e/support/exportPreview.ts",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: "list",
  use: {
    actionTimeout: 30_000,
    launchOptions: {
      executablePath,
      args: ["--use-fake-device-for-media-stream", "--use-fake-ui-for-media-stream"],
    },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "**/screenshots/**" },
    { name: "screenshots", testDir: "e2e/screenshots", use: { hasDemoData: true } },
  ],
});
