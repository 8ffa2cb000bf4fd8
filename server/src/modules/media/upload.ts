import { promisify } from "node:util";
import type { Request, Response } from "express";
import multer from "multer";
import type { Context } from "../../context.ts";
import { ApiError } from "../../http/errors.ts";
import { BYTES_PER_MEGABYTE, createFileSizeError } from "./limits.ts";
import { getUploadDirectory } from "./storage.ts";

/** Room for the multipart boundaries and part headers around the file. */
const MAX_ENVELOPE_BYTES = 16 * 1024;

/** Streams the `file` field to a temporary file and returns its path. The caller deletes it. */
export async function receiveUpload(
  context: Context,
  request: Request,
  response: Response,
  maxMegabytes: number,
): Promise<string> {
  const maxBytes = maxMegabytes * BYTES_PER_MEGABYTE;
  if (Number(request.headers["content-length"]) > maxBytes + MAX_ENVELOPE_BYTES) {
    throw createFileSizeError(maxMegabytes);
  }
  const parseForm = multer({
    dest: getUploadDirectory(context),
    limits: { fileSize: maxBytes, files: 1, fields: 5 },
  }).single("file");
  await promisify(parseForm)(request, response).catch((error: Error) => {
    if (error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE") {
      throw createFileSizeError(maxMegabytes);
    }
    if ("syscall" in error) {
      throw error;
    }
    throw new ApiError(400, "invalid_input", `Invalid multipart body: ${error.message}`);
  });
  if (!request.file) {
    throw new ApiError(400, "invalid_input", "The multipart field file is required");
  }
  return request.file.path;
}
