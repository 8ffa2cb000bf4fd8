import { and, eq, inArray } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { calculateSum } from "../../lib/collections.ts";
import { toPlayer } from "../accounts/players.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { deleteGames, insertGame } from "../games/service.ts";
import { listActiveMemberIds } from "../members/queries.ts";
import { refundGamePredictions } from "../predictions/service.ts";
import { INITIAL_RATING } from "../ratings/rules.ts";
import { playerRatings } from "../ratings/tables.ts";
import { createLineup } from "./lineups.ts";
import { notifyEntrants, notifyNextMatches } from "./notifications.ts";
import { assertActionAllowed } from "./permissions.ts";
import { planTournament, type TournamentPlan } from "./planning.ts";
import { getTournament } from "./queries.ts";
import { orderEntrants } from "./rules/draw.ts";
import type { Sides } from "./rules/matches.ts";
import type { CourtSlot } from "./rules/schedule.ts";
import { isRotationType } from "./rules/settings.ts";
import type { DrawInput, Tournament } from "./schemas.ts";
import { getTournamentState, updateTournamentRow, type TournamentState } from "./state.ts";
import { tournamentMatches, type TournamentRow } from "./tables.ts";
import { toTournament } from "./views.ts";

const ANY_LEVEL = { levelMin: 1, levelMax: 7 };

async function assertEntrantsAreMembers(
  context: Context,
  manager: Member,
  tournament: TournamentState,
): Promise<void> {
  const memberIds = await listActiveMemberIds(context, tournament.clubId);
  const formerMember = tournament.players.find(({ userId }) => !memberIds.includes(userId));
  if (formerMember) {
    const { userId, name } = toPlayer(context, manager, formerMember);
    const message = `Entrant ${userId} is no longer a member of club ${tournament.clubId}`;
    throw new ApiError(409, "entrant_left_club", message, { name });
  }
}

async function createDrawOrder(
  context: Context,
  { clubId, entrants, isSeeded }: TournamentRow,
): Promise<string[][]> {
  if (!isSeeded) {
    return orderEntrants(entrants, Math.random);
  }
  const rows = await context.database
    .select({ userId: playerRatings.userId, rating: playerRatings.rating })
    .from(playerRatings)
    .where(and(eq(playerRatings.clubId, clubId), inArray(playerRatings.userId, entrants.flat())));
  const ratings = new Map(rows.map(({ userId, rating }) => [userId, rating]));
  return orderEntrants(entrants, Math.random, (userIds) =>
    calculateSum(userIds.map((userId) => ratings.get(userId) ?? INITIAL_RATING)),
  );
}

async function deleteMatches(context: Context, tournament: TournamentState): Promise<void> {
  const gameIds = tournament.matches.flatMap(({ gameId }) => gameId ?? []);
  for (const gameId of gameIds) {
    await refundGamePredictions(context, gameId);
  }
  await context.database
    .delete(tournamentMatches)
    .where(eq(tournamentMatches.tournamentId, tournament.id));
  await deleteGames(context, gameIds);
}

async function insertMatchGame(
  context: Context,
  tournament: TournamentRow,
  slot: CourtSlot,
  sides: Sides,
): Promise<string> {
  const { id: tournamentId, clubId, format, type, entrants } = tournament;
  const scoring = isRotationType(type) ? "points" : "sets";
  const game = await insertGame(
    context,
    { ...slot, ...ANY_LEVEL, clubId, tournamentId, format, scoring },
    createLineup(entrants, sides),
  );
  return game.id;
}

async function insertMatches(
  context: Context,
  tournament: TournamentRow,
  plan: TournamentPlan,
): Promise<void> {
  const rows = [];
  for (const [matchIndex, { slot, ...match }] of plan.matches.entries()) {
    const gameId = slot && (await insertMatchGame(context, tournament, slot, match.sides));
    rows.push({ ...match, tournamentId: tournament.id, matchIndex, gameId });
  }
  await context.database.insert(tournamentMatches).values(rows);
}

/** A repeated request returns the draw that the first one made. */
export function drawTournament(
  context: Context,
  manager: Member,
  tournamentId: string,
  { replacedDrawNumber }: DrawInput = {},
): Promise<Tournament> {
  return runWithClubLock(context, manager.clubId, async (context) => {
    const stored = await getTournamentState(context, tournamentId);
    if (stored.status === "drawn" && replacedDrawNumber !== stored.drawNumber) {
      return toTournament(context, manager, stored);
    }
    assertActionAllowed(stored, manager, stored.status === "draft" ? "draw" : "redraw");
    await assertEntrantsAreMembers(context, manager, stored);
    await deleteMatches(context, stored);

    const entrants = await createDrawOrder(context, stored);
    const plan = await planTournament(context, { ...stored, entrants });
    await insertMatches(context, { ...stored, entrants }, plan);
    await updateTournamentRow(context, stored, {
      entrants,
      endsAt: plan.endsAt,
      status: "drawn",
      drawNumber: stored.drawNumber + 1,
    });

    const drawn = await getTournamentState(context, tournamentId);
    await notifyNextMatches(context, drawn, entrants.flat(), "firstMatch");
    return toTournament(context, manager, drawn);
  });
}

/** Returns a drawn tournament to a draft, so that its entrants or times can change. */
export function discardDraw(
  context: Context,
  manager: Member,
  tournamentId: string,
): Promise<Tournament> {
  return runWithClubLock(context, manager.clubId, async (context) => {
    const tournament = await getTournamentState(context, tournamentId);
    if (tournament.status !== "draft") {
      assertActionAllowed(tournament, manager, "discard_draw");
      await deleteMatches(context, tournament);
      await updateTournamentRow(context, tournament, { status: "draft" });
      await notifyEntrants(context, tournament, "drawDiscarded");
    }
    return getTournament(context, manager, tournamentId);
  });
}
