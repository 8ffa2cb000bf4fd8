// The rules refer to an entrant by its index in the draw order, and to a match by its index.
import type { Score } from "../../games/schemas.ts";
import type { Side } from "../../games/tables.ts";

/** `rotation` is the only stage of an Americano or a Mexicano. */
export const STAGES = ["group", "knockout", "rotation"] as const;
export type Stage = (typeof STAGES)[number];

/** Where a side of a match comes from. */
export type Source =
  | { kind: "entrants"; entrantIndexes: number[] }
  | { kind: "bye" }
  | { kind: "winner"; matchIndex: number }
  | { kind: "group"; groupIndex: number; rankIndex: number }
  | { kind: "standings"; rankIndexes: number[] };

export type MatchPlan = {
  stage: Stage;
  /** Counts from 1 within the stage. */
  round: number;
  groupIndex: number | null;
  sources: Record<Side, Source>;
};

/** The entrants on each side: two in the rotation stage, otherwise one. Null if unknown or a bye. */
export type Sides = Record<Side, number[] | null>;

export type Points = Record<Side, number>;

export type Match = MatchPlan & { sides: Sides; result: Score | null; points: Points | null };

export function createEntrantSource(...entrantIndexes: number[]): Source {
  return { kind: "entrants", entrantIndexes };
}

export function isBye({ sources }: MatchPlan): boolean {
  return sources.A.kind === "bye" || sources.B.kind === "bye";
}

export function hasScore(match: Match): boolean {
  return match.result !== null || match.points !== null;
}

export function listEntrantIndexes({ sides }: { sides: Sides }): number[] {
  return [...(sides.A ?? []), ...(sides.B ?? [])];
}

/** Returns null before the match has a score, and for equal points. */
export function getWinnerSide(match: Match): Side | null {
  if (isBye(match)) {
    return match.sources.A.kind === "bye" ? "B" : "A";
  }
  if (match.points && match.points.A !== match.points.B) {
    return match.points.A > match.points.B ? "A" : "B";
  }
  return match.result?.winnerSide ?? null;
}

export function getWinners(match: Match): number[] | null {
  const winnerSide = getWinnerSide(match);
  return winnerSide && match.sides[winnerSide];
}

function listSourceFeeders(plans: MatchPlan[], plan: MatchPlan, source: Source): number[] {
  if (source.kind === "winner") {
    const feeder = plans[source.matchIndex];
    return feeder && isBye(feeder) ? listFeederIndexes(plans, feeder) : [source.matchIndex];
  }
  if (source.kind === "group") {
    return plans.flatMap((other, index) => (other.groupIndex === source.groupIndex ? index : []));
  }
  if (source.kind === "standings") {
    return plans.flatMap((other, index) => (other.round === plan.round - 1 ? index : []));
  }
  return [];
}

/** Lists the matches whose scores decide the sides of `plan`, looking through byes. */
export function listFeederIndexes(plans: MatchPlan[], plan: MatchPlan): number[] {
  return Object.values(plan.sources).flatMap((source) => listSourceFeeders(plans, plan, source));
}
