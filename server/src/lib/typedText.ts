const DIRECTION_MARKS = /[\u200B\u200E\u200F\u061C\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/**
 * Normalizes a code, number or address as people type or paste it: full-width and Arabic-Indic
 * digits become ASCII, and invisible direction marks and surrounding spaces are removed.
 */
export function normalizeTypedValue(value: string): string {
  return value
    .normalize("NFKC")
    .replace(DIRECTION_MARKS, "")
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}

/** Removes letter case and accents, so that "lucia" finds "Lucía". */
export function normalizeSearchText(text: string): string {
  return normalizeTypedValue(text).normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
}
