import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { ApiError, createForbiddenError, createNotFoundError } from "../../http/errors.ts";
import { publishEvent } from "../../realtime/events.ts";
import { findGameState } from "../games/queries.ts";
import { deleteMediaIfUnattached, getOwnMedia } from "../media/service.ts";
import { parseMediaId } from "../media/urls.ts";
import { getMoment } from "./queries.ts";
import type { Moment, MomentInput } from "./schemas.ts";
import { moments } from "./tables.ts";

function publishFeedUpdate(context: Context, clubId: string): Promise<void> {
  return publishEvent(context, { clubId }, { type: "feed.updated", clubId });
}

export function createMoment(
  context: Context,
  viewer: Member,
  { id = randomUUID(), mediaUrl, gameId, caption = "" }: MomentInput,
): Promise<Moment> {
  const { clubId, userId: uploaderId } = viewer;
  return runInTransaction(context, async (context) => {
    const { id: mediaId, type } = await getOwnMedia(context, uploaderId, parseMediaId(mediaUrl));
    if (type === "voice") {
      const message = `Media ${mediaId} has type voice, expected photo or video`;
      throw new ApiError(422, "photo_or_video_required", message);
    }
    if (gameId && (await findGameState(context, gameId))?.clubId !== clubId) {
      throw createNotFoundError("Game", gameId);
    }
    const createdAt = context.clock.getNow();
    await context.database
      .insert(moments)
      .values({ id, clubId, uploaderId, mediaId, gameId, caption, createdAt })
      .onConflictDoNothing();
    await publishFeedUpdate(context, clubId);
    return getMoment(context, viewer, id);
  });
}

/** Deletes a moment and its file. The caller has checked the permission. */
export async function removeMoment(context: Context, momentId: string): Promise<void> {
  const [moment] = await context.database
    .delete(moments)
    .where(eq(moments.id, momentId))
    .returning();
  if (moment) {
    await deleteMediaIfUnattached(context, moment.mediaId);
    await publishFeedUpdate(context, moment.clubId);
  }
}

export function deleteMoment(context: Context, viewer: Member, momentId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { allowedActions } = await getMoment(context, viewer, momentId);
    if (!allowedActions.includes("delete")) {
      throw createForbiddenError(`Only its uploader or a manager can delete moment ${momentId}`);
    }
    await removeMoment(context, momentId);
  });
}

export async function deleteUserMoments(context: Context, userId: string): Promise<void> {
  const rows = await context.database
    .delete(moments)
    .where(eq(moments.uploaderId, userId))
    .returning({ clubId: moments.clubId });
  for (const clubId of new Set(rows.map((row) => row.clubId))) {
    await publishFeedUpdate(context, clubId);
  }
}
