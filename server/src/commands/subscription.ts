import { DrizzleQueryError } from "drizzle-orm";
import { createProductionAdapters } from "../adapters/production.ts";
import { parseConfig } from "../config.ts";
import { createContext } from "../context.ts";
import { runSubscriptionCommand } from "../modules/subscriptions/command.ts";

async function runCommand(): Promise<void> {
  const config = parseConfig(process.env);
  const context = createContext(config, createProductionAdapters(config));
  try {
    console.log(await runSubscriptionCommand(context, process.argv.slice(2)));
  } finally {
    await context.pool.end();
  }
}

try {
  await runCommand();
} catch (error) {
  if (error instanceof DrizzleQueryError) {
    console.error("The database at DATABASE_URL failed:", error.cause);
  } else {
    console.error(error instanceof Error ? error.message : error);
  }
  process.exitCode = 1;
}
