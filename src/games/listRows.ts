import type { Schemas } from "@/api/types";
import { getDatePart } from "@/lib/wallClock";

type GameCard = Schemas["GameCard"];

export type ListRow = { key: string } & (
  | { type: "heading"; name: "awaitingResult" | "needsPlayer" | "today" }
  | { type: "day"; date: string }
  | { type: "emptyDay" }
  | { type: "game"; game: GameCard }
  | { type: "awaitingResult"; game: GameCard }
  | { type: "clubSections" }
);

type HeadingName = Extract<ListRow, { type: "heading" }>["name"];

function createSection(
  name: HeadingName,
  type: "game" | "awaitingResult",
  games: GameCard[],
): ListRow[] {
  const rows = games.map((game) => ({ key: `${type}:${game.id}`, type, game }));
  return rows.length > 0 ? [{ key: name, type: "heading", name }, ...rows] : [];
}

/** Puts a heading before the first game of each day, in the order of `games`. */
export function groupByDay(games: GameCard[]): ListRow[] {
  const rows: ListRow[] = [];
  let currentDate: string | undefined;
  for (const game of games) {
    const date = getDatePart(game.startsAt);
    if (date !== currentDate) {
      rows.push({ key: `day:${date}`, type: "day", date });
      currentDate = date;
    }
    rows.push({ key: `game:${game.id}`, type: "game", game });
  }
  return rows;
}

/** The games from `date` on. If that day has none, a row says so before the later days. */
export function createRowsFromDate(games: GameCard[], date: string): ListRow[] {
  const [firstGame] = games;
  if (!firstGame || getDatePart(firstGame.startsAt) === date) {
    return groupByDay(games);
  }
  return [
    { key: `day:${date}`, type: "day", date },
    { key: "emptyDay", type: "emptyDay" },
    ...groupByDay(games),
  ];
}

/** The default view: what needs the viewer, today's games, the club's sections, then later days. */
export function createOverviewRows(
  games: GameCard[],
  awaitingResult: GameCard[],
  today: string,
): ListRow[] {
  if (games.length === 0 && awaitingResult.length === 0) {
    return [];
  }
  const suggestedGames = games.filter((game) => game.isSuggested);
  const otherGames = games.filter((game) => !game.isSuggested);
  const isToday = (game: GameCard): boolean => getDatePart(game.startsAt) <= today;
  return [
    ...createSection("awaitingResult", "awaitingResult", awaitingResult),
    ...createSection("needsPlayer", "game", suggestedGames),
    ...createSection("today", "game", otherGames.filter(isToday)),
    { key: "clubSections", type: "clubSections" },
    ...groupByDay(otherGames.filter((game) => !isToday(game))),
  ];
}
