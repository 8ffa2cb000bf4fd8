import { isEqual } from "date-fns";
import type { Context } from "../../context.ts";
import { ApiError } from "../../http/errors.ts";
import { notifyOfGame, type GameMessage } from "../games/notifications.ts";
import { getGameState, listWaitlistUserIds } from "../games/queries.ts";
import {
  getCapacity,
  isLineupComplete,
  isSignedUp,
  listPlayerIds,
  type GameState,
} from "../games/rules.ts";
import type { LineupInput } from "../games/schemas.ts";
import {
  assertDistinctPlayers,
  deleteSignup,
  rescheduleGame,
  setGameState,
  updateGameFields,
} from "../games/service.ts";
import { SIDES, type Format, type GameRow } from "../games/tables.ts";
import { syncGameFees } from "../ledger/fees.ts";
import { assertActiveMembers } from "../members/queries.ts";
import { refundGamePredictions } from "../predictions/service.ts";
import { addPlayer, promoteWaitlistedPlayers } from "./vacancies.ts";

// The caller of each function here holds the club lock.

export type GameChange = Pick<
  GameRow,
  "startsAt" | "endsAt" | "courtId" | "levelMin" | "levelMax" | "format" | "feeAmount"
> & { lineup: LineupInput };

function assertLineupFits(lineup: LineupInput, format: Format): void {
  const sideSize = getCapacity(format) / SIDES.length;
  if (SIDES.some((side) => lineup.filter((entry) => entry.side === side).length > sideSize)) {
    const message = `A side of a ${format} game holds at most ${sideSize} players`;
    throw new ApiError(422, "lineup_too_large", message, { field: "signups" });
  }
}

function isOnSameSide(lineup: LineupInput, entry: LineupInput[number]): boolean {
  return lineup.some(({ userId, side }) => userId === entry.userId && side === entry.side);
}

function hasPlayerLeftSide(game: GameState, lineup: LineupInput): boolean {
  return game.signups.some((signup) => !isOnSameSide(lineup, signup));
}

function hasChangedSettings(before: GameRow, after: GameRow): boolean {
  const fields = ["courtId", "levelMin", "levelMax", "format", "feeAmount"] as const;
  return (
    !isEqual(before.startsAt, after.startsAt) ||
    !isEqual(before.endsAt, after.endsAt) ||
    fields.some((field) => before[field] !== after[field])
  );
}

/** Players who leave go first, so that their other games do not block a move. */
async function storeChange(context: Context, game: GameState, change: GameChange): Promise<void> {
  const { lineup, startsAt, endsAt, courtId, ...fields } = change;
  const sideSize = getCapacity(change.format) / SIDES.length;
  for (const signup of game.signups) {
    if (!isOnSameSide(lineup, signup) || signup.slotIndex >= sideSize) {
      await deleteSignup(context, game.id, signup.userId);
    }
  }
  await updateGameFields(context, game.id, fields);
  await rescheduleGame(context, game, { startsAt, endsAt, courtId });
  let updatedGame = await getGameState(context, game.id);
  for (const entry of lineup) {
    if (!isSignedUp(updatedGame, entry.userId)) {
      updatedGame = await addPlayer(context, updatedGame, entry);
    }
  }
}

async function notifyOfChange(
  context: Context,
  { before, after }: { before: GameState; after: GameState },
  managerId: string,
): Promise<void> {
  const notify = (game: GameRow, message: GameMessage, userIds: string[]): Promise<void> =>
    notifyOfGame(context, game, { message, userIds: userIds.filter((id) => id !== managerId) });
  const addedIds = listPlayerIds(after).filter((userId) => !isSignedUp(before, userId));
  const removedIds = listPlayerIds(before).filter((userId) => !isSignedUp(after, userId));
  const keptIds = listPlayerIds(after).filter((userId) => isSignedUp(before, userId));
  await notify(after, "added", addedIds);
  await notify(before, "removed", removedIds);
  const isUpcoming = after.startsAt > context.clock.getNow();
  if (isUpcoming && isLineupComplete(after) && !isLineupComplete(before)) {
    await notify(after, "full", listPlayerIds(after));
  }
  const userIds = [...keptIds, ...(await listWaitlistUserIds(context, after.id))];
  if (hasChangedSettings(before, after)) {
    await notify(after, "changed", userIds);
  } else if (addedIds.length > 0 || hasPlayerLeftSide(before, after.signups)) {
    await notify(after, "lineupChanged", userIds);
  }
}

/** Stores the change with its effects on stakes, fees and the waitlist, and notifies everyone. */
export async function applyGameChange(
  context: Context,
  game: GameState,
  change: GameChange,
  managerId: string,
): Promise<void> {
  assertDistinctPlayers(change.lineup);
  assertLineupFits(change.lineup, change.format);
  const newPlayerIds = change.lineup
    .map(({ userId }) => userId)
    .filter((userId) => !isSignedUp(game, userId));
  await assertActiveMembers(context, game.clubId, newPlayerIds);
  await storeChange(context, game, change);
  if (!isEqual(game.startsAt, change.startsAt) || hasPlayerLeftSide(game, change.lineup)) {
    await refundGamePredictions(context, game.id);
  }
  const after = await getGameState(context, game.id);
  await notifyOfChange(context, { before: game, after }, managerId);
  await promoteWaitlistedPlayers(context, game.id);
  await syncGameFees(context, game.id);
}

export async function applyGameCancellation(
  context: Context,
  game: GameState,
  managerId: string,
): Promise<void> {
  await setGameState(context, game, "cancelled");
  await refundGamePredictions(context, game.id);
  await syncGameFees(context, game.id);
  const userIds = [...listPlayerIds(game), ...(await listWaitlistUserIds(context, game.id))];
  await notifyOfGame(context, game, {
    message: "cancelled",
    userIds: userIds.filter((userId) => userId !== managerId),
  });
}
