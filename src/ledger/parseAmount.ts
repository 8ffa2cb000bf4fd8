import { normalizeDigits } from "@/lib/text";

export type AmountNotation = {
  currency: string;
  /** The number of decimal digits of the currency's minor unit. */
  decimals: number;
  decimalSeparator: "." | ",";
};

export type AmountError = "invalid" | "too_many_decimals" | "not_positive";
export type ParsedAmount = { amount: number } | { error: AmountError };

const ARABIC_DECIMAL_SEPARATOR = "\u066B";
const ARABIC_COMMA = /\u060C/g;
const DIRECTION_MARKS = /[\u200B\u200E\u200F\u061C\u202A-\u202E\u2066-\u2069]/g;
const CURRENCY_SYMBOL = /^[$£¥\u20A0-\u20BF]|[$£¥\u20A0-\u20BF]$/;
const GROUP_SEPARATORS = /[.,'’ \u066C]/g;

/** `1250`, `1,250,000`, or the Indian `12,50,000`. */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([.,'’ \u066C])(\d{2,3}\2)*\d{3})$/;
/** `1,250` or `1.250`, whose separator may be either kind. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function normalizeAmountText(text: string, currency: string): string {
  return normalizeDigits(text.normalize("NFKC"))
    .replace(DIRECTION_MARKS, "")
    .replace(ARABIC_COMMA, ",")
    .toUpperCase()
    .replace(currency, "")
    .trim()
    .replace(CURRENCY_SYMBOL, "")
    .trim();
}

/** Returns the index of the decimal separator, or -1 if `text` is an integer. */
function findDecimalIndex(text: string, localeSeparator: string): number {
  if (text.includes(ARABIC_DECIMAL_SEPARATOR)) {
    return text.indexOf(ARABIC_DECIMAL_SEPARATOR);
  }
  if (AMBIGUOUS_PATTERN.test(text)) {
    return text.indexOf(localeSeparator);
  }
  const lastIndex = Math.max(text.lastIndexOf("."), text.lastIndexOf(","));
  const isRepeated = text.indexOf(text.charAt(lastIndex)) < lastIndex;
  return isRepeated ? -1 : lastIndex;
}

/** Parses an amount as people type or paste it into an integer of minor units. */
export function parseAmount(typedText: string, notation: AmountNotation): ParsedAmount {
  const text = normalizeAmountText(typedText, notation.currency);
  if (/^[-−–]/.test(text)) {
    return { error: "not_positive" };
  }
  const decimalIndex = findDecimalIndex(text, notation.decimalSeparator);
  const integerPart = decimalIndex < 0 ? text : text.slice(0, decimalIndex);
  const fractionPart = decimalIndex < 0 ? "" : text.slice(decimalIndex + 1);
  if (!/\d/.test(text) || !INTEGER_PATTERN.test(integerPart) || !/^\d*$/.test(fractionPart)) {
    return { error: "invalid" };
  }
  const fractionDigits = fractionPart.replace(/0+$/, "");
  if (fractionDigits.length > notation.decimals) {
    return { error: "too_many_decimals" };
  }
  // Joining the digits avoids floating-point arithmetic, in which 19.99 * 100 is not 1999.
  const amount = Number(
    integerPart.replace(GROUP_SEPARATORS, "") + fractionDigits.padEnd(notation.decimals, "0"),
  );
  return amount > 0 ? { amount } : { error: "not_positive" };
}
