import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { findOpenClubRow } from "../clubs/service.ts";
import type { ClubRow } from "../clubs/tables.ts";
import { games } from "../games/tables.ts";

export async function findClubRowByGameId(
  context: Context,
  gameId: string,
): Promise<ClubRow | undefined> {
  const [game] = await context.database
    .select({ clubId: games.clubId })
    .from(games)
    .where(eq(games.id, gameId));
  return game && findOpenClubRow(context, game);
}
