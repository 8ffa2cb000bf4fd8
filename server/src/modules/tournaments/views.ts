import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { groupByKey } from "../../lib/collections.ts";
import { toPlayer, type PlayerRow } from "../accounts/players.ts";
import type { Side } from "../games/tables.ts";
import { getMatchStatus, listMatchActions, listTournamentActions } from "./permissions.ts";
import { getItem } from "./rules/arrays.ts";
import { QUALIFIERS_PER_GROUP } from "./rules/groups.ts";
import { getWinnerSide, hasScore, isBye, type Source } from "./rules/matches.ts";
import { isRotationType } from "./rules/settings.ts";
import {
  calculateGroupStandings,
  calculatePointStandings,
  isRankedByAverage,
} from "./rules/standings.ts";
import type { Tournament, TournamentMatch, TournamentOverview } from "./schemas.ts";
import {
  findNextMatch,
  hasPlayerConflict,
  listEntrantPlayers,
  listUserIds,
  type MatchState,
  type TournamentState,
} from "./state.ts";
import type { TournamentRow } from "./tables.ts";

export function toOverview(
  context: Context,
  viewer: Member,
  row: TournamentRow & { playedMatchCount: number; champions: PlayerRow[] },
): TournamentOverview {
  const isUnderWay = row.status === "drawn" && context.clock.getNow() >= row.startsAt;
  return {
    id: row.id,
    clubId: row.clubId,
    name: row.name,
    type: row.type,
    format: row.format,
    status: isUnderWay ? "running" : row.status,
    startsAt: formatClubTime(row.startsAt, viewer.timeZone),
    endsAt: formatClubTime(row.endsAt, viewer.timeZone),
    entrantCount: row.entrants.length,
    matchCount: row.matchCount,
    playedMatchCount: row.playedMatchCount,
    isViewerEntrant: row.entrants.flat().includes(viewer.userId),
    champions: row.champions.map((player) => toPlayer(context, viewer, player)),
  };
}

function getMatchNumber(matches: MatchState[], match: MatchState): number {
  return matches
    .slice(0, match.matchIndex + 1)
    .filter((other) => other.stage === match.stage && other.game).length;
}

function toPlaceholder(matches: MatchState[], source: Source): TournamentMatch["placeholderA"] {
  switch (source.kind) {
    case "entrants":
      return null;
    case "bye":
      return source;
    case "group":
      return { kind: "group", groupIndex: source.groupIndex, rank: source.rankIndex + 1 };
    case "standings":
      return { kind: "standings", ranks: source.rankIndexes.map((rankIndex) => rankIndex + 1) };
    case "winner": {
      const feeder = getItem(matches, source.matchIndex);
      const winnerSide = getWinnerSide(feeder);
      return winnerSide && isBye(feeder)
        ? toPlaceholder(matches, feeder.sources[winnerSide])
        : { kind: "winner", matchNumber: getMatchNumber(matches, feeder) };
    }
  }
}

function toMatch(
  tournament: TournamentState,
  match: MatchState,
  viewer: Member,
  now: Date,
): TournamentMatch {
  const { matches, entrants } = tournament;
  const { game, sides, sources } = match;
  const getPlaceholder = (side: Side): TournamentMatch["placeholderA"] =>
    sides[side] ? null : toPlaceholder(matches, sources[side]);
  return {
    id: match.id,
    number: game && getMatchNumber(matches, match),
    stage: match.stage,
    round: match.round,
    groupIndex: match.groupIndex,
    isBye: isBye(match),
    status: getMatchStatus(match, now),
    sideA: sides.A && listUserIds(entrants, sides.A),
    sideB: sides.B && listUserIds(entrants, sides.B),
    placeholderA: getPlaceholder("A"),
    placeholderB: getPlaceholder("B"),
    gameId: match.gameId,
    courtId: game && game.courtId,
    startsAt: game && formatClubTime(game.startsAt, viewer.timeZone),
    result: match.result,
    points: match.points,
    winnerSide: getWinnerSide(match),
    hasPlayerConflict: hasPlayerConflict(tournament, match),
    allowedActions: listMatchActions(tournament, match, viewer, now),
  };
}

function toGroups({ matches, entrants }: TournamentState): Tournament["groups"] {
  return [...groupByKey(matches, ({ groupIndex }) => groupIndex)].flatMap(
    ([groupIndex, groupMatches]) => {
      if (groupIndex === null) {
        return [];
      }
      const standings = calculateGroupStandings(groupMatches).map(
        ({ entrantIndex, ...tally }, rankIndex) => ({
          ...tally,
          userIds: getItem(entrants, entrantIndex),
          isQualifying: rankIndex < QUALIFIERS_PER_GROUP,
        }),
      );
      return { groupIndex, standings };
    },
  );
}

function toPointTable({ type, matches, entrants }: TournamentState): Tournament["pointTable"] {
  if (!isRotationType(type) || matches.length === 0) {
    return null;
  }
  return {
    isRankedByAverage: isRankedByAverage(entrants.length),
    standings: calculatePointStandings(matches, entrants.length).map(
      ({ entrantIndex, ...tally }) => ({
        ...tally,
        userIds: getItem(entrants, entrantIndex),
      }),
    ),
  };
}

export function toTournament(context: Context, viewer: Member, state: TournamentState): Tournament {
  const now = context.clock.getNow();
  const { championEntrantIndex } = state;
  const champions =
    championEntrantIndex === null ? [] : listEntrantPlayers(state, championEntrantIndex);
  const playedMatchCount = state.matches.filter(hasScore).length;
  return {
    ...toOverview(context, viewer, { ...state, champions, playedMatchCount }),
    groupCount: state.groupCount,
    roundCount: state.roundCount,
    pointsPerMatch: state.pointsPerMatch,
    isSeeded: state.isSeeded,
    matchDurationMinutes: state.matchDurationMinutes,
    drawNumber: state.drawNumber,
    courts: state.courts,
    entrants: state.entrants,
    players: state.players.map((player) => toPlayer(context, viewer, player)),
    matches: state.matches.map((match) => toMatch(state, match, viewer, now)),
    groups: toGroups(state),
    pointTable: toPointTable(state),
    viewerNextMatchId: findNextMatch(state, viewer.userId)?.id ?? null,
    allowedActions: listTournamentActions(state, viewer),
  };
}
