import { and, desc, eq, exists, or, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import {
  createPage,
  MAX_UUID,
  PAGE_SIZE,
  parseCursor,
  timeCursorSchema,
  type Page,
} from "../../http/pagination.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { toPlayer, type PlayerRow } from "../accounts/players.ts";
import type { Score } from "../games/schemas.ts";
import type { Side } from "../games/tables.ts";
import { ratingChanges } from "../ratings/tables.ts";
import { results } from "../results/tables.ts";
import { isInRelation, isPlayerChange, otherChanges } from "./pairRecords.ts";
import type { PlayerResult, PlayerResultQuery } from "./schemas.ts";

type ResultRow = {
  gameId: string;
  startsAt: Date;
  ratingChange: number;
  score: Score;
  side: Side;
  otherPlayers: (PlayerRow & { side: Side })[];
};

const selectPlayerResults = definePreparedQuery((database) => {
  const otherUserId = sql.placeholder("otherUserId");
  const otherPlayerChange = database
    .select({ userId: otherChanges.userId })
    .from(otherChanges)
    .where(and(isInRelation, eq(otherChanges.userId, otherUserId)));
  return database
    .select({
      gameId: ratingChanges.gameId,
      startsAt: ratingChanges.startsAt,
      ratingChange: sql<number>`${ratingChanges.after} - ${ratingChanges.before}`,
      score: { outcome: results.outcome, sets: results.sets, winnerSide: results.winnerSide },
      side: sql<Side>`(
        select side from signups
        where game_id = rating_changes.game_id and user_id = rating_changes.user_id)`,
      otherPlayers: sql<ResultRow["otherPlayers"]>`(
        select json_agg(json_build_object(
          'userId', users.id, 'name', users.name, 'photoMediaId', users.photo_media_id,
          'level', users.level, 'side', side) order by slot_index)
        from signups join users on users.id = signups.user_id
        where game_id = rating_changes.game_id and user_id <> rating_changes.user_id)`,
    })
    .from(ratingChanges)
    .innerJoin(results, eq(results.gameId, ratingChanges.gameId))
    .where(
      and(
        isPlayerChange,
        or(sql`${otherUserId}::uuid is null`, exists(otherPlayerChange)),
        sql`(${ratingChanges.startsAt}, ${ratingChanges.gameId}) < (${sql.placeholder("afterTime")}, ${sql.placeholder("afterId")})`,
      ),
    )
    .orderBy(desc(ratingChanges.startsAt), desc(ratingChanges.gameId))
    .limit(sql.placeholder("limit"))
    .prepare("select_player_results");
});

function toPlayerResult(context: Context, viewer: Member, row: ResultRow): PlayerResult {
  const { otherPlayers, startsAt, ...fields } = row;
  const partners = otherPlayers.filter(({ side }) => side === row.side);
  const opponents = otherPlayers.filter(({ side }) => side !== row.side);
  return {
    startsAt: formatClubTime(startsAt, viewer.timeZone),
    partners: partners.map((player) => toPlayer(context, viewer, player)),
    opponents: opponents.map((player) => toPlayer(context, viewer, player)),
    ...fields,
  };
}

/** Lists the rated results of `userId`, newest first. */
export async function listPlayerResults(
  context: Context,
  viewer: Member,
  query: Partial<PlayerResultQuery> & { userId: string },
  pageSize = PAGE_SIZE,
): Promise<Page<PlayerResult>> {
  const [afterTime, afterId] = parseCursor(timeCursorSchema, query.cursor) ?? [
    "infinity",
    MAX_UUID,
  ];
  const rows = await selectPlayerResults(context.database).execute({
    clubId: viewer.clubId,
    userId: query.userId,
    otherUserId: query.otherUserId ?? null,
    isPartner: query.relation === "partner",
    afterTime,
    afterId,
    limit: pageSize + 1,
  });
  return createPage(rows, {
    toItem: (row) => toPlayerResult(context, viewer, row),
    getCursor: (row) => [row.startsAt, row.gameId],
    pageSize,
  });
}
