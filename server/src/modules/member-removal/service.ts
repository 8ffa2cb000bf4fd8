import type { Context } from "../../context.ts";
import { createNotFoundError } from "../../http/errors.ts";
import { cancelMemberTrades } from "../cards/trades.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { archiveClub } from "../clubs/service.ts";
import { removeMemberFromFutureGames } from "../lineups/vacancies.ts";
import { findMembership, listActiveMemberIds, listPendingUserIds } from "../members/queries.ts";
import { assertAnotherManager, updateMembership, type MembershipKey } from "../members/service.ts";
import { refundMemberPredictions } from "../predictions/service.ts";

async function closeClub(context: Context, clubId: string): Promise<void> {
  await archiveClub(context, clubId);
  for (const userId of await listPendingUserIds(context, clubId)) {
    await updateMembership(context, { clubId, userId }, { status: "removed" });
  }
}

/**
 * Clears the member's future sign-ups, stakes and pending trades, and keeps their results and
 * balance. Removing the only member archives the club. A repeated call does nothing.
 */
export function removeMember(context: Context, key: MembershipKey): Promise<void> {
  const { clubId, userId } = key;
  return runWithClubLock(context, clubId, async (context) => {
    const membership = await findMembership(context, clubId, userId);
    if (!membership) {
      throw createNotFoundError("Member", userId);
    }
    if (membership.status !== "active") {
      return;
    }
    const memberIds = await listActiveMemberIds(context, clubId);
    if (memberIds.length === 1) {
      await closeClub(context, clubId);
    } else {
      await assertAnotherManager(context, key);
    }
    await updateMembership(context, key, { status: "removed", role: "player" });
    await removeMemberFromFutureGames(context, clubId, userId);
    await refundMemberPredictions(context, clubId, userId);
    await cancelMemberTrades(context, clubId, userId);
  });
}
