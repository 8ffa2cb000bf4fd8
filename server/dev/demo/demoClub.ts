import { addDays } from "date-fns";
import type { Context } from "../../src/context.ts";
import type { Member } from "../../src/http/access.ts";
import { formatClubDate, parseLocalTime } from "../../src/lib/clubTime.ts";
import type { Club } from "../../src/modules/clubs/schemas.ts";
import { createFixedClock } from "../../test/fakes/clock.ts";

export type DemoMember = Member & { name: string };

export type DemoClub = {
  club: Club;
  /** The test login manager@example.com. */
  manager: DemoMember;
  /** The test login player@example.com. */
  player: DemoMember;
  /** All active members, starting with `manager` and `player`. */
  members: DemoMember[];
};

export const DEMO_TIME_ZONE = "Europe/Madrid";

/** Returns the club's wall-clock time, such as `2027-01-12T19:00`, `dayOffset` days from today. */
export function getLocalTime(context: Context, dayOffset: number, time: string): string {
  return `${formatClubDate(addDays(context.clock.getNow(), dayOffset), DEMO_TIME_ZONE)}T${time}`;
}

/** Returns a context whose clock is stopped at `localTime`, to create history through the services. */
export function createContextAt(context: Context, localTime: string): Context {
  return { ...context, clock: createFixedClock(parseLocalTime(localTime, DEMO_TIME_ZONE)) };
}

export function getItemAt<T>(items: readonly T[], index: number): T {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error(`No item at index ${index} of ${items.length}`);
  }
  return item;
}
