import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    globalSetup: "test/globalSetup.ts",
    setupFiles: "test/setup.ts",
    include: ["{src,dev,test}/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
