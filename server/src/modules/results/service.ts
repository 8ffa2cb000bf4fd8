import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { ApiError, createForbiddenError } from "../../http/errors.ts";
import { publishEvent } from "../../realtime/events.ts";
import { recomputeAwards } from "../awards/service.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { getGame, getGameState } from "../games/queries.ts";
import {
  getOppositeSide,
  isLineupComplete,
  isResultDue,
  isSignedUp,
  type GameState,
} from "../games/rules.ts";
import type { Game, Score } from "../games/schemas.ts";
import { setGameState } from "../games/service.ts";
import type { Side } from "../games/tables.ts";
import { settlePredictions } from "../predictions/service.ts";
import { applyRatingChanges, previewRatingDelta } from "../ratings/service.ts";
import { advanceTournament } from "../tournaments/progress.ts";
import { notifyPlayers, type RevisionKind } from "./notifications.ts";
import { findScore } from "./queries.ts";
import { countSetsWon, isSameScore, validateScore } from "./rules.ts";
import type { ResultPreview, ScoreInput } from "./schemas.ts";
import { resultRevisions, results } from "./tables.ts";

type Revision = { kind: RevisionKind; before: Score | null; after: Score | null };

function assertLineupComplete(game: GameState): void {
  if (!isLineupComplete(game)) {
    throw new ApiError(409, "lineup_incomplete", `Game ${game.id} has an incomplete lineup`);
  }
}

async function assertResultEnterable(
  context: Context,
  viewer: Member,
  game: GameState,
): Promise<void> {
  if (viewer.role !== "manager" && !isSignedUp(game, viewer.userId)) {
    throw createForbiddenError(`Only the players of game ${game.id} and managers enter its result`);
  }
  if (game.state === "result_confirmed") {
    const result = await findScore(context, game.id);
    throw new ApiError(409, "result_exists", `Game ${game.id} already has a result`, { result });
  }
  if (game.state === "cancelled" || game.scoring !== "sets") {
    const message = `Game ${game.id} has state ${game.state} and scoring ${game.scoring}, and takes no result`;
    throw new ApiError(409, "result_not_applicable", message);
  }
  if (!isResultDue(game, viewer.role, context.clock.getNow())) {
    throw new ApiError(409, "game_not_played", `Game ${game.id} has not been played`);
  }
  assertLineupComplete(game);
}

async function getStoredScore(context: Context, gameId: string): Promise<Score> {
  const score = await findScore(context, gameId);
  if (!score) {
    throw new ApiError(409, "result_missing", `Game ${gameId} has no result`);
  }
  return score;
}

/** Records a change to the row in `results`, and updates everything that derives from that row. */
async function applyRevision(
  context: Context,
  author: Member,
  game: GameState,
  { kind, before, after }: Revision,
): Promise<Game> {
  const { id: gameId, clubId } = game;
  await context.database
    .insert(resultRevisions)
    .values({ gameId, userId: author.userId, before, after, createdAt: context.clock.getNow() });
  await setGameState(context, game, after ? "result_confirmed" : "scheduled");
  if (game.tournamentId) {
    await advanceTournament(context, gameId);
  }
  await applyRatingChanges(context, game);
  await settlePredictions(context, gameId);
  await recomputeAwards(context, clubId, game.startsAt);
  await publishEvent(context, { clubId }, { type: "result.updated", clubId, gameId });
  const updatedGame = await getGame(context, author, gameId);
  await notifyPlayers(context, author, updatedGame, kind);
  return updatedGame;
}

export function recordResult(
  context: Context,
  viewer: Member,
  gameId: string,
  input: ScoreInput,
): Promise<Game> {
  return runWithClubLock(context, viewer.clubId, async (context) => {
    const game = await getGameState(context, gameId);
    await assertResultEnterable(context, viewer, game);
    const after = validateScore(viewer.sport, input);
    await context.database
      .insert(results)
      .values({ gameId, ...after, enteredBy: viewer.userId, updatedAt: context.clock.getNow() });
    return applyRevision(context, viewer, game, { kind: "entered", before: null, after });
  });
}

/** Sending the stored score succeeds and changes nothing, so a retry is safe. */
export function correctResult(
  context: Context,
  manager: Member,
  gameId: string,
  input: ScoreInput,
): Promise<Game> {
  return runWithClubLock(context, manager.clubId, async (context) => {
    const before = await getStoredScore(context, gameId);
    const after = validateScore(manager.sport, input);
    if (isSameScore(before, after)) {
      return getGame(context, manager, gameId);
    }
    await context.database
      .update(results)
      .set({ ...after, correctedBy: manager.userId, updatedAt: context.clock.getNow() })
      .where(eq(results.gameId, gameId));
    const game = await getGameState(context, gameId);
    return applyRevision(context, manager, game, { kind: "corrected", before, after });
  });
}

/** The game takes a new result afterward. */
export function voidResult(context: Context, manager: Member, gameId: string): Promise<Game> {
  return runWithClubLock(context, manager.clubId, async (context) => {
    const before = await getStoredScore(context, gameId);
    await context.database.delete(results).where(eq(results.gameId, gameId));
    const game = await getGameState(context, gameId);
    return applyRevision(context, manager, game, { kind: "voided", before, after: null });
  });
}

function listSideUserIds(game: GameState, side: Side): string[] {
  return game.signups.filter((signup) => signup.side === side).map(({ userId }) => userId);
}

/** Validates `input` as saving would, and stores nothing. */
export async function previewResult(
  context: Context,
  viewer: Member,
  gameId: string,
  input: ScoreInput,
): Promise<ResultPreview> {
  const game = await getGameState(context, gameId);
  assertLineupComplete(game);
  const { outcome, sets, winnerSide } = validateScore(viewer.sport, input);
  const loserSide = getOppositeSide(winnerSide);
  const ratingDelta = await previewRatingDelta(context, game, {
    winnerIds: listSideUserIds(game, winnerSide),
    loserIds: listSideUserIds(game, loserSide),
  });
  return {
    winnerSide,
    winnerSetCount: countSetsWon(sets, winnerSide),
    loserSetCount: countSetsWon(sets, loserSide),
    ratingDelta: outcome === "walkover" ? null : ratingDelta,
  };
}
