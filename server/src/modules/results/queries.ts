import { desc, eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { playerColumns, toPlayer } from "../accounts/players.ts";
import { users } from "../accounts/tables.ts";
import { getGame } from "../games/queries.ts";
import type { Score } from "../games/schemas.ts";
import { ratingChanges } from "../ratings/tables.ts";
import type { ResultDetail } from "./schemas.ts";
import { resultRevisions, results } from "./tables.ts";

const selectRatingChanges = definePreparedQuery((database) =>
  database
    .select({
      userId: ratingChanges.userId,
      before: ratingChanges.before,
      after: ratingChanges.after,
    })
    .from(ratingChanges)
    .where(eq(ratingChanges.gameId, sql.placeholder("gameId")))
    .prepare("select_game_rating_changes"),
);

const selectRevisions = definePreparedQuery((database) =>
  database
    .select({
      id: resultRevisions.id,
      before: resultRevisions.before,
      after: resultRevisions.after,
      createdAt: resultRevisions.createdAt,
      author: playerColumns,
    })
    .from(resultRevisions)
    .innerJoin(users, eq(users.id, resultRevisions.userId))
    .where(eq(resultRevisions.gameId, sql.placeholder("gameId")))
    .orderBy(desc(resultRevisions.id))
    .prepare("select_result_revisions"),
);

export async function findScore(context: Context, gameId: string): Promise<Score | undefined> {
  const [score] = await context.database
    .select({ outcome: results.outcome, sets: results.sets, winnerSide: results.winnerSide })
    .from(results)
    .where(eq(results.gameId, gameId));
  return score;
}

/** Also answers for a game without a result, whose `revisions` show whether one was voided. */
export async function getResultDetail(
  context: Context,
  viewer: Member,
  gameId: string,
): Promise<ResultDetail> {
  const [game, changes, revisions] = await Promise.all([
    getGame(context, viewer, gameId),
    selectRatingChanges(context.database).execute({ gameId }),
    selectRevisions(context.database).execute({ gameId }),
  ]);
  return {
    game,
    ratingChanges: changes,
    revisions: revisions.map((revision) => ({
      ...revision,
      author: toPlayer(context, viewer, revision.author),
      createdAt: formatClubTime(revision.createdAt, viewer.timeZone),
    })),
  };
}
