import { defineRoute } from "../../http/route.ts";
import { gameSchema } from "../games/schemas.ts";
import { gameScope } from "../games/scope.ts";
import { scoreInputSchema } from "./schemas.ts";
import { recordResult } from "./service.ts";

export const resultRoutes = [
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
];
