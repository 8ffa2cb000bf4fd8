import type pg from "pg";
import type { Logger } from "pino";
import type { Adapters } from "./adapters/types.ts";
import type { Config } from "./config.ts";
import { connectDatabase, type Database } from "./db/database.ts";
import { createLogger } from "./logger.ts";

/** The first parameter of every service function. */
export type Context = Adapters & {
  config: Config;
  logger: Logger;
  pool: pg.Pool;
  /** Inside `runInTransaction`, this is the transaction. */
  database: Database;
};

export function createContext(config: Config, adapters: Adapters): Context {
  const logger = createLogger(config.LOG_LEVEL);
  return { ...adapters, ...connectDatabase(config.DATABASE_URL, logger), config, logger };
}

/** Callers shadow `context` with the callback's parameter, so no query bypasses the transaction. */
export function runInTransaction<T>(
  context: Context,
  callback: (context: Context) => Promise<T>,
): Promise<T> {
  return context.database.transaction((database) => callback({ ...context, database }));
}
