import { eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import { createNotFoundError } from "../../http/errors.ts";
import { publishEvent } from "../../realtime/events.ts";
import { playerJson, type PlayerRow } from "../accounts/players.ts";
import type { Court } from "../clubs/schemas.ts";
import type { Score } from "../games/schemas.ts";
import { games, type GameRow } from "../games/tables.ts";
import { gameViewColumns } from "../games/views.ts";
import { getItem } from "./rules/arrays.ts";
import { hasScore, listEntrantIndexes } from "./rules/matches.ts";
import { tournamentMatches, tournaments, type MatchRow, type TournamentRow } from "./tables.ts";

export type MatchState = MatchRow & {
  game: GameRow | null;
  result: Score | null;
  signupCount: number;
};

export type BookedMatch = MatchState & { game: GameRow };

/** A tournament with everything that its rules and its screen need. */
export type TournamentState = TournamentRow & {
  timeZone: string;
  players: PlayerRow[];
  /** The chosen courts, and any other that a match was moved to. */
  courts: Court[];
  matches: MatchState[];
};

/** Selects a `PlayerRow` for each user id in the JSON array `userIds`. */
export function selectPlayers(userIds: string): SQL<PlayerRow[]> {
  return sql<PlayerRow[]>`(
    select coalesce(json_agg(
      (select ${playerJson} from users where users.id = entry.user_id::uuid)
      order by entry.position), '[]')
    from jsonb_array_elements_text(${sql.raw(userIds)}) with ordinality as entry (user_id, position))`;
}

const selectTournament = definePreparedQuery((database) =>
  database
    .select({
      ...getTableColumns(tournaments),
      timeZone: sql<string>`(select time_zone from clubs where clubs.id = tournaments.club_id)`,
      players: selectPlayers("jsonb_path_query_array(tournaments.entrants, '$[*][*]')"),
      courts: sql<Court[]>`(
        select json_agg(json_build_object('id', id, 'name', name) order by sort_index)
        from courts where courts.id = any(tournaments.court_ids || array(
          select distinct court_id from games where tournament_id = tournaments.id)))`,
    })
    .from(tournaments)
    .where(eq(tournaments.id, sql.placeholder("tournamentId")))
    .prepare("select_tournament"),
);

const selectMatches = definePreparedQuery((database) =>
  database
    .select({
      ...getTableColumns(tournamentMatches),
      game: games,
      result: gameViewColumns.result,
      signupCount: sql<number>`(select count(*)::int from signups where signups.game_id = games.id)`,
    })
    .from(tournamentMatches)
    .leftJoin(games, eq(games.id, tournamentMatches.gameId))
    .where(eq(tournamentMatches.tournamentId, sql.placeholder("tournamentId")))
    .orderBy(tournamentMatches.matchIndex)
    .prepare("select_tournament_matches"),
);

export async function getTournamentState(
  context: Context,
  tournamentId: string,
): Promise<TournamentState> {
  const [tournament] = await selectTournament(context.database).execute({ tournamentId });
  if (!tournament) {
    throw createNotFoundError("Tournament", tournamentId);
  }
  const matches = await selectMatches(context.database).execute({ tournamentId });
  return { ...tournament, matches };
}

export async function updateTournamentRow(
  context: Context,
  tournament: Pick<TournamentRow, "id" | "clubId">,
  changes: Partial<TournamentRow>,
): Promise<void> {
  await context.database.update(tournaments).set(changes).where(eq(tournaments.id, tournament.id));
  await publishTournamentUpdate(context, tournament);
}

export async function publishTournamentUpdate(
  context: Context,
  { id: tournamentId, clubId }: Pick<TournamentRow, "id" | "clubId">,
): Promise<void> {
  await publishEvent(context, { clubId }, { type: "tournament.updated", clubId, tournamentId });
}

export function isBooked(match: MatchState): match is BookedMatch {
  return match.game !== null;
}

export function getBookedMatch(tournament: TournamentState, matchId: string): BookedMatch {
  const match = tournament.matches.filter(isBooked).find(({ id }) => id === matchId);
  if (!match) {
    throw createNotFoundError("Match", matchId);
  }
  return match;
}

export function listUserIds(entrants: string[][], entrantIndexes: number[]): string[] {
  return entrantIndexes.flatMap((entrantIndex) => getItem(entrants, entrantIndex));
}

export function listEntrantPlayers(tournament: TournamentState, entrantIndex: number): PlayerRow[] {
  const userIds = getItem(tournament.entrants, entrantIndex);
  return tournament.players.filter(({ userId }) => userIds.includes(userId));
}

export function listMatchUserIds(tournament: TournamentRow, match: MatchRow): string[] {
  return listUserIds(tournament.entrants, listEntrantIndexes(match));
}

/** A player with another game at the match's time cannot be signed up until the match is moved. */
export function hasPlayerConflict(tournament: TournamentRow, match: MatchState): boolean {
  const isScheduled = match.game?.state === "scheduled";
  return isScheduled && match.signupCount < listMatchUserIds(tournament, match).length;
}

/** Lists the matches that are still to be played, earliest first. */
export function listPendingMatches({ matches }: TournamentState): BookedMatch[] {
  return matches
    .filter(isBooked)
    .filter((match) => match.game.state === "scheduled" && !hasScore(match))
    .sort((first, second) => first.game.startsAt.getTime() - second.game.startsAt.getTime());
}

export function findNextMatch(
  tournament: TournamentState,
  userId: string,
): BookedMatch | undefined {
  return listPendingMatches(tournament).find((match) =>
    listMatchUserIds(tournament, match).includes(userId),
  );
}
