import { and, eq, gt, inArray, sql } from "drizzle-orm";
import { z } from "zod";
import { runInTransaction, type Context } from "../../context.ts";
import { defineJob, enqueueJob } from "../../jobs/job.ts";
import { users } from "../accounts/tables.ts";
import { memberships } from "../members/tables.ts";
import { isFitForUser, notifyOfGame } from "./notifications.ts";
import { games, isScheduled, type GameRow } from "./tables.ts";

/**
 * Sends each active member except `excludedUserIds` one notification for all of `newGames`, worded
 * "fits you" if one of them does. It opens the first game that fits, or else the first game.
 */
async function sendAnnouncements(
  context: Context,
  newGames: GameRow[],
  excludedUserIds: string[],
): Promise<void> {
  const [firstGame] = newGames;
  if (!firstGame) {
    return;
  }
  const members = await context.database
    .select({
      userId: users.id,
      fittingGameId: sql<string | null>`(
        select games.id from games
        where games.id = any(${sql.param(newGames.map(({ id }) => id))}) and ${isFitForUser}
        order by games.starts_at limit 1)`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.clubId, firstGame.clubId), eq(memberships.status, "active")));
  const listRecipientIds = (gameId: string | null): string[] =>
    members
      .filter((member) => member.fittingGameId === gameId)
      .map(({ userId }) => userId)
      .filter((userId) => !excludedUserIds.includes(userId));
  const deduplicationKey = `games_opened:${firstGame.id}`;
  const isBatch = newGames.length > 1;
  for (const game of newGames) {
    const message = isBatch ? "weeklyFits" : "fits";
    await notifyOfGame(context, game, {
      message,
      userIds: listRecipientIds(game.id),
      deduplicationKey,
    });
  }
  const message = isBatch ? "weeklyOpened" : "opened";
  await notifyOfGame(context, firstGame, {
    message,
    userIds: listRecipientIds(null),
    deduplicationKey,
  });
}

/** Does the per-member work of opening games, which would hold the club lock in a large club. */
export const announceGamesJob = defineJob({
  name: "announce_games",
  payloadSchema: z.object({ gameIds: z.array(z.string()), excludedUserIds: z.array(z.string()) }),
  maxAttempts: 5,
  run: (context, { gameIds, excludedUserIds }) =>
    runInTransaction(context, async (context) => {
      const newGames = await context.database
        .select()
        .from(games)
        .where(
          and(inArray(games.id, gameIds), isScheduled, gt(games.startsAt, context.clock.getNow())),
        )
        .orderBy(games.startsAt);
      await sendAnnouncements(context, newGames, excludedUserIds);
    }),
});

export async function announceGames(
  context: Context,
  newGames: GameRow[],
  excludedUserIds: string[],
): Promise<void> {
  if (newGames.length > 0) {
    const gameIds = newGames.map(({ id }) => id);
    await enqueueJob(context, announceGamesJob, { gameIds, excludedUserIds });
  }
}
