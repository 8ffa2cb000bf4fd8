import { randomUUID } from "node:crypto";
import { copyFile, stat } from "node:fs/promises";
import { addDays } from "date-fns";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery, getOnlyRow } from "../../db/database.ts";
import { ApiError, createForbiddenError, createNotFoundError } from "../../http/errors.ts";
import { deleteMedia, isNotClubLogo, isUnattached, UNATTACHED_LIFETIME_DAYS } from "./cleanup.ts";
import { findPhotoDimensions, storePhoto } from "./photos.ts";
import { storeRecording } from "./recordings.ts";
import type { Media } from "./schemas.ts";
import { deleteMediaFiles, getMediaPath, type StoredFile } from "./storage.ts";
import { media, type MediaRow } from "./tables.ts";
import { createMediaUrl, createThumbnailUrl } from "./urls.ts";

const selectMedia = definePreparedQuery((database) =>
  database
    .select()
    .from(media)
    .where(eq(media.id, sql.placeholder("mediaId")))
    .prepare("select_media"),
);

export type MediaViewRow = Pick<
  MediaRow,
  "id" | "type" | "hasThumbnail" | "width" | "height" | "durationSec"
>;

/** Selects a `MediaViewRow`, as one JSON value, from `media`. */
export const mediaJson = sql<MediaViewRow>`json_build_object(
  'id', media.id, 'type', media.type, 'hasThumbnail', media.has_thumbnail,
  'width', media.width, 'height', media.height, 'durationSec', media.duration_sec)`;

export function toMedia(context: Context, row: MediaViewRow): Media {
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

/** The file's name and declared content type are ignored: its bytes decide what it is. */
async function storeFile(context: Context, mediaId: string, path: string): Promise<StoredFile> {
  const { size } = await stat(path);
  const dimensions = await findPhotoDimensions(path);
  return dimensions
    ? storePhoto(context, mediaId, { ...dimensions, path, size })
    : storeRecording(context, mediaId, { path, size });
}

export async function createMedia(
  context: Context,
  uploaderId: string,
  sourcePath: string,
): Promise<Media> {
  const id = randomUUID();
  const createdAt = context.clock.getNow();
  const checkAt = addDays(createdAt, UNATTACHED_LIFETIME_DAYS);
  try {
    const storedFile = await storeFile(context, id, sourcePath);
    const rows = await context.database
      .insert(media)
      .values({ id, uploaderId, ...storedFile, checkAt, createdAt })
      .returning();
    return toMedia(context, getOnlyRow(rows));
  } catch (error) {
    await deleteMediaFiles(context, id);
    throw error;
  }
}

export async function getMediaRow(context: Context, mediaId: string): Promise<MediaRow> {
  const [row] = await selectMedia(context.database).execute({ mediaId });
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

/** The server has no video decoder, so the app uploads a still frame as a photo. */
export async function setVideoThumbnail(
  context: Context,
  userId: string,
  { videoId, photoId }: { videoId: string; photoId: string },
): Promise<Media> {
  const video = await getOwnMedia(context, userId, videoId);
  if (video.type !== "video") {
    const message = `Media ${videoId} has type ${video.type}, expected video`;
    throw new ApiError(400, "invalid_input", message);
  }
  await assertOwnPhoto(context, userId, photoId);
  await copyFile(
    getMediaPath(context, photoId, "thumbnail"),
    getMediaPath(context, videoId, "thumbnail"),
  );
  await context.database.update(media).set({ hasThumbnail: true }).where(eq(media.id, videoId));
  await deleteMediaIfUnattached(context, photoId);
  return toMedia(context, { ...video, hasThumbnail: true });
}

/** Call it after deleting a message or moment: the file's signed URLs stop working at once. */
export function deleteMediaIfUnattached(context: Context, mediaId: string): Promise<void> {
  return deleteMedia(context, [eq(media.id, mediaId), isUnattached]);
}

/** Call it after deleting the user's messages. A logo belongs to its club, so it stays. */
export function deleteUserMedia(context: Context, userId: string): Promise<void> {
  return deleteMedia(context, [eq(media.uploaderId, userId), isNotClubLogo]);
}
