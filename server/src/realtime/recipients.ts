import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../context.ts";
import { definePreparedQuery } from "../db/database.ts";
import { sessions } from "../modules/accounts/tables.ts";
import { memberships } from "../modules/members/tables.ts";
import { isSubscriptionActive } from "../modules/subscriptions/queries.ts";
import { subscriptions } from "../modules/subscriptions/tables.ts";
import type { Audience } from "./events.ts";

const sessionIds = sql<string[] | null>`json_agg(${sessions.id})`;
const isRecipientSubscription = and(
  eq(subscriptions.userId, sessions.userId),
  isSubscriptionActive(sql.placeholder("now")),
);

const selectClubSessions = definePreparedQuery((database) =>
  database
    .select({ sessionIds })
    .from(memberships)
    .innerJoin(sessions, eq(sessions.userId, memberships.userId))
    .innerJoin(subscriptions, isRecipientSubscription)
    .where(and(eq(memberships.clubId, sql.placeholder("clubId")), eq(memberships.status, "active")))
    .prepare("select_club_sessions"),
);

const selectUserSessions = definePreparedQuery((database) =>
  database
    .select({ sessionIds })
    .from(sessions)
    .innerJoin(subscriptions, isRecipientSubscription)
    .leftJoin(
      memberships,
      and(
        eq(memberships.userId, sessions.userId),
        eq(memberships.clubId, sql.placeholder("clubId")),
      ),
    )
    .where(
      sql`${sessions.userId} = any(${sql.placeholder("userIds")})
        and (${sql.placeholder("clubId")}::uuid is null or ${memberships.status} = 'active')`,
    )
    .prepare("select_user_sessions"),
);

/** Read for each event, so that a removed, lapsed or signed-out user receives nothing more. */
export async function listRecipientSessionIds(
  context: Context,
  { clubId, userIds }: Audience,
): Promise<string[]> {
  const selectSessions = userIds ? selectUserSessions : selectClubSessions;
  const [row] = await selectSessions(context.database).execute({
    clubId: clubId ?? null,
    userIds,
    now: context.clock.getNow(),
  });
  return row?.sessionIds ?? [];
}
