import { normalizeTypedValue } from "../../lib/typedText.ts";

/** Omits 0, O, 1, I and L, which people confuse when they type a code. */
const INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const INVITE_CODE_LENGTH = 8;

export const CURRENCIES = Intl.supportedValuesOf("currency");

export function generateInviteCode(getRandomIndex: (length: number) => number): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(getRandomIndex(INVITE_CODE_ALPHABET.length)),
  ).join("");
}

export function normalizeInviteCode(input: string): string {
  return normalizeTypedValue(input).replace(/[\s-]/g, "").toUpperCase();
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** People paste "paypal.me/club" without a scheme. */
export function addDefaultScheme(link: string): string {
  return /^[a-z][a-z0-9+.-]*:/i.test(link) ? link : `https://${link}`;
}
