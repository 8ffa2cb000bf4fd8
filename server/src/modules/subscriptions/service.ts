import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import { publishEvent } from "../../realtime/events.ts";
import { isSubscriptionActive } from "./queries.ts";
import type { PlanOffer, Subscription } from "./schemas.ts";
import { subscriptions, type Plan } from "./tables.ts";

/** The query takes the placeholder `now`. */
export const subscriptionColumns = {
  plan: subscriptions.plan,
  active: isSubscriptionActive(sql.placeholder("now")),
  expiresAt: subscriptions.expiresAt,
};

export function toSubscription(row: {
  plan: Plan;
  active: boolean;
  expiresAt: Date;
}): Subscription {
  return { plan: row.plan, active: row.active, expiresAt: row.expiresAt.toISOString() };
}

const selectSubscription = definePreparedQuery((database) =>
  database
    .select(subscriptionColumns)
    .from(subscriptions)
    .where(eq(subscriptions.userId, sql.placeholder("userId")))
    .prepare("select_subscription"),
);

export async function findSubscription(
  { database, clock }: Context,
  userId: string,
): Promise<Subscription | null> {
  const [row] = await selectSubscription(database).execute({ userId, now: clock.getNow() });
  return row ? toSubscription(row) : null;
}

export async function activateSubscription(
  context: Context,
  subscription: { userId: string; plan: Plan; expiresAt: Date },
): Promise<void> {
  const row = { ...subscription, active: true };
  await context.database
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({ target: subscriptions.userId, set: row });
  await publishEvent(context, { userIds: [row.userId] }, { type: "account.updated" });
}

export async function endSubscription(context: Context, userId: string): Promise<void> {
  await context.database
    .update(subscriptions)
    .set({ active: false })
    .where(eq(subscriptions.userId, userId));
}

export function listPlanOffers({ config }: Context): PlanOffer[] {
  return [
    {
      plan: "player",
      price: config.PLAYER_PLAN_PRICE ?? null,
      checkoutUrl: config.PLAYER_PLAN_CHECKOUT_URL ?? null,
    },
    {
      plan: "manager",
      price: config.MANAGER_PLAN_PRICE ?? null,
      checkoutUrl: config.MANAGER_PLAN_CHECKOUT_URL ?? null,
    },
  ];
}
