import type { Context } from "../../context.ts";
import { ApiError, createForbiddenError } from "../../http/errors.ts";
import { idSchema } from "../../http/validation.ts";
import { calculateSignature, isSignatureValid } from "../../lib/signing.ts";
import type { SignatureQuery } from "./schemas.ts";

const SECONDS_PER_DAY = 86_400;
const URL_LIFETIME_DAYS = 7;

/** The expiry advances once a day, so that a URL stays the same and image caches keep working. */
function createSignedQuery({ config, clock }: Context, mediaId: string): string {
  const dayIndex = Math.floor(clock.getNow().getTime() / 1000 / SECONDS_PER_DAY);
  const expires = (dayIndex + URL_LIFETIME_DAYS) * SECONDS_PER_DAY;
  const signature = calculateSignature(config.SIGNING_SECRET, `media:${mediaId}:${expires}`);
  return `expires=${expires}&signature=${signature}`;
}

export function createMediaUrl(context: Context, mediaId: string): string {
  return `${context.config.PUBLIC_URL}/media/${mediaId}?${createSignedQuery(context, mediaId)}`;
}

export function createThumbnailUrl(context: Context, mediaId: string): string {
  const query = createSignedQuery(context, mediaId);
  return `${context.config.PUBLIC_URL}/media/${mediaId}/thumbnail?${query}`;
}

/** Returns the id in a `url` from `POST /media`. The caller checks ownership with `getOwnMedia`. */
export function parseMediaId(mediaUrl: string): string {
  const parsed = idSchema.safeParse(/\/media\/([^/?]+)(\?|$)/.exec(mediaUrl)?.[1]);
  if (!parsed.success) {
    throw new ApiError(400, "invalid_input", "mediaUrl is not a url that POST /media returned");
  }
  return parsed.data;
}

export function assertUrlSigned(
  { config, clock }: Context,
  mediaId: string,
  { expires, signature }: SignatureQuery,
): void {
  const isExpired = expires * 1000 <= clock.getNow().getTime();
  const value = `media:${mediaId}:${expires}`;
  if (isExpired || !isSignatureValid(config.SIGNING_SECRET, value, signature)) {
    throw createForbiddenError(
      `The URL of media ${mediaId} is expired or has an invalid signature`,
    );
  }
}
