import { defineRoute } from "../../http/route.ts";
import { removeMember } from "./service.ts";

export const memberRemovalRoutes = [
  defineRoute({
    method: "delete",
    path: "/clubs/{clubId}/members/me",
    summary: "Leave a club",
    access: "member",
    handle: ({ context, viewer }) => removeMember(context, viewer),
  }),
  defineRoute({
    method: "delete",
    path: "/clubs/{clubId}/members/{userId}",
    summary: "Remove a member",
    access: "manager",
    handle: ({ context, params }) => removeMember(context, params),
  }),
];
