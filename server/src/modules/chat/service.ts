import { and, eq, inArray, isNull, sql, type SQL } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { ApiError } from "../../http/errors.ts";
import { enqueueJob } from "../../jobs/job.ts";
import { publishEvent, type ServerEvent } from "../../realtime/events.ts";
import { deleteMediaIfUnattached } from "../media/service.ts";
import { deleteNotificationsByKeys } from "../notifications/service.ts";
import { findMessageRow, getAudience, getConversationState } from "./access.ts";
import { notifyMessageJob } from "./jobs.ts";
import { getNotificationKey } from "./rules.ts";
import {
  conversations,
  messages,
  type ConversationRow,
  type MessageRow,
  type MessageType,
} from "./tables.ts";

type ConversationKey = Pick<
  typeof conversations.$inferInsert,
  "kind" | "gameId" | "participantIds"
>;

export type NewMessage = {
  id?: string;
  conversationId: string;
  senderId: string;
  type: MessageType;
  body: string;
  mediaId?: string;
  waveform?: number[];
  replyToId?: string;
};

export async function getOrCreateConversation(
  context: Context,
  clubId: string,
  key: ConversationKey,
): Promise<ConversationRow> {
  await context.database
    .insert(conversations)
    .values({ clubId, ...key, lastActivityAt: context.clock.getNow() })
    .onConflictDoNothing();
  const rows = await context.database
    .select()
    .from(conversations)
    .where(
      and(
        eq(conversations.clubId, clubId),
        eq(conversations.kind, key.kind),
        key.gameId ? eq(conversations.gameId, key.gameId) : undefined,
        key.participantIds ? eq(conversations.participantIds, key.participantIds) : undefined,
      ),
    );
  return getOnlyRow(rows);
}

/** `userIds` lists every participant, in any order. */
export function getOrCreatePrivateConversation(
  context: Context,
  clubId: string,
  userIds: string[],
): Promise<ConversationRow> {
  const participantIds = [...new Set(userIds)].sort();
  return getOrCreateConversation(context, clubId, { kind: "private", participantIds });
}

async function publishConversationEvent(
  context: Context,
  conversationId: string,
  event: ServerEvent,
): Promise<void> {
  const conversation = await getConversationState(context, conversationId);
  const { clubId, revision } = conversation;
  const audience = await getAudience(context, conversation);
  await publishEvent(context, audience, { ...event, clubId, conversationId, revision });
}

/** Returns the stored message if `input` repeats an earlier send whose ack was lost. */
export async function findRepeatedMessage(
  context: Context,
  input: Pick<NewMessage, "id" | "conversationId" | "senderId">,
): Promise<MessageRow | undefined> {
  const stored = input.id ? await findMessageRow(context, input.id) : undefined;
  if (!stored) {
    return undefined;
  }
  if (stored.senderId !== input.senderId || stored.conversationId !== input.conversationId) {
    throw new ApiError(409, "conflict", `id ${input.id} belongs to another message`);
  }
  return stored;
}

/** Appends a message and announces it. The caller has checked the sender's access. */
export function insertMessage(context: Context, input: NewMessage): Promise<MessageRow> {
  return runInTransaction(context, async (context) => {
    const isConversation = eq(conversations.id, input.conversationId);
    const conversation = getOnlyRow(
      await context.database
        .select()
        .from(conversations)
        .where(isConversation)
        .for("no key update"),
    );
    const repeatedMessage = await findRepeatedMessage(context, input);
    if (repeatedMessage) {
      return repeatedMessage;
    }
    const sequence = conversation.lastSequence + 1;
    const revision = conversation.revision + 1;
    const createdAt = context.clock.getNow();
    await context.database
      .update(conversations)
      .set({ lastSequence: sequence, revision, lastActivityAt: createdAt })
      .where(isConversation);
    const message = getOnlyRow(
      await context.database
        .insert(messages)
        .values({ ...input, sequence, revision, createdAt })
        .returning(),
    );
    await publishConversationEvent(context, conversation.id, {
      type: "message.new",
      messageId: message.id,
      sequence,
    });
    await enqueueJob(context, notifyMessageJob, { messageId: message.id });
    return message;
  });
}

async function incrementRevision(context: Context, conversationId: string): Promise<number> {
  const rows = await context.database
    .update(conversations)
    .set({ revision: sql`${conversations.revision} + 1` })
    .where(eq(conversations.id, conversationId))
    .returning({ revision: conversations.revision });
  return getOnlyRow(rows).revision;
}

/** Publishes `proposal.updated`, and includes the message in every client's next resynchronization. */
export function markProposalUpdated(context: Context, messageId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const isMessage = eq(messages.id, messageId);
    const { conversationId } = getOnlyRow(
      await context.database.select().from(messages).where(isMessage),
    );
    const revision = await incrementRevision(context, conversationId);
    await context.database.update(messages).set({ revision }).where(isMessage);
    await publishConversationEvent(context, conversationId, {
      type: "proposal.updated",
      messageId,
    });
  });
}

/** Erases the content of the matching messages, their quotes in replies and their notifications. */
function eraseMessages(context: Context, condition: SQL): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { database, clock } = context;
    const isMatch = and(condition, isNull(messages.deletedAt));
    const affectedConversations = await database
      .selectDistinct({ conversationId: messages.conversationId })
      .from(messages)
      .where(isMatch)
      .orderBy(messages.conversationId);
    for (const { conversationId } of affectedConversations) {
      const revision = await incrementRevision(context, conversationId);
      const isErased = and(isMatch, eq(messages.conversationId, conversationId));
      const erasedIds = database.select({ id: messages.id }).from(messages).where(isErased);
      await database
        .update(messages)
        .set({ revision })
        .where(inArray(messages.replyToId, erasedIds));
      const erasedRows = await database
        .update(messages)
        .set({
          revision,
          body: "",
          mediaId: null,
          waveform: null,
          replyToId: null,
          deletedAt: clock.getNow(),
        })
        .where(isErased)
        .returning({ id: messages.id });
      const notificationKeys = erasedRows.map(({ id }) => getNotificationKey(id));
      await deleteNotificationsByKeys(context, notificationKeys);
      await publishConversationEvent(context, conversationId, { type: "message.deleted" });
    }
  });
}

/** Does nothing if the message is already deleted. The caller has checked the permission. */
export async function removeMessage(context: Context, messageId: string): Promise<void> {
  const message = await findMessageRow(context, messageId);
  await eraseMessages(context, eq(messages.id, messageId));
  if (message?.mediaId) {
    await deleteMediaIfUnattached(context, message.mediaId);
  }
}

export function deleteUserMessages(context: Context, userId: string): Promise<void> {
  return eraseMessages(context, eq(messages.senderId, userId));
}
