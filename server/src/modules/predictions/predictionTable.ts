import { and, eq, lt, lte, or, sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { createPage, PAGE_SIZE, parseCursor } from "../../http/pagination.ts";
import { playerColumns, toPlayer } from "../accounts/players.ts";
import { users } from "../accounts/tables.ts";
import { memberships } from "../members/tables.ts";
import { getMonthPage } from "../monthly-work/monthPages.ts";
import { getClubMonth, getMonthStart, shiftMonth } from "../monthly-work/months.ts";
import { coinTotal } from "./coins.ts";
import { STARTING_COINS } from "./rules.ts";
import type { PredictionTable, Predictor, TableQuery } from "./schemas.ts";
import { coinChanges } from "./tables.ts";

type MonthRecord = Pick<Predictor, "winnings" | "wonCount" | "lostCount">;

const positionCursorSchema = z.int32().min(0);

const clubId = sql.placeholder("clubId");
const month = sql.placeholder("month");
const afterPosition = sql.placeholder("afterPosition");

/** A member who rejoined has a later `requestedAt` than their first coin change. */
const wasMemberInMonth = or(
  lt(memberships.requestedAt, sql.placeholder("monthEnd")),
  sql`exists (select from coin_changes
    where club_id = ${clubId} and user_id = memberships.user_id and month <= ${month})`,
);

/** Selects one page of the table, and the viewer's row wherever it is. */
const selectPredictors = definePreparedQuery((database) => {
  const balances = database
    .select({
      userId: memberships.userId,
      coins: coinTotal.as("coins"),
    })
    .from(memberships)
    .leftJoin(
      coinChanges,
      and(
        eq(coinChanges.clubId, clubId),
        eq(coinChanges.userId, memberships.userId),
        lte(coinChanges.month, month),
      ),
    )
    .where(and(eq(memberships.clubId, clubId), eq(memberships.status, "active"), wasMemberInMonth))
    .groupBy(memberships.userId)
    .as("balances");
  const ranked = database
    .select({
      userId: balances.userId,
      coins: balances.coins,
      rank: sql<number>`(rank() over (order by coins desc))::int`.as("rank"),
      position: sql<number>`(row_number() over (order by coins desc, user_id))::int`.as("position"),
    })
    .from(balances)
    .as("ranked");
  return database
    .select({
      ...playerColumns,
      coins: ranked.coins,
      rank: ranked.rank,
      position: ranked.position,
      record: sql<MonthRecord>`(
        select json_build_object(
          'winnings', coalesce(sum(payout - stake), 0),
          'wonCount', count(*) filter (where status = 'won'),
          'lostCount', count(*) filter (where status = 'lost'))
        from predictions where club_id = ${clubId} and month = ${month} and user_id = users.id)`,
    })
    .from(ranked)
    .innerJoin(users, eq(users.id, ranked.userId))
    .where(
      or(
        sql`${ranked.position} - ${afterPosition} between 1 and ${PAGE_SIZE + 1}`,
        eq(ranked.userId, sql.placeholder("viewerId")),
      ),
    )
    .orderBy(sql`${ranked.position}`)
    .prepare("select_predictors");
});

export async function getPredictionTable(
  context: Context,
  viewer: Member,
  query: TableQuery,
): Promise<PredictionTable> {
  const afterPosition = parseCursor(positionCursorSchema, query.cursor) ?? 0;
  const currentMonth = getClubMonth(context.clock.getNow(), viewer.timeZone);
  const period = await getMonthPage(context, viewer, query.month ?? currentMonth);
  const rows = await selectPredictors(context.database).execute({
    clubId: viewer.clubId,
    viewerId: viewer.userId,
    month: period.month,
    monthEnd: getMonthStart(shiftMonth(period.month, 1), viewer.timeZone),
    afterPosition,
  });
  const toPredictor = (row: (typeof rows)[number]): Predictor => ({
    rank: row.rank,
    coins: row.coins,
    isAboveStart: row.coins > STARTING_COINS,
    ...toPlayer(context, viewer, row),
    ...row.record,
  });
  const viewerRow = rows.find(({ userId }) => userId === viewer.userId);
  const page = createPage(
    rows.filter(({ position }) => position > afterPosition),
    { toItem: toPredictor, getCursor: (row) => row.position },
  );
  return { ...page, period, viewerEntry: viewerRow ? toPredictor(viewerRow) : null };
}
