import { sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { playerColumns, toPlayer, type PlayerRow } from "../accounts/players.ts";
import type { Score } from "../games/schemas.ts";
import type { Side } from "../games/tables.ts";
import { mediaJson, toMedia, type MediaViewRow } from "../media/service.ts";
import type { LinkedGame, Moment } from "./schemas.ts";
import { moments } from "./tables.ts";

type LinkedGameRow = {
  id: string;
  startsAt: string;
  courtName: string;
  players: (PlayerRow & { side: Side })[];
  result: Score | null;
};

/** Selects a `LinkedGameRow` from `games`. */
export const linkedGameColumn = sql<LinkedGameRow>`json_build_object(
  'id', games.id,
  'startsAt', games.starts_at,
  'courtName', (select name from courts where id = games.court_id),
  'players', (
    select coalesce(json_agg(json_build_object(
      'userId', users.id, 'name', users.name, 'photoMediaId', null, 'level', users.level,
      'side', side) order by side, slot_index), '[]')
    from signups join users on users.id = signups.user_id where signups.game_id = games.id),
  'result', (
    select json_build_object('outcome', outcome, 'sets', sets, 'winnerSide', winner_side)
    from results where results.game_id = games.id))`;

/** Selects a `MomentViewRow` from `moments` joined with `users` and `media`. */
export const momentViewColumns = {
  id: moments.id,
  caption: moments.caption,
  createdAt: moments.createdAt,
  uploader: playerColumns,
  media: mediaJson,
  game: sql<LinkedGameRow | null>`(select ${linkedGameColumn} from games where games.id = moments.game_id)`,
};

type MomentViewRow = {
  id: string;
  caption: string;
  createdAt: Date;
  uploader: PlayerRow;
  media: MediaViewRow;
  game: LinkedGameRow | null;
};

export function toLinkedGame(context: Context, viewer: Member, row: LinkedGameRow): LinkedGame {
  return {
    ...row,
    startsAt: formatClubTime(new Date(row.startsAt), viewer.timeZone),
    players: row.players.map((player) => ({
      name: toPlayer(context, viewer, player).name,
      side: player.side,
    })),
  };
}

function listMomentActions(viewer: Member, uploaderId: string): Moment["allowedActions"] {
  if (viewer.userId === uploaderId) {
    return ["delete"];
  }
  return viewer.role === "manager" ? ["delete", "block"] : ["report", "block"];
}

export function toMoment(context: Context, viewer: Member, row: MomentViewRow): Moment {
  return {
    id: row.id,
    uploader: toPlayer(context, viewer, row.uploader),
    media: toMedia(context, row.media),
    caption: row.caption,
    game: row.game && toLinkedGame(context, viewer, row.game),
    createdAt: formatClubTime(row.createdAt, viewer.timeZone),
    allowedActions: listMomentActions(viewer, row.uploader.userId),
  };
}
