import { subDays } from "date-fns";
import { and, lt } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { isChatNotification, notifications } from "./tables.ts";

/** Longer than the push job's retries, after which nothing reads a chat notification. */
const CHAT_RETENTION_DAYS = 1;

/** Removes the copies of message text, which would otherwise outlive a deleted message. */
export async function deleteOldChatNotifications({ database, clock }: Context): Promise<void> {
  const cutoff = subDays(clock.getNow(), CHAT_RETENTION_DAYS);
  await database
    .delete(notifications)
    .where(and(isChatNotification, lt(notifications.createdAt, cutoff)));
}
