import { and, eq, inArray, or } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { ApiError, createForbiddenError } from "../../http/errors.ts";
import { publishEvent } from "../../realtime/events.ts";
import { users } from "../accounts/tables.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { assertActiveMembers } from "../members/queries.ts";
import { sendNotifications } from "../notifications/send.ts";
import type { Trade, TradeInput } from "./schemas.ts";
import { cards, trades, type TradeRow, type TradeStatus } from "./tables.ts";
import { getTrade } from "./tradeQueries.ts";

type TradeTerms = Pick<
  TradeRow,
  "clubId" | "fromId" | "toId" | "offeredCardIds" | "requestedCardIds"
>;

function countOwnedCards(
  context: Context,
  clubId: string,
  ownerId: string,
  cardIds: string[],
): Promise<number> {
  return context.database.$count(
    cards,
    and(
      eq(cards.clubId, clubId),
      eq(cards.ownerId, ownerId),
      eq(cards.isRevealed, true),
      inArray(cards.id, cardIds),
    ),
  );
}

async function assertCardsAvailable(context: Context, terms: TradeTerms): Promise<void> {
  const sides = [
    { ownerId: terms.fromId, cardIds: terms.offeredCardIds },
    { ownerId: terms.toId, cardIds: terms.requestedCardIds },
  ];
  for (const { ownerId, cardIds } of sides) {
    if ((await countOwnedCards(context, terms.clubId, ownerId, cardIds)) < cardIds.length) {
      throw new ApiError(409, "card_unavailable", "Card no longer available", { ownerId });
    }
  }
}

async function swapCards(context: Context, terms: TradeTerms): Promise<void> {
  await assertCardsAvailable(context, terms);
  await context.database
    .update(cards)
    .set({ ownerId: terms.toId })
    .where(inArray(cards.id, terms.offeredCardIds));
  await context.database
    .update(cards)
    .set({ ownerId: terms.fromId })
    .where(inArray(cards.id, terms.requestedCardIds));
}

/** Tells the trade's other member of the status that `actorId` has given it. */
async function announceTrade(context: Context, trade: TradeRow, actorId: string): Promise<void> {
  const { clubId, fromId, toId, status } = trade;
  const { name } = getOnlyRow(
    await context.database.select({ name: users.name }).from(users).where(eq(users.id, actorId)),
  );
  await sendNotifications(context, {
    kind: "trade",
    clubId,
    userIds: [actorId === fromId ? toId : fromId],
    link: `/${clubId}/cards?segment=trades`,
    getText: (t) => ({
      title: t(`cards.tradeTitle.${status}`),
      body: t(`cards.tradeBody.${status}`, { name: name || t("accounts.deletedPlayer") }),
    }),
  });
  // An accepted trade changes two collections that any member may view, and may block other trades.
  const audience = status === "accepted" ? { clubId } : { clubId, userIds: [fromId, toId] };
  await publishEvent(context, audience, { type: "card.updated", clubId });
}

export function offerTrade(context: Context, viewer: Member, input: TradeInput): Promise<Trade> {
  const { clubId, userId } = viewer;
  const terms = { ...input, clubId, fromId: userId };
  if (input.toId === userId) {
    throw new ApiError(422, "trade_with_self", "toId is the sender's own id", { field: "toId" });
  }
  return runWithClubLock(context, clubId, async (context) => {
    if (input.id && (await context.database.$count(trades, eq(trades.id, input.id)))) {
      return getTrade(context, viewer, input.id);
    }
    await assertActiveMembers(context, clubId, [userId, input.toId]);
    await assertCardsAvailable(context, terms);
    const trade = getOnlyRow(
      await context.database
        .insert(trades)
        .values({ ...terms, createdAt: context.clock.getNow() })
        .returning(),
    );
    await announceTrade(context, trade, userId);
    return getTrade(context, viewer, trade.id);
  });
}

/** The recipient accepts or declines, and the sender cancels. Repeating a request changes nothing. */
export function closeTrade(
  context: Context,
  viewer: Member,
  tradeId: string,
  status: Exclude<TradeStatus, "pending">,
): Promise<Trade> {
  return runWithClubLock(context, viewer.clubId, async (context) => {
    const trade = await getTrade(context, viewer, tradeId);
    const isRecipientAction = status !== "cancelled";
    if (trade.isIncoming !== isRecipientAction) {
      const role = isRecipientAction ? "recipient" : "sender";
      throw createForbiddenError(`Only the ${role} can set trade ${tradeId} to ${status}`);
    }
    if (trade.status === status) {
      return trade;
    }
    if (trade.status !== "pending") {
      throw new ApiError(409, "trade_closed", `Trade ${tradeId} is already ${trade.status}`);
    }
    const row = getOnlyRow(
      await context.database
        .update(trades)
        .set({ status })
        .where(eq(trades.id, tradeId))
        .returning(),
    );
    if (status === "accepted") {
      await swapCards(context, row);
    }
    await announceTrade(context, row, viewer.userId);
    return getTrade(context, viewer, tradeId);
  });
}

/** For a member who leaves the club or is removed from it. The caller holds the club lock. */
export async function cancelMemberTrades(
  context: Context,
  clubId: string,
  userId: string,
): Promise<void> {
  const cancelledTrades = await context.database
    .update(trades)
    .set({ status: "cancelled" })
    .where(
      and(
        eq(trades.clubId, clubId),
        eq(trades.status, "pending"),
        or(eq(trades.fromId, userId), eq(trades.toId, userId)),
      ),
    )
    .returning();
  for (const trade of cancelledTrades) {
    await announceTrade(context, trade, userId);
  }
}
