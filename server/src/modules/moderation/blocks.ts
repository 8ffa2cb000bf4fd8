import { and, eq, inArray, isNull, or } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Member, Viewer } from "../../http/access.ts";
import { ApiError, createNotFoundError } from "../../http/errors.ts";
import { playerColumns, toPlayer } from "../accounts/players.ts";
import type { Player } from "../accounts/schemas.ts";
import { users } from "../accounts/tables.ts";
import { findMembership } from "../members/queries.ts";
import { blocks } from "./tables.ts";

export async function listBlockedPlayers(context: Context, viewer: Viewer): Promise<Player[]> {
  const rows = await context.database
    .select(playerColumns)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, viewer.userId), isNull(users.deletedAt)))
    .orderBy(users.searchName);
  return rows.map((row) => toPlayer(context, viewer, row));
}

/** A removed member can be blocked too, because their messages stay in the club's chats. */
export async function blockMember(context: Context, viewer: Member, userId: string): Promise<void> {
  if (userId === viewer.userId) {
    throw new ApiError(400, "invalid_input", `userId ${userId} is the caller's own id`);
  }
  const membership = await findMembership(context, viewer.clubId, userId);
  if (membership?.status !== "active" && membership?.status !== "removed") {
    throw createNotFoundError("Member", userId);
  }
  await context.database
    .insert(blocks)
    .values({ blockerId: viewer.userId, blockedId: userId, createdAt: context.clock.getNow() })
    .onConflictDoNothing();
}

export async function unblockUser(context: Context, viewer: Viewer, userId: string): Promise<void> {
  await context.database
    .delete(blocks)
    .where(and(eq(blocks.blockerId, viewer.userId), eq(blocks.blockedId, userId)));
}

/** Throws if `userId` has blocked one of `otherIds`, or one of them has blocked `userId`. */
export async function assertNotBlocked(
  context: Context,
  userId: string,
  otherIds: string[],
): Promise<void> {
  const rows = await context.database
    .select()
    .from(blocks)
    .where(
      or(
        and(eq(blocks.blockerId, userId), inArray(blocks.blockedId, otherIds)),
        and(eq(blocks.blockedId, userId), inArray(blocks.blockerId, otherIds)),
      ),
    );
  if (rows.some(({ blockerId }) => blockerId === userId)) {
    throw new ApiError(403, "blocked_by_viewer", "The caller has blocked one of the players");
  }
  if (rows.length > 0) {
    throw new ApiError(403, "recipient_unavailable", "One of the players is unavailable");
  }
}
