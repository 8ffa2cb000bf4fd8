import { and, eq, sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { createNotFoundError } from "../../http/errors.ts";
import { toPlayer, type PlayerRow } from "../accounts/players.ts";
import { playerSchema } from "../accounts/schemas.ts";
import { createCalendarUrl } from "../games/calendar.ts";
import { gameCardColumns, getCardParameters, toGameCard } from "../games/cards.ts";
import { gameCardSchema } from "../games/schemas.ts";
import { games } from "../games/tables.ts";
import { gameOddsSchema, getGameOdds } from "../predictions/odds.ts";

export const gameDetailSchema = z
  .object({
    ...gameCardSchema.shape,
    waitlist: z.array(playerSchema),
    odds: gameOddsSchema,
    calendarUrl: z.string(),
  })
  .meta({ id: "GameDetail" });

const selectGameDetail = definePreparedQuery((database) =>
  database
    .select({
      ...gameCardColumns,
      waitlist: sql<PlayerRow[]>`(
        select coalesce(json_agg(json_build_object(
          'userId', users.id, 'name', users.name, 'photoMediaId', users.photo_media_id,
          'level', users.level) order by sequence_number), '[]')
        from waitlist_entries join users on users.id = user_id where game_id = games.id)`,
    })
    .from(games)
    .where(
      and(eq(games.id, sql.placeholder("gameId")), eq(games.clubId, sql.placeholder("clubId"))),
    )
    .prepare("select_game_detail"),
);

export async function getGameDetail(
  context: Context,
  viewer: Member,
  gameId: string,
): Promise<z.infer<typeof gameDetailSchema>> {
  const [[row], odds] = await Promise.all([
    selectGameDetail(context.database).execute({ ...getCardParameters(context, viewer), gameId }),
    getGameOdds(context, viewer, gameId),
  ]);
  if (!row) {
    throw createNotFoundError("Game", gameId);
  }
  return {
    ...toGameCard(context, viewer, row),
    waitlist: row.waitlist.map((player) => toPlayer(context, viewer, player)),
    odds,
    calendarUrl: createCalendarUrl(context, gameId, viewer.language),
  };
}
