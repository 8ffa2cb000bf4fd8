import { cityMapping } from "city-timezones";
import { normalizeSearchText } from "../../lib/typedText.ts";
import { parseCoordinates } from "./coordinates.ts";
import type { ClubLocation } from "./schemas.ts";

const MAX_RESULT_COUNT = 8;

function splitIntoWords(text: string): string[] {
  return normalizeSearchText(text).match(/[\p{L}\d]+/gu) ?? [];
}

const citiesByPopulation = cityMapping
  .toSorted((first, second) => second.pop - first.pop)
  .map(({ city, province, country, lat, lng }) => {
    const name = [...new Set([city, province, country])].filter(Boolean).join(", ");
    return {
      location: { name, latitude: lat, longitude: lng },
      cityWords: splitIntoWords(city),
      words: splitIntoWords(name),
    };
  });

function hasPrefix(words: string[], prefix: string): boolean {
  return words.some((word) => word.startsWith(prefix));
}

/** `search` is the start of a city's name, optionally with its country, or a maps link. */
export function searchLocations(search: string): ClubLocation[] {
  const coordinates = parseCoordinates(search);
  if (coordinates) {
    return [{ name: null, ...coordinates }];
  }
  const prefixes = splitIntoWords(search);
  return citiesByPopulation
    .filter(({ cityWords }) => prefixes.some((prefix) => hasPrefix(cityWords, prefix)))
    .filter(({ words }) => prefixes.every((prefix) => hasPrefix(words, prefix)))
    .slice(0, MAX_RESULT_COUNT)
    .map(({ location }) => location);
}
