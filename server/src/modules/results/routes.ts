import { defineRoute } from "../../http/route.ts";
import { gameSchema } from "../games/schemas.ts";
import { gameScope } from "../games/scope.ts";
import { getResultDetail } from "./queries.ts";
import { resultDetailSchema, resultPreviewSchema, scoreInputSchema } from "./schemas.ts";
import { correctResult, previewResult, recordResult, voidResult } from "./service.ts";

export const resultRoutes = [
  defineRoute({
    method: "get",
    path: "/games/{gameId}/result",
    summary: "Get a game with its rating changes and the history of its result",
    access: "member",
    scope: gameScope,
    response: resultDetailSchema,
    handle: ({ context, viewer, params }) => getResultDetail(context, viewer, params.gameId),
  }),
  defineRoute({
    method: "post",
    path: "/games/{gameId}/result/preview",
    summary: "Get the winner and the rating change of a score without storing it",
    access: "member",
    scope: gameScope,
    body: scoreInputSchema,
    response: resultPreviewSchema,
    handle: ({ context, viewer, params, body }) =>
      previewResult(context, viewer, params.gameId, body),
  }),
  defineRoute({
    method: "post",
    path: "/games/{gameId}/result",
    summary: "Enter the result of a played game",
    access: "member",
    scope: gameScope,
    body: scoreInputSchema,
    response: gameSchema,
    status: 201,
    handle: ({ context, viewer, params, body }) =>
      recordResult(context, viewer, params.gameId, body),
  }),
  defineRoute({
    method: "put",
    path: "/games/{gameId}/result",
    summary: "Correct a result",
    access: "manager",
    scope: gameScope,
    body: scoreInputSchema,
    response: gameSchema,
    handle: ({ context, viewer, params, body }) =>
      correctResult(context, viewer, params.gameId, body),
  }),
  defineRoute({
    method: "delete",
    path: "/games/{gameId}/result",
    summary: "Void a result",
    access: "manager",
    scope: gameScope,
    response: gameSchema,
    handle: ({ context, viewer, params }) => voidResult(context, viewer, params.gameId),
  }),
];
