import { join } from "node:path";
import { promisify } from "node:util";
import type { Request, Response } from "express";
import multer from "multer";
import type { Context } from "../../context.ts";
import { ApiError } from "../../http/errors.ts";

const MAX_UPLOAD_MEGABYTES = 10;

/** Streams the `file` field to a temporary file and returns its path. The caller deletes it. */
export async function receiveUpload(
  context: Context,
  request: Request,
  response: Response,
): Promise<string> {
  const parseForm = multer({
    dest: join(context.config.MEDIA_DIRECTORY, "uploads"),
    limits: { fileSize: MAX_UPLOAD_MEGABYTES * 1024 * 1024, files: 1, fields: 5 },
  }).single("file");
  await promisify(parseForm)(request, response).catch((error: Error) => {
    if (error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE") {
      throw new ApiError(413, "file_too_large", `file exceeds ${MAX_UPLOAD_MEGABYTES} MB`, {
        limit: MAX_UPLOAD_MEGABYTES,
      });
    }
    throw new ApiError(400, "invalid_input", `Invalid multipart body: ${error.message}`);
  });
  if (!request.file) {
    throw new ApiError(400, "invalid_input", "The multipart field file is required");
  }
  return request.file.path;
}
