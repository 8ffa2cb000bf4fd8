import { subDays } from "date-fns";
import { and, desc, eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { createNotFoundError } from "../../http/errors.ts";
import { createPage, PAGE_SIZE, parseCursor, timeCursorSchema } from "../../http/pagination.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { playerJson, toPlayer, type PlayerRow } from "../accounts/players.ts";
import { assertParticipant, playerIdsColumn } from "./access.ts";
import {
  blockedUserIds,
  isNotBlocked,
  selectPreview,
  toMessagePreview,
  viewerId,
  type PreviewRow,
} from "./previews.ts";
import { sendRestrictionColumn } from "./restrictions.ts";
import type { Conversation, ConversationPage, MessagePage } from "./schemas.ts";
import { getOrCreateConversation } from "./service.ts";
import { conversations, readMarks, type ConversationRow } from "./tables.ts";

const MAX_UNREAD_COUNT = 100;
const GAME_CHAT_LISTED_DAYS = 30;

const clubId = sql.placeholder("clubId");
const isViewerMark = and(
  eq(readMarks.conversationId, conversations.id),
  eq(readMarks.userId, viewerId),
);

/** Examines the newest messages only, and skips those sent before the viewer asked to join. */
const unreadCount = sql<number>`(
  select count(*)::int from messages
  where conversation_id = conversations.id
    and sequence > greatest(
      read_marks.last_read_sequence, conversations.last_sequence - ${MAX_UNREAD_COUNT})
    and deleted_at is null and sender_id <> ${viewerId} and ${isNotBlocked(sql`sender_id`)}
    and created_at >= (
      select requested_at from memberships where club_id = ${clubId} and user_id = ${viewerId}))`;

type GameSummaryRow = { id: string; startsAt: string; courtName: string };

const conversationViewColumns = {
  id: conversations.id,
  kind: conversations.kind,
  game: sql<GameSummaryRow | null>`(
    select json_build_object('id', games.id, 'startsAt', games.starts_at, 'courtName', courts.name)
    from games join courts on courts.id = games.court_id where games.id = conversations.game_id)`,
  otherPlayers: sql<PlayerRow[]>`(
    select coalesce(json_agg(${playerJson} order by users.search_name), '[]')
    from users where users.id = any(${playerIdsColumn}) and users.id <> ${viewerId})`,
  lastMessage: selectPreview(sql`preview.conversation_id = conversations.id`),
  unreadCount,
  lastReadSequence: sql<number>`coalesce(read_marks.last_read_sequence, 0)`,
  readByOthersSequence: sql<number>`(
    select coalesce(min(coalesce(mark.last_read_sequence, 0)), 0)
    from unnest(${playerIdsColumn}) as player_id
    left join read_marks mark on mark.conversation_id = conversations.id and mark.user_id = player_id
    where player_id <> ${viewerId})`,
  isMuted: sql<boolean>`coalesce(read_marks.is_muted, false)`,
};

type ConversationViewRow = Pick<ConversationRow, "id" | "kind"> &
  Pick<Conversation, "unreadCount" | "lastReadSequence" | "readByOthersSequence" | "isMuted"> & {
    game: GameSummaryRow | null;
    otherPlayers: PlayerRow[];
    lastMessage: PreviewRow | null;
  };

/** The club's chat, private chats, recent games' chats, and those that a manager opened lately. */
const listedConversationIds = sql`array(
  select id from conversations where club_id = ${clubId} and kind = 'club'
  union all
  select id from conversations where participant_ids @> array[${viewerId}::uuid]
  union all
  select (select id from conversations where game_id = signups.game_id) from signups
  where user_id = ${viewerId} and ends_at > ${sql.placeholder("listedSince")}
  union all
  select conversation_id from read_marks
  where ${sql.placeholder("isManager")} and user_id = ${viewerId}
    and last_read_at > ${sql.placeholder("listedSince")})`;

const selectConversationPage = definePreparedQuery((database) =>
  database
    .select({
      ...conversationViewColumns,
      lastActivityAt: conversations.lastActivityAt,
      totalUnreadCount: sql<number>`
        (sum(case when read_marks.is_muted then 0 else ${unreadCount} end) over ())::int`,
    })
    .from(conversations)
    .leftJoin(readMarks, isViewerMark)
    .where(
      and(
        sql`${conversations.id} = any(${listedConversationIds})`,
        eq(conversations.clubId, clubId),
        sql`(${conversations.kind} = 'club' or ${conversations.lastSequence} > 0)`,
        sql`(${sql.placeholder("beforeTime")}::timestamptz is null or ${conversations.kind} <> 'club'
          and (${conversations.lastActivityAt}, ${conversations.id})
            < (${sql.placeholder("beforeTime")}, ${sql.placeholder("beforeId")}))`,
      ),
    )
    .orderBy(
      desc(sql`${conversations.kind} = 'club'`),
      desc(conversations.lastActivityAt),
      desc(conversations.id),
    )
    .limit(PAGE_SIZE + 1)
    .prepare("select_conversation_page"),
);

const selectConversationDetail = definePreparedQuery((database) =>
  database
    .select({
      ...conversationViewColumns,
      playerIds: playerIdsColumn,
      revision: conversations.revision,
      blockedUserIds,
      sendRestriction: sendRestrictionColumn,
    })
    .from(conversations)
    .leftJoin(readMarks, isViewerMark)
    .where(
      and(
        eq(conversations.id, sql.placeholder("conversationId")),
        eq(conversations.clubId, clubId),
      ),
    )
    .prepare("select_conversation_detail"),
);

function toConversation(context: Context, viewer: Member, row: ConversationViewRow): Conversation {
  return {
    id: row.id,
    kind: row.kind,
    game: row.game && {
      ...row.game,
      startsAt: formatClubTime(new Date(row.game.startsAt), viewer.timeZone),
    },
    otherPlayers: row.otherPlayers.map((player) => toPlayer(context, viewer, player)),
    lastMessage: row.lastMessage && toMessagePreview(context, viewer, row.lastMessage),
    unreadCount: row.unreadCount,
    lastReadSequence: row.lastReadSequence,
    readByOthersSequence: row.readByOthersSequence,
    isMuted: row.isMuted,
  };
}

/** Lists the club's conversation first, creating it if needed, then the others by last message. */
export async function listConversations(
  context: Context,
  viewer: Member,
  cursor: string | undefined,
): Promise<ConversationPage> {
  const [beforeTime, beforeId] = parseCursor(timeCursorSchema, cursor) ?? [null, null];
  const rows = await selectConversationPage(context.database).execute({
    clubId: viewer.clubId,
    viewerId: viewer.userId,
    isManager: viewer.role === "manager",
    listedSince: subDays(context.clock.getNow(), GAME_CHAT_LISTED_DAYS),
    beforeTime,
    beforeId,
  });
  if (!cursor && rows[0]?.kind !== "club") {
    await getOrCreateConversation(context, viewer.clubId, { kind: "club" });
    return listConversations(context, viewer, cursor);
  }
  const page = createPage(rows, {
    toItem: (row) => toConversation(context, viewer, row),
    getCursor: (row) => [row.lastActivityAt, row.id],
  });
  return { ...page, unreadCount: rows[0]?.totalUnreadCount ?? 0 };
}

type ConversationDetail = Omit<MessagePage, "items" | "nextCursor" | "isDelta">;

/** Throws unless `viewer` is a participant. */
export async function getConversationDetail(
  context: Context,
  viewer: Member,
  conversationId: string,
): Promise<ConversationDetail> {
  const [row] = await selectConversationDetail(context.database).execute({
    conversationId,
    clubId: viewer.clubId,
    viewerId: viewer.userId,
  });
  if (!row) {
    throw createNotFoundError("Conversation", conversationId);
  }
  assertParticipant(viewer, row);
  return {
    conversation: toConversation(context, viewer, row),
    revision: row.revision,
    blockedUserIds: row.blockedUserIds,
    sendRestriction: row.sendRestriction,
  };
}
