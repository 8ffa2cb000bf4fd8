import { sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { definePreparedQuery, getOnlyRow } from "../../db/database.ts";
import { clubs } from "../clubs/tables.ts";

export const overviewSchema = z
  .object({
    requestCount: z.number(),
    debtorCount: z.number(),
    reportCount: z.number(),
    hasSchedule: z.boolean(),
  })
  .meta({ id: "ManagerOverview" });

const selectOverview = definePreparedQuery((database) =>
  database
    .select({
      requestCount: sql<number>`(
        select count(*)::int from memberships where club_id = clubs.id and status = 'pending')`,
      debtorCount: sql<number>`(
        select count(*)::int from balances where club_id = clubs.id and balance < 0)`,
      reportCount: sql<number>`(
        select count(distinct content_id)::int from reports
        where club_id = clubs.id and status = 'open')`,
      hasSchedule: sql<boolean>`exists (select from schedules where club_id = clubs.id)`,
    })
    .from(clubs)
    .where(sql`${clubs.id} = ${sql.placeholder("clubId")}`)
    .prepare("select_manager_overview"),
);

export async function getOverview(
  context: Context,
  clubId: string,
): Promise<z.infer<typeof overviewSchema>> {
  return getOnlyRow(await selectOverview(context.database).execute({ clubId }));
}
