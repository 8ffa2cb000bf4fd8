import { isDeepStrictEqual } from "node:util";
import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { ApiError } from "../../http/errors.ts";
import { getGameState } from "../games/queries.ts";
import { syncLineups } from "./lineups.ts";
import { notifyChampion, notifyNextMatches } from "./notifications.ts";
import { findChampion, resolveSides } from "./rules/advancement.ts";
import { getItem } from "./rules/arrays.ts";
import { hasScore } from "./rules/matches.ts";
import {
  getTournamentState,
  hasPlayerConflict,
  isBooked,
  listMatchUserIds,
  updateTournamentRow,
  type MatchState,
  type TournamentState,
} from "./state.ts";
import { tournamentMatches } from "./tables.ts";

async function saveSides(context: Context, matches: MatchState[]): Promise<void> {
  for (const match of matches) {
    if (hasScore(match)) {
      const message = `The change replaces an entrant of match ${match.id}, which has a result`;
      throw new ApiError(409, "next_match_has_result", message);
    }
    await context.database
      .update(tournamentMatches)
      .set({ sides: match.sides })
      .where(eq(tournamentMatches.id, match.id));
  }
}

async function saveStatus(context: Context, tournament: TournamentState): Promise<void> {
  const championEntrantIndex = findChampion(tournament.matches, tournament.entrants.length);
  const unfinishedStatus = tournament.matches.some(hasScore) ? "running" : "drawn";
  const status = championEntrantIndex === null ? unfinishedStatus : "finished";
  await updateTournamentRow(context, tournament, { status, championEntrantIndex });
  if (championEntrantIndex !== null && championEntrantIndex !== tournament.championEntrantIndex) {
    await notifyChampion(context, tournament, championEntrantIndex);
  }
}

/**
 * Derives the sides of every match from the stored scores, after the score of `gameId` was entered,
 * corrected or voided. Throws 409 if that replaces an entrant in a match that has a result.
 * The caller holds the club lock.
 */
export async function advanceTournament(context: Context, gameId: string): Promise<void> {
  const { tournamentId } = await getGameState(context, gameId);
  if (!tournamentId) {
    return;
  }
  const stored = await getTournamentState(context, tournamentId);
  if (stored.status === "cancelled") {
    return;
  }
  const advanced = { ...stored, matches: resolveSides(stored.matches, stored.entrants.length) };
  const isChanged = ({ sides, matchIndex }: MatchState): boolean =>
    !isDeepStrictEqual(sides, getItem(stored.matches, matchIndex).sides);
  await saveSides(context, advanced.matches.filter(isChanged));
  const unsyncedMatches = advanced.matches
    .filter(isBooked)
    .filter((match) => isChanged(match) || hasPlayerConflict(advanced, match));
  await syncLineups(context, advanced, unsyncedMatches);
  const affectedUserIds = advanced.matches
    .filter((match) => isChanged(match) || match.gameId === gameId)
    .flatMap((match) => listMatchUserIds(advanced, match));
  await notifyNextMatches(context, advanced, affectedUserIds, "nextMatch");
  await saveStatus(context, advanced);
}
