import { and, desc, eq, isNull, sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { createPage, MAX_UUID, MIN_UUID, PAGE_SIZE, parseCursor } from "../../http/pagination.ts";
import { createTextSchema } from "../../http/validation.ts";
import { normalizeSearchText } from "../../lib/typedText.ts";
import { playerColumns } from "../accounts/players.ts";
import { users } from "../accounts/tables.ts";
import { inactiveUserIds } from "../members/inactive.ts";
import { memberships } from "../members/tables.ts";
import { playerRatings } from "../ratings/tables.ts";
import type { RankingPage, RankingQuery } from "./schemas.ts";
import { getStanding, isMembershipRating, toRankingRow, type Standing } from "./standings.ts";

const MAX_INT32 = 2 ** 31 - 1;

/** The last row's rating, or its search name if it is unrated, then its user id. */
const rankingCursorSchema = z.tuple([z.union([z.int32(), createTextSchema(1000, 0)]), z.guid()]);
type RankingCursor = z.infer<typeof rankingCursorSchema>;

type PageRow = Standing & { sortKey: RankingCursor[0] };

const isActiveClubMember = and(
  eq(memberships.clubId, sql.placeholder("clubId")),
  eq(memberships.status, "active"),
);
const isSearchMatch = sql`strpos(${users.searchName}, ${sql.placeholder("search")}) > 0`;
const cursorValues = sql`(${sql.placeholder("afterKey")}, ${sql.placeholder("afterId")})`;

const selectRatedPage = definePreparedQuery((database) => {
  // Ranks are assigned before the search and the cursor filter the rows.
  const ranked = database
    .select({
      userId: playerRatings.userId,
      rating: playerRatings.rating,
      lastChange: playerRatings.lastChange,
      winCount: playerRatings.winCount,
      lossCount: playerRatings.lossCount,
      form: playerRatings.form,
      rank: sql<number>`(rank() over (order by ${playerRatings.rating} desc))::int`.as("rank"),
    })
    .from(playerRatings)
    .where(
      and(
        eq(playerRatings.clubId, sql.placeholder("clubId")),
        sql`${playerRatings.userId} not in ${inactiveUserIds}`,
      ),
    )
    .as("ranked");
  const { rating, lastChange, winCount, lossCount, form } = ranked;
  return database
    .select({
      ...playerColumns,
      sortKey: rating,
      rank: ranked.rank,
      summary: { rating, lastChange, winCount, lossCount, form },
    })
    .from(ranked)
    .innerJoin(users, eq(users.id, ranked.userId))
    .where(and(isSearchMatch, sql`(${rating}, ${ranked.userId}) < ${cursorValues}`))
    .orderBy(desc(rating), desc(ranked.userId))
    .limit(PAGE_SIZE + 1)
    .prepare("select_rated_page");
});

const selectUnratedPage = definePreparedQuery((database) =>
  database
    .select({ ...playerColumns, sortKey: users.searchName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(playerRatings, isMembershipRating)
    .where(
      and(
        isActiveClubMember,
        isNull(playerRatings.userId),
        isSearchMatch,
        sql`(${users.searchName}, ${users.id}) > ${cursorValues}`,
      ),
    )
    .orderBy(users.searchName, users.id)
    .limit(PAGE_SIZE + 1)
    .prepare("select_unrated_page"),
);

type Filter = { clubId: string; search: string };

async function listUnratedRows(
  context: Context,
  filter: Filter,
  [afterKey, afterId]: RankingCursor,
): Promise<PageRow[]> {
  const rows = await selectUnratedPage(context.database).execute({ ...filter, afterKey, afterId });
  return rows.map((row) => ({ ...row, rank: null, summary: null }));
}

async function listRows(
  context: Context,
  filter: Filter,
  cursor: RankingCursor,
): Promise<PageRow[]> {
  const [afterKey, afterId] = cursor;
  if (typeof afterKey === "string") {
    return listUnratedRows(context, filter, cursor);
  }
  const ratedRows = await selectRatedPage(context.database).execute({
    ...filter,
    afterKey,
    afterId,
  });
  if (ratedRows.length > PAGE_SIZE) {
    return ratedRows;
  }
  return [...ratedRows, ...(await listUnratedRows(context, filter, ["", MIN_UUID]))];
}

/** Lists active members by rating, then the unrated ones by name. */
export async function getRankingPage(
  context: Context,
  viewer: Member,
  query: RankingQuery,
): Promise<RankingPage> {
  const cursor = parseCursor(rankingCursorSchema, query.cursor) ?? [MAX_INT32, MAX_UUID];
  const filter = { clubId: viewer.clubId, search: normalizeSearchText(query.search ?? "") };
  const rows = await listRows(context, filter, cursor);
  const viewerStanding =
    rows.find(({ userId }) => userId === viewer.userId) ??
    (await getStanding(context, viewer.clubId, viewer.userId));
  return {
    ...createPage(rows, {
      toItem: (row) => toRankingRow(context, viewer, row),
      getCursor: (row) => [row.sortKey, row.userId],
    }),
    viewerRow: toRankingRow(context, viewer, viewerStanding),
  };
}
