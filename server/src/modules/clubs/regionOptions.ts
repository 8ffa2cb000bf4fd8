import { z } from "zod";
import type { Language } from "../../i18n/languages.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { CURRENCIES } from "./rules.ts";

export const regionOptionsSchema = z
  .object({
    timeZones: z.array(z.object({ name: z.string(), utcOffset: z.string() })),
    currencies: z.array(z.object({ code: z.string(), name: z.string() })),
  })
  .meta({ id: "RegionOptions" });

const TIME_ZONES = Intl.supportedValuesOf("timeZone");
const OFFSET_LENGTH = "+00:00".length;

/** The server lists these, because Hermes has neither `supportedValuesOf` nor `DisplayNames`. */
export function listRegionOptions(
  now: Date,
  language: Language,
): z.infer<typeof regionOptionsSchema> {
  const currencyNames = new Intl.DisplayNames(language, { type: "currency" });
  return {
    timeZones: TIME_ZONES.map((name) => ({
      name,
      utcOffset: formatClubTime(now, name).slice(-OFFSET_LENGTH),
    })),
    currencies: CURRENCIES.map((code) => ({ code, name: currencyNames.of(code) ?? code })),
  };
}
