import { writeFile } from "node:fs/promises";
import sharp from "sharp";
import type { Context } from "../../context.ts";
import { ApiError } from "../../http/errors.ts";
import { getMediaPath } from "./storage.ts";

export const PHOTO_CONTENT_TYPE = "image/webp";
const MAX_PHOTO_PIXELS = 2048;
const MAX_THUMBNAIL_PIXELS = 512;

/** Re-encoding drops all metadata, the location included. */
async function encodePhoto(
  sourcePath: string,
  maxPixels: number,
): Promise<{ data: Buffer; info: { width: number; height: number } }> {
  try {
    return await sharp(sourcePath)
      .autoOrient()
      .resize(maxPixels, maxPixels, { fit: "inside", withoutEnlargement: true })
      .webp()
      .toBuffer({ resolveWithObject: true });
  } catch {
    throw new ApiError(422, "unreadable_file", "file is damaged or is not a supported format");
  }
}

export async function storePhoto(
  context: Context,
  mediaId: string,
  sourcePath: string,
): Promise<{ width: number; height: number }> {
  const original = await encodePhoto(sourcePath, MAX_PHOTO_PIXELS);
  const thumbnail = await encodePhoto(sourcePath, MAX_THUMBNAIL_PIXELS);
  await writeFile(getMediaPath(context, mediaId, "original"), original.data);
  await writeFile(getMediaPath(context, mediaId, "thumbnail"), thumbnail.data);
  return { width: original.info.width, height: original.info.height };
}
