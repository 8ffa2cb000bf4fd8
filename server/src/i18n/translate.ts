import i18next, { type TFunction } from "i18next";
import type { Language } from "./languages.ts";
import ar from "./locales/ar.json" with { type: "json" };
import de from "./locales/de.json" with { type: "json" };
import en from "./locales/en.json" with { type: "json" };
import es from "./locales/es.json" with { type: "json" };
import fr from "./locales/fr.json" with { type: "json" };
import he from "./locales/he.json" with { type: "json" };
import pt from "./locales/pt.json" with { type: "json" };
import ru from "./locales/ru.json" with { type: "json" };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const instance = i18next.createInstance();
await instance.init({
  resources: {
    en: { translation: en },
    he: { translation: he },
    ru: { translation: ru },
    ar: { translation: ar },
    es: { translation: es },
    fr: { translation: fr },
    de: { translation: de },
    pt: { translation: pt },
  },
  fallbackLng: "en",
  // The output is plain text. A page escapes it where it writes HTML.
  interpolation: { escapeValue: false },
});

export type Translator = TFunction;

export function getTranslator(language: Language): Translator {
  return instance.getFixedT(language);
}

/** Returns "Tue, Jan 12, 19:00" in the given language. */
export function formatGameTime(instant: Date, timeZone: string, language: Language): string {
  return instant.toLocaleString(language, {
    timeZone,
    weekday: "short",
    day: "numeric",
    month: "short",
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
    numberingSystem: "latn",
  });
}
