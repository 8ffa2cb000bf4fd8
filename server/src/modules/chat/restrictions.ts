import { eq, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { blockedUserIds, viewerId } from "./previews.ts";
import type { SendRestriction } from "./schemas.ts";
import { conversations } from "./tables.ts";

/** Restricts two-person chats only. A blocked sender cannot tell a block from a member who left. */
export const sendRestrictionColumn: SQL<SendRestriction | null> = sql`case
  when cardinality(conversations.participant_ids) is distinct from 2 then null
  when conversations.participant_ids && ${blockedUserIds} then 'blocked_by_viewer'
  when exists (
    select from blocks
    where blocked_id = ${viewerId} and blocker_id = any(conversations.participant_ids)
    union all
    select from memberships
    where club_id = conversations.club_id and user_id = any(conversations.participant_ids)
      and status <> 'active'
  ) then 'recipient_unavailable'
end`;

export async function assertSendAllowed(
  context: Context,
  viewer: Member,
  conversationId: string,
): Promise<void> {
  const { restriction } = getOnlyRow(
    await context.database
      .select({ restriction: sendRestrictionColumn })
      .from(conversations)
      .where(eq(conversations.id, conversationId))
      .execute({ viewerId: viewer.userId }),
  );
  if (restriction) {
    const message = `Conversation ${conversationId} accepts no messages: ${restriction}`;
    throw new ApiError(403, restriction, message);
  }
}
