import type { Match, Player, Side, Tournament } from "./types";

export type TimedMatch = Match & { startsAt: string; courtId: string };

export function isTimed(match: Match): match is TimedMatch {
  return match.startsAt !== null && match.courtId !== null;
}

export function isPending({ status }: Match): boolean {
  return status === "scheduled" || status === "playing" || status === "awaiting_score";
}

export function getSideUserIds(match: Match, side: Side): string[] {
  return (side === "A" ? match.sideA : match.sideB) ?? [];
}

export function hasPlayer(match: Match, userId: string): boolean {
  return [...(match.sideA ?? []), ...(match.sideB ?? [])].includes(userId);
}

export function listPlayers({ players }: Tournament, userIds: string[]): Player[] {
  return userIds.flatMap((userId) => players.find((player) => player.userId === userId) ?? []);
}

export function getCourtName({ courts }: Tournament, match: Match): string {
  return courts.find(({ id }) => id === match.courtId)?.name ?? "";
}

/** Returns a side's games in each set, or its points as the only entry. */
export function listSideScores({ result, points }: Match, side: Side): number[] {
  if (points) {
    return [points[side]];
  }
  return result?.sets.map(({ a, b }) => (side === "A" ? a : b)) ?? [];
}

export function listRounds({ matches }: Tournament, stage: Match["stage"]): Match[][] {
  const stageMatches = matches.filter((match) => match.stage === stage);
  const roundCount = Math.max(0, ...stageMatches.map(({ round }) => round));
  return Array.from({ length: roundCount }, (_, index) =>
    stageMatches.filter(({ round }) => round === index + 1),
  );
}

/** Returns the first round with a match still to be played, or else the last round. */
export function findCurrentRoundIndex(rounds: Match[][]): number {
  const roundIndex = rounds.findIndex((matches) => matches.some(isPending));
  return roundIndex < 0 ? rounds.length - 1 : roundIndex;
}
