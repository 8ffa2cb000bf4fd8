import { createNotFoundError } from "../../http/errors.ts";
import { defineRoute } from "../../http/route.ts";
import { PHOTO_CONTENT_TYPE } from "../media/photos.ts";
import { sendMediaFile } from "../media/storage.ts";
import { clubPreviewSchema, clubSchema } from "./schemas.ts";
import {
  getClub,
  getClubRow,
  getClubRowByInviteCode,
  getOpenClubRow,
  rotateInviteCode,
} from "./service.ts";
import { toClubPreview } from "./views.ts";

export const clubRoutes = [
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}",
    summary: "Get a club",
    access: "member",
    response: clubSchema,
    handle: ({ context, viewer }) => getClub(context, viewer.clubId),
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/preview",
    summary: "Preview the club of a shared link",
    access: "public",
    response: clubPreviewSchema,
    handle: async ({ context, params }) =>
      toClubPreview(context, await getOpenClubRow(context, params.clubId)),
  }),
  defineRoute({
    method: "post",
    path: "/clubs/{clubId}/invite-code",
    summary: "Replace the invite code",
    access: "manager",
    response: clubSchema,
    handle: ({ context, viewer }) => rotateInviteCode(context, viewer.clubId),
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/logos/{mediaId}",
    summary: "Download a club's current logo",
    access: "public",
    contentType: PHOTO_CONTENT_TYPE,
    async handle({ context, params: { clubId, mediaId }, response }) {
      const club = await getClubRow(context, clubId);
      if (club.logoMediaId !== mediaId) {
        throw createNotFoundError("Logo", mediaId);
      }
      const contentType = PHOTO_CONTENT_TYPE;
      sendMediaFile(context, response, { mediaId, variant: "thumbnail", contentType });
    },
  }),
  defineRoute({
    method: "get",
    path: "/invites/{inviteCode}",
    summary: "Preview the club of an invite code",
    access: "public",
    response: clubPreviewSchema,
    handle: async ({ context, params }) =>
      toClubPreview(context, await getClubRowByInviteCode(context, params.inviteCode)),
  }),
];
