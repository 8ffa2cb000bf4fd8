import { desc, eq, not, notInArray, or } from "drizzle-orm";
import type { Context } from "../../src/context.ts";
import { getCollection } from "../../src/modules/cards/collections.ts";
import { issueMonthlyCards } from "../../src/modules/cards/dueWork.ts";
import { cards, type Rarity } from "../../src/modules/cards/tables.ts";
import { closeTrade, offerTrade } from "../../src/modules/cards/trades.ts";
import { getClubMonth } from "../../src/modules/monthly-work/months.ts";
import {
  createContextAt,
  DEMO_TIME_ZONE,
  getItemAt,
  getLocalTime,
  type DemoClub,
  type DemoMember,
} from "./demoClub.ts";

const TEST_LOGIN_RARITIES: Rarity[] = ["epic", "rare", "common", "rare", "epic"];

/** A random draw rarely holds an epic card, and the test logins should show every rarity. */
async function assignRarities(context: Context, member: DemoMember): Promise<void> {
  const ownedCards = await context.database
    .select({ id: cards.id })
    .from(cards)
    .where(eq(cards.ownerId, member.userId))
    .orderBy(desc(cards.issuedMonth));
  for (const [index, rarity] of TEST_LOGIN_RARITIES.entries()) {
    const { id } = getItemAt(ownedCards, index);
    await context.database.update(cards).set({ rarity }).where(eq(cards.id, id));
  }
}

async function getCardId(context: Context, owner: DemoMember, index: number): Promise<string> {
  const { items } = await getCollection(context, owner, owner.userId, {});
  return getItemAt(items, index).id;
}

async function offerCard(
  context: Context,
  sender: DemoMember,
  recipient: DemoMember,
  cardIndex: number,
): Promise<string> {
  const trade = await offerTrade(context, sender, {
    toId: recipient.userId,
    offeredCardIds: [await getCardId(context, sender, cardIndex)],
    requestedCardIds: [await getCardId(context, recipient, cardIndex)],
  });
  return trade.id;
}

/** Every pack is open, except the current month's pack of the two test logins. */
export async function seedCards(context: Context, demo: DemoClub): Promise<void> {
  const testLogins = [demo.manager, demo.player];
  await issueMonthlyCards(context);
  const isLatestPack = eq(cards.issuedMonth, getClubMonth(context.clock.getNow(), DEMO_TIME_ZONE));
  const testLoginIds = testLogins.map(({ userId }) => userId);
  await context.database
    .update(cards)
    .set({ isRevealed: true })
    .where(or(not(isLatestPack), notInArray(cards.ownerId, testLoginIds)));
  const pastContext = createContextAt(context, getLocalTime(context, -1, "12:30"));
  for (const [index, member] of testLogins.entries()) {
    await assignRarities(context, member);
    const pastTradeId = await offerCard(pastContext, getItemAt(demo.members, 2 + index), member, 5);
    await closeTrade(pastContext, member, pastTradeId, "accepted");
    await offerCard(pastContext, member, getItemAt(demo.members, 4 + index), 3);
    await offerCard(context, getItemAt(demo.members, 6 + index), member, 1);
  }
}
