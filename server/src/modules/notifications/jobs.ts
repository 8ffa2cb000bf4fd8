import { and, eq, inArray, isNotNull, sql } from "drizzle-orm";
import { z } from "zod";
import { defineJob } from "../../jobs/job.ts";
import { sessions } from "../accounts/tables.ts";
import { notifications } from "./tables.ts";

export const sendPushJob = defineJob({
  name: "send_push",
  payloadSchema: z.object({ notificationIds: z.array(z.string()) }),
  maxAttempts: 8,
  async run({ database, pushSender }, { notificationIds }) {
    const messages = await database
      .select({
        pushToken: sql<string>`${sessions.pushToken}`,
        title: notifications.title,
        body: notifications.body,
        data: {
          notificationId: notifications.id,
          kind: notifications.kind,
          clubId: notifications.clubId,
          link: notifications.link,
          conversationId: notifications.conversationId,
        },
      })
      .from(notifications)
      .innerJoin(sessions, eq(sessions.userId, notifications.userId))
      .where(
        and(
          inArray(notifications.id, notificationIds),
          eq(notifications.isRead, false),
          isNotNull(sessions.pushToken),
        ),
      );
    if (messages.length > 0) {
      await pushSender?.sendPushMessages(messages);
    }
  },
});
