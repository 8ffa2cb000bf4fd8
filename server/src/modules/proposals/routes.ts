import { defineRoute } from "../../http/route.ts";
import { acceptProposal, declineProposal } from "./answers.ts";
import { acceptanceInputSchema, proposalInputSchema } from "./schemas.ts";
import { proposalScope } from "./scope.ts";
import { createProposal } from "./service.ts";
import { proposalSchema } from "./views.ts";

export const proposalRoutes = [
  defineRoute({
    method: "post",
    path: "/clubs/{clubId}/proposals",
    summary: "Propose a match to a player or a pair",
    access: "member",
    body: proposalInputSchema,
    response: proposalSchema,
    status: 201,
    handle: ({ context, viewer, body }) => createProposal(context, viewer, body),
  }),
  defineRoute({
    method: "post",
    path: "/proposals/{proposalId}/acceptance",
    summary: "Accept one option of a proposal, which creates the game",
    access: "member",
    scope: proposalScope,
    body: acceptanceInputSchema,
    response: proposalSchema,
    handle: ({ context, viewer, params, body }) =>
      acceptProposal(context, viewer, params.proposalId, body.optionIndex),
  }),
  defineRoute({
    method: "post",
    path: "/proposals/{proposalId}/refusal",
    summary: "Decline a proposal",
    access: "member",
    scope: proposalScope,
    response: proposalSchema,
    handle: ({ context, viewer, params }) => declineProposal(context, viewer, params.proposalId),
  }),
];
