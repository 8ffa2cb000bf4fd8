import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";
import cors from "cors";
import express from "express";
import { createApp } from "../src/app.ts";
import { createContext } from "../src/context.ts";
import { migrateDatabase } from "../src/db/migrate.ts";
import { routes } from "../src/routes.ts";
import { runServerProcess } from "../src/server.ts";
import { createFakeAdapters } from "../test/fakes/adapters.ts";
import { createRunningClock } from "../test/fakes/clock.ts";
import { createDevConfig } from "./config.ts";
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from "./databases.ts";
import { seedDemoData } from "./demo/index.ts";
import { createDevRoutes } from "./routes.ts";

const { values: options } = parseArgs({
  options: {
    reset: { type: "boolean" },
    temporary: { type: "boolean" },
    "no-demo": { type: "boolean" },
  },
});

const config = createDevConfig(process.env);
if (options.temporary) {
  config.DATABASE_URL = replaceDatabaseName(
    config.DATABASE_URL,
    `netcord_temporary_${process.pid}`,
  );
  config.MEDIA_DIRECTORY = await mkdtemp(join(tmpdir(), "netcord-media-"));
}
if (options.reset || options.temporary) {
  await dropDatabase(config.DATABASE_URL);
}
await mkdir(config.MEDIA_DIRECTORY, { recursive: true });
await createDatabaseIfMissing(config.DATABASE_URL);
await migrateDatabase(config.DATABASE_URL);

const adapters = createFakeAdapters(createRunningClock());
const context = createContext(config, adapters);
if (!options["no-demo"]) {
  await seedDemoData(context);
}

// The browser preview is served from another origin.
const app = express()
  .use(cors({ maxAge: 600 }))
  .use(createApp(context, [...routes, ...createDevRoutes(adapters)]));
console.log(`Netcord development server: ${config.PUBLIC_URL}`);
await runServerProcess(context, app);

if (options.temporary) {
  await dropDatabase(config.DATABASE_URL);
  await rm(config.MEDIA_DIRECTORY, { recursive: true });
}
