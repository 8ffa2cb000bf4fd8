import { eq, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { formatGameTime } from "../../i18n/translate.ts";
import { users } from "../accounts/tables.ts";
import { clubs, courts } from "../clubs/tables.ts";
import { sendNotifications } from "../notifications/send.ts";
import type { NotificationKind } from "../notifications/tables.ts";
import { games, type GameRow } from "./tables.ts";

/** Each message is a key under `games.notifications` in the translations. */
const KIND_BY_MESSAGE = {
  opened: "game_opened",
  fits: "game_fits",
  weeklyOpened: "game_opened",
  weeklyFits: "game_fits",
  needsPlayer: "game_needs_player",
  full: "game_full",
  changed: "game_changed",
  lineupChanged: "game_changed",
  added: "game_changed",
  removed: "game_changed",
  cancelled: "game_cancelled",
  promoted: "waitlist_promoted",
  reminder: "game_reminder",
  skipped: "schedule_conflict",
} as const satisfies Record<string, NotificationKind>;

export type GameMessage = keyof typeof KIND_BY_MESSAGE;

type GameSummary = Pick<GameRow, "clubId" | "courtId" | "startsAt" | "levelMin" | "levelMax">;
type GameNotification = { message: GameMessage; userIds: string[]; deduplicationKey?: string };

/** For a query that joins `games` and `users`: the user's level is in range and they are free. */
export const isFitForUser: SQL<boolean> = sql`(
  ${users.level} between ${games.levelMin} and ${games.levelMax}
  and not exists (
    select from signups where signups.user_id = ${users.id} and is_active
      and signups.ends_at > ${games.startsAt} and signups.starts_at < ${games.endsAt}))`;

export function getGameLink(game: Pick<GameRow, "id" | "clubId">): string {
  return `/${game.clubId}/game/${game.id}`;
}

export async function sendGameMessage(
  context: Context,
  game: GameSummary,
  { message, ...input }: GameNotification & { link: string },
): Promise<void> {
  if (input.userIds.length === 0) {
    return;
  }
  const { timeZone, ...names } = getOnlyRow(
    await context.database
      .select({ clubName: clubs.name, timeZone: clubs.timeZone, courtName: courts.name })
      .from(courts)
      .innerJoin(clubs, eq(clubs.id, courts.clubId))
      .where(eq(courts.id, game.courtId)),
  );
  const levels = { levelMin: game.levelMin.toFixed(1), levelMax: game.levelMax.toFixed(1) };
  await sendNotifications(context, {
    ...input,
    kind: KIND_BY_MESSAGE[message],
    clubId: game.clubId,
    getText: (t, language) => {
      const time = formatGameTime(game.startsAt, timeZone, language);
      const values = { ...names, ...levels, time };
      return {
        title: t(`games.notifications.${message}.title`, values),
        body: t(`games.notifications.${message}.body`, values),
      };
    },
  });
}

export function notifyOfGame(
  context: Context,
  game: GameRow,
  notification: GameNotification,
): Promise<void> {
  return sendGameMessage(context, game, { ...notification, link: getGameLink(game) });
}
