import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { createTextSchema } from "../../http/validation.ts";
import {
  codeRequestSchema,
  codeVerificationSchema,
  profileInputSchema,
  sessionSchema,
  userSchema,
} from "./schemas.ts";
import { deleteSession, setPushToken, updateProfile } from "./service.ts";
import { requestSignInCode, verifySignInCode } from "./signIn.ts";

export const accountRoutes = [
  defineRoute({
    method: "get",
    path: "/auth/options",
    summary: "List the available sign-in methods",
    access: "public",
    response: z.object({ isPhoneAvailable: z.boolean() }),
    handle: async ({ context }) => ({ isPhoneAvailable: context.smsSender !== null }),
  }),
  defineRoute({
    method: "post",
    path: "/auth/request-code",
    summary: "Send a sign-in code by email or SMS",
    access: "public",
    body: codeRequestSchema,
    response: z.object({ identifier: z.string() }),
    handle: ({ context, body, request }) => requestSignInCode(context, body, String(request.ip)),
  }),
  defineRoute({
    method: "post",
    path: "/auth/verify-code",
    summary: "Exchange a sign-in code for a session token",
    access: "public",
    body: codeVerificationSchema,
    response: sessionSchema,
    handle: ({ context, body, request }) => verifySignInCode(context, body, String(request.ip)),
  }),
  defineRoute({
    method: "delete",
    path: "/me/session",
    summary: "Sign out",
    access: "signedIn",
    handle: ({ context, viewer }) => deleteSession(context, viewer.sessionId),
  }),
  defineRoute({
    method: "put",
    path: "/me/session/push-token",
    summary: "Register this device for push notifications",
    access: "subscribed",
    body: z.object({ pushToken: createTextSchema(1000) }),
    handle: ({ context, viewer, body }) => setPushToken(context, viewer.sessionId, body.pushToken),
  }),
  defineRoute({
    method: "put",
    path: "/me/profile",
    summary: "Set the profile",
    access: "signedIn",
    body: profileInputSchema,
    response: userSchema,
    handle: ({ context, viewer, body }) => updateProfile(context, viewer.userId, body),
  }),
];
