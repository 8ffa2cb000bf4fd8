import { addCalendarDays } from "../../src/lib/wallClock";
import { postResult } from "./results";

export const PLAYER_NAMES = [
  "Ana Ferreira",
  "Chloé Martin",
  "Ivan Petrov",
  "Noa Katz",
  "Omar Haddad",
  "Tom Becker",
];

/** A singles knockout of all the players, which starts tomorrow at 10:00 on every court. */
export async function createTournament(api, { club, manager, players }, input = {}) {
  return api.request(manager, "POST", `/clubs/${club.id}/tournaments`, {
    name: "Winter Cup",
    type: "knockout",
    format: "singles",
    entrants: players.map(({ id }) => [id]),
    courtIds: club.courts.map(({ id }) => id),
    localStartsAt: `${addCalendarDays(await api.getLocalTime(), 1)}T10:00`,
    matchDurationMinutes: 60,
    ...input,
  });
}

export async function createDrawnTournament(api, setup, input = {}) {
  const { id } = await createTournament(api, setup, input);
  return api.request(setup.manager, "POST", `/tournaments/${id}/draw`, {});
}

/** Side A wins each match 6-3 6-4. */
export async function playMatches(api, manager, matches) {
  for (const { gameId } of matches) {
    await postResult(api, manager, { id: gameId });
  }
}

export function getTournamentPath({ clubId, id }) {
  return `/${clubId}/tournament/${id}`;
}
