import { normalizeDigits } from "@/lib/text";

const UUID = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}";
const SHARED_PATH = new RegExp(
  `/(club/[a-z0-9]+|${UUID}/(?:ranking|(?:game|result|tournament)/${UUID})|result/${UUID}|ranking)(?![\\w-])`,
  "i",
);
const INVITE_CODE = /^[a-z0-9]{4,20}$/i;

/** Returns the app path of the first shared link in `text`, which may be a whole chat message. */
export function findSharedPath(text: string): string | undefined {
  return SHARED_PATH.exec(text)?.[0];
}

/** Accepts a pasted link, or an invite code in any letter case, with spaces or hyphens. */
export function parseJoinInput(text: string): string | undefined {
  const code = normalizeDigits(text).replace(/[\s\u200E\u200F-]/g, "");
  return (
    findSharedPath(text) ?? (INVITE_CODE.test(code) ? `/club/${code.toUpperCase()}` : undefined)
  );
}
