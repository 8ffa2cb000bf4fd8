import { pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { getUnreadCount, listInbox } from "./queries.ts";
import {
  inboxSchema,
  notificationSettingsSchema,
  readInputSchema,
  unreadCountSchema,
} from "./schemas.ts";
import {
  getNotificationSettings,
  markNotificationsRead,
  saveNotificationSettings,
} from "./service.ts";

export const notificationRoutes = [
  defineRoute({
    method: "get",
    path: "/me/notifications",
    summary: "List the inbox of all the caller's clubs, newest first",
    access: "subscribed",
    query: pageQuerySchema,
    response: inboxSchema,
    handle: ({ context, viewer, query }) => listInbox(context, viewer.userId, query.cursor),
  }),
  defineRoute({
    method: "get",
    path: "/me/notifications/unread-count",
    summary: "Count the unread notifications in the inbox",
    access: "subscribed",
    response: unreadCountSchema,
    handle: ({ context, viewer }) => getUnreadCount(context, viewer.userId),
  }),
  defineRoute({
    method: "post",
    path: "/me/notifications/read",
    summary: "Mark notifications as read",
    access: "subscribed",
    body: readInputSchema,
    handle: ({ context, viewer, body }) => markNotificationsRead(context, viewer.userId, body.ids),
  }),
  defineRoute({
    method: "get",
    path: "/me/notification-settings",
    summary: "Get the notification kinds that are turned off",
    access: "subscribed",
    response: notificationSettingsSchema,
    handle: ({ context, viewer }) => getNotificationSettings(context, viewer.userId),
  }),
  defineRoute({
    method: "put",
    path: "/me/notification-settings",
    summary: "Set the notification kinds that are turned off",
    access: "subscribed",
    body: notificationSettingsSchema,
    response: notificationSettingsSchema,
    handle: ({ context, viewer, body }) => saveNotificationSettings(context, viewer.userId, body),
  }),
];
