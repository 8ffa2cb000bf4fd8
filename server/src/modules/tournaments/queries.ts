import { subHours } from "date-fns";
import { and, desc, eq, getTableColumns, gt, inArray, or, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import {
  createPage,
  MAX_UUID,
  MIN_UUID,
  PAGE_SIZE,
  parseCursor,
  timeCursorSchema,
  type Page,
} from "../../http/pagination.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import type { Tournament, TournamentQuery, TournamentSummary } from "./schemas.ts";
import { getTournamentState, selectPlayers } from "./state.ts";
import { tournaments } from "./tables.ts";
import { toOverview, toTournament } from "./views.ts";

/** A finished tournament stays in the current list this long, so that the club sees its champion. */
const CHAMPION_DISPLAY_HOURS = 48;

const summaryColumns = {
  ...getTableColumns(tournaments),
  champions: selectPlayers("tournaments.entrants -> tournaments.champion_entrant_index"),
  playedMatchCount: sql<number>`(
    select count(*)::int from games
    where games.tournament_id = tournaments.id and games.state = 'result_confirmed')`,
  viewerNextMatch: sql<{ startsAt: string; courtName: string } | null>`(
    select json_build_object('startsAt', games.starts_at, 'courtName', courts.name)
    from games
    join signups on signups.game_id = games.id and signups.user_id = ${sql.placeholder("viewerId")}
    join courts on courts.id = games.court_id
    where games.tournament_id = tournaments.id and games.state = 'scheduled'
    order by games.starts_at limit 1)`,
};

const isInClub = eq(tournaments.clubId, sql.placeholder("clubId"));
const sortKey = sql`(${tournaments.startsAt}, ${tournaments.id})`;
const cursorKey = sql`(${sql.placeholder("cursorTime")}, ${sql.placeholder("cursorId")})`;

const selectCurrentPage = definePreparedQuery((database) =>
  database
    .select(summaryColumns)
    .from(tournaments)
    .where(
      and(
        isInClub,
        or(
          inArray(tournaments.status, ["drawn", "running"]),
          and(eq(tournaments.status, "draft"), sql`${sql.placeholder("isManager")}`),
          and(
            eq(tournaments.status, "finished"),
            gt(tournaments.endsAt, sql.placeholder("endedAfter")),
          ),
        ),
        sql`${sortKey} > ${cursorKey}`,
      ),
    )
    .orderBy(tournaments.startsAt, tournaments.id)
    .limit(PAGE_SIZE + 1)
    .prepare("select_current_tournaments"),
);

const selectPastPage = definePreparedQuery((database) =>
  database
    .select(summaryColumns)
    .from(tournaments)
    .where(
      and(
        isInClub,
        or(
          eq(tournaments.status, "finished"),
          and(eq(tournaments.status, "cancelled"), gt(tournaments.drawNumber, 0)),
        ),
        sql`${sortKey} < ${cursorKey}`,
      ),
    )
    .orderBy(desc(tournaments.startsAt), desc(tournaments.id))
    .limit(PAGE_SIZE + 1)
    .prepare("select_past_tournaments"),
);

const LIST_BY_PERIOD = {
  current: { selectPage: selectCurrentPage, firstCursor: ["-infinity", MIN_UUID] },
  past: { selectPage: selectPastPage, firstCursor: ["infinity", MAX_UUID] },
};

/** Only managers see drafts, and a draft that was cancelled is in neither list. */
export async function listTournaments(
  context: Context,
  viewer: Member,
  { period, cursor }: TournamentQuery,
): Promise<Page<TournamentSummary>> {
  const { selectPage, firstCursor } = LIST_BY_PERIOD[period];
  const [cursorTime, cursorId] = parseCursor(timeCursorSchema, cursor) ?? firstCursor;
  const rows = await selectPage(context.database).execute({
    clubId: viewer.clubId,
    viewerId: viewer.userId,
    isManager: viewer.role === "manager",
    endedAfter: subHours(context.clock.getNow(), CHAMPION_DISPLAY_HOURS),
    cursorTime,
    cursorId,
  });
  return createPage(rows, {
    toItem: ({ viewerNextMatch, ...row }) => ({
      ...toOverview(context, viewer, row),
      viewerNextMatch: viewerNextMatch && {
        courtName: viewerNextMatch.courtName,
        startsAt: formatClubTime(new Date(viewerNextMatch.startsAt), viewer.timeZone),
      },
    }),
    getCursor: (row) => [row.startsAt, row.id],
  });
}

export async function getTournament(
  context: Context,
  viewer: Member,
  tournamentId: string,
): Promise<Tournament> {
  return toTournament(context, viewer, await getTournamentState(context, tournamentId));
}
