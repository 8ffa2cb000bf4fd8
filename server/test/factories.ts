import { randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";
import sharp from "sharp";
import { expect } from "vitest";
import { setDevPlan } from "../dev/routes.ts";
import { createSession, updateProfile } from "../src/modules/accounts/service.ts";
import { decideJoinRequest, requestToJoin } from "../src/modules/members/service.ts";
import { notifications } from "../src/modules/notifications/tables.ts";
import { parseSets } from "./scores.ts";
import { context, createClient } from "./testServer.ts";

/** Returns the body of a set-up request, and fails the test with the error if it was refused. */
export async function getSuccessBody(request) {
  const response = await request;
  expect(response.ok, JSON.stringify(response.body)).toBe(true);
  return response.body;
}

export async function createUser({ plan = "player", ...profile } = {}) {
  const { token, user } = await createSession(context, `${randomUUID()}@example.com`, "en");
  const savedUser = await updateProfile(context, user.id, {
    name: "Dana Amir",
    birthDate: "1990-05-14",
    level: 3.5,
    language: "en",
    ...profile,
  });
  await setDevPlan(context, user.id, plan);
  return { ...savedUser, token };
}

export const CLUB_INPUT = {
  name: "Riverside",
  sport: "tennis",
  primaryColor: "#1747C4",
  accentColor: "#D9F43B",
  courts: ["Court 1", "Court 2", "Court 3"],
  timeZone: "Asia/Jerusalem",
  currency: "EUR",
  paymentLink: "https://pay.example.com/riverside",
};

export async function addMember(club, user) {
  await requestToJoin(context, user.id, club.id);
  await decideJoinRequest(context, { clubId: club.id, userId: user.id }, "active");
  return user;
}

/** The players are named "Player 1", "Player 2" and so on. */
export async function createClub({ playerCount = 0, ...input } = {}) {
  const manager = await createUser({ plan: "manager", name: "Maya Levi" });
  const club = await getSuccessBody(
    createClient(manager)
      .post("/clubs")
      .send({ ...CLUB_INPUT, ...input }),
  );
  const players = [];
  for (let playerNumber = 1; playerNumber <= playerCount; playerNumber += 1) {
    players.push(await addMember(club, await createUser({ name: `Player ${playerNumber}` })));
  }
  return { club, manager, players };
}

/** A singles game tomorrow at 19:00 on the first court. */
export function buildGameInput(club, overrides = {}) {
  return {
    localStartsAt: "2027-01-12T19:00",
    durationMin: 90,
    courtId: club.courts[0].id,
    levelMin: 3,
    levelMax: 4,
    format: "singles",
    ...overrides,
  };
}

/** `lineup` lists users in slot order: side A, then side B. */
export function createGame({ club, manager }, { lineup = [], ...overrides } = {}) {
  const sideSize = overrides.format === "doubles" ? 2 : 1;
  const signups = lineup.map(({ id }, index) => ({
    userId: id,
    side: index < sideSize ? "A" : "B",
  }));
  return getSuccessBody(
    createClient(manager)
      .post(`/clubs/${club.id}/games`)
      .send(buildGameInput(club, { signups, ...overrides })),
  );
}

export function postResult(user, game, score = "6-3 6-4") {
  return createClient(user)
    .post(`/games/${game.id}/result`)
    .send({ outcome: "completed", sets: parseSets(score) });
}

export function listNotifications(user, kind) {
  return context.database
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, user.id), eq(notifications.kind, kind)));
}

export async function uploadPhoto(user) {
  const image = sharp({ create: { width: 64, height: 48, channels: 3, background: "blue" } });
  const file = await image.jpeg().toBuffer();
  return getSuccessBody(createClient(user).post("/media").attach("file", file, "photo.jpg"));
}
