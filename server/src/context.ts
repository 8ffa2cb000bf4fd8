import { PgTransaction } from "drizzle-orm/pg-core";
import type pg from "pg";
import type { Logger } from "pino";
import type { Adapters } from "./adapters/types.ts";
import type { Config } from "./config.ts";
import { connectDatabase, runPoolTransaction, type Database } from "./db/database.ts";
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

/**
 * Callers shadow `context` with the callback's parameter, so no query bypasses the transaction.
 * A nested call is a savepoint.
 */
export function runInTransaction<T>(
  context: Context,
  callback: (context: Context) => Promise<T>,
): Promise<T> {
  const runCallback = (database: Database): Promise<T> => callback({ ...context, database });
  const isNested = context.database instanceof PgTransaction;
  return isNested
    ? context.database.transaction(runCallback)
    : runPoolTransaction(context.pool, runCallback);
}
