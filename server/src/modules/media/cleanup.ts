import { and, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { enqueueJob } from "../../jobs/job.ts";
import { deleteMediaFilesJob } from "./jobs.ts";
import { media } from "./tables.ts";

/** A chat queue may upload a file and lose the connection for days before it sends the message. */
export const UNATTACHED_LIFETIME_DAYS = 7;

export const isNotClubLogo = sql`not exists (select from clubs where logo_media_id = media.id)`;

/** Lists every column that refers to a file. */
export const isUnattached = sql`(${isNotClubLogo}
  and not exists (select from users where id = media.uploader_id and photo_media_id = media.id)
  and not exists (select from moments where media_id = media.id)
  and not exists (select from messages where media_id = media.id))`;

/** Deletes the rows that match every condition, and their files once the transaction commits. */
export async function deleteMedia(context: Context, conditions: [SQL, ...SQL[]]): Promise<void> {
  const rows = await context.database
    .delete(media)
    .where(and(...conditions))
    .returning({ id: media.id });
  if (rows.length > 0) {
    await enqueueJob(context, deleteMediaFilesJob, { mediaIds: rows.map(({ id }) => id) });
  }
}
