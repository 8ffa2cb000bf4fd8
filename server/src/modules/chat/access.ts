import { eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { ApiError, createNotFoundError } from "../../http/errors.ts";
import type { Audience } from "../../realtime/events.ts";
import { listActiveMemberIds } from "../members/queries.ts";
import { conversations, messages, type ConversationRow, type MessageRow } from "./tables.ts";

/** `playerIds` holds a private conversation's participants or a game's lineup; a club has none. */
export type ConversationState = ConversationRow & { playerIds: string[] };

export const playerIdsColumn: SQL<string[]> = sql`coalesce(
  conversations.participant_ids,
  array(select user_id from signups where game_id = conversations.game_id order by side, slot_index))`;

const selectConversationState = definePreparedQuery((database) =>
  database
    .select({ ...getTableColumns(conversations), playerIds: playerIdsColumn })
    .from(conversations)
    .where(eq(conversations.id, sql.placeholder("conversationId")))
    .prepare("select_conversation_state"),
);

export async function getConversationState(
  context: Context,
  conversationId: string,
): Promise<ConversationState> {
  const [row] = await selectConversationState(context.database).execute({ conversationId });
  if (!row) {
    throw createNotFoundError("Conversation", conversationId);
  }
  return row;
}

/** A game's chat admits its players and managers; a private one, its participants only. */
export function assertParticipant(
  viewer: Member,
  { kind, playerIds }: Pick<ConversationState, "kind" | "playerIds">,
): void {
  const isGameManager = kind === "game" && viewer.role === "manager";
  if (kind !== "club" && !isGameManager && !playerIds.includes(viewer.userId)) {
    const message = `User ${viewer.userId} is not a participant of this ${kind} conversation`;
    throw new ApiError(403, "not_in_conversation", message);
  }
}

export async function getAccessibleConversation(
  context: Context,
  viewer: Member,
  conversationId: string,
): Promise<ConversationState> {
  const conversation = await getConversationState(context, conversationId);
  if (conversation.clubId !== viewer.clubId) {
    throw createNotFoundError("Conversation", conversationId);
  }
  assertParticipant(viewer, conversation);
  return conversation;
}

export async function findMessageRow(
  context: Context,
  messageId: string,
): Promise<MessageRow | undefined> {
  const [row] = await context.database.select().from(messages).where(eq(messages.id, messageId));
  return row;
}

/** Throws unless the message is in a conversation that `viewer` can read. */
export async function getAccessibleMessage(
  context: Context,
  viewer: Member,
  messageId: string,
): Promise<MessageRow> {
  const message = await findMessageRow(context, messageId);
  if (!message) {
    throw createNotFoundError("Message", messageId);
  }
  await getAccessibleConversation(context, viewer, message.conversationId);
  return message;
}

/** A club conversation is addressed by its club, so that a sender never lists the members. */
export async function getAudience(
  context: Context,
  { clubId, kind, playerIds }: ConversationState,
): Promise<Audience> {
  if (kind === "club") {
    return { clubId };
  }
  const managerIds = kind === "game" ? await listActiveMemberIds(context, clubId, "manager") : [];
  return { clubId, userIds: [...new Set([...playerIds, ...managerIds])] };
}
