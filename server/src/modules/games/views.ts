import { differenceInMinutes } from "date-fns";
import { getTableColumns, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { toPlayer, type PlayerRow } from "../accounts/players.ts";
import {
  getCapacity,
  getGameStatus,
  isLevelInRange,
  isSignedUp,
  listAllowedActions,
  type Slot,
} from "./rules.ts";
import type { Game, Score } from "./schemas.ts";
import { games, type GameRow } from "./tables.ts";

/** For a query on `games`. */
export const hasOpenSlot = sql<boolean>`(
  (select count(*) from signups where game_id = games.id)
    < case games.format when 'singles' then 2 else 4 end)`;

/** Selects a `GameViewRow` from `games`. The query takes the placeholder `viewerId`. */
export const gameViewColumns = {
  ...getTableColumns(games),
  courtName: sql<string>`(select name from courts where id = games.court_id)`,
  signups: sql<(PlayerRow & Slot)[]>`(
    select coalesce(json_agg(json_build_object(
      'userId', users.id, 'name', users.name, 'photoMediaId', users.photo_media_id,
      'level', users.level, 'side', side, 'slotIndex', slot_index) order by side, slot_index), '[]')
    from signups join users on users.id = signups.user_id where game_id = games.id)`,
  result: sql<Score | null>`(
    select json_build_object('outcome', outcome, 'sets', sets, 'winnerSide', winner_side)
    from results where game_id = games.id)`,
  waitlistUserIds: sql<string[]>`array(
    select user_id::text from waitlist_entries where game_id = games.id order by sequence_number)`,
  isViewerBusy: sql<boolean>`exists (
    select from signups where user_id = ${sql.placeholder("viewerId")} and is_active
      and signups.ends_at > games.starts_at and signups.starts_at < games.ends_at)`,
};

export type GameViewRow = GameRow & {
  courtName: string;
  signups: (PlayerRow & Slot)[];
  result: Score | null;
  waitlistUserIds: string[];
  isViewerBusy: boolean;
};

export function toGame(context: Context, viewer: Member, row: GameViewRow): Game {
  const now = context.clock.getNow();
  const waitlistIndex = row.waitlistUserIds.indexOf(viewer.userId);
  const isWaitlisted = waitlistIndex >= 0;
  const allowedActions = listAllowedActions(row, { isWaitlisted, ...viewer }, now);
  const isViewerLevelInRange = isLevelInRange(row, viewer.level);
  return {
    id: row.id,
    clubId: row.clubId,
    tournamentId: row.tournamentId,
    scheduleId: row.scheduleId,
    status: getGameStatus(row, now),
    startsAt: formatClubTime(row.startsAt, viewer.timeZone),
    endsAt: formatClubTime(row.endsAt, viewer.timeZone),
    durationMin: differenceInMinutes(row.endsAt, row.startsAt),
    court: { id: row.courtId, name: row.courtName },
    levelMin: row.levelMin,
    levelMax: row.levelMax,
    format: row.format,
    capacity: getCapacity(row.format),
    feeAmount: row.feeAmount,
    signups: row.signups.map((signup) => ({
      side: signup.side,
      slotIndex: signup.slotIndex,
      ...toPlayer(context, viewer, signup),
    })),
    waitlistCount: row.waitlistUserIds.length,
    viewerWaitlistPosition: isWaitlisted ? waitlistIndex + 1 : null,
    result: row.result,
    isViewerPlaying: isSignedUp(row, viewer.userId),
    isViewerLevelInRange,
    isFitForViewer: allowedActions.includes("sign_up") && isViewerLevelInRange && !row.isViewerBusy,
    allowedActions,
  };
}
