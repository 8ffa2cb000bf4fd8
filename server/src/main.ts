import { createProductionAdapters } from "./adapters/production.ts";
import { createApp } from "./app.ts";
import { readConfigOrExit } from "./config.ts";
import { createContext } from "./context.ts";
import { migrateDatabase } from "./db/migrate.ts";
import { routes } from "./routes.ts";
import { runServerProcess } from "./server.ts";

const config = readConfigOrExit();
await migrateDatabase(config.DATABASE_URL);
const context = createContext(config, createProductionAdapters(config));
await runServerProcess(context, createApp(context, routes));
