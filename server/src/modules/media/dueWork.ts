import { readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { addDays, subDays } from "date-fns";
import { lte } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import { deleteMedia, isUnattached, UNATTACHED_LIFETIME_DAYS } from "./cleanup.ts";
import { getUploadDirectory } from "./storage.ts";
import { media } from "./tables.ts";

/** An attached file is checked again later, which catches a replaced profile photo or logo. */
export function deleteUnattachedMedia(context: Context): Promise<void> {
  const now = context.clock.getNow();
  const isDue = lte(media.checkAt, now);
  return runInTransaction(context, async (context) => {
    await deleteMedia(context, [isDue, isUnattached]);
    await context.database
      .update(media)
      .set({ checkAt: addDays(now, UNATTACHED_LIFETIME_DAYS) })
      .where(isDue);
  });
}

/** A process that ends during an upload leaves its temporary file. */
export async function deleteInterruptedUploads(context: Context): Promise<void> {
  const directory = getUploadDirectory(context);
  // File times come from the system clock.
  const cutoff = subDays(Date.now(), 1);
  for (const fileName of await readdir(directory).catch(() => [])) {
    const path = join(directory, fileName);
    const stats = await stat(path).catch(() => undefined);
    if (stats && stats.mtime < cutoff) {
      await rm(path, { force: true });
    }
  }
}
