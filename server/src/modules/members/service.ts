import { and, eq } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import type { Viewer } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { publishEvent } from "../../realtime/events.ts";
import { getUser } from "../accounts/service.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import type { Club, ClubInput } from "../clubs/schemas.ts";
import { getClub, getClubRow, insertClub } from "../clubs/service.ts";
import { sendNotifications } from "../notifications/send.ts";
import { findMembership, listActiveMemberIds } from "./queries.ts";
import type { Membership } from "./schemas.ts";
import { memberships, type MembershipRow } from "./tables.ts";

function toMembership({ clubId, userId, role, status }: MembershipRow): Membership {
  return { clubId, userId, role, status };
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

async function notifyManagersOfRequest(context: Context, request: MembershipRow): Promise<void> {
  const { clubId, userId } = request;
  const { name } = await getUser(context, userId);
  const club = await getClubRow(context, clubId);
  const managerIds = await listActiveMemberIds(context, clubId, "manager");
  await sendNotifications(context, {
    kind: "join_request",
    clubId,
    userIds: managerIds,
    link: `/${clubId}/members`,
    getText: (t) => ({
      title: t("members.requestTitle"),
      body: t("members.requestBody", { name, clubName: club.name }),
    }),
  });
  await publishEvent(context, { clubId, userIds: managerIds }, { type: "club.updated", clubId });
}

/** A pending or active membership is returned unchanged. */
export function requestToJoin(
  context: Context,
  userId: string,
  clubId: string,
): Promise<Membership> {
  return runWithClubLock(context, clubId, async (context) => {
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
    await notifyManagersOfRequest(context, request);
    return toMembership(request);
  });
}

async function notifyOfApproval(context: Context, clubId: string, userId: string): Promise<void> {
  const club = await getClubRow(context, clubId);
  await sendNotifications(context, {
    kind: "membership",
    clubId,
    userIds: [userId],
    link: `/${clubId}`,
    getText: (t) => ({
      title: t("members.approvedTitle", { clubName: club.name }),
      body: t("members.approvedBody"),
    }),
  });
}

/** Repeating the same decision succeeds, so a retry is safe. */
export function decideJoinRequest(
  context: Context,
  { clubId, userId }: { clubId: string; userId: string },
  status: "active" | "rejected",
): Promise<Membership> {
  return runWithClubLock(context, clubId, async (context) => {
    const current = await findMembership(context, clubId, userId);
    if (current?.status === status) {
      return toMembership(current);
    }
    if (current?.status !== "pending") {
      throw new ApiError(409, "request_not_pending", `User ${userId} has no pending join request`);
    }
    await context.database
      .update(memberships)
      .set({ status })
      .where(and(eq(memberships.clubId, clubId), eq(memberships.userId, userId)));
    if (status === "active") {
      await notifyOfApproval(context, clubId, userId);
    }
    await publishEvent(context, { userIds: [userId] }, { type: "account.updated" });
    await publishEvent(context, { clubId }, { type: "club.updated", clubId });
    return toMembership({ ...current, status });
  });
}
