import { and, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { formatClubTime, parseLocalTime } from "../../lib/clubTime.ts";
import { users } from "../accounts/tables.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { getCourt } from "../clubs/service.ts";
import { setGameState } from "../games/service.ts";
import { assertActiveMembers } from "../members/queries.ts";
import { refundGamePredictions } from "../predictions/service.ts";
import { notifyEntrants } from "./notifications.ts";
import { assertActionAllowed } from "./permissions.ts";
import { planTournament } from "./planning.ts";
import { getTournament } from "./queries.ts";
import type { ScheduleSettings } from "./rules/schedule.ts";
import { findRepeatedUserId, resolveStructure, type Structure } from "./rules/settings.ts";
import type {
  Tournament,
  TournamentInput,
  TournamentPreview,
  TournamentSettings,
} from "./schemas.ts";
import {
  getTournamentState,
  listPendingMatches,
  publishTournamentUpdate,
  updateTournamentRow,
} from "./state.ts";
import { tournaments, type TournamentRow } from "./tables.ts";

type DraftValues = Structure &
  ScheduleSettings &
  Pick<TournamentRow, "name" | "isSeeded" | "matchCount" | "endsAt">;

async function assertEnteredOnce(context: Context, entrants: string[][]): Promise<void> {
  const userId = findRepeatedUserId(entrants);
  if (userId) {
    const { name } = getOnlyRow(
      await context.database.select({ name: users.name }).from(users).where(eq(users.id, userId)),
    );
    const message = `entrants lists ${name} (user ${userId}) twice`;
    throw new ApiError(422, "entered_twice", message, { field: "entrants", name });
  }
}

async function validateSettings(
  context: Context,
  { clubId, timeZone }: Member,
  input: TournamentSettings,
): Promise<Structure & ScheduleSettings> {
  const structure = resolveStructure(input);
  await assertActiveMembers(context, clubId, input.entrants.flat());
  await assertEnteredOnce(context, input.entrants);
  const courtIds = [...new Set(input.courtIds)];
  for (const courtId of courtIds) {
    await getCourt(context, clubId, courtId);
  }
  return {
    ...structure,
    courtIds,
    startsAt: parseLocalTime(input.localStartsAt, timeZone),
    matchDurationMinutes: input.matchDurationMinutes,
  };
}

async function createDraftValues(
  context: Context,
  manager: Member,
  input: TournamentInput,
): Promise<DraftValues> {
  const settings = await validateSettings(context, manager, input);
  const { matchCount, endsAt } = await planTournament(context, settings);
  return { ...settings, name: input.name, isSeeded: input.isSeeded ?? false, matchCount, endsAt };
}

export async function previewTournament(
  context: Context,
  manager: Member,
  input: TournamentSettings,
): Promise<TournamentPreview> {
  const settings = await validateSettings(context, manager, input);
  const { matches, matchCount, endsAt } = await planTournament(context, settings);
  return {
    matchCount,
    byeCount: matches.length - matchCount,
    groupCount: settings.groupCount,
    roundCount: settings.roundCount,
    endsAt: formatClubTime(endsAt, manager.timeZone),
  };
}

export function createTournament(
  context: Context,
  manager: Member,
  input: TournamentInput,
): Promise<Tournament> {
  const { clubId } = manager;
  const { id } = input;
  return runWithClubLock(context, clubId, async (context) => {
    const isInClub = eq(tournaments.clubId, clubId);
    if (id && (await context.database.$count(tournaments, and(isInClub, eq(tournaments.id, id))))) {
      return getTournament(context, manager, id);
    }
    const values = await createDraftValues(context, manager, input);
    const tournament = getOnlyRow(
      await context.database
        .insert(tournaments)
        .values({ ...values, id, clubId, createdAt: context.clock.getNow() })
        .returning(),
    );
    await publishTournamentUpdate(context, tournament);
    return getTournament(context, manager, tournament.id);
  });
}

export function updateTournament(
  context: Context,
  manager: Member,
  tournamentId: string,
  input: TournamentInput,
): Promise<Tournament> {
  return runWithClubLock(context, manager.clubId, async (context) => {
    const tournament = await getTournamentState(context, tournamentId);
    assertActionAllowed(tournament, manager, "edit");
    await updateTournamentRow(
      context,
      tournament,
      await createDraftValues(context, manager, input),
    );
    return getTournament(context, manager, tournamentId);
  });
}

/** Releases the courts of the matches still to be played. Results stay, with their ratings. */
export function cancelTournament(
  context: Context,
  manager: Member,
  tournamentId: string,
): Promise<Tournament> {
  return runWithClubLock(context, manager.clubId, async (context) => {
    const tournament = await getTournamentState(context, tournamentId);
    if (tournament.status === "cancelled") {
      return getTournament(context, manager, tournamentId);
    }
    assertActionAllowed(tournament, manager, "cancel");
    for (const { game } of listPendingMatches(tournament)) {
      await setGameState(context, game, "cancelled");
      await refundGamePredictions(context, game.id);
    }
    await updateTournamentRow(context, tournament, { status: "cancelled" });
    if (tournament.status !== "draft") {
      await notifyEntrants(context, tournament, "cancelled");
    }
    return getTournament(context, manager, tournamentId);
  });
}
