import { getTableColumns, sql, and, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { playerColumns, toPlayer, type PlayerRow } from "../accounts/players.ts";
import { users } from "../accounts/tables.ts";
import { playerRatings } from "../ratings/tables.ts";
import { toFormEntry } from "../statistics/standings.ts";
import type { Card } from "./schemas.ts";
import { cards, RARITIES, type CardRow } from "./tables.ts";

/** 1 for common to 3 for epic. */
export const rarityRank = sql<number>`array_position(${sql.param(RARITIES)}::text[], ${cards.rarity})`;

export const isSubject = eq(users.id, cards.subjectUserId);
export const isSubjectRating = and(
  eq(playerRatings.clubId, cards.clubId),
  eq(playerRatings.userId, cards.subjectUserId),
);

/** Selects a `CardViewRow` in a query that joins on `isSubject` and `isSubjectRating`. */
export const cardViewColumns = {
  ...getTableColumns(cards),
  rarityRank,
  subject: playerColumns,
  statistics: {
    rating: playerRatings.rating,
    winCount: playerRatings.winCount,
    lossCount: playerRatings.lossCount,
    form: playerRatings.form,
  },
};

type Statistics = Pick<Card, "rating" | "winCount" | "lossCount"> & { form: boolean[] };
type CardViewRow = CardRow & { subject: PlayerRow; statistics: Statistics | null };

const UNRATED_STATISTICS: Statistics = { rating: null, winCount: 0, lossCount: 0, form: [] };

export function toCard(context: Context, viewer: Member, row: CardViewRow): Card {
  const statistics = row.statistics ?? UNRATED_STATISTICS;
  return {
    id: row.id,
    ownerId: row.ownerId,
    rarity: row.rarity,
    issuedMonth: row.issuedMonth,
    subject: toPlayer(context, viewer, row.subject),
    ...statistics,
    form: statistics.form.map(toFormEntry),
  };
}

const selectCardsByIds = definePreparedQuery((database) =>
  database
    .select(cardViewColumns)
    .from(cards)
    .innerJoin(users, isSubject)
    .leftJoin(playerRatings, isSubjectRating)
    .where(sql`${cards.id} = any(${sql.placeholder("cardIds")})`)
    .orderBy(rarityRank, cards.id)
    .prepare("select_cards_by_ids"),
);

/** The rarest card is last. */
export async function listCardsByIds(
  context: Context,
  viewer: Member,
  cardIds: string[],
): Promise<Card[]> {
  const rows = await selectCardsByIds(context.database).execute({ cardIds });
  return rows.map((row) => toCard(context, viewer, row));
}
