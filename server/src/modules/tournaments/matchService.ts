import { addMinutes, max, min } from "date-fns";
import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { ApiError, createForbiddenError } from "../../http/errors.ts";
import { formatClubTime, parseLocalTime } from "../../lib/clubTime.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { assertPlayersFree } from "../games/conflicts.ts";
import { rescheduleGame, setGameState } from "../games/service.ts";
import { refundGamePredictions } from "../predictions/service.ts";
import { syncLineups } from "./lineups.ts";
import { notifyMatchMoved } from "./notifications.ts";
import { listMatchActions } from "./permissions.ts";
import { assertSlotNotEnded } from "./planning.ts";
import { advanceTournament } from "./progress.ts";
import { getTournament } from "./queries.ts";
import { hasScore, listFeederIndexes, type Points } from "./rules/matches.ts";
import type { CourtSlot } from "./rules/schedule.ts";
import type { SlotInput, Tournament } from "./schemas.ts";
import {
  getBookedMatch,
  getTournamentState,
  isBooked,
  listMatchUserIds,
  updateTournamentRow,
  type BookedMatch,
  type TournamentState,
} from "./state.ts";
import { tournamentMatches } from "./tables.ts";

type MatchAddress = { tournamentId: string; matchId: string };

function createOrderError(
  code: string,
  description: string,
  limit: Date,
  timeZone: string,
): ApiError {
  const clubTime = formatClubTime(limit, timeZone);
  const details = { field: "localStartsAt", time: clubTime.slice(11, 16) };
  return new ApiError(409, code, `${description} at ${clubTime}`, details);
}

/** A match stays after the matches that feed it, and before those that it feeds. */
function assertMatchOrder(
  { matches, timeZone }: TournamentState,
  match: BookedMatch,
  slot: CourtSlot,
): void {
  const feederEndTimes = listFeederIndexes(matches, match).flatMap(
    (index) => matches[index]?.game?.endsAt ?? [],
  );
  if (feederEndTimes.some((endsAt) => slot.startsAt < endsAt)) {
    throw createOrderError(
      "match_before_feeder",
      "A feeder match ends",
      max(feederEndTimes),
      timeZone,
    );
  }
  const dependentStartTimes = matches
    .filter(isBooked)
    .filter((other) => listFeederIndexes(matches, other).includes(match.matchIndex))
    .map(({ game }) => game.startsAt);
  if (dependentStartTimes.some((startsAt) => startsAt < slot.endsAt)) {
    throw createOrderError(
      "match_after_next",
      "A dependent match starts",
      min(dependentStartTimes),
      timeZone,
    );
  }
}

/** Updates the lineup, the predictions and the tournament's time span after a move. */
async function applyMove(context: Context, { tournamentId, matchId }: MatchAddress): Promise<void> {
  const tournament = await getTournamentState(context, tournamentId);
  const match = getBookedMatch(tournament, matchId);
  const games = tournament.matches.filter(isBooked).map(({ game }) => game);
  await syncLineups(context, tournament, [match]);
  await refundGamePredictions(context, match.game.id);
  await updateTournamentRow(context, tournament, {
    startsAt: min([tournament.startsAt, match.game.startsAt]),
    endsAt: max(games.map(({ endsAt }) => endsAt)),
  });
  await notifyMatchMoved(context, tournament, match);
}

export function moveMatch(
  context: Context,
  manager: Member,
  address: MatchAddress,
  { localStartsAt, courtId }: SlotInput,
): Promise<Tournament> {
  return runWithClubLock(context, manager.clubId, async (context) => {
    const now = context.clock.getNow();
    const tournament = await getTournamentState(context, address.tournamentId);
    const match = getBookedMatch(tournament, address.matchId);
    if (!listMatchActions(tournament, match, manager, now).includes("move")) {
      throw new ApiError(409, "match_not_movable", `Match ${match.id} is played or cancelled`);
    }
    const startsAt = parseLocalTime(localStartsAt, manager.timeZone);
    const slot = {
      courtId,
      startsAt,
      endsAt: addMinutes(startsAt, tournament.matchDurationMinutes),
    };
    assertSlotNotEnded(slot.endsAt, now);
    assertMatchOrder(tournament, match, slot);
    // Covers a player who is not signed up because of a conflict at the old time.
    await assertPlayersFree(
      context,
      { ...match.game, ...slot },
      listMatchUserIds(tournament, match),
    );
    await rescheduleGame(context, match.game, slot);
    await applyMove(context, address);
    return getTournament(context, manager, tournament.id);
  });
}

function assertPointsAllowed(
  tournament: TournamentState,
  match: BookedMatch,
  viewer: Member,
  now: Date,
): void {
  const actions = listMatchActions(tournament, match, viewer, now);
  if (actions.includes("enter_score") || actions.includes("correct_score")) {
    return;
  }
  if (viewer.role !== "manager" && !listMatchUserIds(tournament, match).includes(viewer.userId)) {
    throw createForbiddenError(
      `Only the players of match ${match.id} and managers enter its points`,
    );
  }
  throw hasScore(match)
    ? new ApiError(409, "points_exist", `Match ${match.id} already has points`)
    : new ApiError(
        409,
        "match_not_ready",
        `Match ${match.id} is cancelled, not started or lacks a player`,
      );
}

function assertPointsValid({ id, pointsPerMatch }: TournamentState, { A, B }: Points): void {
  if (pointsPerMatch === null) {
    throw new ApiError(409, "points_not_used", `Tournament ${id} is scored in sets`);
  }
  if (A + B !== pointsPerMatch) {
    const message = `Points ${A} and ${B} do not sum to ${pointsPerMatch}`;
    throw new ApiError(422, "points_total_mismatch", message, {
      field: "points",
      total: pointsPerMatch,
    });
  }
}

/** Enters the points of an Americano or Mexicano match. Only a manager can replace them. */
export function savePoints(
  context: Context,
  viewer: Member,
  { tournamentId, matchId }: MatchAddress,
  points: Points,
): Promise<Tournament> {
  return runWithClubLock(context, viewer.clubId, async (context) => {
    const tournament = await getTournamentState(context, tournamentId);
    const match = getBookedMatch(tournament, matchId);
    assertPointsAllowed(tournament, match, viewer, context.clock.getNow());
    assertPointsValid(tournament, points);
    await context.database
      .update(tournamentMatches)
      .set({ points })
      .where(eq(tournamentMatches.id, matchId));
    await setGameState(context, match.game, "result_confirmed");
    await advanceTournament(context, match.game.id);
    return getTournament(context, viewer, tournamentId);
  });
}
