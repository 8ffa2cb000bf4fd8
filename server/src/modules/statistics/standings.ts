import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { createNotFoundError } from "../../http/errors.ts";
import { playerColumns, toPlayer, type PlayerRow } from "../accounts/players.ts";
import { users } from "../accounts/tables.ts";
import { inactiveUserIds } from "../members/inactive.ts";
import { memberships } from "../members/tables.ts";
import { playerRatings } from "../ratings/tables.ts";
import type { FormEntry, RankingRow } from "./schemas.ts";

/** A member with their rating summary, which is null before the first rated result. */
export type Standing = PlayerRow & {
  rank: number | null;
  summary: Pick<
    typeof playerRatings.$inferSelect,
    "rating" | "lastChange" | "winCount" | "lossCount" | "form"
  > | null;
};

type MemberStanding = Standing & {
  summary: typeof playerRatings.$inferSelect | null;
  isActiveMember: boolean;
};

export const isMembershipRating = and(
  eq(playerRatings.clubId, memberships.clubId),
  eq(playerRatings.userId, memberships.userId),
);

const selectStanding = definePreparedQuery((database) =>
  database
    .select({
      ...playerColumns,
      status: memberships.status,
      summary: playerRatings,
      higherRatedCount: sql<number>`(
        select count(*)::int from player_ratings as other
        where other.club_id = memberships.club_id and other.rating > player_ratings.rating
          and other.user_id not in ${inactiveUserIds})`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(playerRatings, isMembershipRating)
    .where(
      and(
        eq(memberships.clubId, sql.placeholder("clubId")),
        eq(memberships.userId, sql.placeholder("userId")),
      ),
    )
    .prepare("select_standing"),
);

/** A former member keeps a standing without a rank. An applicant who never played has none. */
export async function getStanding(
  context: Context,
  clubId: string,
  userId: string,
): Promise<MemberStanding> {
  const [row] = await selectStanding(context.database).execute({ clubId, userId });
  const isApplicant = row?.status === "pending" || row?.status === "rejected";
  if (!row || (isApplicant && !row.summary)) {
    throw createNotFoundError("Player", userId);
  }
  const isActiveMember = row.status === "active";
  return {
    ...row,
    isActiveMember,
    rank: isActiveMember && row.summary ? row.higherRatedCount + 1 : null,
  };
}

export function toFormEntry(isWin: boolean): FormEntry {
  return isWin ? "win" : "loss";
}

export function toRankingRow(context: Context, viewer: Member, standing: Standing): RankingRow {
  const { rank, summary } = standing;
  return {
    rank,
    rating: summary?.rating ?? null,
    lastChange: summary?.lastChange ?? null,
    winCount: summary?.winCount ?? 0,
    lossCount: summary?.lossCount ?? 0,
    form: summary?.form.map(toFormEntry) ?? [],
    ...toPlayer(context, viewer, standing),
  };
}
