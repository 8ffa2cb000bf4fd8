import { and, eq, gt, or, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { listPlayerConflicts } from "../games/conflicts.ts";
import { notifyOfGame } from "../games/notifications.ts";
import { gameStateColumns, getGameState, listWaitlistUserIds } from "../games/queries.ts";
import { countOpenSlots, isSignedUp, isSignupOpen, type GameState } from "../games/rules.ts";
import {
  deleteSignup,
  deleteWaitlistEntries,
  insertSignup,
  publishGameUpdate,
} from "../games/service.ts";
import { games, type Side } from "../games/tables.ts";
import { refundGamePredictions, refundUserPrediction } from "../predictions/service.ts";

// The caller of each function here holds the club lock.

/** Returns the game with the new signup. The player leaves its waitlist and gets their stake back. */
export async function addPlayer(
  context: Context,
  game: GameState,
  player: { userId: string; side?: Side },
): Promise<GameState> {
  const updatedGame = await insertSignup(context, game, player);
  await deleteWaitlistEntries(context, game.id, [player.userId]);
  await refundUserPrediction(context, game.id, player.userId);
  return updatedGame;
}

/** Fills the open slots from the waitlist. A player with an overlapping game keeps their position. */
export async function promoteWaitlistedPlayers(context: Context, gameId: string): Promise<void> {
  let game = await getGameState(context, gameId);
  const waitlistUserIds = await listWaitlistUserIds(context, gameId);
  if (waitlistUserIds.length === 0 || !isSignupOpen(game, context.clock.getNow())) {
    return;
  }
  const conflicts = await listPlayerConflicts(context, game, waitlistUserIds);
  const userIds = waitlistUserIds
    .filter((userId) => !conflicts.some((conflict) => conflict.userId === userId))
    .slice(0, countOpenSlots(game));
  for (const userId of userIds) {
    game = await addPlayer(context, game, { userId });
  }
  await notifyOfGame(context, game, { message: "promoted", userIds });
}

export async function removePlayer(
  context: Context,
  game: GameState,
  userId: string,
): Promise<void> {
  await deleteSignup(context, game.id, userId);
  await refundGamePredictions(context, game.id);
  await promoteWaitlistedPlayers(context, game.id);
}

/** Clears the member's signups and waitlist entries in the games that have not started. */
export async function removeMemberFromFutureGames(
  context: Context,
  clubId: string,
  userId: string,
): Promise<void> {
  const futureGames = await context.database
    .select(gameStateColumns)
    .from(games)
    .where(
      and(
        eq(games.clubId, clubId),
        eq(games.state, "scheduled"),
        gt(games.startsAt, context.clock.getNow()),
        or(
          sql`exists (select from signups where game_id = games.id and user_id = ${userId})`,
          sql`exists (select from waitlist_entries where game_id = games.id and user_id = ${userId})`,
        ),
      ),
    );
  for (const game of futureGames) {
    await deleteWaitlistEntries(context, game.id, [userId]);
    // A tournament match keeps its entrants, so that a manager can enter a walkover.
    if (isSignedUp(game, userId) && game.tournamentId === null) {
      await removePlayer(context, game, userId);
    }
    await publishGameUpdate(context, game);
  }
}
