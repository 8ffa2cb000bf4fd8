import { join } from "node:path";
import type { Response } from "express";
import type { Context } from "../../context.ts";

export type MediaVariant = "original" | "thumbnail";

function getFileName(mediaId: string, variant: MediaVariant): string {
  return `${mediaId}.${variant}`;
}

export function getMediaPath(context: Context, mediaId: string, variant: MediaVariant): string {
  return join(context.config.MEDIA_DIRECTORY, getFileName(mediaId, variant));
}

/** `sendFile` answers range requests, which audio and video players make. */
export function sendMediaFile(
  context: Context,
  response: Response,
  file: { mediaId: string; variant: MediaVariant; contentType: string },
): void {
  response.sendFile(getFileName(file.mediaId, file.variant), {
    root: context.config.MEDIA_DIRECTORY,
    headers: { "content-type": file.contentType, "cache-control": "private, max-age=86400" },
  });
}
