import type { Context } from "../../src/context.ts";
import { createGame } from "../../src/modules/lineups/service.ts";
import { recordResult } from "../../src/modules/results/service.ts";
import {
  createContextAt,
  getItemAt,
  getLocalTime,
  type DemoClub,
  type DemoMember,
} from "./demoClub.ts";

const HISTORY_DAY_COUNT = 100;
const UNRATED_MEMBER_COUNT = 3;
/** Each set is the winner's games, then the loser's. */
const SCORES = ["6-3 6-4", "7-5 6-2", "6-4 3-6 6-2", "6-1 7-6", "4-6 6-3 7-5", "6-2 6-2"];

/** Picks four distinct players. Every third game draws from the first twelve, the regulars. */
function selectPlayers(members: DemoMember[], gameIndex: number): DemoMember[] {
  const pool = members.slice(0, gameIndex % 3 === 0 ? 11 : -UNRATED_MEMBER_COUNT);
  const stride = 1 + (gameIndex % 7);
  return [0, 1, 2, 3].map((slotIndex) => getItemAt(pool, gameIndex * 5 + slotIndex * stride));
}

function sumLevels(players: DemoMember[]): number {
  return players.reduce((sum, { level }) => sum + level, 0);
}

/** Months of doubles results, which the stronger pair wins four times out of five. */
export async function seedResults(context: Context, demo: DemoClub): Promise<void> {
  for (let gameIndex = 0; gameIndex < HISTORY_DAY_COUNT * 1.5; gameIndex += 1) {
    const dayOffset = Math.floor(gameIndex / 1.5) - HISTORY_DAY_COUNT - 1;
    const pastContext = createContextAt(context, getLocalTime(context, dayOffset, "22:00"));
    const players = selectPlayers(demo.members, gameIndex);
    const game = await createGame(pastContext, demo.manager, {
      localStartsAt: getLocalTime(context, dayOffset, gameIndex % 3 === 1 ? "20:00" : "18:00"),
      durationMin: 90,
      courtId: getItemAt(demo.club.courts, gameIndex % 2).id,
      levelMin: 2.5,
      levelMax: 5,
      format: "doubles",
      signups: players.map(({ userId }, index) => ({ userId, side: index < 2 ? "A" : "B" })),
    });
    const isSideAStronger = sumLevels(players.slice(0, 2)) >= sumLevels(players.slice(2));
    const isSideAWinner = isSideAStronger === (gameIndex % 5 !== 0);
    const sets = getItemAt(SCORES, gameIndex)
      .split(" ")
      .map((set) => ({
        a: Number(set[isSideAWinner ? 0 : 2]),
        b: Number(set[isSideAWinner ? 2 : 0]),
      }));
    await recordResult(pastContext, getItemAt(players, 0), game.id, { outcome: "completed", sets });
  }
}
