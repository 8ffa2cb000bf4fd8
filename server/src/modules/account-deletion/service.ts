import { and, eq, ne } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import type { Viewer } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { playerColumns, toPlayer } from "../accounts/players.ts";
import type { Player } from "../accounts/schemas.ts";
import { anonymizeUser } from "../accounts/service.ts";
import { users } from "../accounts/tables.ts";
import { deleteUserMessages } from "../chat/service.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { getClubRow } from "../clubs/service.ts";
import { toClubPreview } from "../clubs/views.ts";
import { deleteUserMoments } from "../feed/service.ts";
import { deleteUserMedia } from "../media/service.ts";
import { removeMember } from "../member-removal/service.ts";
import { listActiveMemberIds } from "../members/queries.ts";
import {
  cancelJoinRequest,
  changeRole,
  isOnlyManager,
  type MembershipKey,
} from "../members/service.ts";
import { memberships } from "../members/tables.ts";
import { deleteUserNotifications } from "../notifications/service.ts";
import { endSubscription } from "../subscriptions/service.ts";
import type { ClubHandover, DeletionInput } from "./schemas.ts";

/** Ordered by club id, so that concurrent deletions take the club locks in the same order. */
function listMemberships(context: Context, userId: string): Promise<MembershipKey[]> {
  return context.database
    .select({ clubId: memberships.clubId, userId: memberships.userId })
    .from(memberships)
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.clubId);
}

async function listCandidates(context: Context, viewer: Viewer, clubId: string): Promise<Player[]> {
  const rows = await context.database
    .select(playerColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.clubId, clubId),
        eq(memberships.status, "active"),
        ne(memberships.userId, viewer.userId),
      ),
    )
    .orderBy(users.searchName);
  return rows.map((row) => toPlayer(context, viewer, row));
}

export async function listHandovers(context: Context, viewer: Viewer): Promise<ClubHandover[]> {
  const handovers: ClubHandover[] = [];
  for (const key of await listMemberships(context, viewer.userId)) {
    if (await isOnlyManager(context, key)) {
      handovers.push({
        club: toClubPreview(context, await getClubRow(context, key.clubId)),
        candidates: await listCandidates(context, viewer, key.clubId),
      });
    }
  }
  return handovers;
}

async function isSuccessorRequired(context: Context, key: MembershipKey): Promise<boolean> {
  const memberIds = await listActiveMemberIds(context, key.clubId);
  return memberIds.length > 1 && isOnlyManager(context, key);
}

async function promoteSuccessor(
  context: Context,
  { clubId, userId }: MembershipKey,
  { successors }: DeletionInput,
): Promise<void> {
  const successor = successors.find((key) => key.clubId === clubId && key.userId !== userId);
  if (!successor) {
    const club = await getClubRow(context, clubId);
    const message = `successors names no other member of club ${clubId}, which has no other manager`;
    throw new ApiError(409, "successor_required", message, { clubName: club.name });
  }
  await changeRole(context, successor, "manager");
}

function endMembership(context: Context, key: MembershipKey, input: DeletionInput): Promise<void> {
  return runWithClubLock(context, key.clubId, async (context) => {
    if (await isSuccessorRequired(context, key)) {
      await promoteSuccessor(context, key, input);
    }
    await removeMember(context, key);
    await cancelJoinRequest(context, key);
  });
}

export function deleteAccount(
  context: Context,
  userId: string,
  input: DeletionInput,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    for (const key of await listMemberships(context, userId)) {
      await endMembership(context, key, input);
    }
    await deleteUserMessages(context, userId);
    await deleteUserMoments(context, userId);
    await deleteUserNotifications(context, userId);
    await endSubscription(context, userId);
    await anonymizeUser(context, userId);
    await deleteUserMedia(context, userId);
  });
}
