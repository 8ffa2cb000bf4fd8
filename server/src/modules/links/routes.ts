import { z } from "zod";
import { defineRoute, type Route } from "../../http/route.ts";
import { findOpenClubRow, getOpenClubRow } from "../clubs/service.ts";
import { createAndroidAssociation, createAppleAssociation } from "./associations.ts";
import { sendLandingPage, type LinkKind } from "./landingPage.ts";
import { PREVIEW_IMAGE_CONTENT_TYPE, renderPreviewImage } from "./previewImage.ts";
import { findClubRowByGameId } from "./queries.ts";

const pageDeclaration = { method: "get", access: "public", contentType: "text/html" } as const;

function defineClubPageRoute(kind: LinkKind, path: `/{clubId}/${string}`): Route {
  return defineRoute({
    ...pageDeclaration,
    path,
    summary: `Show the landing page of a ${kind} link`,
    async handle({ context, params, request, response }) {
      const club = await findOpenClubRow(context, params);
      sendLandingPage(context, request, response, { kind: club ? kind : "expired", club });
    },
  });
}

export const linkRoutes = [
  defineRoute({
    ...pageDeclaration,
    path: "/club/{inviteCode}",
    summary: "Show the landing page of an invite link",
    async handle({ context, params, request, response }) {
      const club = await findOpenClubRow(context, params);
      sendLandingPage(context, request, response, { kind: club ? "invite" : "expired", club });
    },
  }),
  defineClubPageRoute("game", "/{clubId}/game/{gameId}"),
  defineClubPageRoute("result", "/{clubId}/result/{gameId}"),
  defineClubPageRoute("ranking", "/{clubId}/ranking"),
  defineClubPageRoute("tournament", "/{clubId}/tournament/{tournamentId}"),
  defineRoute({
    ...pageDeclaration,
    path: "/ranking",
    summary: "Show the landing page of a ranking link that names no club",
    async handle({ context, request, response }) {
      sendLandingPage(context, request, response, { kind: "ranking" });
    },
  }),
  defineRoute({
    ...pageDeclaration,
    path: "/result/{gameId}",
    summary: "Show the landing page of a result link that names no club",
    async handle({ context, params, request, response }) {
      const club = await findClubRowByGameId(context, params.gameId);
      sendLandingPage(context, request, response, { kind: club ? "result" : "expired", club });
    },
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/preview-image",
    summary: "Download the image that messengers show with a club's links",
    access: "public",
    contentType: PREVIEW_IMAGE_CONTENT_TYPE,
    async handle({ context, params, response }) {
      const image = await renderPreviewImage(context, await getOpenClubRow(context, params.clubId));
      response.type(PREVIEW_IMAGE_CONTENT_TYPE).set("cache-control", "public, max-age=3600");
      response.send(image);
    },
  }),
  defineRoute({
    method: "get",
    path: "/.well-known/apple-app-site-association",
    summary: "Get the iOS association file for universal links",
    access: "public",
    response: z.unknown(),
    handle: async ({ context }) => createAppleAssociation(context.config),
  }),
  defineRoute({
    method: "get",
    path: "/.well-known/assetlinks.json",
    summary: "Get the Android association file for app links",
    access: "public",
    response: z.unknown(),
    handle: async ({ context }) => createAndroidAssociation(context.config),
  }),
];
