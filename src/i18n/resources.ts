import en from "./locales/en.json";
import he from "./locales/he.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const resources = { en: { translation: en }, he: { translation: he } };
