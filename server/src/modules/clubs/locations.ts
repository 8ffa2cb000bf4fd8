import { parseCoordinates } from "./coordinates.ts";
import type { ClubLocation } from "./schemas.ts";

export function searchLocations(search: string): ClubLocation[] {
  const coordinates = parseCoordinates(search);
  return coordinates ? [{ name: null, ...coordinates }] : [];
}
