import { addHours } from "date-fns";
import { and, eq, getTableColumns, gt, isNull, lte, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { users } from "../accounts/tables.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { memberships } from "../members/tables.ts";
import { isFitForUser, notifyOfGame, type GameMessage } from "./notifications.ts";
import { findGameState } from "./queries.ts";
import { SUGGESTION_WINDOW_HOURS } from "./rules.ts";
import { games, isScheduled, signups, type GameRow } from "./tables.ts";
import { hasOpenSlot } from "./views.ts";

const REMINDER_LEAD_HOURS = 2;

type DueNotification = { game: GameRow; userIds: string[]; deduplicationKey: string };

function isStartingWithin(now: Date, hourCount: number): SQL | undefined {
  return and(isScheduled, gt(games.startsAt, now), lte(games.startsAt, addHours(now, hourCount)));
}

function isUnsent(deduplicationKey: SQL<string>): SQL {
  return sql`not exists (
    select from notifications
    where deduplication_key = ${deduplicationKey} and notifications.user_id = ${users.id})`;
}

async function sendDueNotifications(
  context: Context,
  message: GameMessage,
  dueNotifications: DueNotification[],
): Promise<void> {
  for (const { game, ...notification } of dueNotifications) {
    await runWithClubLock(context, game.clubId, async (context) => {
      const currentGame = await findGameState(context, game.id);
      if (currentGame?.state === "scheduled") {
        await notifyOfGame(context, currentGame, { ...notification, message });
      }
    });
  }
}

/** Suggests each open game of the next 24 hours to the members it fits, once per member. */
export async function suggestOpenGames(context: Context): Promise<void> {
  const deduplicationKey = sql<string>`'game_needs_player:' || ${games.id}`;
  const dueNotifications = await context.database
    .select({
      game: getTableColumns(games),
      userIds: sql<string[]>`array_agg(${users.id}::text)`,
      deduplicationKey,
    })
    .from(games)
    .innerJoin(memberships, eq(memberships.clubId, games.clubId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        isStartingWithin(context.clock.getNow(), SUGGESTION_WINDOW_HOURS),
        isNull(games.tournamentId),
        hasOpenSlot,
        eq(memberships.status, "active"),
        isFitForUser,
        isUnsent(deduplicationKey),
      ),
    )
    .groupBy(games.id);
  await sendDueNotifications(context, "needsPlayer", dueNotifications);
}

/** Skips players who signed up within the lead time. A moved game is due again. */
export async function sendGameReminders(context: Context): Promise<void> {
  const deduplicationKey = sql<string>`
    'game_reminder:' || ${games.id} || ':' || extract(epoch from ${games.startsAt})::bigint`;
  const dueNotifications = await context.database
    .select({
      game: getTableColumns(games),
      userIds: sql<string[]>`array_agg(${users.id}::text)`,
      deduplicationKey,
    })
    .from(games)
    .innerJoin(signups, eq(signups.gameId, games.id))
    .innerJoin(users, eq(users.id, signups.userId))
    .where(
      and(
        isStartingWithin(context.clock.getNow(), REMINDER_LEAD_HOURS),
        sql`${signups.createdAt} < ${games.startsAt} - make_interval(hours => ${REMINDER_LEAD_HOURS})`,
        isUnsent(deduplicationKey),
      ),
    )
    .groupBy(games.id);
  await sendDueNotifications(context, "reminder", dueNotifications);
}
