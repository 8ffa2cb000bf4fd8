import { addMinutes } from "date-fns";
import { and, eq, isNotNull, isNull, lte, or, sql } from "drizzle-orm";
import type { Coordinates, HourlyForecast, WeatherProvider } from "../../adapters/types.ts";
import { runInTransaction, type Context } from "../../context.ts";
import { clubs } from "../clubs/tables.ts";
import { weatherForecasts, weatherLocations } from "./tables.ts";

const PROVIDER_TIMEOUT_MS = 3000;
const REFRESH_INTERVAL_MINUTES = 60;
const RETRY_INTERVAL_MINUTES = 5;
const MAX_LOCATIONS_PER_RUN = 50;

function listDueLocations(context: Context): Promise<Coordinates[]> {
  const { latitude, longitude, refreshAt } = weatherLocations;
  return context.database
    .selectDistinct({
      latitude: sql<number>`${clubs.latitude}`,
      longitude: sql<number>`${clubs.longitude}`,
    })
    .from(clubs)
    .leftJoin(weatherLocations, and(eq(latitude, clubs.latitude), eq(longitude, clubs.longitude)))
    .where(
      and(
        isNull(clubs.archivedAt),
        isNotNull(clubs.latitude),
        isNotNull(clubs.longitude),
        or(isNull(refreshAt), lte(refreshAt, context.clock.getNow())),
      ),
    )
    .limit(MAX_LOCATIONS_PER_RUN);
}

/** Returns no forecasts after a failure or a timeout, also if the provider ignores the signal. */
async function fetchForecasts(
  context: Context,
  provider: WeatherProvider,
  location: Coordinates,
): Promise<HourlyForecast[]> {
  const signal = AbortSignal.timeout(PROVIDER_TIMEOUT_MS);
  try {
    return await new Promise((resolve, reject) => {
      signal.addEventListener("abort", () => reject(signal.reason));
      provider.getHourlyForecasts(location, signal).then(resolve, reject);
    });
  } catch (error) {
    context.logger.warn({ err: error }, "Weather request failed");
    return [];
  }
}

function replaceForecasts(
  context: Context,
  location: Coordinates,
  forecasts: HourlyForecast[],
): Promise<void> {
  const interval = forecasts.length > 0 ? REFRESH_INTERVAL_MINUTES : RETRY_INTERVAL_MINUTES;
  const refreshAt = addMinutes(context.clock.getNow(), interval);
  return runInTransaction(context, async ({ database }) => {
    await database
      .insert(weatherLocations)
      .values({ ...location, refreshAt })
      .onConflictDoUpdate({
        target: [weatherLocations.latitude, weatherLocations.longitude],
        set: { refreshAt },
      });
    await database
      .delete(weatherForecasts)
      .where(
        and(
          eq(weatherForecasts.latitude, location.latitude),
          eq(weatherForecasts.longitude, location.longitude),
        ),
      );
    if (forecasts.length > 0) {
      await database
        .insert(weatherForecasts)
        .values(forecasts.map((forecast) => ({ ...forecast, ...location })))
        .onConflictDoNothing();
    }
  });
}

/** Requests read only the stored forecasts, so the provider cannot delay them. */
export async function refreshWeatherForecasts(context: Context): Promise<void> {
  const provider = context.weatherProvider;
  if (!provider) {
    return;
  }
  const locations = await listDueLocations(context);
  const responses = await Promise.all(
    locations.map(async (location) => ({
      location,
      forecasts: await fetchForecasts(context, provider, location),
    })),
  );
  for (const { location, forecasts } of responses) {
    await replaceForecasts(context, location, forecasts);
  }
}
