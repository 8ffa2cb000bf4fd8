import { eq, sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { definePreparedQuery, getOnlyRow } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { clubs } from "../clubs/tables.ts";
import { getClubMonth, shiftMonth } from "./months.ts";

export const monthPageSchema = z
  .object({
    month: z.string(),
    previousMonth: z.string().nullable().describe("Null in the club's first month"),
    nextMonth: z.string().nullable().describe("Null in the current month"),
  })
  .meta({ id: "MonthPage" });

export type MonthPage = z.infer<typeof monthPageSchema>;

/** A manager can record games that were played before the club was created. */
const selectHistoryStart = definePreparedQuery((database) =>
  database
    .select({
      startsAt: sql`least(clubs.created_at,
        (select min(starts_at) from games where games.club_id = clubs.id))`.mapWith(
        clubs.createdAt,
      ),
    })
    .from(clubs)
    .where(eq(clubs.id, sql.placeholder("clubId")))
    .prepare("select_history_start"),
);

/** Returns `month` with its neighbors. A month before the club's first one selects that one. */
export async function getMonthPage(
  context: Context,
  { clubId, timeZone }: Member,
  month: string,
): Promise<MonthPage> {
  const currentMonth = getClubMonth(context.clock.getNow(), timeZone);
  if (month > currentMonth) {
    const message = `month ${month} is after the current month ${currentMonth}`;
    throw new ApiError(422, "month_in_future", message);
  }
  const { startsAt } = getOnlyRow(await selectHistoryStart(context.database).execute({ clubId }));
  const firstMonth = getClubMonth(startsAt, timeZone);
  const selectedMonth = month < firstMonth ? firstMonth : month;
  return {
    month: selectedMonth,
    previousMonth: selectedMonth > firstMonth ? shiftMonth(selectedMonth, -1) : null,
    nextMonth: selectedMonth < currentMonth ? shiftMonth(selectedMonth, 1) : null,
  };
}
