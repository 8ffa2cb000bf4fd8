import { rm } from "node:fs/promises";
import { defineRoute } from "../../http/route.ts";
import { PHOTO_CONTENT_TYPE } from "./photos.ts";
import { mediaSchema, signatureQuerySchema } from "./schemas.ts";
import { createMedia, getMediaRow } from "./service.ts";
import { sendMediaFile } from "./storage.ts";
import { receiveUpload } from "./upload.ts";
import { assertUrlSigned } from "./urls.ts";

export const mediaRoutes = [
  defineRoute({
    method: "post",
    path: "/media",
    summary: "Upload a file",
    // Profile setup uploads a photo before the user has a subscription.
    access: "signedIn",
    isUpload: true,
    response: mediaSchema,
    status: 201,
    async handle({ context, viewer, request, response }) {
      const uploadPath = await receiveUpload(context, request, response);
      try {
        return await createMedia(context, viewer.userId, uploadPath);
      } finally {
        await rm(uploadPath, { force: true });
      }
    },
  }),
  defineRoute({
    method: "get",
    path: "/media/{mediaId}",
    summary: "Download a file through a signed URL",
    access: "public",
    query: signatureQuerySchema,
    contentType: "*/*",
    async handle({ context, params: { mediaId }, query, response }) {
      assertUrlSigned(context, mediaId, query);
      const { contentType } = await getMediaRow(context, mediaId);
      sendMediaFile(context, response, { mediaId, variant: "original", contentType });
    },
  }),
  defineRoute({
    method: "get",
    path: "/media/{mediaId}/thumbnail",
    summary: "Download a thumbnail through a signed URL",
    access: "public",
    query: signatureQuerySchema,
    contentType: PHOTO_CONTENT_TYPE,
    async handle({ context, params: { mediaId }, query, response }) {
      assertUrlSigned(context, mediaId, query);
      const contentType = PHOTO_CONTENT_TYPE;
      sendMediaFile(context, response, { mediaId, variant: "thumbnail", contentType });
    },
  }),
];
