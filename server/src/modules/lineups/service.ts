import { addMinutes } from "date-fns";
import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { parseLocalTime } from "../../lib/clubTime.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { findGameState, getGame, getGameState } from "../games/queries.ts";
import { getCapacity, isSignedUp, isSignupOpen } from "../games/rules.ts";
import type { Game, GameInput } from "../games/schemas.ts";
import { deleteSignup, insertGame, insertSignup, publishGameUpdate } from "../games/service.ts";
import type { GameRow, Side } from "../games/tables.ts";

function assertSignupOpen(game: GameRow, now: Date): void {
  if (!isSignupOpen(game, now)) {
    throw new ApiError(
      409,
      "signup_closed",
      `Sign-up and withdrawal for game ${game.id} are closed`,
    );
  }
}

/** A start in the past records a game that was already played, so it needs a complete lineup. */
export function createGame(context: Context, manager: Member, input: GameInput): Promise<Game> {
  const { localStartsAt, durationMin, signups = [], ...fields } = input;
  const { clubId } = manager;
  const startsAt = parseLocalTime(localStartsAt, manager.timeZone);
  const endsAt = addMinutes(startsAt, durationMin);
  return runWithClubLock(context, clubId, async (context) => {
    if (input.id && (await findGameState(context, input.id))) {
      return getGame(context, manager, input.id);
    }
    if (startsAt <= context.clock.getNow() && signups.length < getCapacity(input.format)) {
      const message = `localStartsAt ${localStartsAt} is in the past and signups is incomplete`;
      throw new ApiError(422, "start_in_past", message, { field: "localStartsAt" });
    }
    const game = await insertGame(context, { ...fields, clubId, startsAt, endsAt }, signups);
    return getGame(context, manager, game.id);
  });
}

/** Signing up twice succeeds and changes nothing, so a retry is safe. */
export function signUpForGame(
  context: Context,
  viewer: Member,
  gameId: string,
  side?: Side,
): Promise<Game> {
  return runWithClubLock(context, viewer.clubId, async (context) => {
    const game = await getGameState(context, gameId);
    if (!isSignedUp(game, viewer.userId)) {
      assertSignupOpen(game, context.clock.getNow());
      await insertSignup(context, game, { userId: viewer.userId, side });
      await publishGameUpdate(context, game);
    }
    return getGame(context, viewer, gameId);
  });
}

export function withdrawFromGame(context: Context, viewer: Member, gameId: string): Promise<Game> {
  return runWithClubLock(context, viewer.clubId, async (context) => {
    const game = await getGameState(context, gameId);
    if (isSignedUp(game, viewer.userId)) {
      assertSignupOpen(game, context.clock.getNow());
      await deleteSignup(context, gameId, viewer.userId);
      await publishGameUpdate(context, game);
    }
    return getGame(context, viewer, gameId);
  });
}
