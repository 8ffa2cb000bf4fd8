import type { Context } from "../../context.ts";
import { listPlayerConflicts } from "../games/conflicts.ts";
import { getGameState } from "../games/queries.ts";
import { isSignedUp } from "../games/rules.ts";
import type { LineupInput } from "../games/schemas.ts";
import { deleteSignup, insertSignup, publishGameUpdate } from "../games/service.ts";
import { SIDES } from "../games/tables.ts";
import { refundGamePredictions, refundUserPrediction } from "../predictions/service.ts";
import { notifyPlayerConflict } from "./notifications.ts";
import type { Sides } from "./rules/matches.ts";
import { listUserIds, type BookedMatch, type TournamentState } from "./state.ts";

export function createLineup(entrants: string[][], sides: Sides): LineupInput {
  return SIDES.flatMap((side) =>
    listUserIds(entrants, sides[side] ?? []).map((userId) => ({ userId, side })),
  );
}

async function removeReplacedPlayers(
  context: Context,
  gameId: string,
  lineup: LineupInput,
): Promise<void> {
  const { signups } = await getGameState(context, gameId);
  const replacedSignups = signups.filter(
    (signup) =>
      !lineup.some(({ userId, side }) => userId === signup.userId && side === signup.side),
  );
  for (const { userId } of replacedSignups) {
    await deleteSignup(context, gameId, userId);
  }
  if (replacedSignups.length > 0) {
    await refundGamePredictions(context, gameId);
  }
}

async function addMissingPlayers(
  context: Context,
  tournament: TournamentState,
  match: BookedMatch,
): Promise<void> {
  let game = await getGameState(context, match.game.id);
  const missingEntries = createLineup(tournament.entrants, match.sides).filter(
    ({ userId }) => !isSignedUp(game, userId),
  );
  for (const entry of missingEntries) {
    const [conflict] = await listPlayerConflicts(context, game, [entry.userId]);
    if (conflict) {
      await notifyPlayerConflict(context, tournament, match, conflict);
    } else {
      game = await insertSignup(context, game, entry);
      await refundUserPrediction(context, game.id, entry.userId);
    }
  }
  await publishGameUpdate(context, game);
}

/** Makes each game's signups equal its match's sides, leaving out a player who has a conflict. */
export async function syncLineups(
  context: Context,
  tournament: TournamentState,
  matches: BookedMatch[],
): Promise<void> {
  // All removals come first, because a player may change between two simultaneous matches.
  for (const { game, sides } of matches) {
    await removeReplacedPlayers(context, game.id, createLineup(tournament.entrants, sides));
  }
  for (const match of matches) {
    await addMissingPlayers(context, tournament, match);
  }
}
