import { and, eq, inArray } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { ApiError } from "../../http/errors.ts";
import { publishEvent } from "../../realtime/events.ts";
import { getCourt } from "../clubs/service.ts";
import { assertActiveMembers } from "../members/queries.ts";
import { assertCourtFree, assertPlayersFree } from "./conflicts.ts";
import { findFreeSlot, type GameState } from "./rules.ts";
import type { LineupInput } from "./schemas.ts";
import { games, signups, waitlistEntries, type GameRow, type Side } from "./tables.ts";

// The caller of each function here holds the club lock.

export type NewGame = Omit<typeof games.$inferInsert, "createdAt" | "state">;

export async function publishGameUpdate(
  context: Context,
  { id: gameId, clubId }: Pick<GameRow, "id" | "clubId">,
): Promise<void> {
  await publishEvent(context, { clubId }, { type: "game.updated", clubId, gameId });
}

/** Returns the game with the new signup. Without `side`, the player takes the first free slot. */
export async function insertSignup(
  context: Context,
  game: GameState,
  { userId, side }: { userId: string; side?: Side },
): Promise<GameState> {
  const slot = findFreeSlot(game.format, game.signups, side);
  if (!slot) {
    throw findFreeSlot(game.format, game.signups)
      ? new ApiError(409, "side_full", `Side ${side} of game ${game.id} has no free slot`)
      : new ApiError(409, "game_full", `Game ${game.id} has no free slot`);
  }
  await assertPlayersFree(context, game, [userId]);
  await context.database.insert(signups).values({
    gameId: game.id,
    userId,
    ...slot,
    startsAt: game.startsAt,
    endsAt: game.endsAt,
    createdAt: context.clock.getNow(),
  });
  return { ...game, signups: [...game.signups, { userId, ...slot }] };
}

export async function deleteSignup(
  context: Context,
  gameId: string,
  userId: string,
): Promise<void> {
  await context.database
    .delete(signups)
    .where(and(eq(signups.gameId, gameId), eq(signups.userId, userId)));
}

export async function deleteWaitlistEntries(
  context: Context,
  gameId: string,
  userIds: string[],
): Promise<void> {
  await context.database
    .delete(waitlistEntries)
    .where(and(eq(waitlistEntries.gameId, gameId), inArray(waitlistEntries.userId, userIds)));
}

export async function insertWaitlistEntry(
  context: Context,
  gameId: string,
  userId: string,
): Promise<void> {
  await context.database.insert(waitlistEntries).values({ gameId, userId }).onConflictDoNothing();
}

export function assertDistinctPlayers(lineup: LineupInput): void {
  if (new Set(lineup.map(({ userId }) => userId)).size < lineup.length) {
    throw new ApiError(422, "duplicate_player", "signups lists a user twice", { field: "signups" });
  }
}

export async function insertLineup(
  context: Context,
  initialGame: GameState,
  lineup: LineupInput,
): Promise<GameState> {
  const userIds = lineup.map(({ userId }) => userId);
  assertDistinctPlayers(lineup);
  await assertActiveMembers(context, initialGame.clubId, userIds);
  let game = initialGame;
  for (const entry of lineup) {
    game = await insertSignup(context, game, entry);
  }
  return game;
}

/** Books the court and the players, and throws 409 if either has an overlapping game. */
export async function insertGame(
  context: Context,
  newGame: NewGame,
  lineup: LineupInput = [],
): Promise<GameState> {
  await getCourt(context, newGame.clubId, newGame.courtId);
  await assertCourtFree(context, newGame);
  const row = getOnlyRow(
    await context.database
      .insert(games)
      .values({ ...newGame, createdAt: context.clock.getNow() })
      .returning(),
  );
  const game = await insertLineup(context, { ...row, signups: [] }, lineup);
  await publishGameUpdate(context, game);
  return game;
}

export async function setGameState(
  context: Context,
  game: GameRow,
  state: GameRow["state"],
): Promise<void> {
  await context.database.update(games).set({ state }).where(eq(games.id, game.id));
  if (state === "cancelled") {
    await context.database
      .update(signups)
      .set({ isActive: false })
      .where(eq(signups.gameId, game.id));
  }
  await publishGameUpdate(context, game);
}

export async function updateGameFields(
  context: Context,
  gameId: string,
  fields: Partial<
    Pick<GameRow, "levelMin" | "levelMax" | "format" | "feeAmount" | "isEdited" | "scheduleId">
  >,
): Promise<void> {
  await context.database.update(games).set(fields).where(eq(games.id, gameId));
}

/** Moves a game with its signups, and throws 409 if the court or a player has an overlapping game. */
export async function rescheduleGame(
  context: Context,
  game: GameRow,
  { startsAt, endsAt, courtId }: Pick<GameRow, "startsAt" | "endsAt" | "courtId">,
): Promise<void> {
  const booking = { id: game.id, clubId: game.clubId, startsAt, endsAt, courtId };
  if (courtId !== game.courtId) {
    await getCourt(context, game.clubId, courtId);
  }
  await assertCourtFree(context, booking);
  const isGameSignup = eq(signups.gameId, game.id);
  const lineup = await context.database.select().from(signups).where(isGameSignup);
  await assertPlayersFree(
    context,
    booking,
    lineup.map(({ userId }) => userId),
  );
  await context.database
    .update(games)
    .set({ startsAt, endsAt, courtId })
    .where(eq(games.id, game.id));
  await context.database.update(signups).set({ startsAt, endsAt }).where(isGameSignup);
  await publishGameUpdate(context, game);
}

export async function deleteGames(context: Context, gameIds: string[]): Promise<void> {
  const deletedGames = await context.database
    .delete(games)
    .where(inArray(games.id, gameIds))
    .returning({ id: games.id, clubId: games.clubId });
  for (const game of deletedGames) {
    await publishGameUpdate(context, game);
  }
}
