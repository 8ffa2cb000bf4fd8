import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { addWallClockMinutes } from "../../src/lib/wallClock";

/** Sets up state through the real API. */
export function createApi(url) {
  /** `user` may be null. Fails the test if the request is refused. */
  async function request(user, method, path, body?) {
    const response = await fetch(url + path, {
      method,
      headers: { "content-type": "application/json", authorization: `Bearer ${user?.token}` },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
    return text ? JSON.parse(text) : undefined;
  }

  async function signIn(identifier, plan?) {
    const { token, user } = await request(null, "POST", "/dev/sessions", { identifier, plan });
    return { ...user, token };
  }

  async function createUser(name, { plan = "player", ...profile } = {}) {
    const user = await signIn(`${randomUUID()}@example.com`, plan);
    const body = { name, birthDate: "1990-05-14", level: 3.5, language: "en", ...profile };
    return { ...user, ...(await request(user, "PUT", "/me/profile", body)) };
  }

  async function addMember({ club, manager }, user) {
    await request(user, "POST", `/invites/${club.inviteCode}/join-requests`);
    await request(manager, "POST", `/clubs/${club.id}/members/${user.id}/approval`);
    return user;
  }

  /** The manager is Maya Levi, and the club's time zone is UTC. */
  async function createClub({ playerNames = [], ...input } = {}) {
    const manager = await createUser("Maya Levi", { plan: "manager" });
    const club = await request(manager, "POST", "/clubs", {
      name: "Riverside Tennis",
      sport: "tennis",
      primaryColor: "#1747C4",
      accentColor: "#D9F43B",
      courts: ["Court 1", "Court 2", "Court 3"],
      timeZone: "UTC",
      currency: "EUR",
      paymentLink: "https://pay.example.com/riverside",
      ...input,
    });
    const players = [];
    for (const name of playerNames) {
      players.push(await addMember({ club, manager }, await createUser(name)));
    }
    return { club, manager, players };
  }

  /** Returns the server's time plus `minutes`, in UTC, as `2027-01-12T19:00`. */
  async function getLocalTime(minutes = 0) {
    const { now } = await request(null, "GET", "/dev/clock");
    return addWallClockMinutes(now, minutes);
  }

  /** `lineup` lists users in slot order. A negative `startsInMinutes` records a played game. */
  async function createGame(
    { club, manager },
    { lineup = [], startsInMinutes = 120, ...input } = {},
  ) {
    const sideSize = input.format === "doubles" ? 2 : 1;
    return request(manager, "POST", `/clubs/${club.id}/games`, {
      localStartsAt: await getLocalTime(startsInMinutes),
      durationMin: 90,
      courtId: club.courts[0].id,
      levelMin: 3,
      levelMax: 4,
      format: "singles",
      signups: lineup.map(({ id }, index) => ({ userId: id, side: index < sideSize ? "A" : "B" })),
      ...input,
    });
  }

  return {
    url,
    request,
    signIn,
    createUser,
    addMember,
    createClub,
    createGame,
    getLocalTime,
    advanceClock: (minutes) => request(null, "POST", "/dev/clock", { minutes }),
    getOutbox: () => request(null, "GET", "/dev/outbox"),
  };
}
