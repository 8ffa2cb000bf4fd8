import { addDays, subMinutes } from "date-fns";
import { eq } from "drizzle-orm";
import { expect, it } from "vitest";
import { createGame, listNotifications } from "../../../test/factories.ts";
import {
  createPredictableGame,
  finishGame,
  getCoins,
  NEXT_MONTH_START,
  placePrediction,
} from "../../../test/predictionFactories.ts";
import { clock, context } from "../../../test/testServer.ts";
import { runDueWork } from "../../jobs/worker.ts";
import { awards } from "../awards/tables.ts";
import { cards } from "../cards/tables.ts";

const NOTHING_ISSUED = { cardCount: 0, awardCount: 0, loserCoins: 50, notificationCount: 0 };
const ISSUED_ONCE = { cardCount: 18, awardCount: 3, loserCoins: 100, notificationCount: 2 };

/** Six members. In January one predictor loses 950 coins to another. */
async function createPlayedMonth() {
  const setup = await createPredictableGame();
  const [winner, loser] = setup.predictors;
  const { lineup } = setup;
  const secondGame = await createGame(setup, { lineup, localStartsAt: "2027-01-13T19:00" });
  const games = [setup.game, secondGame];
  for (const game of games) {
    await placePrediction(winner, game, "A", 10);
    await placePrediction(loser, game, "B", 475);
  }
  for (const game of games) {
    await finishGame(setup, game);
  }
  return { ...setup, winner, loser };
}

async function getIssuedTotals({ club, winner, loser }) {
  const packNotifications = await listNotifications(winner, "card");
  const awardNotifications = await listNotifications(winner, "award");
  return {
    cardCount: await context.database.$count(cards, eq(cards.clubId, club.id)),
    awardCount: await context.database.$count(awards, eq(awards.clubId, club.id)),
    loserCoins: await getCoins(loser, club),
    notificationCount: packNotifications.length + awardNotifications.length,
  };
}

it("issues nothing before midnight in the club's time zone", async () => {
  const setup = await createPlayedMonth();
  clock.setNow(subMinutes(NEXT_MONTH_START, 1));

  await runDueWork(context);

  expect(await getIssuedTotals(setup)).toEqual(NOTHING_ISSUED);
});

it("issues everything once when it runs twice on the 1st", async () => {
  const setup = await createPlayedMonth();
  clock.setNow(NEXT_MONTH_START);

  await runDueWork(context);
  await runDueWork(context);

  expect(await getIssuedTotals(setup)).toEqual(ISSUED_ONCE);
});

it("issues everything once when two processes run it together", async () => {
  const setup = await createPlayedMonth();
  clock.setNow(NEXT_MONTH_START);

  await Promise.all([runDueWork(context), runDueWork(context)]);

  expect(await getIssuedTotals(setup)).toEqual(ISSUED_ONCE);
});

it("issues everything once when it runs three days late", async () => {
  const setup = await createPlayedMonth();
  clock.setNow(addDays(NEXT_MONTH_START, 3));

  await runDueWork(context);

  expect(await getIssuedTotals(setup)).toEqual(ISSUED_ONCE);
});

it("issues a pack for each missed month", async () => {
  const setup = await createPlayedMonth();
  clock.setNow(new Date("2027-03-05T08:00:00Z"));

  await runDueWork(context);

  expect(await context.database.$count(cards, eq(cards.ownerId, setup.winner.id))).toBe(6);
});
