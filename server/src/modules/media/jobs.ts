import { z } from "zod";
import { defineJob } from "../../jobs/job.ts";
import { deleteMediaFiles } from "./storage.ts";

/** A job, so that the files outlive a transaction that deletes their rows and then rolls back. */
export const deleteMediaFilesJob = defineJob({
  name: "delete_media_files",
  payloadSchema: z.object({ mediaIds: z.array(z.guid()) }),
  maxAttempts: 10,
  async run(context, { mediaIds }) {
    for (const mediaId of mediaIds) {
      await deleteMediaFiles(context, mediaId);
    }
  },
});
