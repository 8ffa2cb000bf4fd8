import type { Member } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { isResultDue } from "../games/rules.ts";
import { hasScore } from "./rules/matches.ts";
import { hasPlayerConflict, listMatchUserIds, type MatchState } from "./state.ts";
import type { TournamentRow } from "./tables.ts";

export const TOURNAMENT_ACTIONS = ["edit", "draw", "redraw", "discard_draw", "cancel"] as const;
export type TournamentAction = (typeof TOURNAMENT_ACTIONS)[number];

export const MATCH_ACTIONS = ["enter_score", "correct_score", "move"] as const;
export type MatchAction = (typeof MATCH_ACTIONS)[number];

export const MATCH_STATUSES = [
  "bye",
  "scheduled",
  "playing",
  "awaiting_score",
  "finished",
  "cancelled",
] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

export function listTournamentActions(
  { status }: TournamentRow,
  viewer: Member,
): TournamentAction[] {
  const actionsByStatus: Record<TournamentRow["status"], TournamentAction[]> = {
    draft: ["edit", "draw", "cancel"],
    drawn: ["redraw", "discard_draw", "cancel"],
    running: ["cancel"],
    finished: [],
    cancelled: [],
  };
  return viewer.role === "manager" ? actionsByStatus[status] : [];
}

/** Throws 409 with the code `tournament_<status>`, which names the state that forbids `action`. */
export function assertActionAllowed(
  tournament: TournamentRow,
  manager: Member,
  action: TournamentAction,
): void {
  if (!listTournamentActions(tournament, manager).includes(action)) {
    const { id, status } = tournament;
    throw new ApiError(
      409,
      `tournament_${status}`,
      `Tournament ${id} is ${status}, which forbids ${action}`,
    );
  }
}

function hasBothSides({ sides }: MatchState): boolean {
  return sides.A !== null && sides.B !== null;
}

export function getMatchStatus(match: MatchState, now: Date): MatchStatus {
  if (!match.game) {
    return "bye";
  }
  if (hasScore(match)) {
    return "finished";
  }
  if (match.game.state === "cancelled") {
    return "cancelled";
  }
  if (now < match.game.startsAt || !hasBothSides(match)) {
    return "scheduled";
  }
  return now < match.game.endsAt ? "playing" : "awaiting_score";
}

export function listMatchActions(
  tournament: TournamentRow,
  match: MatchState,
  viewer: Member,
  now: Date,
): MatchAction[] {
  if (!match.game || tournament.status === "cancelled") {
    return [];
  }
  const isManager = viewer.role === "manager";
  const isPlayer = listMatchUserIds(tournament, match).includes(viewer.userId);
  const isLineupComplete = hasBothSides(match) && !hasPlayerConflict(tournament, match);
  // Points are due at the same time as a result in sets.
  const isScoreDue = isResultDue({ ...match.game, scoring: "sets" }, viewer.role, now);
  const isAllowed: Record<MatchAction, boolean> = {
    enter_score: (isManager || isPlayer) && isLineupComplete && isScoreDue,
    correct_score: isManager && hasScore(match),
    move: isManager && match.game.state === "scheduled",
  };
  return MATCH_ACTIONS.filter((action) => isAllowed[action]);
}
