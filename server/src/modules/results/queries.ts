import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery, getOnlyRow } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { playerJson, toPlayer, type PlayerRow } from "../accounts/players.ts";
import { getGame } from "../games/queries.ts";
import type { Score } from "../games/schemas.ts";
import { games } from "../games/tables.ts";
import type { ResultDetail } from "./schemas.ts";
import { results } from "./tables.ts";

type RevisionRow = Omit<ResultDetail["revisions"][number], "author"> & { author: PlayerRow };

const selectResultHistory = definePreparedQuery((database) =>
  database
    .select({
      ratingChanges: sql<ResultDetail["ratingChanges"]>`(
        select coalesce(json_agg(
          json_build_object('userId', user_id, 'before', before, 'after', after)
          order by is_win desc, user_id), '[]')
        from rating_changes where game_id = games.id)`,
      revisions: sql<RevisionRow[]>`(
        select coalesce(json_agg(json_build_object(
          'id', revision.id, 'before', before, 'after', after, 'createdAt', revision.created_at,
          'author', ${playerJson}) order by revision.id desc), '[]')
        from result_revisions as revision join users on users.id = revision.user_id
        where game_id = games.id)`,
    })
    .from(games)
    .where(eq(games.id, sql.placeholder("gameId")))
    .prepare("select_result_history"),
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
  const [game, historyRows] = await Promise.all([
    getGame(context, viewer, gameId),
    selectResultHistory(context.database).execute({ gameId }),
  ]);
  const { ratingChanges, revisions } = getOnlyRow(historyRows);
  return {
    game,
    ratingChanges,
    revisions: revisions.map((revision) => ({
      ...revision,
      author: toPlayer(context, viewer, revision.author),
      createdAt: formatClubTime(new Date(revision.createdAt), viewer.timeZone),
    })),
  };
}
