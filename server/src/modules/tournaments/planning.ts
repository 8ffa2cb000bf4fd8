import { addMinutes, max } from "date-fns";
import { and, eq, gt, inArray, ne } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { ApiError } from "../../http/errors.ts";
import { games, signups } from "../games/tables.ts";
import { createMatches } from "./rules/draw.ts";
import type { Match } from "./rules/matches.ts";
import {
  scheduleMatches,
  type CourtSlot,
  type Reservation,
  type ScheduleSettings,
} from "./rules/schedule.ts";
import type { Structure } from "./rules/settings.ts";

export type TournamentPlan = {
  matches: (Match & { slot: CourtSlot | null })[];
  matchCount: number;
  endsAt: Date;
};

async function listReservations(
  context: Context,
  { courtIds, entrants, startsAt }: ScheduleSettings,
): Promise<Reservation[]> {
  const courtReservations = await context.database
    .select({ resourceId: games.courtId, startsAt: games.startsAt, endsAt: games.endsAt })
    .from(games)
    .where(
      and(
        inArray(games.courtId, courtIds),
        ne(games.state, "cancelled"),
        gt(games.endsAt, startsAt),
      ),
    );
  const playerReservations = await context.database
    .select({ resourceId: signups.userId, startsAt: signups.startsAt, endsAt: signups.endsAt })
    .from(signups)
    .where(
      and(
        inArray(signups.userId, entrants.flat()),
        eq(signups.isActive, true),
        gt(signups.endsAt, startsAt),
      ),
    );
  return [...courtReservations, ...playerReservations];
}

/** A start a few minutes ago is accepted, because a club evening is often drawn at the court. */
export function assertSlotNotEnded(endsAt: Date, now: Date): void {
  if (endsAt <= now) {
    const message = `The time slot ended at ${endsAt.toISOString()}`;
    throw new ApiError(422, "time_slot_passed", message, { field: "localStartsAt" });
  }
}

/** Creates and schedules the matches around the existing games, without storing anything. */
export async function planTournament(
  context: Context,
  settings: Structure & ScheduleSettings,
): Promise<TournamentPlan> {
  const firstSlotEnd = addMinutes(settings.startsAt, settings.matchDurationMinutes);
  assertSlotNotEnded(firstSlotEnd, context.clock.getNow());
  const matches = createMatches(settings);
  const slots = scheduleMatches(matches, settings, await listReservations(context, settings));
  const endTimes = slots.flatMap((slot) => slot?.endsAt ?? []);
  return {
    matches: matches.map((match, index) => ({ ...match, slot: slots[index] ?? null })),
    matchCount: endTimes.length,
    endsAt: max(endTimes),
  };
}
