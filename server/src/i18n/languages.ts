export const LANGUAGES = ["en", "he", "ru", "ar", "es", "fr", "de", "pt"] as const;

export type Language = (typeof LANGUAGES)[number];
