import type { Coordinates } from "../../adapters/types.ts";
import { normalizeTypedValue } from "../../lib/typedText.ts";

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;

/** In order of preference. Each captures the latitude, then the longitude. */
const DECIMAL_PATTERNS = [
  // The pin of a Google Maps place. The "@" pair of the same link is only the center of the view.
  new RegExp(`!3d${DECIMAL}!4d${DECIMAL}`),
  // OpenStreetMap
  new RegExp(String.raw`map=\d+/${DECIMAL}/${DECIMAL}`),
  // A typed pair, a geo: URI, or a link of Google Maps, Apple Maps or Waze
  new RegExp(String.raw`${DECIMAL}[,;\s+]+${DECIMAL}`),
];
const DECIMAL_COMMA = /(?<![\d.])(\d+),(\d+)(?![\d.])/g;

const ANGLE = String.raw`(\d+(?:\.\d+)?)°\s*(?:(\d+)['′’]\s*)?(?:([\d.]+)["′”]+)?\s*`;
const HEMISPHERE_PATTERN = new RegExp(String.raw`${ANGLE}([NS])[,\s+]*${ANGLE}([EW])`, "i");

function decodeLink(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

function toDecimalDegrees([
  degrees,
  minutes = "0",
  seconds = "0",
  hemisphere = "",
]: string[]): number {
  const angle = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[SW]/i.test(hemisphere) ? -angle : angle;
}

function matchCoordinates(text: string): Coordinates | undefined {
  const angles = HEMISPHERE_PATTERN.exec(text);
  if (angles) {
    return {
      latitude: toDecimalDegrees(angles.slice(1, 5)),
      longitude: toDecimalDegrees(angles.slice(5, 9)),
    };
  }
  const textWithPoints = text.replace(DECIMAL_COMMA, "$1.$2");
  const pair = DECIMAL_PATTERNS.map((pattern) => pattern.exec(textWithPoints)).find(Boolean);
  return pair ? { latitude: Number(pair[1]), longitude: Number(pair[2]) } : undefined;
}

/** Reads a position from a maps link or from coordinates as a maps app copies them. */
export function parseCoordinates(input: string): Coordinates | undefined {
  const text = normalizeTypedValue(decodeLink(input)).replaceAll("−", "-");
  const position = matchCoordinates(text);
  const isValid =
    position && Math.abs(position.latitude) <= 90 && Math.abs(position.longitude) <= 180;
  return isValid ? position : undefined;
}
