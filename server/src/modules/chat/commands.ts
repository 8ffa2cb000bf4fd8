import { addSeconds } from "date-fns";
import { and, eq, sql } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { ApiError, createForbiddenError, createNotFoundError } from "../../http/errors.ts";
import { publishEvent } from "../../realtime/events.ts";
import { games, signups } from "../games/tables.ts";
import { getOwnMedia } from "../media/service.ts";
import { parseMediaId } from "../media/urls.ts";
import { assertActiveMembers } from "../members/queries.ts";
import { markConversationNotificationsRead } from "../notifications/service.ts";
import { assertParticipant, findMessageRow, getAccessibleConversation } from "./access.ts";
import { getConversationDetail } from "./conversationQueries.ts";
import { getMessage } from "./messageQueries.ts";
import { assertSendAllowed } from "./restrictions.ts";
import { listMessageActions } from "./rules.ts";
import type {
  Conversation,
  ConversationInput,
  Message,
  MessageInput,
  ReadMarkInput,
} from "./schemas.ts";
import {
  findRepeatedMessage,
  getOrCreateConversation,
  getOrCreatePrivateConversation,
  insertMessage,
  removeMessage,
} from "./service.ts";
import { readMarks, type ConversationRow, type MessageRow } from "./tables.ts";

/** The app renews the mark more often than this while a conversation is on screen. */
const OPEN_DURATION_SECONDS = 60;
const READ_MARK_KEY = [readMarks.conversationId, readMarks.userId];

async function openGameConversation(
  context: Context,
  viewer: Member,
  gameId: string,
): Promise<ConversationRow> {
  const rows = await context.database
    .select({ userId: signups.userId })
    .from(games)
    .leftJoin(signups, eq(signups.gameId, games.id))
    .where(and(eq(games.id, gameId), eq(games.clubId, viewer.clubId)));
  if (rows.length === 0) {
    throw createNotFoundError("Game", gameId);
  }
  const playerIds = rows.flatMap(({ userId }) => userId ?? []);
  assertParticipant(viewer, { kind: "game", playerIds });
  return getOrCreateConversation(context, viewer.clubId, { kind: "game", gameId });
}

async function openPrivateConversation(
  context: Context,
  viewer: Member,
  userId: string,
): Promise<ConversationRow> {
  if (userId === viewer.userId) {
    throw new ApiError(422, "message_to_self", `userId ${userId} is the caller's own id`);
  }
  await assertActiveMembers(context, viewer.clubId, [userId]);
  return getOrCreatePrivateConversation(context, viewer.clubId, [viewer.userId, userId]);
}

export async function openConversation(
  context: Context,
  viewer: Member,
  input: ConversationInput,
): Promise<Conversation> {
  const { id } =
    "gameId" in input
      ? await openGameConversation(context, viewer, input.gameId)
      : await openPrivateConversation(context, viewer, input.userId);
  const { conversation } = await getConversationDetail(context, viewer, id);
  return conversation;
}

async function getConversationMessage(
  context: Context,
  conversationId: string,
  messageId: string,
): Promise<MessageRow> {
  const message = await findMessageRow(context, messageId);
  if (message?.conversationId !== conversationId) {
    throw createNotFoundError("Message", messageId);
  }
  return message;
}

export async function sendMessage(
  context: Context,
  viewer: Member,
  conversationId: string,
  { id, body, mediaUrl, waveform, replyToId }: MessageInput,
): Promise<Message> {
  const { kind } = await getAccessibleConversation(context, viewer, conversationId);
  const identity = { id, conversationId, senderId: viewer.userId };
  // A repeated send is acknowledged even if a check below would refuse it by now.
  const repeatedMessage = await findRepeatedMessage(context, identity);
  if (repeatedMessage) {
    return getMessage(context, viewer, repeatedMessage);
  }
  if (kind === "private") {
    await assertSendAllowed(context, viewer, conversationId);
  }
  if (replyToId) {
    await getConversationMessage(context, conversationId, replyToId);
  }
  const media = mediaUrl ? await getOwnMedia(context, viewer.userId, parseMediaId(mediaUrl)) : null;
  const message = await insertMessage(context, {
    ...identity,
    type: media?.type ?? "text",
    body,
    mediaId: media?.id,
    waveform: media?.type === "voice" ? waveform : undefined,
    replyToId,
  });
  return getMessage(context, viewer, message);
}

export async function deleteOwnMessage(
  context: Context,
  viewer: Member,
  { conversationId, messageId }: { conversationId: string; messageId: string },
): Promise<void> {
  await getAccessibleConversation(context, viewer, conversationId);
  const message = await getConversationMessage(context, conversationId, messageId);
  if (!message.deletedAt && !listMessageActions(viewer, message).includes("delete")) {
    throw createForbiddenError(`Message ${messageId} was sent by another user`);
  }
  await removeMessage(context, messageId);
}

/** The mark only moves forward, so requests may arrive in any order. */
export async function setReadMark(
  context: Context,
  viewer: Member,
  conversationId: string,
  input: ReadMarkInput,
): Promise<void> {
  const { clubId, userId } = viewer;
  const conversation = await getAccessibleConversation(context, viewer, conversationId);
  const sequence = Math.min(input.sequence, conversation.lastSequence);
  const lastReadAt = context.clock.getNow();
  const openUntil = input.isOpen ? addSeconds(lastReadAt, OPEN_DURATION_SECONDS) : null;
  await runInTransaction(context, async (context) => {
    await context.database
      .insert(readMarks)
      .values({ conversationId, userId, lastReadAt, openUntil })
      .onConflictDoUpdate({ target: READ_MARK_KEY, set: { lastReadAt, openUntil } });
    await markConversationNotificationsRead(context, userId, conversationId);
    const advancedMarks = await context.database
      .update(readMarks)
      .set({ lastReadSequence: sequence })
      .where(
        and(
          eq(readMarks.conversationId, conversationId),
          eq(readMarks.userId, userId),
          sql`${readMarks.lastReadSequence} < ${sequence}`,
        ),
      )
      .returning({ userId: readMarks.userId });
    if (advancedMarks.length > 0) {
      // `playerIds` is empty in a club conversation, where only the reader's own devices are told.
      const userIds = [...new Set([userId, ...conversation.playerIds])];
      await publishEvent(
        context,
        { clubId, userIds },
        { type: "message.read", clubId, conversationId, userId, sequence },
      );
    }
  });
}

export async function setConversationMuted(
  context: Context,
  viewer: Member,
  conversationId: string,
  isMuted: boolean,
): Promise<void> {
  const { clubId, userId } = viewer;
  await getAccessibleConversation(context, viewer, conversationId);
  await context.database
    .insert(readMarks)
    .values({ conversationId, userId, isMuted })
    .onConflictDoUpdate({ target: READ_MARK_KEY, set: { isMuted } });
  await publishEvent(
    context,
    { userIds: [userId] },
    { type: "conversation.updated", clubId, conversationId },
  );
}
