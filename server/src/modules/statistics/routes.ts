import { createPageSchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { listPairRecords } from "./pairRecords.ts";
import { listPlayerResults } from "./playerResults.ts";
import { getPlayerProfile } from "./profile.ts";
import { getRankingPage } from "./ranking.ts";
import {
  pairRecordQuerySchema,
  pairRecordSchema,
  playerProfileSchema,
  playerResultQuerySchema,
  playerResultSchema,
  rankingPageSchema,
  rankingQuerySchema,
} from "./schemas.ts";

export const statisticsRoutes = [
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/ranking",
    summary: "List active members by rating, with unrated members last",
    access: "member",
    query: rankingQuerySchema,
    response: rankingPageSchema,
    handle: ({ context, viewer, query }) => getRankingPage(context, viewer, query),
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/players/{userId}",
    summary: "Get a player's rating, statistics and recent results",
    access: "member",
    response: playerProfileSchema,
    handle: ({ context, viewer, params }) => getPlayerProfile(context, viewer, params.userId),
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/players/{userId}/records",
    summary: "List a player's record against each opponent or with each partner",
    access: "member",
    query: pairRecordQuerySchema,
    response: createPageSchema(pairRecordSchema),
    handle: ({ context, viewer, params, query }) =>
      listPairRecords(context, viewer, { ...query, userId: params.userId }),
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/players/{userId}/results",
    summary: "List a player's rated results, newest first",
    access: "member",
    query: playerResultQuerySchema,
    response: createPageSchema(playerResultSchema),
    handle: ({ context, viewer, params, query }) =>
      listPlayerResults(context, viewer, { ...query, userId: params.userId }),
  }),
];
