import { and, eq, ne, sql } from "drizzle-orm";
import { z } from "zod";
import { runInTransaction, type Context } from "../../context.ts";
import type { Language } from "../../i18n/languages.ts";
import { formatGameTime, type Translator } from "../../i18n/translate.ts";
import { defineJob } from "../../jobs/job.ts";
import { users } from "../accounts/tables.ts";
import { clubs } from "../clubs/tables.ts";
import { games } from "../games/tables.ts";
import { memberships } from "../members/tables.ts";
import { sendNotifications } from "../notifications/send.ts";
import { getConversationState, type ConversationState } from "./access.ts";
import { PREVIEW_LENGTH } from "./previews.ts";
import { getNotificationKey } from "./rules.ts";
import { conversations, messages, readMarks, type MessageRow } from "./tables.ts";

type NotificationSource = {
  message: MessageRow;
  senderName: string;
  clubName: string;
  timeZone: string;
  gameStartsAt: Date | null;
};

/** The share lock makes a concurrent deletion wait, so that it also deletes the notifications. */
async function findNotificationSource(
  context: Context,
  messageId: string,
): Promise<NotificationSource | undefined> {
  const [source] = await context.database
    .select({
      message: messages,
      senderName: users.name,
      clubName: clubs.name,
      timeZone: clubs.timeZone,
      gameStartsAt: games.startsAt,
    })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .innerJoin(clubs, eq(clubs.id, conversations.clubId))
    .leftJoin(games, eq(games.id, conversations.gameId))
    .where(eq(messages.id, messageId))
    .for("share", { of: messages });
  return source;
}

/** A manager who is not in a game's lineup is notified only after opening its conversation. */
async function listRecipientIds(
  context: Context,
  conversation: ConversationState,
  message: MessageRow,
): Promise<string[]> {
  const isParticipant = sql`(${memberships.userId} = any(${sql.param(conversation.playerIds)})
    or ${memberships.role} = 'manager' and ${readMarks.lastReadAt} is not null)`;
  const rows = await context.database
    .select({ userId: memberships.userId })
    .from(memberships)
    .leftJoin(
      readMarks,
      and(eq(readMarks.conversationId, conversation.id), eq(readMarks.userId, memberships.userId)),
    )
    .where(
      and(
        eq(memberships.clubId, conversation.clubId),
        eq(memberships.status, "active"),
        ne(memberships.userId, message.senderId),
        conversation.kind === "club" ? undefined : isParticipant,
        sql`(${readMarks.isMuted} or ${readMarks.lastReadSequence} >= ${message.sequence}
          or ${readMarks.openUntil} > ${context.clock.getNow()}) is not true`,
        sql`${memberships.userId} not in (
          select blocker_id from blocks where blocked_id = ${message.senderId})`,
      ),
    );
  return rows.map(({ userId }) => userId);
}

function formatNotification(
  { message, senderName, clubName, timeZone, gameStartsAt }: NotificationSource,
  conversation: ConversationState,
  t: Translator,
  language: Language,
): { title: string; body: string } {
  const preview =
    message.type === "text"
      ? [...message.body].slice(0, PREVIEW_LENGTH).join("")
      : t(`chat.preview.${message.type}`);
  if (conversation.kind === "private") {
    return { title: senderName, body: preview };
  }
  const title = gameStartsAt
    ? t("chat.gameTitle", { time: formatGameTime(gameStartsAt, timeZone, language) })
    : clubName;
  return { title, body: t("chat.groupBody", { name: senderName, preview }) };
}

/** Does the per-member work of a message, which would slow the sender down in a large club. */
export const notifyMessageJob = defineJob({
  name: "notify_message",
  payloadSchema: z.object({ messageId: z.string() }),
  maxAttempts: 5,
  run: (context, { messageId }) =>
    runInTransaction(context, async (context) => {
      const source = await findNotificationSource(context, messageId);
      if (!source || source.message.deletedAt) {
        return;
      }
      const conversation = await getConversationState(context, source.message.conversationId);
      await sendNotifications(context, {
        kind: "chat_message",
        clubId: conversation.clubId,
        userIds: await listRecipientIds(context, conversation, source.message),
        link: `/${conversation.clubId}/conversation/${conversation.id}`,
        conversationId: conversation.id,
        deduplicationKey: getNotificationKey(messageId),
        getText: (t, language) => formatNotification(source, conversation, t, language),
      });
    }),
});
