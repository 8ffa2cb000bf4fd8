import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery, getOnlyRow } from "../../db/database.ts";
import type { Viewer } from "../../http/access.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { toUser } from "../accounts/service.ts";
import { users } from "../accounts/tables.ts";
import { clubs } from "../clubs/tables.ts";
import { clubViewColumns, toClub, toClubPreview } from "../clubs/views.ts";
import { memberships } from "../members/tables.ts";
import { subscriptionColumns, toSubscription } from "../subscriptions/service.ts";
import { subscriptions } from "../subscriptions/tables.ts";
import type { Account } from "./schemas.ts";

const selectAccount = definePreparedQuery((database) =>
  database
    .select({ user: users, subscription: subscriptionColumns })
    .from(users)
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .where(eq(users.id, sql.placeholder("userId")))
    .prepare("select_account"),
);

const selectUserClubs = definePreparedQuery((database) =>
  database
    .select({ ...clubViewColumns, role: memberships.role, status: memberships.status })
    .from(memberships)
    .innerJoin(clubs, eq(clubs.id, memberships.clubId))
    .where(eq(memberships.userId, sql.placeholder("userId")))
    .orderBy(memberships.requestedAt)
    .prepare("select_user_clubs"),
);

/** Everything that the app needs to choose its first screen and theme. */
export async function getAccount(context: Context, { userId, plan }: Viewer): Promise<Account> {
  const [accountRows, clubRows] = await Promise.all([
    selectAccount(context.database).execute({ userId, now: context.clock.getNow() }),
    plan ? selectUserClubs(context.database).execute({ userId }) : [],
  ]);
  const { user, subscription } = getOnlyRow(accountRows);
  return {
    user: toUser(context, user),
    subscription: subscription && toSubscription(subscription),
    clubs: clubRows
      .filter(({ status }) => status === "active")
      .map((row) => ({
        ...toClub(context, row),
        role: row.role,
        clubTime: formatClubTime(context.clock.getNow(), row.timeZone),
      })),
    joinRequests: clubRows.flatMap(({ status, ...row }) =>
      status === "pending" || status === "rejected"
        ? [{ club: toClubPreview(context, row), status }]
        : [],
    ),
    publicUrl: context.config.PUBLIC_URL,
    supportEmail: context.config.SUPPORT_EMAIL,
  };
}
