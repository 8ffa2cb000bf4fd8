import { rm } from "node:fs/promises";
import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { idSchema } from "../../http/validation.ts";
import { MAX_MEGABYTES } from "./limits.ts";
import { PHOTO_CONTENT_TYPE } from "./photos.ts";
import { mediaSchema, signatureQuerySchema } from "./schemas.ts";
import { createMedia, getMediaRow, setVideoThumbnail } from "./service.ts";
import { sendMediaFile } from "./storage.ts";
import { receiveUpload } from "./upload.ts";
import { assertUrlSigned } from "./urls.ts";

export const mediaRoutes = [
  defineRoute({
    method: "post",
    path: "/media",
    summary: "Upload a photo, a video or a voice message",
    // Profile setup uploads a photo before the user has a subscription.
    access: "signedIn",
    isUpload: true,
    response: mediaSchema,
    status: 201,
    async handle({ context, viewer, request, response }) {
      const maxMegabytes = viewer.plan ? MAX_MEGABYTES.video : MAX_MEGABYTES.photo;
      const uploadPath = await receiveUpload(context, request, response, maxMegabytes);
      try {
        return await createMedia(context, viewer.userId, uploadPath);
      } finally {
        await rm(uploadPath, { force: true });
      }
    },
  }),
  defineRoute({
    method: "put",
    path: "/media/{mediaId}/thumbnail",
    summary: "Use an uploaded photo as the thumbnail of a video",
    access: "subscribed",
    body: z.object({ photoId: idSchema }),
    response: mediaSchema,
    handle: ({ context, viewer, params, body }) =>
      setVideoThumbnail(context, viewer.userId, { videoId: params.mediaId, photoId: body.photoId }),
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
      await getMediaRow(context, mediaId);
      const contentType = PHOTO_CONTENT_TYPE;
      sendMediaFile(context, response, { mediaId, variant: "thumbnail", contentType });
    },
  }),
];
