import { sql } from "drizzle-orm";

/**
 * The users whose membership of the placeholder `clubId` is not active. They are few, so excluding
 * them is cheaper than joining every membership.
 */
export const inactiveUserIds = sql`(
  select user_id from memberships
  where club_id = ${sql.placeholder("clubId")} and status in ('pending', 'rejected', 'removed'))`;
