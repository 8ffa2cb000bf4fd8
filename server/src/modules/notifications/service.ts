import { and, eq, inArray, not, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { NotificationSettings } from "./schemas.ts";
import { isInInbox, notifications, notificationSettings } from "./tables.ts";

/** Without `ids`, marks the user's whole inbox. Ids of other users' notifications are ignored. */
export async function markNotificationsRead(
  context: Context,
  userId: string,
  ids?: string[],
): Promise<void> {
  await context.database
    .update(notifications)
    .set({ isRead: true })
    .where(
      and(
        eq(notifications.userId, userId),
        not(notifications.isRead),
        ids ? inArray(notifications.id, ids) : isInInbox,
      ),
    );
}

/** Also cancels their pending push messages, because the push job skips read notifications. */
export async function markConversationNotificationsRead(
  context: Context,
  userId: string,
  conversationId: string,
): Promise<void> {
  await context.database
    .update(notifications)
    .set({ isRead: true })
    .where(
      and(
        eq(notifications.userId, userId),
        eq(notifications.conversationId, conversationId),
        not(notifications.isRead),
      ),
    );
}

export async function deleteUserNotifications(context: Context, userId: string): Promise<void> {
  await context.database.delete(notifications).where(eq(notifications.userId, userId));
  await context.database
    .delete(notificationSettings)
    .where(eq(notificationSettings.userId, userId));
}

export async function getNotificationSettings(
  context: Context,
  userId: string,
): Promise<NotificationSettings> {
  const [row] = await context.database
    .select()
    .from(notificationSettings)
    .where(eq(notificationSettings.userId, userId));
  return { disabledKinds: row?.disabledKinds ?? [] };
}

export async function saveNotificationSettings(
  context: Context,
  userId: string,
  settings: NotificationSettings,
): Promise<NotificationSettings> {
  await context.database
    .insert(notificationSettings)
    .values({ userId, ...settings })
    .onConflictDoUpdate({ target: notificationSettings.userId, set: settings });
  return settings;
}

export async function deleteNotificationsByKeys(
  context: Context,
  deduplicationKeys: string[],
): Promise<void> {
  await context.database
    .delete(notifications)
    .where(sql`${notifications.deduplicationKey} = any(${sql.param(deduplicationKeys)})`);
}
