import { and, eq, sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { createPage, MIN_UUID, PAGE_SIZE, parseCursor, type Page } from "../../http/pagination.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { normalizeSearchText } from "../../lib/typedText.ts";
import { playerColumns, toPlayer } from "../accounts/players.ts";
import { users } from "../accounts/tables.ts";
import type { ClubMember, JoinRequest, MemberQuery } from "./schemas.ts";
import { memberships, type MembershipRow, type Role } from "./tables.ts";

const memberCursorSchema = z.tuple([z.string(), z.guid()]);

const selectMemberPage = definePreparedQuery((database) =>
  database
    .select({ ...playerColumns, searchName: users.searchName, role: memberships.role })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.clubId, sql.placeholder("clubId")),
        eq(memberships.status, "active"),
        sql`(${memberships.role} <> ${sql.placeholder("role")}) is not true`,
        sql`strpos(${users.searchName}, ${sql.placeholder("search")}) > 0`,
        sql`(${users.searchName}, ${users.id}) > (${sql.placeholder("afterName")}, ${sql.placeholder("afterId")})`,
      ),
    )
    .orderBy(users.searchName, users.id)
    .limit(PAGE_SIZE + 1)
    .prepare("select_member_page"),
);

export async function listMembers(
  context: Context,
  viewer: Member,
  query: MemberQuery,
): Promise<Page<ClubMember>> {
  const [afterName, afterId] = parseCursor(memberCursorSchema, query.cursor) ?? ["", MIN_UUID];
  const rows = await selectMemberPage(context.database).execute({
    clubId: viewer.clubId,
    role: query.role ?? null,
    search: normalizeSearchText(query.search ?? ""),
    afterName,
    afterId,
  });
  return createPage(rows, {
    toItem: (row) => ({ ...toPlayer(context, viewer, row), role: row.role }),
    getCursor: (row) => [row.searchName, row.userId],
  });
}

export async function listJoinRequests(context: Context, viewer: Member): Promise<JoinRequest[]> {
  const rows = await context.database
    .select({ ...playerColumns, requestedAt: memberships.requestedAt })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.clubId, viewer.clubId), eq(memberships.status, "pending")))
    .orderBy(memberships.requestedAt);
  return rows.map((row) => ({
    ...toPlayer(context, viewer, row),
    requestedAt: formatClubTime(row.requestedAt, viewer.timeZone),
  }));
}

export async function findMembership(
  context: Context,
  clubId: string,
  userId: string,
): Promise<MembershipRow | undefined> {
  const [row] = await context.database
    .select()
    .from(memberships)
    .where(and(eq(memberships.clubId, clubId), eq(memberships.userId, userId)));
  return row;
}

export async function listActiveMemberIds(
  context: Context,
  clubId: string,
  role?: Role,
): Promise<string[]> {
  const rows = await context.database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.clubId, clubId),
        eq(memberships.status, "active"),
        role && eq(memberships.role, role),
      ),
    );
  return rows.map(({ userId }) => userId);
}

export async function listPendingUserIds(context: Context, clubId: string): Promise<string[]> {
  const rows = await context.database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.clubId, clubId), eq(memberships.status, "pending")));
  return rows.map(({ userId }) => userId);
}

/** Guards user ids that arrive in a request body. */
export async function assertActiveMembers(
  context: Context,
  clubId: string,
  userIds: string[],
): Promise<void> {
  const rows = await context.database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.clubId, clubId),
        eq(memberships.status, "active"),
        sql`${memberships.userId} = any(${sql.param(userIds)})`,
      ),
    );
  const memberIds = new Set(rows.map(({ userId }) => userId));
  const outsiderId = userIds.find((userId) => !memberIds.has(userId));
  if (outsiderId) {
    const message = `User ${outsiderId} is not an active member of club ${clubId}`;
    throw new ApiError(422, "player_not_a_member", message);
  }
}
