import type { Rarity, TradeRow } from "./tables.ts";

export const PACK_SIZE = 3;
export const MAX_CARDS_PER_TRADE_SIDE = 6;

export const RARITY_PERCENTS: Record<Rarity, number> = { common: 75, rare: 20, epic: 5 };

export const TRADE_ACTIONS = ["accept", "decline", "cancel"] as const;
export type TradeAction = (typeof TRADE_ACTIONS)[number];

/** Returns a number in [0, 1). */
type GetRandom = () => number;

export function drawRarity(getRandom: GetRandom): Rarity {
  const percentile = getRandom() * 100;
  if (percentile < RARITY_PERCENTS.common) {
    return "common";
  }
  return percentile < RARITY_PERCENTS.common + RARITY_PERCENTS.rare ? "rare" : "epic";
}

/** Each card is drawn independently, so a pack can show one member twice. */
export function drawPack(
  memberIds: string[],
  getRandom: GetRandom,
): { subjectUserId: string; rarity: Rarity }[] {
  return Array.from({ length: PACK_SIZE }, () => {
    const subjectUserId = memberIds[Math.floor(getRandom() * memberIds.length)];
    if (!subjectUserId) {
      throw new Error("memberIds is empty");
    }
    return { subjectUserId, rarity: drawRarity(getRandom) };
  });
}

export function listTradeActions(
  trade: Pick<TradeRow, "status" | "fromId">,
  viewerId: string,
  hasMovedCard: boolean,
): TradeAction[] {
  if (trade.status !== "pending") {
    return [];
  }
  if (trade.fromId === viewerId) {
    return ["cancel"];
  }
  return hasMovedCard ? ["decline"] : ["accept", "decline"];
}
