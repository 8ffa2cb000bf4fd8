import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { notifyOfGame } from "../games/notifications.ts";
import { getGame, getGameState } from "../games/queries.ts";
import {
  isLineupComplete,
  isSignedUp,
  isSignupOpen,
  listPlayerIds,
  type GameState,
} from "../games/rules.ts";
import type { Game } from "../games/schemas.ts";
import { deleteWaitlistEntries, insertWaitlistEntry, publishGameUpdate } from "../games/service.ts";
import type { Side } from "../games/tables.ts";
import { assertActiveMembers } from "../members/queries.ts";
import { addPlayer, removePlayer } from "./vacancies.ts";

// Repeating any of these requests succeeds and changes nothing, so a retry is safe.

function assertSignupOpen(context: Context, game: GameState): void {
  if (!isSignupOpen(game, context.clock.getNow())) {
    const message = `Sign-up and withdrawal for game ${game.id} are closed`;
    throw new ApiError(409, "signup_closed", message);
  }
}

/** The membership is checked again, because a removal may have held the lock first. */
async function assertJoinable(context: Context, game: GameState, userId: string): Promise<void> {
  assertSignupOpen(context, game);
  await assertActiveMembers(context, game.clubId, [userId]);
}

/** Runs `changeGame` under the club lock and returns the game as it is afterward. */
export function runGameChange(
  context: Context,
  viewer: Member,
  gameId: string,
  changeGame: (context: Context, game: GameState) => Promise<void>,
): Promise<Game> {
  return runWithClubLock(context, viewer.clubId, async (context) => {
    await changeGame(context, await getGameState(context, gameId));
    return getGame(context, viewer, gameId);
  });
}

export function signUpForGame(
  context: Context,
  viewer: Member,
  gameId: string,
  side?: Side,
): Promise<Game> {
  const { userId } = viewer;
  return runGameChange(context, viewer, gameId, async (context, game) => {
    if (isSignedUp(game, userId)) {
      return;
    }
    await assertJoinable(context, game, userId);
    const updatedGame = await addPlayer(context, game, { userId, side });
    if (isLineupComplete(updatedGame)) {
      await notifyOfGame(context, game, { message: "full", userIds: listPlayerIds(updatedGame) });
    }
    await publishGameUpdate(context, game);
  });
}

export function withdrawFromGame(context: Context, viewer: Member, gameId: string): Promise<Game> {
  return runGameChange(context, viewer, gameId, async (context, game) => {
    if (!isSignedUp(game, viewer.userId)) {
      return;
    }
    assertSignupOpen(context, game);
    await removePlayer(context, game, viewer.userId);
    await publishGameUpdate(context, game);
  });
}

export function joinWaitlist(context: Context, viewer: Member, gameId: string): Promise<Game> {
  return runGameChange(context, viewer, gameId, async (context, game) => {
    if (isSignedUp(game, viewer.userId)) {
      return;
    }
    await assertJoinable(context, game, viewer.userId);
    if (!isLineupComplete(game)) {
      throw new ApiError(409, "game_not_full", `Game ${gameId} has a free slot and no waitlist`);
    }
    await insertWaitlistEntry(context, gameId, viewer.userId);
    await publishGameUpdate(context, game);
  });
}

export function leaveWaitlist(context: Context, viewer: Member, gameId: string): Promise<Game> {
  return runGameChange(context, viewer, gameId, async (context, game) => {
    await deleteWaitlistEntries(context, gameId, [viewer.userId]);
    await publishGameUpdate(context, game);
  });
}
