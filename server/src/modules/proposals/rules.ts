import type { Format } from "../games/tables.ts";
import type { ProposalRow } from "./tables.ts";

export const PROPOSAL_STATUSES = ["pending", "accepted", "declined", "expired"] as const;
export type ProposalStatus = (typeof PROPOSAL_STATUSES)[number];

export const PROPOSAL_ACTIONS = ["accept", "decline"] as const;
export type ProposalAction = (typeof PROPOSAL_ACTIONS)[number];

export function getProposalStatus(proposal: ProposalRow, now: Date): ProposalStatus {
  const hasFutureOption = proposal.options.some((option) => option > now);
  return proposal.state === "pending" && !hasFutureOption ? "expired" : proposal.state;
}

export function getProposalFormat(proposal: ProposalRow): Format {
  return proposal.toIds.length === 1 ? "singles" : "doubles";
}

export function listPlayerIds(proposal: Pick<ProposalRow, "fromIds" | "toIds">): string[] {
  return [...proposal.fromIds, ...proposal.toIds];
}

export function listProposalActions(
  proposal: ProposalRow,
  userId: string,
  now: Date,
): ProposalAction[] {
  const canAnswer =
    proposal.toIds.includes(userId) && getProposalStatus(proposal, now) === "pending";
  return canAnswer ? [...PROPOSAL_ACTIONS] : [];
}
