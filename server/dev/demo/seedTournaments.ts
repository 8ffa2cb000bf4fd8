import type { Context } from "../../src/context.ts";
import { splitIntoChunks } from "../../src/lib/collections.ts";
import { recordResult } from "../../src/modules/results/service.ts";
import { drawTournament } from "../../src/modules/tournaments/drawService.ts";
import { savePoints } from "../../src/modules/tournaments/matchService.ts";
import type { Tournament, TournamentInput } from "../../src/modules/tournaments/schemas.ts";
import { createTournament } from "../../src/modules/tournaments/service.ts";
import { createContextAt, getItemAt, getLocalTime, type DemoClub } from "./demoClub.ts";

const SIDE_B_WIN = [
  { a: 4, b: 6 },
  { a: 2, b: 6 },
];
const SET_SCORES = [
  [
    { a: 6, b: 3 },
    { a: 7, b: 5 },
  ],
  SIDE_B_WIN,
  [
    { a: 6, b: 4 },
    { a: 3, b: 6 },
    { a: 10, b: 8, isMatchTiebreak: true },
  ],
];
const POINT_SCORES = [15, 10, 12, 17, 8, 13, 11];
const POINTS_PER_MATCH = 24;

type DemoTournament = Pick<
  TournamentInput,
  "name" | "type" | "entrants" | "matchDurationMinutes"
> & {
  dayOffset: number;
};

async function createDraft(
  context: Context,
  demo: DemoClub,
  { dayOffset, ...input }: DemoTournament,
): Promise<Tournament> {
  return createTournament(getDrawContext(context, dayOffset), demo.manager, {
    ...input,
    format: "doubles",
    isSeeded: true,
    pointsPerMatch: POINTS_PER_MATCH,
    courtIds: demo.club.courts.map(({ id }) => id),
    localStartsAt: getLocalTime(context, dayOffset, "09:00"),
  });
}

/** A tournament is drawn on the evening before it, and no later than yesterday. */
function getDrawContext(context: Context, dayOffset: number): Context {
  return createContextAt(context, getLocalTime(context, Math.min(dayOffset, 0) - 1, "20:00"));
}

async function createDrawn(
  context: Context,
  demo: DemoClub,
  input: DemoTournament,
): Promise<Tournament> {
  const { id } = await createDraft(context, demo, input);
  return drawTournament(getDrawContext(context, input.dayOffset), demo.manager, id);
}

/** Scores the first `matchCount` matches, each at its start or now, whichever is earlier. */
async function playMatches(
  context: Context,
  demo: DemoClub,
  tournament: Tournament,
  matchCount: number,
): Promise<void> {
  const matches = tournament.matches.filter(({ isBye }) => !isBye).slice(0, matchCount);
  for (const [index, { id: matchId, gameId, startsAt, sideB }] of matches.entries()) {
    const isPast = startsAt && new Date(startsAt) < context.clock.getNow();
    const matchContext = isPast ? createContextAt(context, startsAt.slice(0, 16)) : context;
    if (tournament.pointsPerMatch) {
      const A = getItemAt(POINT_SCORES, index);
      const address = { tournamentId: tournament.id, matchId };
      await savePoints(matchContext, demo.manager, address, { A, B: POINTS_PER_MATCH - A });
    } else if (gameId) {
      // The test login wins an opening match, so that it has a next one.
      const isPlayerOnSideB = sideB?.includes(demo.player.userId);
      const sets = isPlayerOnSideB ? SIDE_B_WIN : getItemAt(SET_SCORES, index);
      await recordResult(matchContext, demo.manager, gameId, { outcome: "completed", sets });
    }
  }
}

/** A finished groups tournament and Americano, a knockout under way today, and a draft. */
export async function seedTournaments(context: Context, demo: DemoClub): Promise<void> {
  const userIds = demo.members.map(({ userId }) => userId);
  const listPairs = (pairCount: number): string[][] =>
    splitIntoChunks(userIds.slice(0, pairCount * 2), 2);
  const listPlayers = (count: number): string[][] => splitIntoChunks(userIds.slice(0, count), 1);

  const groups = await createDrawn(context, demo, {
    name: "Club Championship",
    type: "groups",
    entrants: listPairs(8),
    matchDurationMinutes: 60,
    dayOffset: -8,
  });
  await playMatches(context, demo, groups, groups.matchCount);

  const americano = await createDrawn(context, demo, {
    name: "Breakfast Americano",
    type: "americano",
    entrants: listPlayers(8),
    matchDurationMinutes: 20,
    dayOffset: -4,
  });
  await playMatches(context, demo, americano, americano.matchCount);

  const knockout = await createDrawn(context, demo, {
    name: "Riverside Cup",
    type: "knockout",
    entrants: listPairs(6),
    matchDurationMinutes: 90,
    dayOffset: 0,
  });
  await playMatches(context, demo, knockout, 1);

  await createDraft(context, demo, {
    name: "Social Mexicano",
    type: "mexicano",
    entrants: listPlayers(12),
    matchDurationMinutes: 20,
    dayOffset: 6,
  });
}
