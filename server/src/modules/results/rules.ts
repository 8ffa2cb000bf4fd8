import { ApiError } from "../../http/errors.ts";
import type { Sport } from "../clubs/tables.ts";
import type { Score } from "../games/schemas.ts";
import type { Side } from "../games/tables.ts";
import type { ScoreInput } from "./schemas.ts";
import type { SetScore } from "./tables.ts";

const MAX_SET_GAME_COUNT = 7;
const MATCH_TIEBREAK_TARGETS = [7, 10];
const PICKLEBALL_TARGETS = [11, 15, 21];

const SET_PROBLEMS = {
  set_tied: "is tied",
  set_above_seven: "exceeds 7 games",
  set_seven_margin: "has 7 games against fewer than 5",
  points_game_invalid: "is not a game to 11, 15 or 21 points, won by two",
  tiebreak_invalid: "is not a match tiebreak to 7 or 10 points, won by two",
  tiebreak_misplaced: "is a match tiebreak, but not the last set at one or two sets all",
};
type SetProblem = keyof typeof SET_PROBLEMS;

/** The winner reaches a target with a lead of two or more, or passes it with a lead of exactly two. */
function isWonByTwo({ a, b }: SetScore, targets: number[]): boolean {
  const winnerPoints = Math.max(a, b);
  const lead = Math.abs(a - b);
  return targets.some((target) =>
    winnerPoints === target ? lead >= 2 : winnerPoints > target && lead === 2,
  );
}

export function countSetsWon(sets: SetScore[], side: Side): number {
  return sets.filter(({ a, b }) => (side === "A" ? a > b : b > a)).length;
}

function isMatchTiebreakAllowed(sport: Sport, sets: SetScore[], setIndex: number): boolean {
  const earlierSets = sets.slice(0, setIndex);
  const isLevel = countSetsWon(earlierSets, "A") === countSetsWon(earlierSets, "B");
  return sport !== "pickleball" && setIndex === sets.length - 1 && setIndex > 0 && isLevel;
}

function findFinishedSetProblem(sport: Sport, set: SetScore): SetProblem | undefined {
  const winnerScore = Math.max(set.a, set.b);
  if (set.a === set.b) {
    return "set_tied";
  }
  if (set.isMatchTiebreak) {
    return isWonByTwo(set, MATCH_TIEBREAK_TARGETS) ? undefined : "tiebreak_invalid";
  }
  if (winnerScore > MAX_SET_GAME_COUNT && sport === "pickleball") {
    return isWonByTwo(set, PICKLEBALL_TARGETS) ? undefined : "points_game_invalid";
  }
  if (winnerScore > MAX_SET_GAME_COUNT) {
    return "set_above_seven";
  }
  if (winnerScore === MAX_SET_GAME_COUNT && Math.min(set.a, set.b) < 5) {
    return "set_seven_margin";
  }
  return undefined;
}

/** Whether play can stop at this score, as it does in the last set of a retirement. */
function isSetInProgress(sport: Sport, { a, b, isMatchTiebreak }: SetScore): boolean {
  const leaderScore = Math.max(a, b);
  if (!isMatchTiebreak && sport !== "pickleball") {
    return leaderScore < MAX_SET_GAME_COUNT;
  }
  const targets = isMatchTiebreak ? MATCH_TIEBREAK_TARGETS : PICKLEBALL_TARGETS;
  return leaderScore < Math.max(...targets) || Math.abs(a - b) < 2;
}

function createSetError(problem: SetProblem, set: SetScore, setIndex: number): ApiError {
  const setNumber = setIndex + 1;
  const message = `Set ${setNumber} (${set.a}-${set.b}) ${SET_PROBLEMS[problem]}`;
  return new ApiError(422, problem, message, { field: "sets", setNumber });
}

function assertSetsValid(sport: Sport, { sets, outcome }: ScoreInput): void {
  for (const [setIndex, set] of sets.entries()) {
    if (set.isMatchTiebreak && !isMatchTiebreakAllowed(sport, sets, setIndex)) {
      throw createSetError("tiebreak_misplaced", set, setIndex);
    }
    const isInterrupted = outcome === "retired" && setIndex === sets.length - 1;
    const problem = findFinishedSetProblem(sport, set);
    if (problem && !(isInterrupted && isSetInProgress(sport, set))) {
      throw createSetError(problem, set, setIndex);
    }
  }
}

function getCompletedWinner({ sets, winnerSide }: ScoreInput): Side {
  const setLead = countSetsWon(sets, "A") - countSetsWon(sets, "B");
  if (setLead === 0) {
    throw new ApiError(422, "no_winner", "Neither side won more sets", { field: "sets" });
  }
  const actualWinnerSide = setLead > 0 ? "A" : "B";
  if (winnerSide && winnerSide !== actualWinnerSide) {
    const message = `winnerSide is ${winnerSide}, but side ${actualWinnerSide} won more sets`;
    throw new ApiError(422, "winner_mismatch", message, { field: "winnerSide" });
  }
  return actualWinnerSide;
}

/** Returns the score with its winner, or throws 422 with the set number and the reason. */
export function validateScore(sport: Sport, input: ScoreInput): Score {
  const { outcome, sets, winnerSide } = input;
  if (outcome === "walkover" && sets.length > 0) {
    throw new ApiError(422, "walkover_has_score", "A walkover takes no sets", { field: "sets" });
  }
  assertSetsValid(sport, input);
  if (outcome === "completed") {
    return { outcome, sets, winnerSide: getCompletedWinner(input) };
  }
  if (!winnerSide) {
    throw new ApiError(422, "winner_required", `Outcome ${outcome} requires winnerSide`, {
      field: "winnerSide",
    });
  }
  return { outcome, sets, winnerSide };
}

/** Returns "6-4 3-6 [10-8]", with the winner's games first and a match tiebreak in brackets. */
export function formatSets({ sets, winnerSide }: Score): string {
  return sets
    .map(({ a, b, isMatchTiebreak }) => {
      const text = winnerSide === "A" ? `${a}-${b}` : `${b}-${a}`;
      return isMatchTiebreak ? `[${text}]` : text;
    })
    .join(" ");
}

export function isSameScore(first: Score, second: Score): boolean {
  return (
    first.outcome === second.outcome &&
    first.winnerSide === second.winnerSide &&
    formatSets(first) === formatSets(second)
  );
}
