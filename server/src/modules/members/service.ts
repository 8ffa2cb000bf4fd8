import { and, eq, inArray } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import type { Viewer } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { publishEvent } from "../../realtime/events.ts";
import { getUser } from "../accounts/service.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import type { Club, ClubInput } from "../clubs/schemas.ts";
import {
  getClub,
  getClubRow,
  getOpenClubRow,
  insertClub,
  publishClubUpdate,
} from "../clubs/service.ts";
import type { ClubRow } from "../clubs/tables.ts";
import { sendNotifications } from "../notifications/send.ts";
import { deleteNotificationsByKeys } from "../notifications/service.ts";
import { assertActiveMembers, findMembership, listActiveMemberIds } from "./queries.ts";
import type { Membership } from "./schemas.ts";
import { memberships, type MembershipRow, type Role } from "./tables.ts";

export type MembershipKey = { clubId: string; userId: string };
type Decision = "active" | "rejected";

function toMembership({ clubId, userId, role, status }: MembershipRow): Membership {
  return { clubId, userId, role, status };
}

async function publishMembershipChange(
  context: Context,
  clubId: string,
  userIds: string[],
): Promise<void> {
  await publishEvent(context, { userIds }, { type: "account.updated" });
  await publishClubUpdate(context, clubId);
}

export async function updateMembership(
  context: Context,
  { clubId, userId }: MembershipKey,
  changes: Partial<Pick<MembershipRow, "role" | "status">>,
): Promise<void> {
  await context.database
    .update(memberships)
    .set(changes)
    .where(and(eq(memberships.clubId, clubId), eq(memberships.userId, userId)));
  await publishMembershipChange(context, clubId, [userId]);
}

export async function createClub(
  context: Context,
  creator: Viewer,
  input: ClubInput,
): Promise<Club> {
  if (creator.plan !== "manager") {
    throw new ApiError(403, "manager_plan_required", "Creating a club requires the manager plan");
  }
  return runInTransaction(context, async (context) => {
    const membership = input.id && (await findMembership(context, input.id, creator.userId));
    if (membership && membership.status === "active") {
      return getClub(context, membership.clubId);
    }
    const clubId = await insertClub(context, creator.userId, input);
    await context.database.insert(memberships).values({
      clubId,
      userId: creator.userId,
      role: "manager",
      status: "active",
      requestedAt: context.clock.getNow(),
    });
    return getClub(context, clubId);
  });
}

function getRequestNotificationKey({ clubId, userId }: MembershipKey): string {
  return `join_request:${clubId}:${userId}`;
}

/** Replaces the notifications of the user's earlier request. */
async function notifyManagersOfRequest(
  context: Context,
  club: ClubRow,
  userId: string,
): Promise<void> {
  const clubId = club.id;
  const { name } = await getUser(context, userId);
  const managerIds = await listActiveMemberIds(context, clubId, "manager");
  const deduplicationKey = getRequestNotificationKey({ clubId, userId });
  await deleteNotificationsByKeys(context, [deduplicationKey]);
  await sendNotifications(context, {
    kind: "join_request",
    deduplicationKey,
    clubId,
    userIds: managerIds,
    link: `/${clubId}/members`,
    getText: (t) => ({
      title: t("members.requestTitle"),
      body: t("members.requestBody", { name, clubName: club.name }),
    }),
  });
}

/** A pending or active membership is returned unchanged. */
export function requestToJoin(
  context: Context,
  userId: string,
  clubId: string,
): Promise<Membership> {
  return runWithClubLock(context, clubId, async (context) => {
    const club = await getOpenClubRow(context, clubId);
    const current = await findMembership(context, clubId, userId);
    if (current?.status === "active" || current?.status === "pending") {
      return toMembership(current);
    }
    const requestedAt = context.clock.getNow();
    const request: MembershipRow = {
      clubId,
      userId,
      role: "player",
      status: "pending",
      requestedAt,
    };
    await context.database
      .insert(memberships)
      .values(request)
      .onConflictDoUpdate({ target: [memberships.clubId, memberships.userId], set: request });
    await notifyManagersOfRequest(context, club, userId);
    await publishMembershipChange(context, clubId, [userId]);
    return toMembership(request);
  });
}

