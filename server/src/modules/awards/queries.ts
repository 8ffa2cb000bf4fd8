import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { playerColumns, toPlayer, type PlayerRow } from "../accounts/players.ts";
import { users } from "../accounts/tables.ts";
import { getMonthPage } from "../monthly-work/monthPages.ts";
import { getClubMonth, shiftMonth } from "../monthly-work/months.ts";
import { listLeaders } from "./leaders.ts";
import type { MonthAwards } from "./schemas.ts";
import { AWARD_CATEGORIES, awards, type AwardRow } from "./tables.ts";

type WinnerRow = PlayerRow & Pick<AwardRow, "category" | "value">;

const selectWinners = definePreparedQuery((database) =>
  database
    .select({ ...playerColumns, category: awards.category, value: awards.value })
    .from(awards)
    .innerJoin(users, eq(users.id, awards.userId))
    .where(
      and(eq(awards.clubId, sql.placeholder("clubId")), eq(awards.month, sql.placeholder("month"))),
    )
    .orderBy(users.searchName)
    .prepare("select_award_winners"),
);

async function listCurrentLeaders(
  context: Context,
  viewer: Member,
  month: string,
): Promise<WinnerRow[]> {
  const leaders = await listLeaders(context, viewer, [month]);
  const players = await context.database
    .select(playerColumns)
    .from(users)
    .where(sql`${users.id} = any(${sql.param(leaders.map(({ userId }) => userId))})`)
    .orderBy(users.searchName);
  return players.flatMap((player) =>
    leaders
      .filter(({ userId }) => userId === player.userId)
      .map(({ category, value }) => ({ ...player, category, value })),
  );
}

export async function getMonthAwards(
  context: Context,
  viewer: Member,
  month: string | undefined,
): Promise<MonthAwards> {
  const currentMonth = getClubMonth(context.clock.getNow(), viewer.timeZone);
  const period = await getMonthPage(context, viewer, month ?? shiftMonth(currentMonth, -1));
  const isFinal = period.month < currentMonth;
  const rows = isFinal
    ? await selectWinners(context.database).execute({ clubId: viewer.clubId, month: period.month })
    : await listCurrentLeaders(context, viewer, period.month);
  const categories = AWARD_CATEGORIES.map((category) => {
    const winners = rows.filter((row) => row.category === category);
    return {
      category,
      value: winners[0]?.value ?? null,
      winners: winners.map((row) => toPlayer(context, viewer, row)),
    };
  });
  return { period, isFinal, categories };
}
