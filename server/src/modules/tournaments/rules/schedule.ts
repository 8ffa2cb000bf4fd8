import { addMinutes, max } from "date-fns";
import { groupByKey } from "../../../lib/collections.ts";
import { getItem } from "./arrays.ts";
import { isBye, listEntrantIndexes, listFeederIndexes, type Match } from "./matches.ts";

export type Interval = { startsAt: Date; endsAt: Date };
export type CourtSlot = Interval & { courtId: string };

/** A game outside the tournament. `resourceId` is the id of the court or the player that it holds. */
export type Reservation = Interval & { resourceId: string };

export type ScheduleSettings = {
  /** The user ids of each entrant, in draw order. */
  entrants: string[][];
  courtIds: string[];
  startsAt: Date;
  matchDurationMinutes: number;
};

function isOverlapping(first: Interval, second: Interval): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

/**
 * Gives each match in turn the first free court of the earliest time slot after its feeder matches
 * and its players' earlier matches. Returns a slot for each match, and null for a bye.
 */
export function scheduleMatches(
  matches: Match[],
  settings: ScheduleSettings,
  reservations: Reservation[],
): (CourtSlot | null)[] {
  const intervalsById = groupByKey(reservations, ({ resourceId }) => resourceId);
  const isFree = (resourceId: string, interval: Interval): boolean =>
    !intervalsById.get(resourceId)?.some((other) => isOverlapping(other, interval));
  const bookedCourtIdsByTime = new Map<number, string[]>();

  function bookSlot(earliestStart: Date, userIds: string[]): CourtSlot {
    let startsAt = earliestStart;
    for (;;) {
      const interval = { startsAt, endsAt: addMinutes(startsAt, settings.matchDurationMinutes) };
      const bookedCourtIds = bookedCourtIdsByTime.get(startsAt.getTime()) ?? [];
      const courtId = settings.courtIds.find(
        (id) => !bookedCourtIds.includes(id) && isFree(id, interval),
      );
      if (courtId && userIds.every((userId) => isFree(userId, interval))) {
        bookedCourtIdsByTime.set(startsAt.getTime(), [...bookedCourtIds, courtId]);
        return { ...interval, courtId };
      }
      startsAt = interval.endsAt;
    }
  }

  const slots: (CourtSlot | null)[] = [];
  const lastEndByEntrant = new Map<number, Date>();
  for (const match of matches) {
    if (isBye(match)) {
      slots.push(null);
      continue;
    }
    const entrantIndexes = listEntrantIndexes(match);
    const earliestStart = max([
      settings.startsAt,
      ...listFeederIndexes(matches, match).flatMap((index) => slots[index]?.endsAt ?? []),
      ...entrantIndexes.flatMap((index) => lastEndByEntrant.get(index) ?? []),
    ]);
    const userIds = entrantIndexes.flatMap((index) => getItem(settings.entrants, index));
    const slot = bookSlot(earliestStart, userIds);
    slots.push(slot);
    entrantIndexes.forEach((index) => lastEndByEntrant.set(index, slot.endsAt));
  }
  return slots;
}
