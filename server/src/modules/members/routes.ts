import { z } from "zod";
import { createPageSchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { clubInputSchema, clubSchema } from "../clubs/schemas.ts";
import { getClubRowByInviteCode } from "../clubs/service.ts";
import { getOverview, overviewSchema } from "./overview.ts";
import { listJoinRequests, listMembers } from "./queries.ts";
import {
  clubMemberSchema,
  decisionInputSchema,
  joinRequestSchema,
  memberQuerySchema,
  membershipSchema,
  roleSchema,
} from "./schemas.ts";
import {
  cancelJoinRequest,
  changeRole,
  createClub,
  decideJoinRequest,
  decideJoinRequests,
  requestToJoin,
} from "./service.ts";

export const memberRoutes = [
  defineRoute({
    method: "post",
    path: "/clubs",
    summary: "Create a club, with the caller as its manager",
    access: "subscribed",
    body: clubInputSchema,
    response: clubSchema,
    status: 201,
    handle: ({ context, viewer, body }) => createClub(context, viewer, body),
  }),
  defineRoute({
    method: "post",
    path: "/invites/{inviteCode}/join-requests",
    summary: "Request to join the club of an invite code",
    access: "subscribed",
    response: membershipSchema,
    status: 201,
    async handle({ context, viewer, params }) {
      const club = await getClubRowByInviteCode(context, params.inviteCode);
      return requestToJoin(context, viewer.userId, club.id);
    },
  }),
  defineRoute({
    method: "post",
    path: "/clubs/{clubId}/join-requests",
    summary: "Request to join the club of a shared link",
    access: "subscribed",
    response: membershipSchema,
    status: 201,
    handle: ({ context, viewer, params }) => requestToJoin(context, viewer.userId, params.clubId),
  }),
  defineRoute({
    method: "delete",
    path: "/clubs/{clubId}/join-requests/me",
    summary: "Withdraw a pending join request, or dismiss a rejected one",
    access: "subscribed",
    handle: ({ context, viewer, params }) =>
      cancelJoinRequest(context, { clubId: params.clubId, userId: viewer.userId }),
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/members",
    summary: "List active members by name",
    access: "member",
    query: memberQuerySchema,
    response: createPageSchema(clubMemberSchema),
    handle: ({ context, viewer, query }) => listMembers(context, viewer, query),
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/join-requests",
    summary: "List pending join requests",
    access: "manager",
    response: createPageSchema(joinRequestSchema),
    handle: async ({ context, viewer }) => ({
      items: await listJoinRequests(context, viewer),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: "post",
    path: "/clubs/{clubId}/members/{userId}/approval",
    summary: "Approve a join request",
    access: "manager",
    response: membershipSchema,
    handle: ({ context, params }) => decideJoinRequest(context, params, "active"),
  }),
  defineRoute({
    method: "post",
    path: "/clubs/{clubId}/members/{userId}/rejection",
    summary: "Reject a join request",
    access: "manager",
    response: membershipSchema,
    handle: ({ context, params }) => decideJoinRequest(context, params, "rejected"),
  }),
  defineRoute({
    method: "post",
    path: "/clubs/{clubId}/join-requests/decisions",
    summary: "Approve or reject several join requests",
    access: "manager",
    body: decisionInputSchema,
    response: z.object({ decidedCount: z.number() }),
    async handle({ context, viewer, body: { userIds, status } }) {
      const requests = { clubId: viewer.clubId, userIds };
      return { decidedCount: await decideJoinRequests(context, requests, status) };
    },
  }),
  defineRoute({
    method: "put",
    path: "/clubs/{clubId}/members/{userId}/role",
    summary: "Promote or demote a member",
    access: "manager",
    body: z.object({ role: roleSchema }),
    response: membershipSchema,
    handle: ({ context, params, body }) => changeRole(context, params, body.role),
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/overview",
    summary: "Count what awaits a manager",
    access: "manager",
    response: overviewSchema,
    handle: ({ context, viewer }) => getOverview(context, viewer.clubId),
  }),
];
