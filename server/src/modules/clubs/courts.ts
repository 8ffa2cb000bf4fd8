import { and, eq, gt, isNull, lte } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { ApiError } from "../../http/errors.ts";
import { games } from "../games/tables.ts";
import { schedules } from "../schedules/tables.ts";
import type { Club, Court } from "./schemas.ts";
import { getCourt } from "./service.ts";
import { courts } from "./tables.ts";

type CourtInput = { id?: string; name: string };

async function assertCourtUnused(context: Context, clubId: string, court: Court): Promise<void> {
  const { database, clock } = context;
  const gameCount = await database.$count(
    games,
    and(
      eq(games.clubId, clubId),
      eq(games.courtId, court.id),
      eq(games.state, "scheduled"),
      gt(games.endsAt, clock.getNow()),
    ),
  );
  const scheduleCount = await database.$count(
    schedules,
    and(
      eq(schedules.courtId, court.id),
      isNull(schedules.endedAt),
      lte(schedules.nextDate, schedules.until),
    ),
  );
  if (gameCount + scheduleCount > 0) {
    const message = `Court ${court.id} has ${gameCount} upcoming games and ${scheduleCount} schedules`;
    throw new ApiError(409, "court_in_use", message, { field: "courts", courtName: court.name });
  }
}

/** An input without an id that has a stored court's name is that court, so a retry adds nothing. */
function assignStoredIds(storedCourts: Court[], inputs: CourtInput[]): CourtInput[] {
  const unlistedCourts = storedCourts.filter(({ id }) => !inputs.some((input) => input.id === id));
  return inputs.map(({ id, name }) => ({
    id: id ?? unlistedCourts.find((court) => court.name === name)?.id,
    name,
  }));
}

/** The caller holds the club lock. */
export async function replaceCourts(
  context: Context,
  club: Club,
  inputs: CourtInput[],
): Promise<void> {
  const { database, clock } = context;
  const newCourts = assignStoredIds(club.courts, inputs);
  const removedCourts = club.courts.filter(({ id }) => !newCourts.some((court) => court.id === id));
  for (const court of removedCourts) {
    await assertCourtUnused(context, club.id, court);
    await database.update(courts).set({ removedAt: clock.getNow() }).where(eq(courts.id, court.id));
  }
  for (const [sortIndex, { id, name }] of newCourts.entries()) {
    if (id) {
      await getCourt(context, club.id, id);
      await database.update(courts).set({ name, sortIndex }).where(eq(courts.id, id));
    } else {
      await database.insert(courts).values({ clubId: club.id, name, sortIndex });
    }
  }
}
