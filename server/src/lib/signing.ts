import { createHash, createHmac, timingSafeEqual } from "node:crypto";

export function calculateHash(value: string): string {
  return createHash("sha256").update(value).digest("base64url");
}

export function calculateSignature(secret: string, value: string): string {
  return createHmac("sha256", secret).update(value).digest("base64url");
}

export function isSignatureValid(secret: string, value: string, signature: string): boolean {
  const expected = Buffer.from(calculateSignature(secret, value));
  const actual = Buffer.from(signature);
  return expected.length === actual.length && timingSafeEqual(expected, actual);
}
