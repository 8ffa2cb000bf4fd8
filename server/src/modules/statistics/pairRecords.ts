import { and, desc, eq, ne, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { createPage, MAX_UUID, PAGE_SIZE, parseCursor, type Page } from "../../http/pagination.ts";
import { playerColumns, toPlayer } from "../accounts/players.ts";
import { users } from "../accounts/tables.ts";
import { ratingChanges } from "../ratings/tables.ts";
import type { PairRecord, PairRecordQuery } from "./schemas.ts";

/** The last row's game count and user id. */
const recordCursorSchema = z.tuple([z.int(), z.guid()]);

/** The rating change of another player of the same game. */
export const otherChanges = alias(ratingChanges, "other_changes");

/** Partners share an outcome and opponents do not. Takes the placeholder `isPartner`. */
export const isInRelation = and(
  eq(otherChanges.gameId, ratingChanges.gameId),
  ne(otherChanges.userId, ratingChanges.userId),
  sql`(${otherChanges.isWin} = ${ratingChanges.isWin}) = ${sql.placeholder("isPartner")}`,
);

export const isPlayerChange = and(
  eq(ratingChanges.userId, sql.placeholder("userId")),
  eq(ratingChanges.clubId, sql.placeholder("clubId")),
);

const selectPairRecords = definePreparedQuery((database) =>
  database
    .select({
      ...playerColumns,
      winCount: sql<number>`(count(*) filter (where ${ratingChanges.isWin}))::int`,
      lossCount: sql<number>`(count(*) filter (where not ${ratingChanges.isWin}))::int`,
    })
    .from(ratingChanges)
    .innerJoin(otherChanges, isInRelation)
    .innerJoin(users, eq(users.id, otherChanges.userId))
    .where(isPlayerChange)
    .groupBy(users.id)
    .having(
      sql`(count(*), ${users.id}) < (${sql.placeholder("afterCount")}, ${sql.placeholder("afterId")})`,
    )
    .orderBy(desc(sql`count(*)`), desc(users.id))
    .limit(sql.placeholder("limit"))
    .prepare("select_pair_records"),
);

/** Lists the record of `userId` against each opponent or with each partner, most games first. */
export async function listPairRecords(
  context: Context,
  viewer: Member,
  { userId, relation, cursor }: PairRecordQuery & { userId: string },
  pageSize = PAGE_SIZE,
): Promise<Page<PairRecord>> {
  const [afterCount, afterId] = parseCursor(recordCursorSchema, cursor) ?? [
    Number.MAX_SAFE_INTEGER,
    MAX_UUID,
  ];
  const rows = await selectPairRecords(context.database).execute({
    clubId: viewer.clubId,
    userId,
    isPartner: relation === "partner",
    afterCount,
    afterId,
    limit: pageSize + 1,
  });
  return createPage(rows, {
    toItem: (row) => ({
      ...toPlayer(context, viewer, row),
      winCount: row.winCount,
      lossCount: row.lossCount,
    }),
    getCursor: (row) => [row.winCount + row.lossCount, row.userId],
    pageSize,
  });
}
