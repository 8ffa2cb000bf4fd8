import { and, count, desc, eq, not, sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { definePreparedQuery, getOnlyRow } from "../../db/database.ts";
import { createPage, PAGE_SIZE, parseCursor, type Page } from "../../http/pagination.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { clubs } from "../clubs/tables.ts";
import type { InboxNotification } from "./schemas.ts";
import { isInInbox, notifications } from "./tables.ts";

/** The badge shows "99+" from here on. */
const MAX_UNREAD_COUNT = 100;

const isInUserInbox = and(eq(notifications.userId, sql.placeholder("userId")), isInInbox);

const selectInboxPage = definePreparedQuery((database) =>
  database
    .select({
      item: {
        id: notifications.id,
        kind: notifications.kind,
        clubId: notifications.clubId,
        title: notifications.title,
        body: notifications.body,
        link: notifications.link,
        isRead: notifications.isRead,
      },
      sequenceNumber: notifications.sequenceNumber,
      createdAt: notifications.createdAt,
      clubName: clubs.name,
      timeZone: clubs.timeZone,
    })
    .from(notifications)
    .innerJoin(clubs, eq(clubs.id, notifications.clubId))
    .where(
      and(
        isInUserInbox,
        sql`(${notifications.createdAt}, ${notifications.sequenceNumber})
          < (${sql.placeholder("beforeTime")}, ${sql.placeholder("beforeSequenceNumber")})`,
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.sequenceNumber))
    .limit(PAGE_SIZE + 1)
    .prepare("select_inbox_page"),
);

const selectUnreadCount = definePreparedQuery((database) => {
  const unread = database
    .select({ userId: notifications.userId })
    .from(notifications)
    .where(and(isInUserInbox, not(notifications.isRead)))
    .limit(MAX_UNREAD_COUNT)
    .as("unread");
  return database
    .select({ unreadCount: count() })
    .from(unread)
    .prepare("select_unread_notification_count");
});

const inboxCursorSchema = z.tuple([z.iso.datetime().startsWith("2"), z.int()]);

/** Lists the notifications of all the user's clubs, newest first. */
export async function listInbox(
  context: Context,
  userId: string,
  cursor?: string,
): Promise<Page<InboxNotification>> {
  const [beforeTime, beforeSequenceNumber] = parseCursor(inboxCursorSchema, cursor) ?? [
    "infinity",
    0,
  ];
  const rows = await selectInboxPage(context.database).execute({
    userId,
    beforeTime,
    beforeSequenceNumber,
  });
  return createPage(rows, {
    toItem: ({ item, clubName, createdAt, timeZone }) => ({
      clubName,
      createdAt: formatClubTime(createdAt, timeZone),
      ...item,
    }),
    getCursor: (row) => [row.createdAt, row.sequenceNumber],
  });
}

export async function getUnreadCount(
  context: Context,
  userId: string,
): Promise<{ unreadCount: number }> {
  return getOnlyRow(await selectUnreadCount(context.database).execute({ userId }));
}
