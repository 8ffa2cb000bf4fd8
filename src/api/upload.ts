import type { FileService, LocalFile } from "@/services/types";
import { httpClient } from "./client";
import type { Schemas } from "./types";

const UPLOAD_TIMEOUT_MS = 10 * 60_000;

/** `onProgress` receives a fraction from 0 to 1. */
export async function uploadFile(
  files: FileService,
  file: LocalFile,
  onProgress?: (fraction: number) => void,
): Promise<Schemas["Media"]> {
  const formData = new FormData();
  formData.append("file", await files.createFormPart(file));
  const response = await httpClient.post("/media", formData, {
    // Without this header axios sends React Native's FormData as URL-encoded.
    headers: { "Content-Type": "multipart/form-data" },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return response.data;
}
