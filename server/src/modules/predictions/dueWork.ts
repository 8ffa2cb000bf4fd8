import { subDays } from "date-fns";
import { and, eq, lte, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { games } from "../games/tables.ts";
import { memberships } from "../members/tables.ts";
import { shiftMonth } from "../monthly-work/months.ts";
import { runMonthlyTask, type ClubMonth } from "../monthly-work/service.ts";
import { sendNotifications } from "../notifications/send.ts";
import { addCoins, selectCoins } from "./coins.ts";
import { RESULT_TIMEOUT_DAYS, TOP_UP_COINS } from "./rules.ts";
import { publishPredictionUpdate, refundGamePredictions } from "./service.ts";
import { predictions } from "./tables.ts";

export async function refundOverduePredictions(context: Context): Promise<void> {
  const latestEnd = subDays(context.clock.getNow(), RESULT_TIMEOUT_DAYS);
  const overdueGames = await context.database
    .selectDistinct({ gameId: games.id, clubId: games.clubId })
    .from(predictions)
    .innerJoin(games, eq(games.id, predictions.gameId))
    .where(and(sql`${predictions.status} = 'open'`, lte(games.endsAt, latestEnd)));
  for (const { gameId, clubId } of overdueGames) {
    await runWithClubLock(context, clubId, (context) =>
      refundGamePredictions(context, gameId, "result_overdue"),
    );
  }
}

/** Reads the coins at the end of the previous month, so a late run grants the same amounts. */
async function topUpClubCoins(context: Context, { clubId, month }: ClubMonth): Promise<void> {
  const balances = await context.database
    .select({
      userId: memberships.userId,
      coins: selectCoins(clubId, sql`memberships.user_id`, shiftMonth(month, -1)),
    })
    .from(memberships)
    .where(and(eq(memberships.clubId, clubId), eq(memberships.status, "active")));
  const topUps = balances
    .filter(({ coins }) => coins < TOP_UP_COINS)
    .map(({ userId, coins }) => ({ userId, amount: TOP_UP_COINS - coins }));
  await addCoins(context, { clubId, month }, topUps);
  await sendNotifications(context, {
    kind: "prediction",
    clubId,
    userIds: topUps.map(({ userId }) => userId),
    link: `/${clubId}/predictions`,
    getText: (t) => ({ title: t("predictions.topUpTitle"), body: t("predictions.topUpBody") }),
  });
  await publishPredictionUpdate(context, clubId, null);
}

export function topUpCoins(context: Context): Promise<void> {
  return runMonthlyTask(context, "coins", topUpClubCoins);
}
