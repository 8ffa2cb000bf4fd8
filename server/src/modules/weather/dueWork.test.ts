import { randomInt } from "node:crypto";
import { addHours } from "date-fns";
import { eq } from "drizzle-orm";
import { expect, it, vi } from "vitest";
import { createClub, createGame } from "../../../test/factories.ts";
import { getGameDetail } from "../../../test/gameFactories.ts";
import { clock, context, START_TIME } from "../../../test/testServer.ts";
import { clubs } from "../clubs/tables.ts";
import { refreshWeatherForecasts } from "./dueWork.ts";

/** Each club gets its own coordinates, because clubs at one location share forecasts. */
async function createGameWithForecast() {
  const setup = await createClub();
  await context.database
    .update(clubs)
    .set({ latitude: randomInt(1e9) / 1e8, longitude: 34.78 })
    .where(eq(clubs.id, setup.club.id));
  const game = await createGame(setup, { localStartsAt: "2027-01-12T19:30" });
  await refreshWeatherForecasts(context);
  return { getWeather: async () => (await getGameDetail(setup.manager, game)).weather };
}

function refreshWith(getHourlyForecasts) {
  return refreshWeatherForecasts({ ...context, weatherProvider: { getHourlyForecasts } });
}

it("shows the forecast of the hour in which the game starts", async () => {
  const { getWeather } = await createGameWithForecast();

  expect(await getWeather()).toMatchObject({ condition: "clear", temperatureCelsius: 21 });
});

it("shows no forecast for a club without coordinates", async () => {
  const setup = await createClub();
  const game = await createGame(setup);

  await refreshWeatherForecasts(context);

  expect((await getGameDetail(setup.manager, game)).weather).toBeNull();
});

it("does not ask the provider again within an hour", async () => {
  await createGameWithForecast();
  const getHourlyForecasts = vi.fn();

  await refreshWith(getHourlyForecasts);

  expect(getHourlyForecasts).not.toHaveBeenCalled();
});

it.each([
  ["fails", () => Promise.reject(new Error("Provider responded with 503"))],
  ["never responds", () => new Promise(() => {})],
])("hides the forecast when the provider %s", async (_, getHourlyForecasts) => {
  const { getWeather } = await createGameWithForecast();
  clock.setNow(addHours(START_TIME, 1));

  await refreshWith(getHourlyForecasts);

  expect(await getWeather()).toBeNull();
});
