import { sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getMonthStart, shiftMonth } from "../monthly-work/months.ts";
import type { AwardRow } from "./tables.ts";

/** Returns the players who have the highest positive value of each category in each month. */
export async function listLeaders(
  context: Context,
  { clubId, timeZone }: { clubId: string; timeZone: string },
  months: string[],
): Promise<AwardRow[]> {
  const periods = months.map((month) => ({
    month,
    starts_at: getMonthStart(month, timeZone),
    ends_at: getMonthStart(shiftMonth(month, 1), timeZone),
  }));
  const { rows } = await context.database.execute<AwardRow>(sql`
    with periods as (
      select * from json_to_recordset(${JSON.stringify(periods)})
        as period(month text, starts_at timestamptz, ends_at timestamptz)),
    play as (
      select periods.month, totals.* from periods cross join lateral (
        select user_id, count(*) filter (where is_win) as win_count, sum(after - before) as climb
        from rating_changes
        where club_id = ${clubId} and starts_at >= periods.starts_at and starts_at < periods.ends_at
        group by user_id) as totals),
    candidates as (
      select month, 'most_wins' as category, user_id, win_count as value from play
      union all
      select month, 'best_climb', user_id, climb from play
      union all
      select month, 'top_predictor', user_id, sum(payout - stake) from predictions
      where club_id = ${clubId} and month = any(${sql.param(months)})
      group by month, user_id)
    select ${clubId} as "clubId", month, category, user_id as "userId", value::int
    from (
      select *, rank() over (partition by month, category order by value desc) as rank
      from candidates where value > 0) as ranked
    where rank = 1`);
  return rows;
}
