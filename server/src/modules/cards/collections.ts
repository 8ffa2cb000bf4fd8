import { and, desc, eq, sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { createNotFoundError } from "../../http/errors.ts";
import { createPage, MAX_UUID, PAGE_SIZE, parseCursor } from "../../http/pagination.ts";
import { playerColumns, toPlayer } from "../accounts/players.ts";
import { users } from "../accounts/tables.ts";
import { memberships } from "../members/tables.ts";
import { getClubMonth, monthSchema, shiftMonth } from "../monthly-work/months.ts";
import { playerRatings } from "../ratings/tables.ts";
import { MAX_CARDS_PER_TRADE_SIDE, RARITY_PERCENTS } from "./rules.ts";
import type { Collection, CollectionQuery } from "./schemas.ts";
import { cards, RARITIES, type Rarity } from "./tables.ts";
import { cardViewColumns, isSubject, isSubjectRating, rarityRank, toCard } from "./views.ts";

const cardCursorSchema = z.tuple([z.int32(), monthSchema, z.guid()]);
const FIRST_PAGE_CURSOR = [RARITIES.length + 1, "", MAX_UUID];

const clubId = sql.placeholder("clubId");
const ownerId = sql.placeholder("ownerId");

const selectOwner = definePreparedQuery((database) =>
  database
    .select({
      ...playerColumns,
      isActive: sql<boolean>`${memberships.status} = 'active'`,
      cardCounts: sql<Partial<Record<Rarity, number>>>`(
        select coalesce(json_object_agg(rarity, card_count), '{}') from (
          select rarity, count(*) as card_count from cards
          where owner_id = ${ownerId} and club_id = ${clubId} and is_revealed
          group by rarity) as counts)`,
      unopenedPackCount: sql<number>`(
        select count(distinct issued_month)::int from cards
        where owner_id = ${ownerId} and club_id = ${clubId} and not is_revealed)`,
      pendingTradeCount: sql<number>`(
        select count(*)::int from trades
        where (from_id = ${ownerId} or to_id = ${ownerId}) and club_id = ${clubId}
          and status = 'pending')`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.clubId, clubId),
        eq(memberships.userId, ownerId),
        sql`${memberships.status} in ('active', 'removed')`,
      ),
    )
    .prepare("select_collection_owner"),
);

const selectCardPage = definePreparedQuery((database) =>
  database
    .select(cardViewColumns)
    .from(cards)
    .innerJoin(users, isSubject)
    .leftJoin(playerRatings, isSubjectRating)
    .where(
      and(
        eq(cards.ownerId, ownerId),
        eq(cards.clubId, clubId),
        eq(cards.isRevealed, true),
        sql`(${cards.rarity} <> ${sql.placeholder("rarity")}) is not true`,
        sql`(${rarityRank}, ${cards.issuedMonth}, ${cards.id}) < (${sql.placeholder("beforeRank")},
          ${sql.placeholder("beforeMonth")}, ${sql.placeholder("beforeId")})`,
      ),
    )
    .orderBy(desc(rarityRank), desc(cards.issuedMonth), desc(cards.id))
    .limit(PAGE_SIZE + 1)
    .prepare("select_card_page"),
);

/** The rarest cards come first, and the newest among those. */
export async function getCollection(
  context: Context,
  viewer: Member,
  ownerId: string,
  query: CollectionQuery,
): Promise<Collection> {
  const [beforeRank, beforeMonth, beforeId] =
    parseCursor(cardCursorSchema, query.cursor) ?? FIRST_PAGE_CURSOR;
  const { clubId } = viewer;
  const [owner] = await selectOwner(context.database).execute({ clubId, ownerId });
  if (!owner) {
    throw createNotFoundError("Member", ownerId);
  }
  const rows = await selectCardPage(context.database).execute({
    clubId,
    ownerId,
    rarity: query.rarity ?? null,
    beforeRank,
    beforeMonth,
    beforeId,
  });
  const { common = 0, rare = 0, epic = 0 } = owner.cardCounts;
  const isOwn = ownerId === viewer.userId;
  return {
    ...createPage(rows, {
      toItem: (row) => toCard(context, viewer, row),
      getCursor: (row) => [row.rarityRank, row.issuedMonth, row.id],
    }),
    owner: toPlayer(context, viewer, owner),
    canOfferTrade: owner.isActive && !isOwn,
    cardCount: common + rare + epic,
    cardCountByRarity: { common, rare, epic },
    unopenedPackCount: isOwn ? owner.unopenedPackCount : 0,
    pendingTradeCount: isOwn ? owner.pendingTradeCount : 0,
    nextPackDate: `${shiftMonth(getClubMonth(context.clock.getNow(), viewer.timeZone), 1)}-01`,
    percentByRarity: RARITY_PERCENTS,
    maxCardsPerTradeSide: MAX_CARDS_PER_TRADE_SIDE,
  };
}
