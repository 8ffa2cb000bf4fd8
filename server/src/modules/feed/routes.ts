import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { listNews } from "./news.ts";
import { listLinkableGames, listMoments } from "./queries.ts";
import { feedPageSchema, linkedGameSchema, momentInputSchema, momentSchema } from "./schemas.ts";
import { momentScope } from "./scope.ts";
import { createMoment, deleteMoment } from "./service.ts";

export const feedRoutes = [
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/feed",
    summary: "List moments, newest first, with the news on the first page",
    access: "member",
    query: pageQuerySchema,
    response: feedPageSchema,
    async handle({ context, viewer, query: { cursor } }) {
      const [page, news] = await Promise.all([
        listMoments(context, viewer, cursor),
        cursor ? [] : listNews(context, viewer),
      ]);
      return { ...page, news };
    },
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/linkable-games",
    summary: "List the recent games that a new moment can link to",
    access: "member",
    response: createPageSchema(linkedGameSchema),
    handle: async ({ context, viewer }) => ({
      items: await listLinkableGames(context, viewer),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: "post",
    path: "/clubs/{clubId}/moments",
    summary: "Post an uploaded photo or video as a moment",
    access: "member",
    body: momentInputSchema,
    response: momentSchema,
    status: 201,
    handle: ({ context, viewer, body }) => createMoment(context, viewer, body),
  }),
  defineRoute({
    method: "delete",
    path: "/moments/{momentId}",
    summary: "Delete a moment, as its uploader or a manager",
    access: "member",
    scope: momentScope,
    handle: ({ context, viewer, params }) => deleteMoment(context, viewer, params.momentId),
  }),
];
