import { and, eq, getTableColumns, gt, ne, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { createNotFoundError } from "../../http/errors.ts";
import {
  createPage,
  MIN_UUID,
  PAGE_SIZE,
  parseCursor,
  timeCursorSchema,
  type Page,
} from "../../http/pagination.ts";
import type { GameState, LineupEntry } from "./rules.ts";
import type { Game } from "./schemas.ts";
import { games } from "./tables.ts";
import { gameViewColumns, toGame } from "./views.ts";

const EPOCH = new Date(0).toISOString();

const selectGameState = definePreparedQuery((database) =>
  database
    .select({
      ...getTableColumns(games),
      signups: sql<LineupEntry[]>`(
        select coalesce(json_agg(
          json_build_object('userId', user_id, 'side', side, 'slotIndex', slot_index)
          order by side, slot_index), '[]')
        from signups where game_id = games.id)`,
    })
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

const selectUpcomingGames = definePreparedQuery((database) =>
  database
    .select(gameViewColumns)
    .from(games)
    .where(
      and(
        eq(games.clubId, sql.placeholder("clubId")),
        ne(games.state, "cancelled"),
        gt(games.endsAt, sql.placeholder("now")),
        sql`(${games.startsAt}, ${games.id}) > (${sql.placeholder("afterTime")}, ${sql.placeholder("afterId")})`,
      ),
    )
    .orderBy(games.startsAt, games.id)
    .limit(PAGE_SIZE + 1)
    .prepare("select_upcoming_games"),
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

export async function listUpcomingGames(
  context: Context,
  viewer: Member,
  cursor: string | undefined,
): Promise<Page<Game>> {
  const [afterTime, afterId] = parseCursor(timeCursorSchema, cursor) ?? [EPOCH, MIN_UUID];
  const rows = await selectUpcomingGames(context.database).execute({
    clubId: viewer.clubId,
    viewerId: viewer.userId,
    now: context.clock.getNow(),
    afterTime,
    afterId,
  });
  return createPage(rows, {
    toItem: (row) => toGame(context, viewer, row),
    getCursor: (row) => [row.startsAt, row.id],
  });
}