/** Withdraws a pending request or dismisses a rejected one, and deletes the managers' notifications. */
export function cancelJoinRequest(context: Context, key: MembershipKey): Promise<void> {
  return runWithClubLock(context, key.clubId, async (context) => {
    await deleteNotificationsByKeys(context, [getRequestNotificationKey(key)]);
    const current = await findMembership(context, key.clubId, key.userId);
    if (current?.status === "pending" || current?.status === "rejected") {
      await updateMembership(context, key, { status: "removed" });
    }
  });
}

async function notifyOfApproval(
  context: Context,
  clubId: string,
  userIds: string[],
): Promise<void> {
  const club = await getClubRow(context, clubId);
  await sendNotifications(context, {
    kind: "membership",
    clubId,
    userIds,
    link: `/${clubId}`,
    getText: (t) => ({
      title: t("members.approvedTitle", { clubName: club.name }),
      body: t("members.approvedBody"),
    }),
  });
}

/** Skips the users who have no pending request, and returns how many were decided. */
export function decideJoinRequests(
  context: Context,
  { clubId, userIds }: { clubId: string; userIds: string[] },
  status: Decision,
): Promise<number> {
  return runWithClubLock(context, clubId, async (context) => {
    const rows = await context.database
      .update(memberships)
      .set({ status })
      .where(
        and(
          eq(memberships.clubId, clubId),
          eq(memberships.status, "pending"),
          inArray(memberships.userId, userIds),
        ),
      )
      .returning({ userId: memberships.userId });
    const decidedIds = rows.map(({ userId }) => userId);
    if (status === "active") {
      await notifyOfApproval(context, clubId, decidedIds);
    }
    await publishMembershipChange(context, clubId, decidedIds);
    return decidedIds.length;
  });
}

/** Repeating the same decision succeeds, so a retry is safe. */
export async function decideJoinRequest(
  context: Context,
  { clubId, userId }: MembershipKey,
  status: Decision,
): Promise<Membership> {
  await decideJoinRequests(context, { clubId, userIds: [userId] }, status);
  const membership = await findMembership(context, clubId, userId);
  if (membership?.status !== status) {
    throw new ApiError(409, "request_not_pending", `User ${userId} has no pending join request`);
  }
  return toMembership(membership);
}

export async function isOnlyManager(context: Context, key: MembershipKey): Promise<boolean> {
  const managerIds = await listActiveMemberIds(context, key.clubId, "manager");
  return managerIds.length === 1 && managerIds[0] === key.userId;
}

/** The caller holds the club lock. */
export async function assertAnotherManager(context: Context, key: MembershipKey): Promise<void> {
  if (await isOnlyManager(context, key)) {
    const message = `User ${key.userId} is the only manager of club ${key.clubId}`;
    throw new ApiError(409, "last_manager", message);
  }
}

async function notifyOfPromotion(context: Context, key: MembershipKey): Promise<void> {
  const club = await getClubRow(context, key.clubId);
  await sendNotifications(context, {
    kind: "membership",
    clubId: club.id,
    userIds: [key.userId],
    link: `/${club.id}/manage`,
    getText: (t) => ({
      title: t("members.promotedTitle", { clubName: club.name }),
      body: t("members.promotedBody"),
    }),
  });
}

export function changeRole(context: Context, key: MembershipKey, role: Role): Promise<Membership> {
  const { clubId, userId } = key;
  return runWithClubLock(context, clubId, async (context) => {
    await assertActiveMembers(context, clubId, [userId]);
    const current = await findMembership(context, clubId, userId);
    if (role === "player") {
      await assertAnotherManager(context, key);
    } else if (current?.role === "player") {
      await notifyOfPromotion(context, key);
    }
    await updateMembership(context, key, { role });
    return { clubId, userId, role, status: "active" };
  });
}
