import { and, eq, isNull } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { ApiError, createForbiddenError, createNotFoundError } from "../../http/errors.ts";
import { formatGameTime } from "../../i18n/translate.ts";
import { markProposalUpdated } from "../chat/service.ts";
import { messages } from "../chat/tables.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { sendNotifications } from "../notifications/send.ts";
import { bookProposedGame } from "./booking.ts";
import { getProposalStatus, listPlayerIds } from "./rules.ts";
import { proposals, type ProposalRow } from "./tables.ts";
import { getProposal, type Proposal } from "./views.ts";

type Answer = Pick<typeof proposals.$inferInsert, "state" | "chosenTime" | "gameId">;

/** Deleting its message withdraws a proposal. */
async function getReceivedProposal(
  context: Context,
  viewer: Member,
  proposalId: string,
): Promise<ProposalRow> {
  const [row] = await context.database
    .select({ proposal: proposals })
    .from(proposals)
    .innerJoin(messages, eq(messages.id, proposals.messageId))
    .where(and(eq(proposals.id, proposalId), isNull(messages.deletedAt)));
  if (!row) {
    throw createNotFoundError("Proposal", proposalId);
  }
  if (!row.proposal.toIds.includes(viewer.userId)) {
    throw createForbiddenError(`Only a recipient can answer proposal ${proposalId}`);
  }
  return row.proposal;
}

function assertPending(proposal: ProposalRow, now: Date): void {
  const status = getProposalStatus(proposal, now);
  if (status !== "pending") {
    const code = status === "expired" ? "proposal_expired" : "proposal_answered";
    throw new ApiError(409, code, `Proposal ${proposal.id} is ${status}`);
  }
}

async function storeAnswer(
  context: Context,
  viewer: Member,
  proposal: ProposalRow,
  answer: Answer,
): Promise<Proposal> {
  await context.database
    .update(proposals)
    .set({ ...answer, nextOption: null })
    .where(eq(proposals.id, proposal.id));
  await markProposalUpdated(context, proposal.messageId);
  return getProposal(context, viewer, proposal.messageId);
}

function listOtherPlayerIds(proposal: ProposalRow, viewer: Member): string[] {
  return listPlayerIds(proposal).filter((userId) => userId !== viewer.userId);
}

function getRecipientName({ toPlayers }: Proposal, viewer: Member): string | undefined {
  return toPlayers.find(({ userId }) => userId === viewer.userId)?.name;
}

/** Accepting the accepted option again changes nothing, so a retry is safe. */
export function acceptProposal(
  context: Context,
  viewer: Member,
  proposalId: string,
  optionIndex: number,
): Promise<Proposal> {
  const { clubId, timeZone } = viewer;
  return runWithClubLock(context, clubId, async (context) => {
    const now = context.clock.getNow();
    const proposal = await getReceivedProposal(context, viewer, proposalId);
    const chosenTime = proposal.options[optionIndex];
    if (!chosenTime) {
      const message = `optionIndex ${optionIndex} exceeds the ${proposal.options.length} options`;
      throw new ApiError(400, "invalid_input", message);
    }
    if (proposal.chosenTime?.getTime() === chosenTime.getTime()) {
      return getProposal(context, viewer, proposal.messageId);
    }
    assertPending(proposal, now);
    if (chosenTime <= now) {
      throw new ApiError(409, "proposal_time_passed", `Option ${optionIndex} is in the past`);
    }
    const { id: gameId } = await bookProposedGame(context, proposal, chosenTime);
    const answer = { state: "accepted", chosenTime, gameId } as const;
    const accepted = await storeAnswer(context, viewer, proposal, answer);
    await sendNotifications(context, {
      kind: "game_full",
      clubId,
      userIds: listOtherPlayerIds(proposal, viewer),
      link: `/${clubId}/game/${gameId}`,
      getText: (t, language) => ({
        title: t("proposals.acceptedTitle"),
        body: t("proposals.acceptedBody", {
          name: getRecipientName(accepted, viewer),
          time: formatGameTime(chosenTime, timeZone, language),
        }),
      }),
    });
    return accepted;
  });
}

export function declineProposal(
  context: Context,
  viewer: Member,
  proposalId: string,
): Promise<Proposal> {
  const { clubId } = viewer;
  return runWithClubLock(context, clubId, async (context) => {
    const proposal = await getReceivedProposal(context, viewer, proposalId);
    if (proposal.state === "declined") {
      return getProposal(context, viewer, proposal.messageId);
    }
    assertPending(proposal, context.clock.getNow());
    const declined = await storeAnswer(context, viewer, proposal, { state: "declined" });
    await sendNotifications(context, {
      kind: "chat_message",
      clubId,
      userIds: listOtherPlayerIds(proposal, viewer),
      link: `/${clubId}/conversation/${proposal.conversationId}`,
      conversationId: proposal.conversationId,
      getText: (t) => ({
        title: t("proposals.declinedTitle"),
        body: t("proposals.declinedBody", { name: getRecipientName(declined, viewer) }),
      }),
    });
    return declined;
  });
}
