import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { getCollection } from "./collections.ts";
import { openPack } from "./packs.ts";
import {
  collectionQuerySchema,
  collectionSchema,
  packSchema,
  tradeInputSchema,
  tradeSchema,
} from "./schemas.ts";
import { tradeScope } from "./scope.ts";
import { listTrades } from "./tradeQueries.ts";
import { closeTrade, offerTrade } from "./trades.ts";

export const cardRoutes = [
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/members/{userId}/cards",
    summary: "Get a member's card collection",
    access: "member",
    query: collectionQuerySchema,
    response: collectionSchema,
    handle: ({ context, viewer, params, query }) =>
      getCollection(context, viewer, params.userId, query),
  }),
  defineRoute({
    method: "post",
    path: "/clubs/{clubId}/pack-openings",
    summary: "Open the user's oldest unopened pack of cards",
    access: "member",
    response: packSchema,
    handle: ({ context, viewer }) => openPack(context, viewer),
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/trades",
    summary: "List the user's trades, pending ones first",
    access: "member",
    query: pageQuerySchema,
    response: createPageSchema(tradeSchema),
    handle: ({ context, viewer, query }) => listTrades(context, viewer, query.cursor),
  }),
  defineRoute({
    method: "post",
    path: "/clubs/{clubId}/trades",
    summary: "Offer a trade to a member",
    access: "member",
    body: tradeInputSchema,
    response: tradeSchema,
    status: 201,
    handle: ({ context, viewer, body }) => offerTrade(context, viewer, body),
  }),
  defineRoute({
    method: "post",
    path: "/trades/{tradeId}/acceptance",
    summary: "Accept an incoming trade",
    access: "member",
    scope: tradeScope,
    response: tradeSchema,
    handle: ({ context, viewer, params }) =>
      closeTrade(context, viewer, params.tradeId, "accepted"),
  }),
  defineRoute({
    method: "post",
    path: "/trades/{tradeId}/rejection",
    summary: "Decline an incoming trade",
    access: "member",
    scope: tradeScope,
    response: tradeSchema,
    handle: ({ context, viewer, params }) =>
      closeTrade(context, viewer, params.tradeId, "declined"),
  }),
  defineRoute({
    method: "post",
    path: "/trades/{tradeId}/cancellation",
    summary: "Cancel an outgoing trade",
    access: "member",
    scope: tradeScope,
    response: tradeSchema,
    handle: ({ context, viewer, params }) =>
      closeTrade(context, viewer, params.tradeId, "cancelled"),
  }),
];
