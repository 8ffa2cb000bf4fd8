import { createClub, createGame, getSuccessBody } from "./factories.ts";
import { parseSets } from "./scores.ts";
import { clock, createClient } from "./testServer.ts";

export const SIDE_A_WIN = "6-3 6-4";
export const SIDE_B_WIN = "3-6 4-6";

/** 00:00 on 1 February 2027 in the factories' time zone. */
export const NEXT_MONTH_START = new Date("2027-01-31T22:00:00Z");

/** A full singles game tomorrow, and three members who do not play in it. */
export async function createPredictableGame() {
  const setup = await createClub({ playerCount: 5 });
  const lineup = setup.players.slice(0, 2);
  const game = await createGame(setup, { lineup });
  return { ...setup, game, lineup, predictors: setup.players.slice(2) };
}

export function postPrediction(user, game, side, stake) {
  return createClient(user).post(`/games/${game.id}/predictions`).send({ side, stake });
}

export function placePrediction(user, game, side, stake) {
  return getSuccessBody(postPrediction(user, game, side, stake));
}

export function getMyPredictions(user, club) {
  return getSuccessBody(createClient(user).get(`/clubs/${club.id}/predictions/me`));
}

export async function getCoins(user, club) {
  return (await getMyPredictions(user, club)).coins;
}

/** Advances the clock to the game's end, and enters the score as the manager. */
export function finishGame({ manager }, game, score = SIDE_A_WIN) {
  clock.setNow(new Date(game.endsAt));
  const request = createClient(manager).post(`/games/${game.id}/result`);
  return getSuccessBody(request.send({ sets: parseSets(score) }));
}

export function correctScore({ manager }, game, score) {
  const request = createClient(manager).put(`/games/${game.id}/result`);
  return getSuccessBody(request.send({ sets: parseSets(score) }));
}
