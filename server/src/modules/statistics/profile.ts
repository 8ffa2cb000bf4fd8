import { and, desc, eq, gte, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery, getOnlyRow } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { awards } from "../awards/tables.ts";
import { getClubMonth, getMonthStart } from "../monthly-work/months.ts";
import { ratingChanges } from "../ratings/tables.ts";
import { isPlayerChange, listPairRecords } from "./pairRecords.ts";
import { listPlayerResults } from "./playerResults.ts";
import type { PlayerProfile } from "./schemas.ts";
import { getStanding, toFormEntry, toRankingRow } from "./standings.ts";

const HISTORY_LENGTH = 60;
const SECTION_LENGTH = 5;

const selectRatingHistory = definePreparedQuery((database) =>
  database
    .select({
      startsAt: ratingChanges.startsAt,
      before: ratingChanges.before,
      after: ratingChanges.after,
    })
    .from(ratingChanges)
    .where(isPlayerChange)
    .orderBy(desc(ratingChanges.startsAt), desc(ratingChanges.gameId))
    .limit(HISTORY_LENGTH)
    .prepare("select_rating_history"),
);

const selectChangeSince = definePreparedQuery((database) =>
  database
    .select({
      change: sql<number>`coalesce(sum(${ratingChanges.after} - ${ratingChanges.before}), 0)::int`,
    })
    .from(ratingChanges)
    .where(and(isPlayerChange, gte(ratingChanges.startsAt, sql.placeholder("since"))))
    .prepare("select_rating_change_since"),
);

const selectLatestAward = definePreparedQuery((database) =>
  database
    .select({ category: awards.category, month: awards.month })
    .from(awards)
    .where(
      and(
        eq(awards.userId, sql.placeholder("userId")),
        eq(awards.clubId, sql.placeholder("clubId")),
      ),
    )
    .orderBy(desc(awards.month), awards.category)
    .limit(1)
    .prepare("select_latest_player_award"),
);

async function listRatingHistory(
  context: Context,
  { clubId, timeZone }: Member,
  userId: string,
): Promise<PlayerProfile["ratingHistory"]> {
  const rows = await selectRatingHistory(context.database).execute({ clubId, userId });
  return rows
    .toReversed()
    .map((row) => ({ ...row, startsAt: formatClubTime(row.startsAt, timeZone) }));
}

async function getMonthChange(
  context: Context,
  { clubId, timeZone }: Member,
  userId: string,
): Promise<number> {
  const since = getMonthStart(getClubMonth(context.clock.getNow(), timeZone), timeZone);
  const rows = await selectChangeSince(context.database).execute({ clubId, userId, since });
  return getOnlyRow(rows).change;
}

export async function getPlayerProfile(
  context: Context,
  viewer: Member,
  userId: string,
): Promise<PlayerProfile> {
  const standing = await getStanding(context, viewer.clubId, userId);
  const [monthChange, ratingHistory, [latestAward], opponents, partners, recentResults] =
    await Promise.all([
      getMonthChange(context, viewer, userId),
      listRatingHistory(context, viewer, userId),
      selectLatestAward(context.database).execute({ clubId: viewer.clubId, userId }),
      listPairRecords(context, viewer, { userId, relation: "opponent" }, SECTION_LENGTH),
      listPairRecords(context, viewer, { userId, relation: "partner" }, SECTION_LENGTH),
      listPlayerResults(context, viewer, { userId }, SECTION_LENGTH),
    ]);
  const { summary } = standing;
  return {
    ...toRankingRow(context, viewer, standing),
    isActiveMember: standing.isActiveMember,
    winRate: summary && summary.winCount / (summary.winCount + summary.lossCount),
    longestWinStreak: summary?.longestWinStreak ?? 0,
    currentStreak: summary && {
      outcome: toFormEntry(summary.streak > 0),
      length: Math.abs(summary.streak),
    },
    monthChange,
    ratingHistory,
    latestAward: latestAward ?? null,
    opponents,
    partners,
    recentResults,
  };
}
