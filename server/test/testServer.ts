// Importing this module starts a server on a database of its own for the current test file.
import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runOnce } from "graphile-worker";
import supertest from "supertest";
import { afterAll, beforeEach, expect, inject } from "vitest";
import { createDevConfig } from "../dev/config.ts";
import { createDatabase, dropDatabase, replaceDatabaseName } from "../dev/databases.ts";
import { createApp } from "../src/app.ts";
import { createContext } from "../src/context.ts";
import { createWorkerOptions } from "../src/jobs/worker.ts";
import { routes } from "../src/routes.ts";
import { startHttpServer } from "../src/server.ts";
import { createFakeAdapters } from "./fakes/adapters.ts";
import { createFixedClock } from "./fakes/clock.ts";

/** Monday 11 January 2027, 10:00 in the factories' time zone, Asia/Jerusalem. */
export const START_TIME = new Date("2027-01-11T08:00:00Z");

const templateUrl = inject("templateUrl");
const databaseName = `netcord_test_${randomBytes(6).toString("hex")}`;
const config = createDevConfig({
  DATABASE_URL: replaceDatabaseName(templateUrl, databaseName),
  MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), "netcord-media-")),
  PUBLIC_URL: "https://netcord.example.com",
  PORT: "0",
  LOG_LEVEL: "error",
});
await createDatabase(config.DATABASE_URL, templateUrl);

const adapters = createFakeAdapters(createFixedClock(START_TIME));
export const { clock, outbox } = adapters;
export const context = createContext(config, adapters);

const server = await startHttpServer(context, createApp(context, routes));
export const serverUrl = `http://127.0.0.1:${server.port}`;

beforeEach(() => {
  clock.setNow(START_TIME);
  Object.assign(outbox, { mails: [], smsMessages: [], pushMessages: [] });
});

afterAll(async () => {
  await server.stop();
  await context.pool.end();
  await dropDatabase(config.DATABASE_URL);
  await rm(config.MEDIA_DIRECTORY, { recursive: true });
});

/** Without `user`, the client is anonymous. */
export function createClient(user?: { token: string }) {
  const agent = supertest.agent(serverUrl);
  return user ? agent.auth(user.token, { type: "bearer" }) : agent;
}

/** Runs the enqueued jobs. `runOnce` does not throw when one fails, so this checks for errors. */
export async function runJobs() {
  await runOnce(createWorkerOptions(context));
  const { rows } = await context.pool.query(
    "select last_error from graphile_worker.jobs where last_error is not null",
  );
  expect(rows).toEqual([]);
}
