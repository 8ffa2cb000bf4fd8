import { DrizzleQueryError } from "drizzle-orm";
import { pino, stdSerializers, type DestinationStream, type Logger } from "pino";

/** Drizzle's message lists the query parameters and PostgreSQL's `detail` lists row values. */
function serializeError(error: Error): object {
  if (error instanceof DrizzleQueryError) {
    return { type: "DrizzleQueryError", message: error.cause?.message, query: error.query };
  }
  const { type, message, stack } = stdSerializers.err(error);
  return { type, message, stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
