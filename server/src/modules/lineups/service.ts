import { addMinutes, isEqual } from "date-fns";
import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { parseLocalTime } from "../../lib/clubTime.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { announceGames } from "../games/jobs.ts";
import { notifyOfGame } from "../games/notifications.ts";
import { findGameState, getGame } from "../games/queries.ts";
import { getCapacity, isLineupComplete, listPlayerIds, type GameState } from "../games/rules.ts";
import type { Game, GameInput, GameUpdate, LineupInput } from "../games/schemas.ts";
import { insertGame, updateGameFields } from "../games/service.ts";
import type { GameRow } from "../games/tables.ts";
import { syncGameFees } from "../ledger/fees.ts";
import { applyGameCancellation, applyGameChange, type GameChange } from "./changes.ts";
import { runGameChange } from "./signups.ts";

function toGameChange(input: GameUpdate, timeZone: string, lineup: LineupInput): GameChange {
  const { courtId, levelMin, levelMax, format, feeAmount = null } = input;
  const startsAt = parseLocalTime(input.localStartsAt, timeZone);
  const endsAt = addMinutes(startsAt, input.durationMin);
  return { startsAt, endsAt, courtId, levelMin, levelMax, format, feeAmount, lineup };
}

/** A start in the past records a game that was already played, so it needs a complete lineup. */
function assertStartAllowed(context: Context, { startsAt, lineup, format }: GameChange): void {
  if (startsAt <= context.clock.getNow() && lineup.length < getCapacity(format)) {
    const message = `The start ${startsAt.toISOString()} is in the past and signups is incomplete`;
    throw new ApiError(422, "start_in_past", message, { field: "localStartsAt" });
  }
}

function assertEditable(game: GameRow): void {
  if (game.tournamentId) {
    const message = `Game ${game.id} is a match of tournament ${game.tournamentId}`;
    throw new ApiError(409, "game_in_tournament", message);
  }
  if (game.state === "result_confirmed") {
    throw new ApiError(409, "game_has_result", `Game ${game.id} has a result; void it first`);
  }
  if (game.state === "cancelled") {
    throw new ApiError(409, "game_is_cancelled", `Game ${game.id} is cancelled`);
  }
}

async function notifyOfNewGame(
  context: Context,
  game: GameState,
  managerId: string,
): Promise<void> {
  const playerIds = listPlayerIds(game);
  const userIds = playerIds.filter((userId) => userId !== managerId);
  await notifyOfGame(context, game, { message: "added", userIds });
  if (!isLineupComplete(game)) {
    await announceGames(context, [game], [managerId, ...playerIds]);
  }
}

export function createGame(context: Context, manager: Member, input: GameInput): Promise<Game> {
  const { clubId, timeZone } = manager;
  const change = toGameChange(input, timeZone, input.signups ?? []);
  return runWithClubLock(context, clubId, async (context) => {
    if (input.id && (await findGameState(context, input.id))) {
      return getGame(context, manager, input.id);
    }
    assertStartAllowed(context, change);
    const { lineup, ...fields } = change;
    const game = await insertGame(context, { ...fields, id: input.id, clubId }, lineup);
    if (game.startsAt > context.clock.getNow()) {
      await notifyOfNewGame(context, game, manager.userId);
    } else if (game.feeAmount) {
      await syncGameFees(context, game.id);
    }
    return getGame(context, manager, game.id);
  });
}

export function updateGame(
  context: Context,
  manager: Member,
  gameId: string,
  input: GameUpdate,
): Promise<Game> {
  return runGameChange(context, manager, gameId, async (context, game) => {
    assertEditable(game);
    const change = toGameChange(input, manager.timeZone, input.signups ?? game.signups);
    if (!isEqual(change.startsAt, game.startsAt)) {
      assertStartAllowed(context, change);
    }
    await updateGameFields(context, gameId, { isEdited: true });
    await applyGameChange(context, game, change, manager.userId);
  });
}

/** Cancelling twice succeeds, so a retry is safe. */
export function cancelGame(context: Context, manager: Member, gameId: string): Promise<Game> {
  return runGameChange(context, manager, gameId, async (context, game) => {
    if (game.state !== "cancelled") {
      assertEditable(game);
      await applyGameCancellation(context, game, manager.userId);
    }
  });
}
