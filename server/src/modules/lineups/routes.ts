import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { gameInputSchema, gameSchema, sideSchema } from "../games/schemas.ts";
import { gameScope } from "../games/scope.ts";
import { createGame, signUpForGame, withdrawFromGame } from "./service.ts";

export const lineupRoutes = [
  defineRoute({
    method: "post",
    path: "/clubs/{clubId}/games",
    summary: "Open a game, or record one that was already played",
    access: "manager",
    body: gameInputSchema,
    response: gameSchema,
    status: 201,
    handle: ({ context, viewer, body }) => createGame(context, viewer, body),
  }),
  defineRoute({
    method: "post",
    path: "/games/{gameId}/signups",
    summary: "Sign up for a game",
    access: "member",
    scope: gameScope,
    body: z.object({ side: sideSchema.optional() }),
    response: gameSchema,
    status: 201,
    handle: ({ context, viewer, params, body }) =>
      signUpForGame(context, viewer, params.gameId, body.side),
  }),
  defineRoute({
    method: "delete",
    path: "/games/{gameId}/signups/me",
    summary: "Withdraw from a game",
    access: "member",
    scope: gameScope,
    response: gameSchema,
    handle: ({ context, viewer, params }) => withdrawFromGame(context, viewer, params.gameId),
  }),
];
