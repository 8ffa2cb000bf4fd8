import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { ApiError, createForbiddenError, createNotFoundError } from "../../http/errors.ts";
import { PHOTO_CONTENT_TYPE, storePhoto } from "./photos.ts";
import type { Media } from "./schemas.ts";
import { media, type MediaRow } from "./tables.ts";
import { createMediaUrl, createThumbnailUrl } from "./urls.ts";

export function toMedia(context: Context, row: MediaRow): Media {
  return {
    id: row.id,
    type: row.type,
    url: createMediaUrl(context, row.id),
    thumbnailUrl: row.hasThumbnail ? createThumbnailUrl(context, row.id) : null,
    width: row.width,
    height: row.height,
    durationSec: row.durationSec,
  };
}

export async function createMedia(
  context: Context,
  uploaderId: string,
  sourcePath: string,
): Promise<Media> {
  const id = randomUUID();
  const dimensions = await storePhoto(context, id, sourcePath);
  const rows = await context.database
    .insert(media)
    .values({
      id,
      uploaderId,
      type: "photo",
      contentType: PHOTO_CONTENT_TYPE,
      ...dimensions,
      hasThumbnail: true,
      checkAt: context.clock.getNow(),
      createdAt: context.clock.getNow(),
    })
    .returning();
  return toMedia(context, getOnlyRow(rows));
}

export async function getMediaRow(context: Context, mediaId: string): Promise<MediaRow> {
  const [row] = await context.database.select().from(media).where(eq(media.id, mediaId));
  if (!row) {
    throw createNotFoundError("Media", mediaId);
  }
  return row;
}

/** A user can attach only their own uploads. */
export async function getOwnMedia(
  context: Context,
  userId: string,
  mediaId: string,
): Promise<MediaRow> {
  const row = await getMediaRow(context, mediaId);
  if (row.uploaderId !== userId) {
    throw createForbiddenError(`Media ${mediaId} was uploaded by another user`);
  }
  return row;
}

export async function assertOwnPhoto(
  context: Context,
  userId: string,
  mediaId: string,
): Promise<void> {
  const { type } = await getOwnMedia(context, userId, mediaId);
  if (type !== "photo") {
    throw new ApiError(422, "photo_required", `Media ${mediaId} has type ${type}, expected photo`);
  }
}
