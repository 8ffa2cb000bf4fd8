import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import supertest from "supertest";
import { beforeAll, expect, inject, it, onTestFinished, vi } from "vitest";
import { createDatabase, dropDatabase, replaceDatabaseName } from "../dev/databases.ts";
import {
  createProductionSettings,
  SERVER_DIRECTORY,
  startServerProcess,
} from "../dev/processes.ts";
import { startSmtpServer } from "./smtpServer.ts";

vi.setConfig({ testTimeout: 240_000 });

const PROFILE = { name: "Dana", birthDate: "1990-05-14", level: 3.5, language: "en" };

const runCommand = (command, commandArguments, env = process.env) =>
  promisify(execFile)(command, commandArguments, { cwd: SERVER_DIRECTORY, env });

beforeAll(() => runCommand("npm", ["run", "build"]), 600_000);

async function createSettings() {
  const mediaDirectory = await mkdtemp(join(tmpdir(), "netcord-"));
  const databaseName = `netcord_production_${mediaDirectory.slice(-6).toLowerCase()}`;
  const databaseUrl = replaceDatabaseName(inject("templateUrl"), databaseName);
  await createDatabase(databaseUrl);
  onTestFinished(async () => {
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  });
  return createProductionSettings(databaseUrl, mediaDirectory);
}

async function startProduction(settings, smtpOptions?) {
  const smtpServer = await startSmtpServer(smtpOptions);
  const server = await startServerProcess(["dist/main.js"], {
    ...settings,
    SMTP_URL: smtpServer.url,
  });
  onTestFinished(() => server.stop());

  async function signIn(identifier, plan) {
    await supertest(server.url).post("/auth/request-code").send({ identifier }).expect(200);
    const mail = await vi.waitUntil(() => smtpServer.mails.pop(), { timeout: 60_000 });
    const [, code] = mail.match(/Subject: (\d{6})/);
    const { body } = await supertest(server.url)
      .post("/auth/verify-code")
      .send({ identifier, code });
    const client = supertest.agent(server.url).auth(body.token, { type: "bearer" });
    await client.put("/me/profile").send(PROFILE).expect(200);
    const command = ["dist/commands/subscription.js", "activate", identifier, "--plan", plan];
    await runCommand(process.execPath, command, settings);
    return { id: body.user.id, token: body.token, client };
  }

  return { server, signIn };
}

it("refuses to start without its settings, and names them", async () => {
  const start = runCommand(process.execPath, ["dist/main.js"], {});

  await expect(start).rejects.toThrow(/DATABASE_URL: is required.*SIGNING_SECRET: is required/s);
});

it("serves no dev route", async () => {
  const { server } = await startProduction(await createSettings());

  const response = await supertest(server.url).post("/dev/sessions").send({ identifier: "a@b.co" });

  expect(response.status).toBe(404);
});

it("exits cleanly on SIGTERM", async () => {
  const { server } = await startProduction(await createSettings());

  expect(await server.stop("SIGTERM")).toBe(0);
});

it("retries a sign-in mail that the SMTP server refused", async () => {
  const { signIn } = await startProduction(await createSettings(), { refusalCount: 1 });

  const { client } = await signIn("dana@example.com", "player");

  expect((await client.get("/me")).status).toBe(200);
});

it("runs a club from sign-in to ranking", async () => {
  const { signIn } = await startProduction(await createSettings());
  const manager = await signIn("manager@example.com", "manager");
  const player = await signIn("player@example.com", "player");
  const { body: club } = await manager.client.post("/clubs").send({
    name: "Riverside",
    sport: "tennis",
    primaryColor: "#1747C4",
    accentColor: "#D9F43B",
    courts: ["Court 1"],
    timeZone: "UTC",
    currency: "EUR",
  });
  await player.client.post(`/invites/${club.inviteCode}/join-requests`);
  await manager.client.post(`/clubs/${club.id}/members/${player.id}/approval`);
  const { body: game } = await manager.client.post(`/clubs/${club.id}/games`).send({
    localStartsAt: "2025-06-01T19:00",
    durationMin: 90,
    courtId: club.courts[0].id,
    levelMin: 3,
    levelMax: 4,
    format: "singles",
    signups: [
      { userId: player.id, side: "A" },
      { userId: manager.id, side: "B" },
    ],
  });

  await player.client.post(`/games/${game.id}/result`).send({
    sets: [
      { a: 6, b: 3 },
      { a: 6, b: 4 },
    ],
  });

  const { body: ranking } = await player.client.get(`/clubs/${club.id}/ranking`);
  expect(ranking.items.map(({ rating }) => rating)).toEqual([1516, 1484]);
});

it("restores a session and its photo from the documented backup", async () => {
  const settings = await createSettings();
  const { client, token } = await (
    await startProduction(settings)
  ).signIn("a@example.com", "player");
  const { body: photo } = await client.post("/media").attach("file", "../assets/splash.png");
  await client.put("/me/profile").send({ ...PROFILE, photoMediaId: photo.id });
  const target = await createSettings();
  const dumpPath = join(target.MEDIA_DIRECTORY, "netcord.dump");
  const archivePath = join(target.MEDIA_DIRECTORY, "media.tar.gz");

  await runCommand("pg_dump", ["--format=custom", `--file=${dumpPath}`, settings.DATABASE_URL]);
  await runCommand("tar", ["-czf", archivePath, "-C", settings.MEDIA_DIRECTORY, "."]);
  await runCommand("pg_restore", ["--no-owner", `--dbname=${target.DATABASE_URL}`, dumpPath]);
  await runCommand("tar", ["-xzf", archivePath, "-C", target.MEDIA_DIRECTORY]);

  const { server } = await startProduction(target);
  const { body } = await supertest(server.url).get("/me").auth(token, { type: "bearer" });
  const { pathname, search } = new URL(body.user.photoUrl);
  expect((await supertest(server.url).get(pathname + search)).type).toBe("image/webp");
});
