import i18next from "i18next";

const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u06FF]/;
const ARABIC_LETTER = /^[\u0600-\u06FF]/;

/** Keeps a score, time range, amount or address in left-to-right order inside Hebrew or Arabic. */
export function isolateLeftToRight(text: string): string {
  return i18next.dir() === "rtl" ? `\u2066${text}\u2069` : text;
}

export function normalizeDigits(text: string): string {
  return text.replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Joins the parts that are present with a middle dot, in the direction of the app's language. */
export function joinWithDots(...parts: (string | false | null | undefined)[]): string {
  const text = parts.filter(Boolean).join(" · ");
  const needsDirectionMark = i18next.dir() === "ltr" && RIGHT_TO_LEFT_LETTER.test(text);
  return needsDirectionMark ? `\u200E${text}` : text;
}

export function getFirstName(name: string): string {
  return name.split(/\s+/)[0] ?? name;
}

/** Returns the first letters of the first two words. Arabic letters would join, so it takes one. */
export function getInitials(name: string): string {
  const words = name.split(/\s+/).filter((word) => /^[\p{L}\p{N}]/u.test(word));
  const letters = (words.length > 0 ? words : [name]).map((word) => Array.from(word)[0] ?? "");
  return letters
    .slice(0, ARABIC_LETTER.test(name) ? 1 : 2)
    .join("")
    .toUpperCase();
}

export function formatLevel(level: number): string {
  return level.toFixed(1);
}

/** Returns "+14" or "−14". */
export function formatSignedNumber(value: number): string {
  return isolateLeftToRight(`${value < 0 ? "−" : "+"}${Math.abs(value)}`);
}

/** Keeps a name that mixes scripts in its own order inside Hebrew or Arabic. */
export function isolateName(name: string): string {
  return i18next.dir() === "rtl" ? `\u2068${name}\u2069` : name;
}
