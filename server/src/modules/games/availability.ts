import { addMinutes } from "date-fns";
import { and, eq, isNull } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { formatClubTime, parseLocalTime } from "../../lib/clubTime.ts";
import { courts } from "../clubs/tables.ts";
import { isOverlappingBooking } from "./conflicts.ts";
import type { CourtAvailability, CourtAvailabilityQuery } from "./schemas.ts";
import { games } from "./tables.ts";

/** Lists each court with the first game that overlaps the requested time, if any. */
export async function listCourtAvailability(
  context: Context,
  { clubId, timeZone }: Member,
  query: CourtAvailabilityQuery,
): Promise<CourtAvailability[]> {
  const startsAt = parseLocalTime(query.localStartsAt, timeZone);
  const endsAt = addMinutes(startsAt, query.durationMin);
  const booking = { id: query.gameId, clubId, startsAt, endsAt };
  const rows = await context.database
    .selectDistinctOn([courts.sortIndex, courts.id], {
      id: courts.id,
      name: courts.name,
      game: { startsAt: games.startsAt, endsAt: games.endsAt },
    })
    .from(courts)
    .leftJoin(games, and(eq(games.courtId, courts.id), isOverlappingBooking(booking)))
    .where(and(eq(courts.clubId, clubId), isNull(courts.removedAt)))
    .orderBy(courts.sortIndex, courts.id, games.startsAt);
  return rows.map(({ game, ...court }) => ({
    ...court,
    conflict: game && {
      startsAt: formatClubTime(game.startsAt, timeZone),
      endsAt: formatClubTime(game.endsAt, timeZone),
    },
  }));
}
