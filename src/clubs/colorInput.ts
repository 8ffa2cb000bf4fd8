import { colord } from "colord";
import { normalizeDigits } from "@/lib/text";

/** Reads a color code of three or six digits, with or without its number sign. */
export function parseHexColor(input: string): string | undefined {
  const digits = normalizeDigits(input).replace(/[^\p{L}\d]/gu, "");
  if (!/^([0-9a-f]{3}){1,2}$/i.test(digits)) {
    return undefined;
  }
  return colord(`#${digits}`).toHex().toUpperCase();
}
