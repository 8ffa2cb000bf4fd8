import { and, eq, gt, inArray, lt, ne, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { ApiError } from "../../http/errors.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { users } from "../accounts/tables.ts";
import { getClubRow } from "../clubs/service.ts";
import { games, signups } from "./tables.ts";

/** The half-open interval of a game. `id` excludes the game itself when it exists already. */
export type Booking = { id?: string; clubId: string; startsAt: Date; endsAt: Date };

type Interval = { startsAt: Date; endsAt: Date };
type PlayerConflict = Interval & { userId: string; name: string; clubId: string };

/** For a query on `games`. It has the form of the court exclusion constraint, to use its index. */
export function isOverlappingBooking(booking: Booking): SQL | undefined {
  return and(
    sql`${games.state} <> 'cancelled'`,
    sql`tstzrange(${games.startsAt}, ${games.endsAt}) && tstzrange(${booking.startsAt}, ${booking.endsAt})`,
    booking.id ? ne(games.id, booking.id) : undefined,
  );
}

export async function findCourtConflict(
  context: Context,
  booking: Booking & { courtId: string },
): Promise<Interval | undefined> {
  const [conflict] = await context.database
    .select({ startsAt: games.startsAt, endsAt: games.endsAt })
    .from(games)
    .where(and(eq(games.courtId, booking.courtId), isOverlappingBooking(booking)))
    .limit(1);
  return conflict;
}

/** Lists the overlapping games of `userIds`, in any club. */
export function listPlayerConflicts(
  context: Context,
  booking: Booking,
  userIds: string[],
): Promise<PlayerConflict[]> {
  return context.database
    .select({
      userId: users.id,
      name: users.name,
      clubId: games.clubId,
      startsAt: games.startsAt,
      endsAt: games.endsAt,
    })
    .from(signups)
    .innerJoin(games, eq(games.id, signups.gameId))
    .innerJoin(users, eq(users.id, signups.userId))
    .where(
      and(
        inArray(signups.userId, userIds),
        eq(signups.isActive, true),
        gt(signups.endsAt, booking.startsAt),
        lt(signups.startsAt, booking.endsAt),
        booking.id ? ne(signups.gameId, booking.id) : undefined,
      ),
    );
}

async function describeInterval(
  context: Context,
  clubId: string,
  interval: Interval,
): Promise<{ startTime: string; endTime: string }> {
  const { timeZone } = await getClubRow(context, clubId);
  return {
    startTime: formatClubTime(interval.startsAt, timeZone).slice(11, 16),
    endTime: formatClubTime(interval.endsAt, timeZone).slice(11, 16),
  };
}

export async function assertCourtFree(
  context: Context,
  booking: Booking & { courtId: string },
): Promise<void> {
  const conflict = await findCourtConflict(context, booking);
  if (conflict) {
    const times = await describeInterval(context, booking.clubId, conflict);
    const message = `Court ${booking.courtId} is booked from ${times.startTime} to ${times.endTime}`;
    throw new ApiError(409, "court_conflict", message, { field: "courtId", ...times });
  }
}

/** The error names the times of a conflict in the same club, and nothing of another club. */
export async function assertPlayersFree(
  context: Context,
  booking: Booking,
  userIds: string[],
): Promise<void> {
  const [conflict] = await listPlayerConflicts(context, booking, userIds);
  if (!conflict) {
    return;
  }
  const { userId, name } = conflict;
  if (conflict.clubId !== booking.clubId) {
    const message = `User ${userId} has an overlapping game`;
    throw new ApiError(409, "player_conflict_elsewhere", message, { name });
  }
  const times = await describeInterval(context, booking.clubId, conflict);
  const message = `User ${userId} has a game from ${times.startTime} to ${times.endTime}`;
  throw new ApiError(409, "player_conflict", message, { name, ...times });
}
