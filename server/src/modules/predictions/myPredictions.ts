import { and, desc, eq, getTableColumns, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery, getOnlyRow } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import {
  createPage,
  MAX_UUID,
  PAGE_SIZE,
  parseCursor,
  timeCursorSchema,
} from "../../http/pagination.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { toPlayer } from "../accounts/players.ts";
import { clubs } from "../clubs/tables.ts";
import { games } from "../games/tables.ts";
import { gameViewColumns } from "../games/views.ts";
import { getClubMonth } from "../monthly-work/months.ts";
import { selectCoins } from "./coins.ts";
import { poolsColumn, toPrediction } from "./odds.ts";
import type { MyPredictions } from "./schemas.ts";
import { predictions } from "./tables.ts";

const clubId = sql.placeholder("clubId");
const userId = sql.placeholder("userId");

const selectSummary = definePreparedQuery((database) =>
  database
    .select({
      coins: selectCoins(clubId, userId),
      openStake: sql<number>`(
        select coalesce(sum(stake), 0)::int from predictions
        where club_id = ${clubId} and user_id = ${userId} and status = 'open')`,
      monthWinnings: sql<number>`(
        select coalesce(sum(payout - stake), 0)::int from predictions
        where club_id = ${clubId} and user_id = ${userId} and month = ${sql.placeholder("month")})`,
    })
    .from(clubs)
    .where(eq(clubs.id, clubId))
    .prepare("select_prediction_summary"),
);

const selectPredictionPage = definePreparedQuery((database) =>
  database
    .select({
      ...getTableColumns(predictions),
      startsAt: games.startsAt,
      signups: gameViewColumns.signups,
      pools: poolsColumn,
    })
    .from(predictions)
    .innerJoin(games, eq(games.id, predictions.gameId))
    .where(
      and(
        eq(predictions.userId, userId),
        eq(predictions.clubId, clubId),
        sql`(${predictions.createdAt}, ${predictions.id}) < (${sql.placeholder("beforeTime")}, ${sql.placeholder("beforeId")})`,
      ),
    )
    .orderBy(desc(predictions.createdAt), desc(predictions.id))
    .limit(PAGE_SIZE + 1)
    .prepare("select_prediction_page"),
);

export async function listMyPredictions(
  context: Context,
  viewer: Member,
  cursor: string | undefined,
): Promise<MyPredictions> {
  const [beforeTime, beforeId] = parseCursor(timeCursorSchema, cursor) ?? ["infinity", MAX_UUID];
  const month = getClubMonth(context.clock.getNow(), viewer.timeZone);
  const summary = getOnlyRow(await selectSummary(context.database).execute({ ...viewer, month }));
  const rows = await selectPredictionPage(context.database).execute({
    ...viewer,
    beforeTime,
    beforeId,
  });
  const page = createPage(rows, {
    toItem: (row) => ({
      ...toPrediction(row, row.pools),
      gameId: row.gameId,
      startsAt: formatClubTime(row.startsAt, viewer.timeZone),
      signups: row.signups.map((signup) => ({
        side: signup.side,
        ...toPlayer(context, viewer, signup),
      })),
    }),
    getCursor: (row) => [row.createdAt, row.id],
  });
  return { ...page, ...summary };
}
