import { subDays, subMinutes } from "date-fns";
import { and, desc, eq, gt, gte, lt, lte, ne, not, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import {
  createPage,
  MAX_UUID,
  MIN_UUID,
  parseCursor,
  timeCursorSchema,
} from "../../http/pagination.ts";
import { formatClubDate, parseLocalTime } from "../../lib/clubTime.ts";
import { gameCardColumns, getCardParameters, toGameCard, type GameCardRow } from "./cards.ts";
import { addCalendarDays } from "./dates.ts";
import { MAX_DURATION_MINUTES } from "./rules.ts";
import type { GameCard, GameDay, GameList, GameListQuery } from "./schemas.ts";
import { games } from "./tables.ts";
import { hasOpenSlot } from "./views.ts";

const GAME_PAGE_SIZE = 20;
const DAY_COUNT = 15;
const AWAITING_RESULT_DAYS = 14;
const MAX_AWAITING_RESULT_COUNT = 5;

const viewerId = sql.placeholder("viewerId");
const now = sql.placeholder("now");
const filter = sql.placeholder("filter");
const cursorKey = sql`(${sql.placeholder("cursorTime")}, ${sql.placeholder("cursorId")})`;
const sortKey = sql`(${games.startsAt}, ${games.id})`;

const isInClub = eq(games.clubId, sql.placeholder("clubId"));
/** For games that have not ended. */
const isViewerPlaying = sql<boolean>`games.id in (
  select game_id from signups where user_id = ${viewerId} and ends_at > ${now})`;
const isViewerWaitlisted = sql`exists (
  select from waitlist_entries where game_id = games.id and user_id = ${viewerId})`;
const isFitForViewer = sql`(${games.startsAt} > ${now} and ${hasOpenSlot}
  and ${sql.placeholder("level")} between ${games.levelMin} and ${games.levelMax}
  and not ${gameCardColumns.isViewerBusy})`;

/** A tournament lists its own matches, so only the viewer's appear here. */
const isUpcomingInFilter = and(
  isInClub,
  eq(games.state, "scheduled"),
  gt(games.endsAt, now),
  sql`(${games.tournamentId} is null or ${isViewerPlaying})`,
  sql`case ${filter}::text
    when 'mine' then ${isViewerPlaying} or ${isViewerWaitlisted}
    when 'fits' then ${isFitForViewer}
    else true end`,
);

const selectUpcomingGames = definePreparedQuery((database) =>
  database
    .select(gameCardColumns)
    .from(games)
    .where(and(isUpcomingInFilter, sql`${sortKey} > ${cursorKey}`))
    .orderBy(games.startsAt, games.id)
    .limit(GAME_PAGE_SIZE + 1)
    .prepare("select_upcoming_games"),
);

const selectPastGames = definePreparedQuery((database) =>
  database
    .select(gameCardColumns)
    .from(games)
    .where(
      and(
        isInClub,
        ne(games.state, "cancelled"),
        eq(games.scoring, "sets"),
        sql`(${games.endsAt} <= ${now} or ${games.state} = 'result_confirmed')`,
        sql`exists (select from signups where game_id = games.id)`,
        sql`${sortKey} < ${cursorKey}`,
      ),
    )
    .orderBy(desc(games.startsAt), desc(games.id))
    .limit(GAME_PAGE_SIZE + 1)
    .prepare("select_past_games"),
);

const selectGamesAwaitingResult = definePreparedQuery((database) =>
  database
    .select(gameCardColumns)
    .from(games)
    .where(
      and(
        isInClub,
        sql`${games.id} in (
          select game_id from signups where user_id = ${viewerId} and ends_at > ${sql.placeholder("since")})`,
        eq(games.state, "scheduled"),
        eq(games.scoring, "sets"),
        lte(games.endsAt, now),
        not(hasOpenSlot),
      ),
    )
    .orderBy(desc(games.startsAt))
    .limit(MAX_AWAITING_RESULT_COUNT)
    .prepare("select_games_awaiting_result"),
);

const selectGameDays = definePreparedQuery((database) =>
  database
    .select({
      date: sql<string>`(starts_at at time zone ${sql.placeholder("timeZone")})::date`,
      gameCount: sql<number>`count(*)::integer`,
      isViewerPlaying: sql<boolean>`bool_or(${isViewerPlaying})`,
    })
    .from(games)
    .where(
      and(
        isUpcomingInFilter,
        gte(games.startsAt, sql.placeholder("rangeStart")),
        lt(games.startsAt, sql.placeholder("rangeEnd")),
      ),
    )
    .groupBy(sql`1`)
    .prepare("select_game_days"),
);

/** Starts at `date`, or early enough to include the games in progress. */
function getUpcomingStart(context: Context, viewer: Member, date: string | undefined): Date {
  return date
    ? parseLocalTime(date, viewer.timeZone)
    : subMinutes(context.clock.getNow(), MAX_DURATION_MINUTES);
}

function listGameRows(
  context: Context,
  viewer: Member,
  query: GameListQuery,
): Promise<GameCardRow[]> {
  const parameters = getCardParameters(context, viewer);
  const cursor = parseCursor(timeCursorSchema, query.cursor);
  if (query.filter === "past") {
    const [cursorTime, cursorId] = cursor ?? [parameters.now, MAX_UUID];
    return selectPastGames(context.database).execute({ ...parameters, cursorTime, cursorId });
  }
  const [cursorTime, cursorId] = cursor ?? [
    getUpcomingStart(context, viewer, query.date),
    MIN_UUID,
  ];
  return selectUpcomingGames(context.database).execute({
    ...parameters,
    filter: query.filter,
    level: viewer.level,
    cursorTime,
    cursorId,
  });
}

async function listGameDays(
  context: Context,
  viewer: Member,
  query: GameListQuery,
): Promise<GameDay[]> {
  const { timeZone, level } = viewer;
  const today = formatClubDate(context.clock.getNow(), timeZone);
  const rows = await selectGameDays(context.database).execute({
    ...getCardParameters(context, viewer),
    filter: query.filter,
    level,
    timeZone,
    rangeStart: parseLocalTime(today, timeZone),
    rangeEnd: parseLocalTime(addCalendarDays(today, DAY_COUNT), timeZone),
  });
  return Array.from({ length: DAY_COUNT }, (_, dayIndex) => {
    const date = addCalendarDays(today, dayIndex);
    return rows.find((row) => row.date === date) ?? { date, gameCount: 0, isViewerPlaying: false };
  });
}

async function listGamesAwaitingResult(context: Context, viewer: Member): Promise<GameCard[]> {
  const rows = await selectGamesAwaitingResult(context.database).execute({
    ...getCardParameters(context, viewer),
    since: subDays(context.clock.getNow(), AWAITING_RESULT_DAYS),
  });
  return rows.map((row) => toGameCard(context, viewer, row));
}

/** Everything that the Games tab shows, in one response. */
export async function listGames(
  context: Context,
  viewer: Member,
  query: GameListQuery,
): Promise<GameList> {
  const isFirstPage = !query.cursor;
  const [rows, days, awaitingResult] = await Promise.all([
    listGameRows(context, viewer, query),
    isFirstPage ? listGameDays(context, viewer, query) : [],
    isFirstPage ? listGamesAwaitingResult(context, viewer) : [],
  ]);
  const page = createPage(rows, {
    toItem: (row) => toGameCard(context, viewer, row),
    getCursor: (row) => [row.startsAt, row.id],
    pageSize: GAME_PAGE_SIZE,
  });
  return { ...page, days, awaitingResult };
}
