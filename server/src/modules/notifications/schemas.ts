import { z } from "zod";
import { createPageSchema } from "../../http/pagination.ts";
import { clubTimeSchema, describeIssue, idSchema } from "../../http/validation.ts";
import { NOTIFICATION_KINDS } from "./tables.ts";

const kindSchema = z.enum(NOTIFICATION_KINDS).meta({ id: "NotificationKind" });

export const notificationSchema = z
  .object({
    id: z.string(),
    kind: kindSchema,
    clubId: z.string(),
    clubName: z.string(),
    title: z.string(),
    body: z.string(),
    link: z.string().describe("The app path that a tap opens"),
    isRead: z.boolean(),
    createdAt: clubTimeSchema,
  })
  .meta({ id: "InboxNotification" });

export const inboxSchema = createPageSchema(notificationSchema);

export const unreadCountSchema = z.object({
  unreadCount: z.number().describe("Counting stops at 100"),
});

export const readInputSchema = z.object({
  ids: z.array(idSchema).max(100).optional().describe("The default is the whole inbox"),
});

export const notificationSettingsSchema = z
  .object({
    disabledKinds: z
      .array(kindSchema)
      .max(NOTIFICATION_KINDS.length)
      .refine(
        (kinds) => !kinds.includes("payment_reminder"),
        describeIssue("payment_reminder_required", "must not include payment_reminder"),
      ),
  })
  .meta({ id: "NotificationSettings" });

export type InboxNotification = z.infer<typeof notificationSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
