import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { ApiError, createForbiddenError } from "../../http/errors.ts";
import { publishEvent } from "../../realtime/events.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { getGame, getGameState } from "../games/queries.ts";
import { isLineupComplete, isResultDue, isSignedUp, type GameState } from "../games/rules.ts";
import type { Game } from "../games/schemas.ts";
import { setGameState } from "../games/service.ts";
import { applyRatingChanges } from "../ratings/service.ts";
import { validateScore } from "./rules.ts";
import type { ScoreInput } from "./schemas.ts";
import { results } from "./tables.ts";

function assertResultEnterable(game: GameState, viewer: Member, now: Date): void {
  if (viewer.role !== "manager" && !isSignedUp(game, viewer.userId)) {
    throw createForbiddenError(`Only the players of game ${game.id} and managers enter its result`);
  }
  if (game.state === "result_confirmed") {
    throw new ApiError(409, "result_exists", `Game ${game.id} already has a result`);
  }
  if (!isResultDue(game, viewer.role, now)) {
    throw new ApiError(409, "game_not_played", `Game ${game.id} has not been played`);
  }
  if (!isLineupComplete(game)) {
    throw new ApiError(409, "lineup_incomplete", `Game ${game.id} has an incomplete lineup`);
  }
}

export function recordResult(
  context: Context,
  viewer: Member,
  gameId: string,
  input: ScoreInput,
): Promise<Game> {
  const { clubId } = viewer;
  return runWithClubLock(context, clubId, async (context) => {
    const now = context.clock.getNow();
    const game = await getGameState(context, gameId);
    assertResultEnterable(game, viewer, now);
    const score = validateScore(viewer.sport, input);
    await context.database
      .insert(results)
      .values({ gameId, ...score, enteredBy: viewer.userId, updatedAt: now });
    await setGameState(context, game, "result_confirmed");
    await applyRatingChanges(context, game);
    await publishEvent(context, { clubId }, { type: "result.updated", clubId, gameId });
    return getGame(context, viewer, gameId);
  });
}
