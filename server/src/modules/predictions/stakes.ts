import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { getGameState } from "../games/queries.ts";
import { assertActiveMembers } from "../members/queries.ts";
import { getClubMonth } from "../monthly-work/months.ts";
import { addCoins } from "./coins.ts";
import { getGameOdds, type GameOdds } from "./odds.ts";
import { calculateBasePayout, MAX_STAKE, MIN_STAKE, type Stake } from "./rules.ts";
import type { PayoutPreview } from "./schemas.ts";
import { publishPredictionUpdate } from "./service.ts";
import { predictions } from "./tables.ts";

function assertGamePredictable({ availability }: GameOdds, gameId: string): void {
  if (availability === "own_game") {
    throw new ApiError(422, "prediction_own_game", `The user plays in game ${gameId}`);
  }
  if (availability === "predicted") {
    throw new ApiError(409, "prediction_exists", `The user has already predicted game ${gameId}`);
  }
  if (availability !== "open") {
    throw new ApiError(409, "predictions_closed", `Game ${gameId} takes no predictions now`);
  }
}

function createStakeError(code: string, message: string, limit: number): ApiError {
  return new ApiError(422, code, message, { field: "stake", limit });
}

function assertStakeAllowed(stake: number, coins: number): void {
  if (stake < MIN_STAKE) {
    throw createStakeError("stake_too_low", `stake ${stake} is below ${MIN_STAKE}`, MIN_STAKE);
  }
  if (stake > MAX_STAKE) {
    throw createStakeError("stake_too_high", `stake ${stake} is above ${MAX_STAKE}`, MAX_STAKE);
  }
  if (stake > coins) {
    throw createStakeError("not_enough_coins", `stake ${stake} is above the ${coins} coins`, coins);
  }
}

/** Refuses what `placePrediction` would refuse, and stores nothing. */
export async function previewPayout(
  context: Context,
  viewer: Member,
  gameId: string,
  input: Stake,
): Promise<PayoutPreview> {
  const odds = await getGameOdds(context, viewer, gameId);
  assertGamePredictable(odds, gameId);
  assertStakeAllowed(input.stake, odds.viewerCoins);
  const pools = { A: odds.sides.A.pool, B: odds.sides.B.pool };
  pools[input.side] += input.stake;
  return {
    payout: calculateBasePayout(pools, input),
    coinsAfterStake: odds.viewerCoins - input.stake,
  };
}

/** Repeating the same side and stake succeeds and changes nothing, so a retry is safe. */
export function placePrediction(
  context: Context,
  viewer: Member,
  gameId: string,
  { side, stake }: Stake,
): Promise<GameOdds> {
  const { clubId, userId, timeZone } = viewer;
  return runWithClubLock(context, clubId, async (context) => {
    const odds = await getGameOdds(context, viewer, gameId);
    const stored = odds.viewerPrediction;
    if (stored?.status === "open" && stored.side === side && stored.stake === stake) {
      return odds;
    }
    await assertActiveMembers(context, clubId, [userId]);
    assertGamePredictable(odds, gameId);
    assertStakeAllowed(stake, odds.viewerCoins);
    const now = context.clock.getNow();
    const { startsAt } = await getGameState(context, gameId);
    const month = getClubMonth(startsAt, timeZone);
    await context.database
      .insert(predictions)
      .values({ clubId, gameId, userId, month, side, stake, createdAt: now });
    await addCoins(context, { clubId, month: getClubMonth(now, timeZone) }, [
      { userId, amount: -stake },
    ]);
    await publishPredictionUpdate(context, clubId, gameId);
    return getGameOdds(context, viewer, gameId);
  });
}
