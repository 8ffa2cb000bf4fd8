import { and, desc, eq, getTableColumns, or, sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { definePreparedQuery, getOnlyRow } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { createNotFoundError } from "../../http/errors.ts";
import { createPage, MAX_UUID, PAGE_SIZE, parseCursor, type Page } from "../../http/pagination.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { playerColumns, toPlayer, type PlayerRow } from "../accounts/players.ts";
import { users } from "../accounts/tables.ts";
import { listTradeActions } from "./rules.ts";
import type { Card, Trade } from "./schemas.ts";
import { trades, type TradeRow } from "./tables.ts";
import { listCardsByIds } from "./views.ts";

type TradeViewRow = TradeRow & { partner: PlayerRow };

const tradeCursorSchema = z.tuple([z.boolean(), z.iso.datetime(), z.guid()]);
const FIRST_PAGE_CURSOR = [true, "infinity", MAX_UUID];

const viewerId = sql.placeholder("viewerId");
const isPending = sql`(${trades.status} = 'pending')`;
const isPartner = sql`${users.id} =
  case when ${trades.fromId} = ${viewerId} then ${trades.toId} else ${trades.fromId} end`;
const isViewerTrade = and(
  eq(trades.clubId, sql.placeholder("clubId")),
  or(eq(trades.fromId, viewerId), eq(trades.toId, viewerId)),
);
const tradeViewColumns = { ...getTableColumns(trades), partner: playerColumns };

const selectTrade = definePreparedQuery((database) =>
  database
    .select(tradeViewColumns)
    .from(trades)
    .innerJoin(users, isPartner)
    .where(and(isViewerTrade, eq(trades.id, sql.placeholder("tradeId"))))
    .prepare("select_trade"),
);

const selectTradePage = definePreparedQuery((database) =>
  database
    .select(tradeViewColumns)
    .from(trades)
    .innerJoin(users, isPartner)
    .where(
      and(
        isViewerTrade,
        sql`(${isPending}, ${trades.createdAt}, ${trades.id}) < (${sql.placeholder("wasPending")},
          ${sql.placeholder("beforeTime")}, ${sql.placeholder("beforeId")})`,
      ),
    )
    .orderBy(desc(isPending), desc(trades.createdAt), desc(trades.id))
    .limit(PAGE_SIZE + 1)
    .prepare("select_trade_page"),
);

function toTrade(context: Context, viewer: Member, row: TradeViewRow, cards: Card[]): Trade {
  const offeredCards = cards.filter(({ id }) => row.offeredCardIds.includes(id));
  const requestedCards = cards.filter(({ id }) => row.requestedCardIds.includes(id));
  const movedCards = [
    ...offeredCards.filter(({ ownerId }) => ownerId !== row.fromId),
    ...requestedCards.filter(({ ownerId }) => ownerId !== row.toId),
  ];
  return {
    id: row.id,
    status: row.status,
    isIncoming: row.toId === viewer.userId,
    partner: toPlayer(context, viewer, row.partner),
    offeredCards,
    requestedCards,
    movedCardIds: row.status === "pending" ? movedCards.map(({ id }) => id) : [],
    createdAt: formatClubTime(row.createdAt, viewer.timeZone),
    allowedActions: listTradeActions(row, viewer.userId, movedCards.length > 0),
  };
}

function listTradedCards(context: Context, viewer: Member, rows: TradeRow[]): Promise<Card[]> {
  const cardIds = rows.flatMap((row) => [...row.offeredCardIds, ...row.requestedCardIds]);
  return listCardsByIds(context, viewer, cardIds);
}

/** A trade exists only for its two members. */
export async function getTrade(context: Context, viewer: Member, tradeId: string): Promise<Trade> {
  const rows = await selectTrade(context.database).execute({
    tradeId,
    clubId: viewer.clubId,
    viewerId: viewer.userId,
  });
  if (rows.length === 0) {
    throw createNotFoundError("Trade", tradeId);
  }
  return toTrade(context, viewer, getOnlyRow(rows), await listTradedCards(context, viewer, rows));
}

/** Pending trades come first, then the others; both newest first. */
export async function listTrades(
  context: Context,
  viewer: Member,
  cursor: string | undefined,
): Promise<Page<Trade>> {
  const [wasPending, beforeTime, beforeId] =
    parseCursor(tradeCursorSchema, cursor) ?? FIRST_PAGE_CURSOR;
  const rows = await selectTradePage(context.database).execute({
    clubId: viewer.clubId,
    viewerId: viewer.userId,
    wasPending,
    beforeTime,
    beforeId,
  });
  const cards = await listTradedCards(context, viewer, rows);
  return createPage(rows, {
    toItem: (row) => toTrade(context, viewer, row, cards),
    getCursor: (row) => [row.status === "pending", row.createdAt, row.id],
  });
}
