import { sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { playerJson, toPlayer, type PlayerRow } from "../accounts/players.ts";
import type { MessagePreview } from "./schemas.ts";
import type { MessageType } from "./tables.ts";

export const PREVIEW_LENGTH = 140;

export const viewerId = sql.placeholder("viewerId");

export const blockedUserIds: SQL<string[]> = sql`
  array(select blocked_id from blocks where blocker_id = ${viewerId} order by blocked_id)`;

/** With `<> all(array)`, the planner expects no match among few senders and scans every row. */
export function isNotBlocked(senderId: SQL): SQL {
  return sql`${senderId} not in (select blocked_id from blocks where blocker_id = ${viewerId})`;
}

export type PreviewRow = {
  id: string;
  sequence: number;
  sender: PlayerRow;
  type: MessageType;
  body: string;
  deletedAt: Date | string | null;
  createdAt: Date | string;
};

/** Selects the newest visible message that matches `condition`, which calls the table `preview`. */
export function selectPreview(condition: SQL): SQL<PreviewRow | null> {
  return sql`(
    select json_build_object(
      'id', preview.id, 'sequence', preview.sequence, 'type', preview.type,
      'body', left(preview.body, ${PREVIEW_LENGTH}),
      'deletedAt', preview.deleted_at, 'createdAt', preview.created_at,
      'sender', (select ${playerJson} from users where users.id = preview.sender_id))
    from messages preview
    where ${condition} and ${isNotBlocked(sql`preview.sender_id`)}
    order by preview.sequence desc limit 1)`;
}

export function toMessagePreview(
  context: Context,
  viewer: Member,
  row: PreviewRow,
): MessagePreview {
  return {
    id: row.id,
    sequence: row.sequence,
    sender: toPlayer(context, viewer, row.sender),
    type: row.type,
    body: row.body,
    isDeleted: row.deletedAt !== null,
    createdAt: formatClubTime(new Date(row.createdAt), viewer.timeZone),
  };
}
