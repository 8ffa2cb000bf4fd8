const FIRST_LETTER = /\p{L}/u;
const HEBREW_OR_ARABIC_LETTER = /[\u0590-\u08FF\uFB1D-\uFEFC]/;

export function hasRightToLeftLetter(text: string): boolean {
  return HEBREW_OR_ARABIC_LETTER.test(text);
}

/** Typed text follows its first letter, whatever the app's language, so punctuation stays put. */
export function getWritingDirection(text: string): "ltr" | "rtl" {
  const firstLetter = FIRST_LETTER.exec(text)?.[0] ?? "";
  return hasRightToLeftLetter(firstLetter) ? "rtl" : "ltr";
}
