import { and, eq, inArray } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { publishEvent } from "../../realtime/events.ts";
import { clubs } from "../clubs/tables.ts";
import { listActiveMemberIds } from "../members/queries.ts";
import { formatMonthName, getClubMonth, listMonths, shiftMonth } from "../monthly-work/months.ts";
import { sendNotifications } from "../notifications/send.ts";
import { listLeaders } from "./leaders.ts";
import { AWARD_CATEGORIES, awards, type AwardRow } from "./tables.ts";

async function notifyWinners(
  context: Context,
  clubId: string,
  month: string,
  winners: AwardRow[],
): Promise<void> {
  const memberIds = new Set(await listActiveMemberIds(context, clubId));
  for (const category of AWARD_CATEGORIES) {
    await sendNotifications(context, {
      kind: "award",
      clubId,
      userIds: winners
        .filter((winner) => winner.month === month && winner.category === category)
        .map(({ userId }) => userId)
        .filter((userId) => memberIds.has(userId)),
      link: `/${clubId}/ranking?segment=awards`,
      deduplicationKey: `award:${clubId}:${month}:${category}`,
      getText: (t, language) => ({
        title: t(`awards.title.${category}`),
        body: t("awards.body", { month: formatMonthName(month, language) }),
      }),
    });
  }
}

/**
 * Replaces the awards of every ended month from the month of `since` onward, and notifies the
 * latest month's winners once. The caller holds the club lock.
 */
export async function recomputeAwards(
  context: Context,
  clubId: string,
  since: Date,
): Promise<void> {
  const { timeZone } = getOnlyRow(
    await context.database
      .select({ timeZone: clubs.timeZone })
      .from(clubs)
      .where(eq(clubs.id, clubId)),
  );
  const lastMonth = shiftMonth(getClubMonth(context.clock.getNow(), timeZone), -1);
  const months = listMonths(getClubMonth(since, timeZone), lastMonth);
  if (months.length === 0) {
    return;
  }
  const winners = await listLeaders(context, { clubId, timeZone }, months);
  await context.database
    .delete(awards)
    .where(and(eq(awards.clubId, clubId), inArray(awards.month, months)));
  if (winners.length > 0) {
    await context.database.insert(awards).values(winners);
    await notifyWinners(context, clubId, lastMonth, winners);
  }
  await publishEvent(context, { clubId }, { type: "result.updated", clubId, gameId: null });
}
