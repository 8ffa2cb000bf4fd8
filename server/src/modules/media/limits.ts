import { ApiError } from "../../http/errors.ts";
import type { MediaType } from "./tables.ts";

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_MEGABYTES: Record<MediaType, number> = { photo: 10, video: 100, voice: 10 };

const MAX_DURATION_SEC = { video: 60, voice: 300 };
/** A recorder that stops at the limit writes a few more frames. */
const DURATION_TOLERANCE_SEC = 1;

export function createFileSizeError(limit: number): ApiError {
  return new ApiError(413, "file_too_large", `file exceeds ${limit} MB`, { limit });
}

export function createDamagedFileError(): ApiError {
  return new ApiError(422, "damaged_file", "file is truncated or damaged");
}

export function createUnsupportedFileError(): ApiError {
  const message = "file is not a JPEG, PNG, WebP or GIF photo, or an MP4, MOV or WebM recording";
  return new ApiError(422, "unsupported_file", message);
}

export function assertSizeAllowed(type: MediaType, byteCount: number): void {
  if (byteCount > MAX_MEGABYTES[type] * BYTES_PER_MEGABYTE) {
    throw createFileSizeError(MAX_MEGABYTES[type]);
  }
}

export function assertDurationAllowed(type: "video" | "voice", durationSec: number): void {
  const limit = MAX_DURATION_SEC[type];
  if (durationSec > limit + DURATION_TOLERANCE_SEC) {
    const duration = Math.round(durationSec);
    const message = `The ${type} duration of ${duration} s exceeds ${limit} s`;
    const code = type === "video" ? "video_too_long" : "voice_too_long";
    throw new ApiError(413, code, message, { duration, limit });
  }
}
