import { addMinutes } from "date-fns";
import type { Context } from "../../src/context.ts";
import { parseLocalTime } from "../../src/lib/clubTime.ts";
import { getWeekday } from "../../src/modules/games/dates.ts";
import type { GameState } from "../../src/modules/games/rules.ts";
import { insertGame, insertWaitlistEntry } from "../../src/modules/games/service.ts";
import { createSchedule } from "../../src/modules/schedules/service.ts";
import { refreshWeatherForecasts } from "../../src/modules/weather/dueWork.ts";
import {
  createContextAt,
  DEMO_TIME_ZONE,
  getItemAt,
  getLocalTime,
  type DemoClub,
} from "./demoClub.ts";

const DURATION_MINUTES = 90;
const FEE_AMOUNT = 900;

/** `lineup` and `waitlist` hold indexes of `demo.members`: 0 is the manager, 1 the demo player. */
type DemoGame = {
  day: number;
  time: string;
  court: number;
  levels: [number, number];
  lineup: number[];
  waitlist?: number[];
  isSingles?: boolean;
};

const DEMO_GAMES: DemoGame[] = [
  { day: -1, time: "21:30", court: 2, levels: [3, 4], lineup: [1, 8, 3, 9] },
  { day: 0, time: "19:00", court: 1, levels: [3, 4], lineup: [0, 2, 3] },
  { day: 0, time: "20:30", court: 0, levels: [4, 5.5], lineup: [4, 7, 6, 5], waitlist: [14] },
  { day: 0, time: "21:00", court: 2, levels: [2.5, 3.5], lineup: [20, 25] },
  { day: 1, time: "17:30", court: 3, levels: [3, 4], lineup: [8], isSingles: true },
  { day: 1, time: "19:00", court: 0, levels: [3, 4], lineup: [1, 10, 11, 12], waitlist: [16, 21] },
  { day: 1, time: "20:30", court: 1, levels: [4, 5], lineup: [18, 27, 29] },
  { day: 2, time: "18:00", court: 1, levels: [3.5, 4.5], lineup: [2, 15, 19, 22] },
  { day: 2, time: "20:00", court: 2, levels: [2.5, 3.5], lineup: [13, 17, 39] },
  { day: 3, time: "17:30", court: 3, levels: [4.5, 5.5], lineup: [4, 5], isSingles: true },
  { day: 4, time: "19:00", court: 1, levels: [3, 4], lineup: [0, 1, 24] },
  { day: 5, time: "18:00", court: 2, levels: [3, 4.5], lineup: [6, 26] },
  { day: 6, time: "20:00", court: 1, levels: [2, 3], lineup: [33] },
];

async function insertDemoGame(
  context: Context,
  demo: DemoClub,
  demoGame: DemoGame,
): Promise<GameState> {
  const { day, time, court, levels, lineup, isSingles } = demoGame;
  const startsAt = parseLocalTime(getLocalTime(context, day, time), DEMO_TIME_ZONE);
  const sideSize = isSingles ? 1 : 2;
  return insertGame(
    createContextAt(context, getLocalTime(context, -3, "12:00")),
    {
      clubId: demo.club.id,
      courtId: getItemAt(demo.club.courts, court).id,
      startsAt,
      endsAt: addMinutes(startsAt, DURATION_MINUTES),
      levelMin: levels[0],
      levelMax: levels[1],
      format: isSingles ? "singles" : "doubles",
      feeAmount: day < 0 || isSingles ? null : FEE_AMOUNT,
    },
    lineup.map((memberIndex, slotIndex) => ({
      userId: getItemAt(demo.members, memberIndex).userId,
      side: slotIndex < sideSize ? "A" : "B",
    })),
  );
}

/** A week of evening games, one that awaits the demo player's result, and a weekly schedule. */
export async function seedGames(context: Context, demo: DemoClub): Promise<void> {
  for (const demoGame of DEMO_GAMES) {
    const game = await insertDemoGame(context, demo, demoGame);
    for (const memberIndex of demoGame.waitlist ?? []) {
      await insertWaitlistEntry(context, game.id, getItemAt(demo.members, memberIndex).userId);
    }
  }
  const getDate = (dayOffset: number): string =>
    getLocalTime(context, dayOffset, "00:00").slice(0, 10);
  await createSchedule(context, demo.manager, {
    weekday: getWeekday(getDate(3)),
    time: "19:00",
    until: getDate(90),
    durationMin: DURATION_MINUTES,
    courtId: getItemAt(demo.club.courts, 0).id,
    levelMin: 3,
    levelMax: 4,
    format: "doubles",
    feeAmount: FEE_AMOUNT,
  });
  await refreshWeatherForecasts(context);
}
