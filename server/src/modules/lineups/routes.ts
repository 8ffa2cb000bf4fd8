import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { gameInputSchema, gameSchema, gameUpdateSchema, sideSchema } from "../games/schemas.ts";
import { gameScope } from "../games/scope.ts";
import { gameDetailSchema, getGameDetail } from "./detail.ts";
import { cancelGame, createGame, updateGame } from "./service.ts";
import { joinWaitlist, leaveWaitlist, signUpForGame, withdrawFromGame } from "./signups.ts";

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
    method: "get",
    path: "/games/{gameId}",
    summary: "Get a game with its waitlist, weather and odds",
    access: "member",
    scope: gameScope,
    response: gameDetailSchema,
    handle: ({ context, viewer, params }) => getGameDetail(context, viewer, params.gameId),
  }),
  defineRoute({
    method: "put",
    path: "/games/{gameId}",
    summary: "Edit a game or its lineup",
    access: "manager",
    scope: gameScope,
    body: gameUpdateSchema,
    response: gameSchema,
    handle: ({ context, viewer, params, body }) => updateGame(context, viewer, params.gameId, body),
  }),
  defineRoute({
    method: "post",
    path: "/games/{gameId}/cancellation",
    summary: "Cancel a game",
    access: "manager",
    scope: gameScope,
    response: gameSchema,
    handle: ({ context, viewer, params }) => cancelGame(context, viewer, params.gameId),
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
  defineRoute({
    method: "post",
    path: "/games/{gameId}/waitlist",
    summary: "Join the waitlist of a full game",
    access: "member",
    scope: gameScope,
    response: gameSchema,
    status: 201,
    handle: ({ context, viewer, params }) => joinWaitlist(context, viewer, params.gameId),
  }),
  defineRoute({
    method: "delete",
    path: "/games/{gameId}/waitlist/me",
    summary: "Leave the waitlist",
    access: "member",
    scope: gameScope,
    response: gameSchema,
    handle: ({ context, viewer, params }) => leaveWaitlist(context, viewer, params.gameId),
  }),
];
