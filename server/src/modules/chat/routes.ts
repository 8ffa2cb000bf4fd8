import { pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import {
  deleteOwnMessage,
  openConversation,
  sendMessage,
  setConversationMuted,
  setReadMark,
} from "./commands.ts";
import { listConversations } from "./conversationQueries.ts";
import { listMessages } from "./messageQueries.ts";
import {
  conversationInputSchema,
  conversationPageSchema,
  conversationSchema,
  messageInputSchema,
  messagePageSchema,
  messageQuerySchema,
  messageSchema,
  muteInputSchema,
  readMarkInputSchema,
} from "./schemas.ts";
import { conversationScope } from "./scope.ts";

export const chatRoutes = [
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/conversations",
    summary: "List the caller's conversations",
    access: "member",
    query: pageQuerySchema,
    response: conversationPageSchema,
    handle: ({ context, viewer, query }) => listConversations(context, viewer, query.cursor),
  }),
  defineRoute({
    method: "post",
    path: "/clubs/{clubId}/conversations",
    summary: "Get or create the conversation of a game, or the private one with a member",
    access: "member",
    body: conversationInputSchema,
    response: conversationSchema,
    handle: ({ context, viewer, body }) => openConversation(context, viewer, body),
  }),
  defineRoute({
    method: "get",
    path: "/conversations/{conversationId}/messages",
    summary: "List a page of messages, or the changes after a revision",
    access: "member",
    scope: conversationScope,
    query: messageQuerySchema,
    response: messagePageSchema,
    handle: ({ context, viewer, params, query }) =>
      listMessages(context, viewer, params.conversationId, query),
  }),
  defineRoute({
    method: "post",
    path: "/conversations/{conversationId}/messages",
    summary: "Send a message, like the WebSocket's message frame",
    access: "member",
    scope: conversationScope,
    body: messageInputSchema,
    response: messageSchema,
    status: 201,
    handle: ({ context, viewer, params, body }) =>
      sendMessage(context, viewer, params.conversationId, body),
  }),
  defineRoute({
    method: "delete",
    path: "/conversations/{conversationId}/messages/{messageId}",
    summary: "Delete the caller's own message for everyone",
    access: "member",
    scope: conversationScope,
    handle: ({ context, viewer, params }) => deleteOwnMessage(context, viewer, params),
  }),
  defineRoute({
    method: "put",
    path: "/conversations/{conversationId}/read-mark",
    summary: "Mark a conversation as read up to a sequence",
    access: "member",
    scope: conversationScope,
    body: readMarkInputSchema,
    handle: ({ context, viewer, params, body }) =>
      setReadMark(context, viewer, params.conversationId, body),
  }),
  defineRoute({
    method: "put",
    path: "/conversations/{conversationId}/mute",
    summary: "Mute or unmute a conversation",
    access: "member",
    scope: conversationScope,
    body: muteInputSchema,
    handle: ({ context, viewer, params, body }) =>
      setConversationMuted(context, viewer, params.conversationId, body.isMuted),
  }),
];
