import { z } from "zod";
import { WEATHER_CONDITIONS } from "../../adapters/types.ts";

export const weatherSchema = z
  .object({
    condition: z.enum(WEATHER_CONDITIONS),
    temperatureCelsius: z.number(),
    rainProbabilityPercent: z.number(),
    windSpeedKph: z.number(),
  })
  .meta({ id: "Weather" });

export type Weather = z.infer<typeof weatherSchema>;
