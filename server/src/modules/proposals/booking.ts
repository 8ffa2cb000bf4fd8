import { addMinutes } from "date-fns";
import { inArray } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { ApiError } from "../../http/errors.ts";
import { users } from "../accounts/tables.ts";
import { getClub } from "../clubs/service.ts";
import { assertPlayersFree, findCourtConflict, type Booking } from "../games/conflicts.ts";
import { insertGame } from "../games/service.ts";
import type { GameRow } from "../games/tables.ts";
import { getProposalFormat, listPlayerIds } from "./rules.ts";
import type { ProposalRow } from "./tables.ts";

async function getFirstFreeCourtId(context: Context, booking: Booking): Promise<string> {
  const { courts } = await getClub(context, booking.clubId);
  for (const { id: courtId } of courts) {
    if (!(await findCourtConflict(context, { ...booking, courtId }))) {
      return courtId;
    }
  }
  const message = `Every court is booked at ${booking.startsAt.toISOString()}`;
  throw new ApiError(409, "proposal_no_free_court", message);
}

async function getLevelRange(
  context: Context,
  userIds: string[],
): Promise<{ levelMin: number; levelMax: number }> {
  const rows = await context.database
    .select({ level: users.level })
    .from(users)
    .where(inArray(users.id, userIds));
  const levels = rows.map(({ level }) => level);
  return { levelMin: Math.min(...levels), levelMax: Math.max(...levels) };
}

/** Creates the full game of an accepted proposal. The caller holds the club lock. */
export async function bookProposedGame(
  context: Context,
  proposal: ProposalRow,
  startsAt: Date,
): Promise<GameRow> {
  const playerIds = listPlayerIds(proposal);
  const endsAt = addMinutes(startsAt, proposal.durationMin);
  const booking = { clubId: proposal.clubId, startsAt, endsAt };
  // A player's conflict is reported first, because another court would not resolve it.
  await assertPlayersFree(context, booking, playerIds);
  const newGame = {
    ...booking,
    ...(await getLevelRange(context, playerIds)),
    courtId: await getFirstFreeCourtId(context, booking),
    format: getProposalFormat(proposal),
  };
  return insertGame(context, newGame, [
    ...proposal.fromIds.map((userId) => ({ userId, side: "A" as const })),
    ...proposal.toIds.map((userId) => ({ userId, side: "B" as const })),
  ]);
}
