import { doublePrecision, pgTable, primaryKey, real, text } from "drizzle-orm/pg-core";
import { WEATHER_CONDITIONS } from "../../adapters/types.ts";
import { timestampColumn } from "../../db/columns.ts";

/** Keyed by coordinates, so a club that moves never shows the forecast of its old location. */
export const weatherForecasts = pgTable(
  "weather_forecasts",
  {
    latitude: doublePrecision().notNull(),
    longitude: doublePrecision().notNull(),
    startsAt: timestampColumn().notNull(),
    condition: text({ enum: WEATHER_CONDITIONS }).notNull(),
    temperatureCelsius: real().notNull(),
    rainProbabilityPercent: real().notNull(),
    windSpeedKph: real().notNull(),
  },
  (table) => [primaryKey({ columns: [table.latitude, table.longitude, table.startsAt] })],
);

export const weatherLocations = pgTable(
  "weather_locations",
  {
    latitude: doublePrecision().notNull(),
    longitude: doublePrecision().notNull(),
    refreshAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.latitude, table.longitude] })],
);
