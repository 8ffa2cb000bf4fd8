import { pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { gameScope } from "../games/scope.ts";
import { listMyPredictions } from "./myPredictions.ts";
import { gameOddsSchema } from "./odds.ts";
import { getPredictionTable } from "./predictionTable.ts";
import {
  myPredictionsSchema,
  payoutPreviewSchema,
  payoutQuerySchema,
  predictionInputSchema,
  predictionTableSchema,
  tableQuerySchema,
} from "./schemas.ts";
import { placePrediction, previewPayout } from "./stakes.ts";

export const predictionRoutes = [
  defineRoute({
    method: "post",
    path: "/games/{gameId}/predictions",
    summary: "Stake coins on a side of a game",
    access: "member",
    scope: gameScope,
    body: predictionInputSchema,
    response: gameOddsSchema,
    status: 201,
    handle: ({ context, viewer, params, body }) =>
      placePrediction(context, viewer, params.gameId, body),
  }),
  defineRoute({
    method: "get",
    path: "/games/{gameId}/payout-preview",
    summary: "Check a stake and get its payout at the current odds",
    access: "member",
    scope: gameScope,
    query: payoutQuerySchema,
    response: payoutPreviewSchema,
    handle: ({ context, viewer, params, query }) =>
      previewPayout(context, viewer, params.gameId, query),
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/predictions/me",
    summary: "Get the user's coins and predictions, newest first",
    access: "member",
    query: pageQuerySchema,
    response: myPredictionsSchema,
    handle: ({ context, viewer, query }) => listMyPredictions(context, viewer, query.cursor),
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/prediction-table",
    summary: "Rank the members by coins, in the current month by default",
    access: "member",
    query: tableQuerySchema,
    response: predictionTableSchema,
    handle: ({ context, viewer, query }) => getPredictionTable(context, viewer, query),
  }),
];
