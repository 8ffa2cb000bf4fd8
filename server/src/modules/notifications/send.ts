import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Language } from "../../i18n/languages.ts";
import { getTranslator, type Translator } from "../../i18n/translate.ts";
import { enqueueJob } from "../../jobs/job.ts";
import { groupByKey, splitIntoChunks } from "../../lib/collections.ts";
import { publishEvent } from "../../realtime/events.ts";
import { users } from "../accounts/tables.ts";
import { sendPushJob } from "./jobs.ts";
import { notificationSettings, type NotificationKind } from "./tables.ts";

const PUSH_BATCH_SIZE = 500;

export type NotificationInput = {
  kind: NotificationKind;
  clubId: string;
  userIds: string[];
  /** The app path that a tap opens, such as `/{clubId}/game/{gameId}`. */
  link: string;
  /** Called once for each language among the recipients. */
  getText(t: Translator, language: Language): { title: string; body: string };
  /** A user receives at most one notification with this key, ever. */
  deduplicationKey?: string;
  conversationId?: string;
};

type Recipient = { userId: string; language: Language };
type StoredNotification = { id: string; userId: string };

function listRecipients(context: Context, input: NotificationInput): Promise<Recipient[]> {
  return context.database
    .select({ userId: users.id, language: users.language })
    .from(users)
    .leftJoin(notificationSettings, eq(notificationSettings.userId, users.id))
    .where(
      and(
        sql`${users.id} = any(${sql.param(input.userIds)}) and ${users.deletedAt} is null`,
        sql`(${input.kind} = any(${notificationSettings.disabledKinds})) is not true`,
      ),
    );
}

async function insertNotifications(
  context: Context,
  input: NotificationInput,
  language: Language,
  userIds: string[],
): Promise<StoredNotification[]> {
  const { title, body } = input.getText(getTranslator(language), language);
  const { rows } = await context.database.execute<StoredNotification>(sql`
    insert into notifications
      (user_id, club_id, kind, title, body, link, conversation_id, deduplication_key, created_at)
    select unnest(${sql.param(userIds)}::uuid[]), ${input.clubId}, ${input.kind}, ${title}, ${body},
      ${input.link}, ${input.conversationId ?? null}, ${input.deduplicationKey ?? null},
      ${context.clock.getNow()}
    on conflict do nothing
    returning id, user_id as "userId"`);
  return rows;
}

/** Stores the notifications and enqueues their push. Call it in the transaction of the change. */
export async function sendNotifications(context: Context, input: NotificationInput): Promise<void> {
  if (input.userIds.length === 0) {
    return;
  }
  const recipients = await listRecipients(context, input);
  const stored: StoredNotification[] = [];
  for (const [language, group] of groupByKey(recipients, (recipient) => recipient.language)) {
    const userIds = group.map(({ userId }) => userId);
    stored.push(...(await insertNotifications(context, input, language, userIds)));
  }
  if (input.kind !== "chat_message") {
    const userIds = stored.map(({ userId }) => userId);
    await publishEvent(context, { userIds }, { type: "notification.new" });
  }
  if (context.pushSender) {
    for (const batch of splitIntoChunks(stored, PUSH_BATCH_SIZE)) {
      await enqueueJob(context, sendPushJob, { notificationIds: batch.map(({ id }) => id) });
    }
  }
}
