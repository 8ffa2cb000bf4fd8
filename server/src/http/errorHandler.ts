import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { getSqlState } from "../db/database.ts";
import { ApiError } from "./errors.ts";

const DATA_EXCEPTION_CLASS = "22";
const CONFLICT_SQL_STATES = ["23505", "23P01", "40P01"];

/** Express and its body parser mark errors that the client caused with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && "status" in error && Number(error.status) < 500;
}

/** Converts any thrown value to the API's error shape, and logs the unexpected ones. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isClientError(error)) {
    return error.status === 413
      ? new ApiError(413, "too_large", "The request body exceeds the size limit")
      : new ApiError(400, "invalid_input", error.message);
  }
  logger.error({ err: error }, "Request failed");
  const sqlState = getSqlState(error) ?? "";
  if (sqlState.startsWith(DATA_EXCEPTION_CLASS)) {
    return new ApiError(400, "invalid_input", `A value cannot be stored (SQLSTATE ${sqlState})`);
  }
  if (CONFLICT_SQL_STATES.includes(sqlState)) {
    return new ApiError(409, "conflict", `A concurrent change conflicts (SQLSTATE ${sqlState})`);
  }
  return new ApiError(500, "server_error", "Internal server error");
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const apiError = toApiError(error, logger);
    if (apiError.status === 429) {
      response.set("Retry-After", String(apiError.details?.retryAfterSeconds));
    }
    response.status(apiError.status).json(apiError);
  };
}
