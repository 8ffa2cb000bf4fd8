import { and, eq, lt } from "drizzle-orm";
import type { Context } from "../../src/context.ts";
import type { Game } from "../../src/modules/games/schemas.ts";
import { createGame } from "../../src/modules/lineups/service.ts";
import { notifications } from "../../src/modules/notifications/tables.ts";
import type { ScoreInput } from "../../src/modules/results/schemas.ts";
import { correctResult, recordResult } from "../../src/modules/results/service.ts";
import { parseSets } from "../../test/scores.ts";
import {
  createContextAt,
  getItemAt,
  getLocalTime,
  type DemoClub,
  type DemoMember,
} from "./demoClub.ts";

const HISTORY_GAME_COUNT = 99;
const REGULAR_COUNT = 11;
const UNRATED_MEMBER_COUNT = 3;
/** Each set is the winner's games, then the loser's. */
const SCORES = [
  "6-3 6-4",
  "7-5 6-2",
  "6-4 3-6 [10-7]",
  "6-1 7-6",
  "4-6 6-3 7-5",
  "6-2 6-2",
  "6-4 7-5",
];

/** Picks four distinct players. Every second game draws from the regulars. */
function selectPlayers(members: DemoMember[], gameIndex: number): DemoMember[] {
  const pool = members.slice(0, gameIndex % 2 === 0 ? REGULAR_COUNT : -UNRATED_MEMBER_COUNT);
  const stride = 1 + (gameIndex % 7);
  return [0, 1, 2, 3].map((slotIndex) => getItemAt(pool, gameIndex * 5 + slotIndex * stride));
}

function sumLevels(players: DemoMember[]): number {
  return players.reduce((sum, { level }) => sum + level, 0);
}

/** The stronger pair wins four times out of five. */
function selectScore(players: DemoMember[], gameIndex: number): ScoreInput {
  const isSideAStronger = sumLevels(players.slice(0, 2)) >= sumLevels(players.slice(2));
  const isSideAWinner = isSideAStronger === (gameIndex % 5 !== 0);
  const sets = parseSets(getItemAt(SCORES, gameIndex));
  return {
    outcome: "completed",
    sets: isSideAWinner ? sets : sets.map((set) => ({ ...set, a: set.b, b: set.a })),
  };
}

async function createPlayedGame(
  context: Context,
  demo: DemoClub,
  { dayOffset, players, score }: { dayOffset: number; players: DemoMember[]; score: ScoreInput },
): Promise<Game> {
  const pastContext = createContextAt(context, getLocalTime(context, dayOffset, "20:00"));
  const game = await createGame(pastContext, demo.manager, {
    localStartsAt: getLocalTime(context, dayOffset, "18:00"),
    durationMin: 90,
    courtId: getItemAt(demo.club.courts, Math.abs(dayOffset) % 2).id,
    levelMin: 2.5,
    levelMax: 5,
    format: players.length === 4 ? "doubles" : "singles",
    signups: players.map(({ userId }, index) => ({
      userId,
      side: index < players.length / 2 ? "A" : "B",
    })),
  });
  return recordResult(pastContext, getItemAt(players, 0), game.id, score);
}

/** Months of doubles results, then a singles result of the test player that a manager corrected. */
export async function seedResults(context: Context, demo: DemoClub): Promise<void> {
  for (let gameIndex = 0; gameIndex < HISTORY_GAME_COUNT; gameIndex += 1) {
    const players = selectPlayers(demo.members, gameIndex);
    await createPlayedGame(context, demo, {
      dayOffset: gameIndex - HISTORY_GAME_COUNT - 2,
      players,
      score: selectScore(players, gameIndex),
    });
  }
  const game = await createPlayedGame(context, demo, {
    dayOffset: -2,
    players: [demo.player, getItemAt(demo.members, 2)],
    score: { outcome: "completed", sets: parseSets("6-4 6-3") },
  });
  const correctionContext = createContextAt(context, getLocalTime(context, -2, "21:15"));
  await correctResult(correctionContext, demo.manager, game.id, {
    outcome: "completed",
    sets: parseSets("6-4 3-6 [10-8]"),
  });
  // The history would otherwise fill every inbox with unread notifications.
  await context.database
    .delete(notifications)
    .where(
      and(
        eq(notifications.clubId, demo.club.id),
        lt(notifications.createdAt, correctionContext.clock.getNow()),
      ),
    );
}
