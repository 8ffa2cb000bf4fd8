import { writeFile } from "node:fs/promises";
import sharp from "sharp";
import type { Context } from "../../context.ts";
import { ApiError } from "../../http/errors.ts";
import { assertSizeAllowed, createDamagedFileError } from "./limits.ts";
import { getMediaPath, type SourceFile, type StoredFile } from "./storage.ts";

export const PHOTO_CONTENT_TYPE = "image/webp";

const PHOTO_FORMATS = ["jpeg", "png", "webp", "gif"];
const MAX_PHOTO_PIXELS = 2048;
const MAX_THUMBNAIL_PIXELS = 512;
/** Bounds the memory that decoding takes, which the size of a compressed file does not. */
const MAX_SOURCE_MEGAPIXELS = 110;

type Dimensions = { width: number; height: number };

/** Reads the header only. Returns `undefined` for a file that is not in a photo format. */
export async function findPhotoDimensions(path: string): Promise<Dimensions | undefined> {
  const header = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  return header && PHOTO_FORMATS.includes(header.format) ? header : undefined;
}

function assertResolutionAllowed({ width, height }: Dimensions): void {
  const limit = MAX_SOURCE_MEGAPIXELS;
  if (width * height > limit * 1_000_000) {
    const message = `The resolution ${width}x${height} exceeds ${limit} megapixels`;
    throw new ApiError(413, "photo_resolution_too_high", message, { limit });
  }
}

/** Re-encoding drops all metadata, the location included. */
async function encodePhoto(
  source: string | Buffer,
  maxPixels: number,
): Promise<{ data: Buffer; info: Dimensions }> {
  try {
    return await sharp(source)
      .autoOrient()
      .resize(maxPixels, maxPixels, { fit: "inside", withoutEnlargement: true })
      .webp({ effort: 2 })
      .toBuffer({ resolveWithObject: true });
  } catch {
    throw createDamagedFileError();
  }
}

export async function storePhoto(
  context: Context,
  mediaId: string,
  source: SourceFile & Dimensions,
): Promise<StoredFile> {
  assertSizeAllowed("photo", source.size);
  assertResolutionAllowed(source);
  const original = await encodePhoto(source.path, MAX_PHOTO_PIXELS);
  const thumbnail = await encodePhoto(original.data, MAX_THUMBNAIL_PIXELS);
  await writeFile(getMediaPath(context, mediaId, "original"), original.data);
  await writeFile(getMediaPath(context, mediaId, "thumbnail"), thumbnail.data);
  const { width, height } = original.info;
  return { type: "photo", contentType: PHOTO_CONTENT_TYPE, width, height, hasThumbnail: true };
}
