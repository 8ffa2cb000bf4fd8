import { addHours } from "date-fns";
import { and, eq, gt, isNull } from "drizzle-orm";
import type { Context } from "../../src/context.ts";
import { getGameState } from "../../src/modules/games/queries.ts";
import { isSignedUp } from "../../src/modules/games/rules.ts";
import { games } from "../../src/modules/games/tables.ts";
import { createGame } from "../../src/modules/lineups/service.ts";
import { topUpCoins } from "../../src/modules/predictions/dueWork.ts";
import { placePrediction } from "../../src/modules/predictions/stakes.ts";
import { recordResult } from "../../src/modules/results/service.ts";
import {
  createContextAt,
  getItemAt,
  getLocalTime,
  type DemoClub,
  type DemoMember,
} from "./demoClub.ts";

const SETTLED_DAY_OFFSETS = [-66, -45, -33, -19, -9, -5, -2];
const STAKES = [120, 50, 150, 80, 30, 100, 60];
const PREDICTOR_COUNT = 6;
const UPCOMING_GAME_COUNT = 5;

async function placeStakes(
  context: Context,
  gameId: string,
  predictors: DemoMember[],
  gameIndex: number,
): Promise<void> {
  for (const [index, predictor] of predictors.entries()) {
    await placePrediction(context, predictor, gameId, {
      side: (index + gameIndex) % 3 === 1 ? "B" : "A",
      stake: getItemAt(STAKES, index * 2 + gameIndex),
    });
  }
}

async function seedSettledGame(context: Context, demo: DemoClub, gameIndex: number): Promise<void> {
  const dayOffset = getItemAt(SETTLED_DAY_OFFSETS, gameIndex);
  const morningContext = createContextAt(context, getLocalTime(context, dayOffset, "09:00"));
  const players = demo.members.slice(14 + gameIndex, 18 + gameIndex);
  const game = await createGame(morningContext, demo.manager, {
    localStartsAt: getLocalTime(context, dayOffset, "15:00"),
    durationMin: 90,
    courtId: getItemAt(demo.club.courts, 2).id,
    levelMin: 2.5,
    levelMax: 5,
    format: "doubles",
    signups: players.map(({ userId }, index) => ({ userId, side: index < 2 ? "A" : "B" })),
  });
  const otherPredictors = demo.members.slice(2 + gameIndex, PREDICTOR_COUNT + gameIndex);
  const predictors = [...otherPredictors, demo.manager, demo.player];
  await placeStakes(morningContext, game.id, predictors, gameIndex);
  const set = gameIndex % 4 === 1 ? { a: 4, b: 6 } : { a: 6, b: 3 };
  const eveningContext = createContextAt(context, getLocalTime(context, dayOffset, "17:00"));
  await recordResult(eveningContext, demo.manager, game.id, {
    outcome: "completed",
    sets: [set, set],
  });
}

/** Settled predictions over three months, and open pools on the next games. */
export async function seedPredictions(context: Context, demo: DemoClub): Promise<void> {
  for (const gameIndex of SETTLED_DAY_OFFSETS.keys()) {
    await seedSettledGame(context, demo, gameIndex);
  }
  await topUpCoins(context);
  const upcomingGames = await context.database
    .select({ id: games.id })
    .from(games)
    .where(
      and(
        eq(games.clubId, demo.club.id),
        eq(games.state, "scheduled"),
        isNull(games.tournamentId),
        gt(games.startsAt, addHours(context.clock.getNow(), 1)),
      ),
    )
    .orderBy(games.startsAt)
    .limit(UPCOMING_GAME_COUNT);
  for (const [gameIndex, { id }] of upcomingGames.entries()) {
    const game = await getGameState(context, id);
    const testLogins = gameIndex === 1 || gameIndex === 3 ? [demo.player, demo.manager] : [];
    const others = demo.members.slice(12 + gameIndex * 4, 16 + gameIndex * 4);
    const predictors = [...testLogins, ...others].filter(({ userId }) => !isSignedUp(game, userId));
    await placeStakes(context, game.id, predictors, gameIndex);
  }
}
