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

const selectPairRecords = definePreparedQuery((database) => {
  const records = database
    .select({
      userId: otherChanges.userId,
      winCount: sql<number>`(count(*) filter (where ${ratingChanges.isWin}))::int`.as("win_count"),
      lossCount: sql<number>`(count(*) filter (where not ${ratingChanges.isWin}))::int`.as(
        "loss_count",
      ),
    })
    .from(ratingChanges)
    .innerJoin(otherChanges, isInRelation)
    .where(isPlayerChange)
    .groupBy(otherChanges.userId)
    .having(
      sql`(count(*), ${otherChanges.userId}) < (${sql.placeholder("afterCount")}, ${sql.placeholder("afterId")})`,
    )
    .orderBy(desc(sql`count(*)`), desc(otherChanges.userId))
    .limit(sql.placeholder("limit"))
    .as("records");
  return database
    .select({ ...playerColumns, winCount: records.winCount, lossCount: records.lossCount })
    .from(records)
    .innerJoin(users, eq(users.id, records.userId))
    .orderBy(desc(sql`win_count + loss_count`), desc(users.id))
    .prepare("select_pair_records");
});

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
      winCount: row.winCount,
      lossCount: row.lossCount,
      ...toPlayer(context, viewer, row),
    }),
    getCursor: (row) => [row.winCount + row.lossCount, row.userId],
    pageSize,
  });
}
