import { normalizeDigits } from "@/lib/text";

/** Digits, optionally followed by a decimal separator and zeros. */
const WHOLE_NUMBER_PATTERN = /^(\d{1,9})(?:[.,٫]0{0,2})?$/;

/** Returns the whole number that `text` holds. The server decides whether it is an allowed stake. */
export function parseStake(text: string): number | null {
  const compactText = normalizeDigits(text).replace(/[\s\p{Cf}]/gu, "");
  const digits = WHOLE_NUMBER_PATTERN.exec(compactText)?.[1];
  return digits === undefined ? null : Number(digits);
}
