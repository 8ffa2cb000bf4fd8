import { z } from "zod";

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: "Error" });

type ErrorStatus = 400 | 401 | 402 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 503;

/** The app shows its translation of `errors.<code>`, with `details` as the placeholder values. */
export class ApiError extends Error {
  constructor(
    readonly status: ErrorStatus,
    readonly code: string,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }

  toJSON(): z.infer<typeof errorSchema> {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError(404, "not_found", `${resourceName} ${id} does not exist`);
}

export function createForbiddenError(message: string): ApiError {
  return new ApiError(403, "not_allowed", message);
}
