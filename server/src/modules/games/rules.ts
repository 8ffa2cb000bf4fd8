import { subHours } from "date-fns";
import type { Role } from "../members/tables.ts";
import { SIDES, type Format, type GameRow, type Side } from "./tables.ts";

export const GAME_STATUSES = ["open", "full", "played", "result_confirmed", "cancelled"] as const;
export type GameStatus = (typeof GAME_STATUSES)[number];

export const GAME_ACTIONS = [
  "sign_up",
  "withdraw",
  "join_waitlist",
  "leave_waitlist",
  "enter_result",
  "correct_result",
  "edit",
  "cancel",
] as const;
export type GameAction = (typeof GAME_ACTIONS)[number];

export const MAX_DURATION_MINUTES = 360;
export const SUGGESTION_WINDOW_HOURS = 24;

export type Slot = { side: Side; slotIndex: number };
export type LineupEntry = Slot & { userId: string };

/** A game with its lineup: the input of every rule. */
export type GameState = GameRow & { signups: LineupEntry[] };

export function getCapacity(format: Format): number {
  return format === "singles" ? 2 : 4;
}

export function isLineupComplete(game: GameState): boolean {
  return game.signups.length === getCapacity(game.format);
}

export function countOpenSlots(game: GameState): number {
  return getCapacity(game.format) - game.signups.length;
}

export function listPlayerIds(game: GameState): string[] {
  return game.signups.map(({ userId }) => userId);
}

export function isSignedUp(game: GameState, userId: string): boolean {
  return game.signups.some((signup) => signup.userId === userId);
}

export function isLevelInRange(game: GameRow, level: number): boolean {
  return game.levelMin <= level && level <= game.levelMax;
}

export function getGameStatus(game: GameState, now: Date): GameStatus {
  if (game.state !== "scheduled") {
    return game.state;
  }
  if (now >= game.endsAt) {
    return "played";
  }
  return isLineupComplete(game) ? "full" : "open";
}

/** Returns the first free slot, on `side` if one is given. */
export function findFreeSlot(format: Format, takenSlots: Slot[], side?: Side): Slot | undefined {
  const slotIndexes = format === "singles" ? [0] : [0, 1];
  return (side ? [side] : SIDES)
    .flatMap((side) => slotIndexes.map((slotIndex) => ({ side, slotIndex })))
    .find(
      (slot) =>
        !takenSlots.some((taken) => taken.side === slot.side && taken.slotIndex === slot.slotIndex),
    );
}

/** Sign-up and withdrawal close at the start. A tournament's draw sets its own lineups. */
export function isSignupOpen(game: GameRow, now: Date): boolean {
  return game.state === "scheduled" && game.tournamentId === null && now < game.startsAt;
}

export function isInSuggestionWindow(game: GameRow, now: Date): boolean {
  return now >= subHours(game.startsAt, SUGGESTION_WINDOW_HOURS);
}

/** A tournament moves and removes its own matches. */
export function isEditable(game: GameRow): boolean {
  return game.state === "scheduled" && game.tournamentId === null;
}

/** Tournament days run ahead of schedule, so their matches take a result before they end. */
export function isResultDue(game: GameRow, role: Role, now: Date): boolean {
  if (game.state !== "scheduled" || game.scoring !== "sets") {
    return false;
  }
  if (game.tournamentId) {
    return role === "manager" || now >= game.startsAt;
  }
  return now >= game.endsAt;
}

export function listAllowedActions(
  game: GameState,
  { userId, role, isWaitlisted }: { userId: string; role: Role; isWaitlisted: boolean },
  now: Date,
): GameAction[] {
  const isPlayer = isSignedUp(game, userId);
  const isManager = role === "manager";
  const canJoin = isSignupOpen(game, now) && !isPlayer;
  const isAllowed: Record<GameAction, boolean> = {
    sign_up: canJoin && !isLineupComplete(game),
    withdraw: isSignupOpen(game, now) && isPlayer,
    join_waitlist: canJoin && isLineupComplete(game) && !isWaitlisted,
    leave_waitlist: canJoin && isLineupComplete(game) && isWaitlisted,
    enter_result: (isPlayer || isManager) && isLineupComplete(game) && isResultDue(game, role, now),
    correct_result: isManager && game.state === "result_confirmed" && game.scoring === "sets",
    edit: isManager && isEditable(game),
    cancel: isManager && isEditable(game),
  };
  return GAME_ACTIONS.filter((action) => isAllowed[action]);
}

export function getOppositeSide(side: Side): Side {
  return side === "A" ? "B" : "A";
}
