import { and, eq, ne, notInArray, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { formatGameTime } from "../../i18n/translate.ts";
import { groupByKey } from "../../lib/collections.ts";
import { publishEvent } from "../../realtime/events.ts";
import { clubs } from "../clubs/tables.ts";
import { games } from "../games/tables.ts";
import { listActiveMemberIds } from "../members/queries.ts";
import { getClubMonth } from "../monthly-work/months.ts";
import { sendNotifications } from "../notifications/send.ts";
import { results } from "../results/tables.ts";
import { addCoins } from "./coins.ts";
import { settleStakes, type Settlement } from "./rules.ts";
import { predictions, type PredictionRow, type RefundReason } from "./tables.ts";

// The caller of each function here holds the club lock.

type Change = { entry: PredictionRow; settlement: Settlement };
type SettledGame = { gameId: string; clubId: string; timeZone: string; startsAt: Date };

export async function publishPredictionUpdate(
  context: Context,
  clubId: string,
  gameId: string | null,
): Promise<void> {
  await publishEvent(context, { clubId }, { type: "prediction.updated", clubId, gameId });
}

function listPredictions(context: Context, ...conditions: SQL[]): Promise<PredictionRow[]> {
  return context.database
    .select()
    .from(predictions)
    .where(and(...conditions))
    .orderBy(predictions.createdAt, predictions.id);
}

async function getSettledGame(context: Context, gameId: string): Promise<SettledGame> {
  return getOnlyRow(
    await context.database
      .select({
        gameId: games.id,
        clubId: clubs.id,
        timeZone: clubs.timeZone,
        startsAt: games.startsAt,
      })
      .from(games)
      .innerJoin(clubs, eq(clubs.id, games.clubId))
      .where(eq(games.id, gameId)),
  );
}

async function notifyPredictor(
  context: Context,
  game: SettledGame,
  { entry, settlement }: Change,
): Promise<void> {
  const { status, payout, refundReason } = settlement;
  if (refundReason === "left_club") {
    return;
  }
  await sendNotifications(context, {
    kind: "prediction",
    clubId: game.clubId,
    userIds: [entry.userId],
    link: `/${game.clubId}/predictions`,
    getText(t, language) {
      const time = formatGameTime(game.startsAt, game.timeZone, language);
      if (refundReason) {
        return {
          title: t("predictions.refundedTitle", { coins: payout }),
          body: t(`predictions.refundedBody.${refundReason}`, { time }),
        };
      }
      const title =
        status === "won"
          ? t("predictions.wonTitle", { coins: payout })
          : t("predictions.lostTitle", { coins: entry.stake });
      const bodyKey = entry.status === "open" ? "settledBody" : "correctedBody";
      return { title, body: t(`predictions.${bodyKey}`, { time }) };
    },
  });
}

/** Credits only the difference from each earlier payout, so applying a change twice does nothing. */
async function applyChanges(context: Context, gameId: string, allChanges: Change[]): Promise<void> {
  const changes = allChanges.filter(
    ({ entry, settlement }) =>
      entry.status !== settlement.status ||
      entry.payout !== settlement.payout ||
      entry.refundReason !== settlement.refundReason,
  );
  if (changes.length === 0) {
    return;
  }
  const game = await getSettledGame(context, gameId);
  await addCoins(
    context,
    { clubId: game.clubId, month: getClubMonth(context.clock.getNow(), game.timeZone) },
    changes.map(({ entry, settlement }) => ({
      userId: entry.userId,
      amount: settlement.payout - (entry.payout ?? 0),
    })),
  );
  const memberIds = new Set(await listActiveMemberIds(context, game.clubId));
  for (const change of changes) {
    const { entry, settlement } = change;
    await context.database.update(predictions).set(settlement).where(eq(predictions.id, entry.id));
    if (memberIds.has(entry.userId)) {
      await notifyPredictor(context, game, change);
    }
  }
  await publishPredictionUpdate(context, game.clubId, gameId);
}

async function refundPredictions(
  context: Context,
  refundReason: RefundReason,
  ...conditions: SQL[]
): Promise<void> {
  const rows = await listPredictions(context, ...conditions);
  for (const [gameId, entries] of groupByKey(rows, (row) => row.gameId)) {
    const changes = entries.map((entry): Change => ({
      entry,
      settlement: { status: "refunded", payout: entry.stake, refundReason },
    }));
    await applyChanges(context, gameId, changes);
  }
}

const isOpen = eq(predictions.status, "open");

/** Brings the game's predictions in line with its stored result, or with the absence of one. */
export async function settlePredictions(context: Context, gameId: string): Promise<void> {
  const isOnGame = eq(predictions.gameId, gameId);
  const [result] = await context.database.select().from(results).where(eq(results.gameId, gameId));
  if (!result) {
    const isSettled = notInArray(predictions.status, ["open", "refunded"]);
    await refundPredictions(context, "result_voided", isOnGame, isSettled);
    return;
  }
  const entries = await listPredictions(context, isOnGame, ne(predictions.status, "refunded"));
  const { winnerSide, outcome } = result;
  const changes = settleStakes(entries, { winnerSide, isWalkover: outcome === "walkover" });
  await applyChanges(context, gameId, changes);
}

/** By default for a game that is cancelled, moved, about to be deleted, or has lost a player. */
export function refundGamePredictions(
  context: Context,
  gameId: string,
  refundReason: RefundReason = "game_changed",
): Promise<void> {
  return refundPredictions(context, refundReason, isOpen, eq(predictions.gameId, gameId));
}

/** For a predictor who enters the game's lineup. */
export function refundUserPrediction(
  context: Context,
  gameId: string,
  userId: string,
): Promise<void> {
  const conditions = [isOpen, eq(predictions.gameId, gameId), eq(predictions.userId, userId)];
  return refundPredictions(context, "joined_lineup", ...conditions);
}

/** For a member who leaves the club or is removed from it. */
export function refundMemberPredictions(
  context: Context,
  clubId: string,
  userId: string,
): Promise<void> {
  const conditions = [isOpen, eq(predictions.clubId, clubId), eq(predictions.userId, userId)];
  return refundPredictions(context, "left_club", ...conditions);
}
