import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { parseLocalTime } from "../../lib/clubTime.ts";
import { getOrCreatePrivateConversation, insertMessage } from "../chat/service.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { assertActiveMembers } from "../members/queries.ts";
import { assertNotBlocked } from "../moderation/blocks.ts";
import { listPlayerIds } from "./rules.ts";
import type { ProposalInput } from "./schemas.ts";
import { proposals } from "./tables.ts";
import { getProposal, type Proposal } from "./views.ts";

/** Returns the distinct start times in ascending order. */
function parseOptions(localOptions: string[], timeZone: string, now: Date): Date[] {
  const pastIndex = localOptions.findIndex((option) => parseLocalTime(option, timeZone) <= now);
  if (pastIndex >= 0) {
    const message = `localOptions.${pastIndex} ${localOptions[pastIndex]} is in the past`;
    const details = { field: "localOptions", optionNumber: pastIndex + 1 };
    throw new ApiError(422, "proposal_option_past", message, details);
  }
  return [...new Set(localOptions)].sort().map((option) => parseLocalTime(option, timeZone));
}

/** Returns the stored proposal if `id` repeats an earlier request of the same proposer. */
async function findRepeatedProposal(
  context: Context,
  viewer: Member,
  id: string,
): Promise<Proposal | undefined> {
  const [stored] = await context.database.select().from(proposals).where(eq(proposals.id, id));
  if (!stored) {
    return undefined;
  }
  if (stored.fromIds[0] !== viewer.userId || stored.clubId !== viewer.clubId) {
    throw new ApiError(409, "conflict", `id ${id} belongs to another proposal`);
  }
  return getProposal(context, viewer, stored.messageId);
}

/** Posts the proposal to the private conversation of its two or four players. */
export function createProposal(
  context: Context,
  viewer: Member,
  { id = randomUUID(), toIds, partnerId, localOptions, durationMin }: ProposalInput,
): Promise<Proposal> {
  const { clubId, userId } = viewer;
  const fromIds = partnerId ? [userId, partnerId] : [userId];
  const playerIds = listPlayerIds({ fromIds, toIds });
  if (new Set(playerIds).size < playerIds.length) {
    const message = "The proposer, partnerId and toIds name a user twice";
    throw new ApiError(422, "duplicate_player", message, { field: "toIds" });
  }
  return runWithClubLock(context, clubId, async (context) => {
    const repeatedProposal = await findRepeatedProposal(context, viewer, id);
    if (repeatedProposal) {
      return repeatedProposal;
    }
    const createdAt = context.clock.getNow();
    const options = parseOptions(localOptions, viewer.timeZone, createdAt);
    await assertActiveMembers(context, clubId, playerIds);
    await assertNotBlocked(context, userId, playerIds);
    const { id: conversationId } = await getOrCreatePrivateConversation(context, clubId, playerIds);
    const { id: messageId } = await insertMessage(context, {
      conversationId,
      senderId: userId,
      type: "proposal",
      body: "",
    });
    await context.database.insert(proposals).values({
      id,
      clubId,
      conversationId,
      messageId,
      fromIds,
      toIds,
      options,
      nextOption: options[0],
      durationMin,
      createdAt,
    });
    return getProposal(context, viewer, messageId);
  });
}
