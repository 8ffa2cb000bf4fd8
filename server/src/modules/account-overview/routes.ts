import { defineRoute } from "../../http/route.ts";
import { accountSchema } from "./schemas.ts";
import { getAccount } from "./service.ts";

export const accountOverviewRoutes = [
  defineRoute({
    method: "get",
    path: "/me",
    summary: "Get the user, their subscription and their clubs",
    access: "signedIn",
    response: accountSchema,
    handle: ({ context, viewer }) => getAccount(context, viewer),
  }),
];
