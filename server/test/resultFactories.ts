import { createGame, getSuccessBody, postResult } from "./factories.ts";
import { parseSets } from "./scores.ts";
import { createClient } from "./testServer.ts";

/** `day` is a day of January 2027 before the 11th. `lineup` lists side A, then side B. */
export function createPlayedGame(setup, lineup, day = 10) {
  return createGame(setup, {
    localStartsAt: `2027-01-${String(day).padStart(2, "0")}T19:00`,
    format: lineup.length === 4 ? "doubles" : "singles",
    lineup,
  });
}

/** Returns a played game that side A won 6-3 6-4. */
export async function createGameWithResult(setup, lineup, day = 10) {
  const game = await createPlayedGame(setup, lineup, day);
  return getSuccessBody(postResult(setup.manager, game));
}

export function putResult(user, game, score) {
  return createClient(user)
    .put(`/games/${game.id}/result`)
    .send({ sets: parseSets(score) });
}

export function deleteResult(user, game) {
  return createClient(user).delete(`/games/${game.id}/result`);
}

export function getResultDetail(user, game) {
  return getSuccessBody(createClient(user).get(`/games/${game.id}/result`));
}

export function getRanking({ club, manager }, query = {}) {
  return getSuccessBody(createClient(manager).get(`/clubs/${club.id}/ranking`).query(query));
}

/** Returns the ratings of `setup.players`, in their order; null for an unrated player. */
export async function listRatings(setup) {
  const { items } = await getRanking(setup);
  return setup.players.map(({ id }) => items.find(({ userId }) => userId === id).rating);
}
