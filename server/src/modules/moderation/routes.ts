import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { playerSchema } from "../accounts/schemas.ts";
import { blockMember, listBlockedPlayers, unblockUser } from "./blocks.ts";
import { listOpenReports } from "./queries.ts";
import { decisionInputSchema, reportInputSchema, reportSchema } from "./schemas.ts";
import { reportScope } from "./scope.ts";
import { createReport, decideReport } from "./service.ts";

export const moderationRoutes = [
  defineRoute({
    method: "post",
    path: "/clubs/{clubId}/reports",
    summary: "Report a message or a moment to the club's managers",
    access: "member",
    body: reportInputSchema,
    handle: ({ context, viewer, body }) => createReport(context, viewer, body),
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/reports",
    summary: "List the open reports, newest first",
    access: "manager",
    query: pageQuerySchema,
    response: createPageSchema(reportSchema),
    handle: ({ context, viewer, query }) => listOpenReports(context, viewer, query.cursor),
  }),
  defineRoute({
    method: "put",
    path: "/reports/{reportId}/decision",
    summary: "Remove the reported content, or dismiss the report",
    access: "manager",
    scope: reportScope,
    body: decisionInputSchema,
    handle: ({ context, viewer, params, body }) =>
      decideReport(context, viewer, params.reportId, body.decision),
  }),
  defineRoute({
    method: "get",
    path: "/me/blocks",
    summary: "List the users whom the caller has blocked",
    access: "subscribed",
    response: createPageSchema(playerSchema),
    handle: async ({ context, viewer }) => ({
      items: await listBlockedPlayers(context, viewer),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: "put",
    path: "/clubs/{clubId}/blocks/{userId}",
    summary: "Block a member",
    access: "member",
    handle: ({ context, viewer, params }) => blockMember(context, viewer, params.userId),
  }),
  defineRoute({
    method: "delete",
    path: "/me/blocks/{userId}",
    summary: "Unblock a user",
    access: "subscribed",
    handle: ({ context, viewer, params }) => unblockUser(context, viewer, params.userId),
  }),
];
