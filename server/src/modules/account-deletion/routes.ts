import { defineRoute } from "../../http/route.ts";
import { deletionInputSchema, deletionPreviewSchema } from "./schemas.ts";
import { deleteAccount, listHandovers } from "./service.ts";

// A user without a subscription can delete their account too.
export const accountDeletionRoutes = [
  defineRoute({
    method: "get",
    path: "/me/deletion",
    summary: "List the clubs that need a successor before the account is deleted",
    access: "signedIn",
    response: deletionPreviewSchema,
    handle: async ({ context, viewer }) => ({ handovers: await listHandovers(context, viewer) }),
  }),
  defineRoute({
    method: "post",
    path: "/me/deletion",
    summary: "Delete the account",
    access: "signedIn",
    body: deletionInputSchema,
    handle: ({ context, viewer, body }) => deleteAccount(context, viewer.userId, body),
  }),
];
