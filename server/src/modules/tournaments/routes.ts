import { createPageSchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { discardDraw, drawTournament } from "./drawService.ts";
import { moveMatch, savePoints } from "./matchService.ts";
import { getTournament, listTournaments } from "./queries.ts";
import {
  drawInputSchema,
  pointsSchema,
  slotInputSchema,
  tournamentInputSchema,
  tournamentPreviewSchema,
  tournamentQuerySchema,
  tournamentSchema,
  tournamentSettingsSchema,
  tournamentSummarySchema,
} from "./schemas.ts";
import { tournamentScope } from "./scope.ts";
import {
  cancelTournament,
  createTournament,
  previewTournament,
  updateTournament,
} from "./service.ts";

export const tournamentRoutes = [
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/tournaments",
    summary: "List current or past tournaments",
    access: "member",
    query: tournamentQuerySchema,
    response: createPageSchema(tournamentSummarySchema),
    handle: ({ context, viewer, query }) => listTournaments(context, viewer, query),
  }),
  defineRoute({
    method: "post",
    path: "/clubs/{clubId}/tournaments",
    summary: "Create a draft tournament",
    access: "manager",
    body: tournamentInputSchema,
    response: tournamentSchema,
    status: 201,
    handle: ({ context, viewer, body }) => createTournament(context, viewer, body),
  }),
  defineRoute({
    method: "post",
    path: "/clubs/{clubId}/tournament-preview",
    summary: "Calculate the match count and finishing time of unsaved settings",
    access: "manager",
    body: tournamentSettingsSchema,
    response: tournamentPreviewSchema,
    handle: ({ context, viewer, body }) => previewTournament(context, viewer, body),
  }),
  defineRoute({
    method: "get",
    path: "/tournaments/{tournamentId}",
    summary: "Get a tournament with its matches and standings",
    access: "member",
    scope: tournamentScope,
    response: tournamentSchema,
    handle: ({ context, viewer, params }) => getTournament(context, viewer, params.tournamentId),
  }),
  defineRoute({
    method: "put",
    path: "/tournaments/{tournamentId}",
    summary: "Edit a draft tournament",
    access: "manager",
    scope: tournamentScope,
    body: tournamentInputSchema,
    response: tournamentSchema,
    handle: ({ context, viewer, params, body }) =>
      updateTournament(context, viewer, params.tournamentId, body),
  }),
  defineRoute({
    method: "post",
    path: "/tournaments/{tournamentId}/cancellation",
    summary: "Cancel a tournament",
    access: "manager",
    scope: tournamentScope,
    response: tournamentSchema,
    handle: ({ context, viewer, params }) => cancelTournament(context, viewer, params.tournamentId),
  }),
  defineRoute({
    method: "post",
    path: "/tournaments/{tournamentId}/draw",
    summary: "Draw and schedule a tournament",
    access: "manager",
    scope: tournamentScope,
    body: drawInputSchema,
    response: tournamentSchema,
    handle: ({ context, viewer, params, body }) =>
      drawTournament(context, viewer, params.tournamentId, body),
  }),
  defineRoute({
    method: "delete",
    path: "/tournaments/{tournamentId}/draw",
    summary: "Discard the draw and return the tournament to a draft",
    access: "manager",
    scope: tournamentScope,
    response: tournamentSchema,
    handle: ({ context, viewer, params }) => discardDraw(context, viewer, params.tournamentId),
  }),
  defineRoute({
    method: "put",
    path: "/tournaments/{tournamentId}/matches/{matchId}/slot",
    summary: "Move a match to another time or court",
    access: "manager",
    scope: tournamentScope,
    body: slotInputSchema,
    response: tournamentSchema,
    handle: ({ context, viewer, params, body }) => moveMatch(context, viewer, params, body),
  }),
  defineRoute({
    method: "put",
    path: "/tournaments/{tournamentId}/matches/{matchId}/points",
    summary: "Enter or correct the points of an Americano or Mexicano match",
    access: "member",
    scope: tournamentScope,
    body: pointsSchema,
    response: tournamentSchema,
    handle: ({ context, viewer, params, body }) => savePoints(context, viewer, params, body),
  }),
];
