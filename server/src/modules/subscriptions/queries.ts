import { sql, type Placeholder, type SQL } from "drizzle-orm";
import { subscriptions } from "./tables.ts";

export function isSubscriptionActive(now: Date | Placeholder): SQL<boolean> {
  return sql`(${subscriptions.active} and ${subscriptions.expiresAt} > ${now})`;
}
