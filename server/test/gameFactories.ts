import { buildGameInput, createClub, createGame, getSuccessBody } from "./factories.ts";
import { createClient } from "./testServer.ts";

export function signUp(user, game, body = {}) {
  return createClient(user).post(`/games/${game.id}/signups`).send(body);
}

export function withdraw(user, game) {
  return createClient(user).delete(`/games/${game.id}/signups/me`);
}

export function joinWaitlist(user, game) {
  return createClient(user).post(`/games/${game.id}/waitlist`);
}

export function editGame({ club, manager }, game, overrides) {
  return createClient(manager).put(`/games/${game.id}`).send(buildGameInput(club, overrides));
}

export function cancelGame({ manager }, game) {
  return createClient(manager).post(`/games/${game.id}/cancellation`);
}

export function getGameDetail(user, game) {
  return getSuccessBody(createClient(user).get(`/games/${game.id}`));
}

export function listGames(user, club, query = {}) {
  return getSuccessBody(createClient(user).get(`/clubs/${club.id}/games`).query(query));
}

export async function listPlayerNames(user, game) {
  const { signups } = await getGameDetail(user, game);
  return signups.map(({ name }) => name);
}

/** A singles game of players 1 and 2. The next `waitlistCount` players wait, in order. */
export async function createFullGame({ waitlistCount = 0, ...overrides } = {}) {
  const setup = await createClub({ playerCount: 4 });
  const game = await createGame(setup, { lineup: setup.players.slice(0, 2), ...overrides });
  for (const player of setup.players.slice(2, 2 + waitlistCount)) {
    await getSuccessBody(joinWaitlist(player, game));
  }
  return { ...setup, game };
}

/** Doubles on Tuesdays at 19:00 for four weeks. */
export function buildScheduleInput(club, overrides = {}) {
  return {
    weekday: 2,
    time: "19:00",
    until: "2027-02-08",
    durationMin: 90,
    courtId: club.courts[0].id,
    levelMin: 3,
    levelMax: 4,
    format: "doubles",
    ...overrides,
  };
}

export function createSchedule({ club, manager }, overrides = {}) {
  return getSuccessBody(
    createClient(manager)
      .post(`/clubs/${club.id}/schedules`)
      .send(buildScheduleInput(club, overrides)),
  );
}
