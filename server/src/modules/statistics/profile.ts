import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery, getOnlyRow } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { users } from "../accounts/tables.ts";
import { getClubMonth, getMonthStart } from "../monthly-work/months.ts";
import { listPairRecords } from "./pairRecords.ts";
import { listPlayerResults } from "./playerResults.ts";
import type { PlayerProfile } from "./schemas.ts";
import { getStanding, toFormEntry, toRankingRow } from "./standings.ts";

const HISTORY_LENGTH = 60;
const SECTION_LENGTH = 5;

const changesOfPlayer = sql`rating_changes
  where user_id = users.id and club_id = ${sql.placeholder("clubId")}`;

const selectProgress = definePreparedQuery((database) =>
  database
    .select({
      monthChange: sql<number>`(
        select coalesce(sum(after - before), 0)::int from ${changesOfPlayer}
          and starts_at >= ${sql.placeholder("monthStart")})`,
      ratingHistory: sql<PlayerProfile["ratingHistory"]>`(
        select coalesce(json_agg(
          json_build_object('startsAt', starts_at, 'before', before, 'after', after)
          order by starts_at, game_id), '[]')
        from (
          select * from ${changesOfPlayer}
          order by starts_at desc, game_id desc limit ${HISTORY_LENGTH}) as latest)`,
      latestAward: sql<PlayerProfile["latestAward"]>`(
        select json_build_object('category', category, 'month', month) from awards
        where user_id = users.id and club_id = ${sql.placeholder("clubId")}
        order by month desc, category limit 1)`,
    })
    .from(users)
    .where(eq(users.id, sql.placeholder("userId")))
    .prepare("select_player_progress"),
);

async function getProgress(
  context: Context,
  { clubId, timeZone }: Member,
  userId: string,
): Promise<Pick<PlayerProfile, "monthChange" | "ratingHistory" | "latestAward">> {
  const monthStart = getMonthStart(getClubMonth(context.clock.getNow(), timeZone), timeZone);
  const row = getOnlyRow(
    await selectProgress(context.database).execute({ clubId, userId, monthStart }),
  );
  const ratingHistory = row.ratingHistory.map(({ startsAt, before, after }) => ({
    startsAt: formatClubTime(new Date(startsAt), timeZone),
    before,
    after,
  }));
  return { ...row, ratingHistory };
}

export async function getPlayerProfile(
  context: Context,
  viewer: Member,
  userId: string,
): Promise<PlayerProfile> {
  const standing = await getStanding(context, viewer.clubId, userId);
  const [progress, opponents, partners, recentResults] = await Promise.all([
    getProgress(context, viewer, userId),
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
    ...progress,
    opponents,
    partners,
    recentResults,
  };
}
