import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { getGame, listUpcomingGames } from "./queries.ts";
import { gameSchema } from "./schemas.ts";
import { gameScope } from "./scope.ts";

export const gameRoutes = [
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/games",
    summary: "List upcoming games",
    access: "member",
    query: pageQuerySchema,
    response: createPageSchema(gameSchema),
    handle: ({ context, viewer, query }) => listUpcomingGames(context, viewer, query.cursor),
  }),
  defineRoute({
    method: "get",
    path: "/games/{gameId}",
    summary: "Get a game",
    access: "member",
    scope: gameScope,
    response: gameSchema,
    handle: ({ context, viewer, params }) => getGame(context, viewer, params.gameId),
  }),
];
