import { test as base, expect } from "@playwright/test";
import { createApi } from "./api";
import { startApiServer, startPreviewServer } from "./servers";

export { expect };

export const test = base.extend({
  hasDemoData: [false, { scope: "worker", option: true }],

  api: [
    async ({ hasDemoData }, use) => {
      const server = await startApiServer(hasDemoData);
      await use(createApi(server.url));
      await server.stop();
    },
    { scope: "worker", timeout: 300_000 },
  ],

  previewUrl: [
    async ({}, use) => {
      const server = await startPreviewServer();
      await use(server.url);
      server.stop();
    },
    { scope: "worker" },
  ],

  /** Opens the app at `path` on a new phone, signed in as `user` unless that is null. */
  openApp: async ({ api, browser, previewUrl }, use, testInfo) => {
    const pages = [];
    const pageErrors = [];

    await use(async (user, path = "/", { hasDevTools = false, ...contextOptions } = {}) => {
      const storage = {
        "dev.apiUrl": api.url,
        ...(!hasDevTools && { "dev.hideTools": "true" }),
        ...(user && {
          "secure.session": JSON.stringify({ token: user.token, userId: user.id }),
          preferences: JSON.stringify({ language: user.language }),
        }),
      };
      const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        baseURL: previewUrl,
        viewport: { width: 390, height: 844 },
        locale: "en-GB",
        timezoneId: "UTC",
        reducedMotion: "reduce",
        permissions: ["clipboard-read", "clipboard-write", "microphone"],
        storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
        ...contextOptions,
      });
      const page = await context.newPage();
      pages.push(page);
      page.on("pageerror", (error) => pageErrors.push(error.stack));
      page.on("console", (message) => {
        // The error boundary catches a render error, which React then only logs.
        if (message.type() === "error" && /^\w*Error\b/.test(message.text())) {
          pageErrors.push(message.text());
        }
      });
      await page.goto(path);
      return page;
    });

    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== testInfo.expectedStatus) {
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      }
      await page.context().close();
    }
    expect(pageErrors).toEqual([]);
  },
});

/** Earlier screens of the stack stay in the page, hidden. */
export function getVisibleText(scope, text, options?) {
  return scope.getByText(text, options).filter({ visible: true });
}

export async function confirmDialog(page, label) {
  await page.getByRole("alertdialog").getByRole("button", { name: label }).click();
}
