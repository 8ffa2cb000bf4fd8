import { createClub, getSuccessBody, postResult } from "./factories.ts";
import { createClient } from "./testServer.ts";

/** A singles knockout of all the players, on Saturday at 10:00, on every court. */
export function buildTournamentInput({ club, players }, overrides = {}) {
  return {
    name: "Winter Cup",
    type: "knockout",
    format: "singles",
    entrants: players.map(({ id }) => [id]),
    courtIds: club.courts.map(({ id }) => id),
    localStartsAt: "2027-01-16T10:00",
    matchDurationMinutes: 60,
    ...overrides,
  };
}

export function postTournament(setup, overrides = {}) {
  return createClient(setup.manager)
    .post(`/clubs/${setup.club.id}/tournaments`)
    .send(buildTournamentInput(setup, overrides));
}

export function postDraw({ manager }, tournament, body = {}) {
  return createClient(manager).post(`/tournaments/${tournament.id}/draw`).send(body);
}

export async function createDraft(playerCount, overrides = {}) {
  const setup = await createClub({ playerCount });
  return { ...setup, tournament: await getSuccessBody(postTournament(setup, overrides)) };
}

export async function createDrawnTournament(playerCount, overrides = {}) {
  const setup = await createDraft(playerCount, overrides);
  return { ...setup, tournament: await getSuccessBody(postDraw(setup, setup.tournament)) };
}

export function fetchTournament({ manager, tournament }, viewer = manager) {
  return getSuccessBody(createClient(viewer).get(`/tournaments/${tournament.id}`));
}

export function findPlayer({ players }, [userId]) {
  return players.find(({ id }) => id === userId);
}

/** By default, side A wins. */
export async function playMatches({ manager }, matches, score = "6-3 6-4") {
  for (const { gameId } of matches) {
    await getSuccessBody(postResult(manager, { id: gameId }, score));
  }
}

export function putPoints(user, tournament, match, points) {
  return createClient(user)
    .put(`/tournaments/${tournament.id}/matches/${match.id}/points`)
    .send(points);
}

export function putSlot({ manager, tournament }, match, slot) {
  return createClient(manager)
    .put(`/tournaments/${tournament.id}/matches/${match.id}/slot`)
    .send({ courtId: match.courtId, localStartsAt: match.startsAt.slice(0, 16), ...slot });
}
