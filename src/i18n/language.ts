// Hermes lacks Intl.PluralRules, which i18next uses to choose a plural form.
import "intl-pluralrules";
import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next, useTranslation } from "react-i18next";
import type { Schemas } from "@/api/types";
import type { Services } from "@/services/types";
import { resources } from "./resources";

export type Language = Schemas["Language"];

/** Each language in its own words. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  he: "עברית",
  ar: "العربية",
  ru: "Русский",
  es: "Español",
  fr: "Français",
  de: "Deutsch",
  pt: "Português",
};

void i18next.use(initReactI18next).init({
  resources,
  lng: "en",
  fallbackLng: "en",
  // React Native renders strings as text.
  interpolation: { escapeValue: false },
});

function isLanguage(code: string | null): code is Language {
  return code !== null && code in LANGUAGE_NAMES;
}

function getDeviceLanguage(): Language {
  // Older Android versions report Hebrew as "iw".
  const codes = getLocales().map(({ languageCode }) =>
    languageCode === "iw" ? "he" : languageCode,
  );
  return codes.find(isLanguage) ?? "en";
}

export async function applyLanguage(
  services: Services,
  language: Language = getDeviceLanguage(),
): Promise<void> {
  await i18next.changeLanguage(language);
  await services.applyDirection(i18next.dir(language));
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useIsRightToLeft(): boolean {
  return i18next.dir(useLanguage()) === "rtl";
}

/** The locale for `Intl`: the device's region if it shares the app's language, with Latin digits. */
export function useLocale(): string {
  const language = useLanguage();
  const region = getLocales().find(({ languageCode }) => languageCode === language)?.regionCode;
  return `${region ? `${language}-${region}` : language}-u-ca-gregory-nu-latn`;
}
