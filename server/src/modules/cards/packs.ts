import { and, eq, min } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { splitIntoChunks } from "../../lib/collections.ts";
import { publishEvent } from "../../realtime/events.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { listActiveMemberIds } from "../members/queries.ts";
import { formatMonthName } from "../monthly-work/months.ts";
import type { ClubMonth } from "../monthly-work/service.ts";
import { sendNotifications } from "../notifications/send.ts";
import { drawPack } from "./rules.ts";
import type { Pack } from "./schemas.ts";
import { cards } from "./tables.ts";
import { listCardsByIds } from "./views.ts";

/** Keeps an insert under PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

/** The caller holds the club lock. */
export async function issuePacks(
  context: Context,
  { clubId, month }: ClubMonth,
  getRandom = Math.random,
): Promise<void> {
  const memberIds = await listActiveMemberIds(context, clubId);
  const newCards = memberIds.flatMap((ownerId) =>
    drawPack(memberIds, getRandom).map((card) => ({
      ...card,
      clubId,
      ownerId,
      issuedMonth: month,
    })),
  );
  for (const batch of splitIntoChunks(newCards, INSERT_BATCH_SIZE)) {
    await context.database.insert(cards).values(batch);
  }
  await sendNotifications(context, {
    kind: "card",
    clubId,
    userIds: memberIds,
    link: `/${clubId}/cards`,
    getText: (t, language) => ({
      title: t("cards.packTitle"),
      body: t("cards.packBody", { month: formatMonthName(month, language) }),
    }),
  });
  await publishEvent(context, { clubId }, { type: "card.updated", clubId });
}

/** Reveals the cards of the viewer's oldest unopened pack. */
export function openPack(context: Context, viewer: Member): Promise<Pack> {
  const { clubId, userId } = viewer;
  const isUnrevealed = and(
    eq(cards.ownerId, userId),
    eq(cards.clubId, clubId),
    eq(cards.isRevealed, false),
  );
  return runWithClubLock(context, clubId, async (context) => {
    const { month } = getOnlyRow(
      await context.database
        .select({ month: min(cards.issuedMonth) })
        .from(cards)
        .where(isUnrevealed),
    );
    if (!month) {
      throw new ApiError(409, "no_unopened_pack", `User ${userId} has no unopened pack`);
    }
    const revealedCards = await context.database
      .update(cards)
      .set({ isRevealed: true })
      .where(and(isUnrevealed, eq(cards.issuedMonth, month)))
      .returning({ id: cards.id });
    await publishEvent(context, { clubId, userIds: [userId] }, { type: "card.updated", clubId });
    const cardIds = revealedCards.map(({ id }) => id);
    return { cards: await listCardsByIds(context, viewer, cardIds) };
  });
}
