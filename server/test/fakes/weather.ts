import { addHours, startOfHour } from "date-fns";
import type { Clock, HourlyForecast, WeatherProvider } from "../../src/adapters/types.ts";

const FORECAST_HOUR_COUNT = 10 * 24;
const CONDITION_CYCLE = ["partly_cloudy", "clear", "clear", "cloudy", "rain"] as const;

function createForecast(startsAt: Date): HourlyForecast {
  const condition = CONDITION_CYCLE[startsAt.getUTCDate() % CONDITION_CYCLE.length] ?? "clear";
  return {
    startsAt,
    condition,
    temperatureCelsius: 24 - Math.abs(startsAt.getUTCHours() - 14),
    rainProbabilityPercent: condition === "rain" ? 70 : 10,
    windSpeedKph: 12,
  };
}

export function createFakeWeatherProvider(clock: Clock): WeatherProvider {
  return {
    getHourlyForecasts: async () =>
      Array.from({ length: FORECAST_HOUR_COUNT }, (_, hourIndex) =>
        createForecast(addHours(startOfHour(clock.getNow()), hourIndex)),
      ),
  };
}
