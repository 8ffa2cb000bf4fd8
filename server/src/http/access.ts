import { and, eq, getTableName, sql } from "drizzle-orm";
import { alias, type AnyPgColumn, type PgTable } from "drizzle-orm/pg-core";
import type { Context } from "../context.ts";
import { definePreparedQuery } from "../db/database.ts";
import type { Language } from "../i18n/languages.ts";
import { calculateHash } from "../lib/signing.ts";
import { sessions, users } from "../modules/accounts/tables.ts";
import { clubs, type Sport } from "../modules/clubs/tables.ts";
import { memberships, type Role } from "../modules/members/tables.ts";
import { isSubscriptionActive } from "../modules/subscriptions/queries.ts";
import { subscriptions, type Plan } from "../modules/subscriptions/tables.ts";
import { ApiError, createForbiddenError, createNotFoundError } from "./errors.ts";

/** The signed-in user. `plan` is null without an active subscription. */
export type Viewer = {
  userId: string;
  sessionId: string;
  language: Language;
  level: number;
  plan: Plan | null;
};

/** The signed-in user as an active member of the club that the request addresses. */
export type Member = Viewer & { clubId: string; role: Role; timeZone: string; sport: Sport };

/** Finds the club of a request from one path parameter, and authenticates in the same query. */
export type ClubScope = {
  parameterName: string;
  authenticateMember(context: Context, token: string, resourceId: string): Promise<Member>;
};

const viewerColumns = {
  userId: users.id,
  sessionId: sessions.id,
  language: users.language,
  level: users.level,
  plan: subscriptions.plan,
};
const hasToken = eq(sessions.tokenHash, sql.placeholder("tokenHash"));
const isViewerSubscription = and(
  eq(subscriptions.userId, users.id),
  isSubscriptionActive(sql.placeholder("now")),
);

const selectViewer = definePreparedQuery((database) =>
  database
    .select(viewerColumns)
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(subscriptions, isViewerSubscription)
    .where(hasToken)
    .prepare("select_viewer"),
);

function requireSession<Row>(row: Row | undefined): Row {
  if (!row) {
    throw new ApiError(401, "not_signed_in", "The bearer token is missing or has no session");
  }
  return row;
}

export function assertSubscribed(viewer: Viewer): void {
  if (!viewer.plan) {
    throw new ApiError(402, "subscription_required", "The user has no active subscription");
  }
}

export function assertManager(member: Member): void {
  if (member.role !== "manager") {
    throw createForbiddenError(`The manager role in club ${member.clubId} is required`);
  }
}

export async function authenticateViewer(context: Context, token: string): Promise<Viewer> {
  const [row] = await selectViewer(context.database).execute({
    tokenHash: calculateHash(token),
    now: context.clock.getNow(),
  });
  return requireSession(row);
}

/** `table` is the table whose primary key the path parameter holds. */
export function defineClubScope(
  parameterName: string,
  table: PgTable & { id: AnyPgColumn },
  clubIdColumn: AnyPgColumn,
): ClubScope {
  const club = alias(clubs, "scope_club");
  const selectMember = definePreparedQuery((database) =>
    database
      .select({
        ...viewerColumns,
        role: memberships.role,
        club: { clubId: club.id, timeZone: club.timeZone, sport: club.sport },
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(subscriptions, isViewerSubscription)
      .leftJoin(
        club,
        sql`${club.id} = (select ${clubIdColumn} from ${table} where ${table.id} = ${sql.placeholder("resourceId")})`,
      )
      .leftJoin(
        memberships,
        and(
          eq(memberships.clubId, club.id),
          eq(memberships.userId, users.id),
          eq(memberships.status, "active"),
        ),
      )
      .where(hasToken)
      .prepare(`select_member_by_${getTableName(table)}`),
  );

  async function authenticateMember(
    context: Context,
    token: string,
    resourceId: string,
  ): Promise<Member> {
    const [row] = await selectMember(context.database).execute({
      tokenHash: calculateHash(token),
      now: context.clock.getNow(),
      resourceId,
    });
    const { club, role, ...viewer } = requireSession(row);
    assertSubscribed(viewer);
    if (!club) {
      throw createNotFoundError(parameterName, resourceId);
    }
    if (!role) {
      const message = `The user is not an active member of club ${club.clubId}`;
      throw new ApiError(403, "not_a_member", message, { clubId: club.clubId });
    }
    return { role, ...viewer, ...club };
  }

  return { parameterName, authenticateMember };
}

export const clubScope = defineClubScope("clubId", clubs, clubs.id);
