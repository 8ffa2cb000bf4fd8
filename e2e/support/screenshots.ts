import path from "node:path";
import { createInstance } from "i18next";
import { resources } from "../../src/i18n/resources";
import { ROOT_DIRECTORY } from "./exportPreview";
import { expect, test } from "./fixtures";

const VARIANTS = {
  light: { language: "en" },
  dark: { language: "en", colorScheme: "dark" },
  hebrew: { language: "he", colorScheme: "dark" },
  arabic: { language: "ar" },
  german: { language: "de", viewport: { width: 320, height: 640 } },
};

const selectedVariants = process.env.VARIANTS?.split(",") ?? Object.keys(VARIANTS);

/** Returns the app's text for `key`, such as "common.save", in `language`. */
function createTranslator(language) {
  const i18next = createInstance();
  i18next.init({
    resources,
    lng: language,
    fallbackLng: "en",
    interpolation: { escapeValue: false },
  });
  return i18next.t;
}

/**
 * Runs `visitScreens` on the demo club once per variant. `VARIANTS=light,hebrew` selects some.
 * Images go to screenshots/<variant>/<name>.png.
 */
export function defineScreenshots(title, visitScreens) {
  for (const variant of selectedVariants) {
    const { language, ...contextOptions } = VARIANTS[variant];

    test(`${title} (${variant})`, async ({ api, openApp }) => {
      test.setTimeout(600_000);
      const manager = await api.signIn("manager@example.com");
      const player = await api.signIn("player@example.com");
      const { clubs } = await api.request(manager, "GET", "/me");

      async function openVariant(user, appPath) {
        if (user?.hasProfile) {
          const { name, birthDate, level } = user;
          await api.request(user, "PUT", "/me/profile", { name, birthDate, level, language });
        }
        const locale = language === "en" ? "en-GB" : language;
        return openApp(user && { ...user, language }, appPath, { locale, ...contextOptions });
      }

      /** Waits for skeletons to go, unless `isLoading`, and for two equal frames in a row. */
      async function capture(page, name, { isLoading = false } = {}) {
        await expect(page.getByRole("button").first()).toBeVisible();
        if (!isLoading) {
          await expect(page.getByRole("progressbar")).toHaveCount(0);
        }
        const imagePath = path.join(ROOT_DIRECTORY, "screenshots", variant, `${name}.png`);
        let previousImage;
        await expect(async () => {
          const image = await page.screenshot({ path: imagePath });
          const isStable = previousImage?.equals(image);
          previousImage = image;
          expect(isStable || isLoading).toBe(true);
        }).toPass({ intervals: [200], timeout: 30_000 });
      }

      const t = createTranslator(language);
      await visitScreens({
        api,
        club: clubs[0],
        manager,
        player,
        t,
        openApp: openVariant,
        capture,
      });
    });
  }
}
