import { and, desc, eq, getTableColumns, gt, lt, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery, getOnlyRow, type Database } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { createPage, parseCursor } from "../../http/pagination.ts";
import { playerJson, type PlayerRow } from "../accounts/players.ts";
import { mediaJson, toMedia, type MediaViewRow } from "../media/service.ts";
import { listProposalsByMessageIds } from "../proposals/views.ts";
import { getConversationDetail } from "./conversationQueries.ts";
import { isNotBlocked, selectPreview, toMessagePreview, type PreviewRow } from "./previews.ts";
import { listMessageActions } from "./rules.ts";
import { sequenceSchema, type Message, type MessagePage, type MessageQuery } from "./schemas.ts";
import { messages, type MessageRow } from "./tables.ts";

export const MESSAGE_PAGE_SIZE = 40;
/** A client that missed more changes than this gets the newest page instead. */
export const MAX_DELTA_SIZE = 300;
const MAX_SEQUENCE = 2 ** 31 - 1;

type MessageViewRow = MessageRow & {
  sender: PlayerRow;
  media: MediaViewRow | null;
  replyTo: PreviewRow | null;
};

type MessageViewQuery = {
  execute(values: Record<string, unknown>): Promise<MessageViewRow[]>;
};

type QueryOptions = { name: string; condition: SQL; order: SQL; limit: number };

/** Messages from users whom the viewer blocked are left out. */
function defineMessageQuery(options: QueryOptions): (database: Database) => MessageViewQuery {
  return definePreparedQuery((database) =>
    database
      .select({
        ...getTableColumns(messages),
        sender: sql<PlayerRow>`(select ${playerJson} from users where id = messages.sender_id)`,
        media: sql<MediaViewRow | null>`(select ${mediaJson} from media where id = messages.media_id)`,
        replyTo: selectPreview(sql`preview.id = messages.reply_to_id`),
      })
      .from(messages)
      .where(
        and(
          eq(messages.conversationId, sql.placeholder("conversationId")),
          options.condition,
          isNotBlocked(sql`${messages.senderId}`),
        ),
      )
      .orderBy(options.order)
      .limit(options.limit)
      .prepare(options.name),
  );
}

const selectMessage = defineMessageQuery({
  name: "select_message",
  condition: eq(messages.id, sql.placeholder("messageId")),
  order: desc(messages.sequence),
  limit: 1,
});

const selectMessagePage = defineMessageQuery({
  name: "select_message_page",
  condition: lt(messages.sequence, sql.placeholder("beforeSequence")),
  order: desc(messages.sequence),
  limit: MESSAGE_PAGE_SIZE + 1,
});

const selectChangedMessages = defineMessageQuery({
  name: "select_changed_messages",
  condition: gt(messages.revision, sql.placeholder("afterRevision")),
  order: desc(messages.revision),
  limit: MAX_DELTA_SIZE + 1,
});

async function toMessages(
  context: Context,
  viewer: Member,
  rows: MessageViewRow[],
): Promise<Message[]> {
  const proposalRows = rows.filter(({ type, deletedAt }) => type === "proposal" && !deletedAt);
  const proposalMessageIds = proposalRows.map(({ id }) => id);
  const proposals = await listProposalsByMessageIds(context, viewer, proposalMessageIds);
  return rows.map((row) => ({
    conversationId: row.conversationId,
    media: row.media && toMedia(context, row.media),
    waveform: row.waveform,
    proposal: proposals.get(row.id) ?? null,
    replyTo: row.replyTo && toMessagePreview(context, viewer, row.replyTo),
    allowedActions: listMessageActions(viewer, row),
    ...toMessagePreview(context, viewer, row),
  }));
}

export async function getMessage(
  context: Context,
  viewer: Member,
  { id, conversationId }: MessageRow,
): Promise<Message> {
  const rows = await selectMessage(context.database).execute({
    messageId: id,
    conversationId,
    viewerId: viewer.userId,
  });
  return getOnlyRow(await toMessages(context, viewer, rows));
}

/**
 * Lists messages, newest first. The revision is read before the messages, so a change that
 * commits in between is returned twice at worst, and never skipped.
 */
export async function listMessages(
  context: Context,
  viewer: Member,
  conversationId: string,
  { cursor, afterRevision }: MessageQuery,
): Promise<MessagePage> {
  const detail = await getConversationDetail(context, viewer, conversationId);
  const values = { conversationId, viewerId: viewer.userId };
  if (afterRevision !== undefined) {
    const rows = await selectChangedMessages(context.database).execute({
      ...values,
      afterRevision,
    });
    if (rows.length <= MAX_DELTA_SIZE) {
      const items = await toMessages(context, viewer, rows);
      return { ...detail, items, nextCursor: null, isDelta: true };
    }
  }
  const beforeSequence = parseCursor(sequenceSchema, cursor) ?? MAX_SEQUENCE;
  const rows = await selectMessagePage(context.database).execute({ ...values, beforeSequence });
  const page = createPage(rows, {
    toItem: (row) => row,
    getCursor: (row) => row.sequence,
    pageSize: MESSAGE_PAGE_SIZE,
  });
  const items = await toMessages(context, viewer, page.items);
  return { ...detail, items, nextCursor: page.nextCursor, isDelta: false };
}
