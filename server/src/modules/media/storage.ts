import { rm } from "node:fs/promises";
import { join } from "node:path";
import type { Response } from "express";
import type { Context } from "../../context.ts";
import type { media } from "./tables.ts";

const MEDIA_VARIANTS = ["original", "thumbnail"] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

/** An uploaded file that has not been checked yet. `size` is in bytes. */
export type SourceFile = { path: string; size: number };

/** What the server measured from the bytes of a file. */
export type StoredFile = Pick<
  typeof media.$inferInsert,
  "type" | "contentType" | "width" | "height" | "durationSec" | "hasThumbnail"
>;

function getFileName(mediaId: string, variant: MediaVariant): string {
  return `${mediaId}.${variant}`;
}

export function getMediaPath(context: Context, mediaId: string, variant: MediaVariant): string {
  return join(context.config.MEDIA_DIRECTORY, getFileName(mediaId, variant));
}

export function getUploadDirectory(context: Context): string {
  return join(context.config.MEDIA_DIRECTORY, "uploads");
}

export async function deleteMediaFiles(context: Context, mediaId: string): Promise<void> {
  for (const variant of MEDIA_VARIANTS) {
    await rm(getMediaPath(context, mediaId, variant), { force: true });
  }
}

/** `sendFile` answers range requests, which audio and video players make. */
export function sendMediaFile(
  context: Context,
  response: Response,
  file: { mediaId: string; variant: MediaVariant; contentType: string },
): void {
  const options = {
    root: context.config.MEDIA_DIRECTORY,
    headers: { "content-type": file.contentType, "cache-control": "private, max-age=86400" },
  };
  const fileName = getFileName(file.mediaId, file.variant);
  response.sendFile(fileName, options, (error?: NodeJS.ErrnoException & { status?: number }) => {
    if (!error || error.code === "ECONNABORTED" || response.headersSent) {
      return;
    }
    // Players rely on the exact status, such as 416 for a range past the end of the file.
    context.logger.warn({ err: error }, `Sending ${fileName} failed`);
    response.set("cache-control", "no-store").sendStatus(error.status ?? 500);
  });
}
