import { and, eq, getTableColumns, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { createNotFoundError } from "../../http/errors.ts";
import type { GameState, LineupEntry } from "./rules.ts";
import type { Game } from "./schemas.ts";
import { games, waitlistEntries } from "./tables.ts";
import { gameViewColumns, toGame } from "./views.ts";

/** Selects a `GameState` from `games`. */
export const gameStateColumns = {
  ...getTableColumns(games),
  signups: sql<LineupEntry[]>`(
        select coalesce(json_agg(
          json_build_object('userId', user_id, 'side', side, 'slotIndex', slot_index)
          order by side, slot_index), '[]')
        from signups where game_id = games.id)`,
};

const selectGameState = definePreparedQuery((database) =>
  database
    .select(gameStateColumns)
    .from(games)
    .where(eq(games.id, sql.placeholder("gameId")))
    .prepare("select_game_state"),
);

const selectGameView = definePreparedQuery((database) =>
  database
    .select(gameViewColumns)
    .from(games)
    .where(
      and(eq(games.id, sql.placeholder("gameId")), eq(games.clubId, sql.placeholder("clubId"))),
    )
    .prepare("select_game_view"),
);

export async function findGameState(
  context: Context,
  gameId: string,
): Promise<GameState | undefined> {
  const [game] = await selectGameState(context.database).execute({ gameId });
  return game;
}

export async function getGameState(context: Context, gameId: string): Promise<GameState> {
  const game = await findGameState(context, gameId);
  if (!game) {
    throw createNotFoundError("Game", gameId);
  }
  return game;
}

export async function listWaitlistUserIds(context: Context, gameId: string): Promise<string[]> {
  const rows = await context.database
    .select({ userId: waitlistEntries.userId })
    .from(waitlistEntries)
    .where(eq(waitlistEntries.gameId, gameId))
    .orderBy(waitlistEntries.sequenceNumber);
  return rows.map(({ userId }) => userId);
}

export async function getGame(context: Context, viewer: Member, gameId: string): Promise<Game> {
  const [row] = await selectGameView(context.database).execute({
    gameId,
    clubId: viewer.clubId,
    viewerId: viewer.userId,
  });
  if (!row) {
    throw createNotFoundError("Game", gameId);
  }
  return toGame(context, viewer, row);
}
