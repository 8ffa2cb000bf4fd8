import type { TFunction } from "i18next";
import type { Schemas } from "@/api/types";
import { formatLevel, isolateLeftToRight, isolateName, joinWithDots } from "@/lib/text";

type GameSettings = Pick<Schemas["Game"], "court" | "format" | "levelMin" | "levelMax">;

/** Returns "Level 3.0–4.0". */
export function formatLevelRange(t: TFunction, { levelMin, levelMax }: GameSettings): string {
  const levels = levelMin === levelMax ? [levelMin] : [levelMin, levelMax];
  return t("common.level", { level: isolateLeftToRight(levels.map(formatLevel).join("–")) });
}

/** Returns "Court 2 · Doubles · Level 3.0–4.0". */
export function describeGame(t: TFunction, game: GameSettings): string {
  return joinWithDots(
    game.court.name,
    t(`common.formats.${game.format}`),
    formatLevelRange(t, game),
  );
}

export function formatOpenSlots(t: TFunction, game: Schemas["Game"]): string {
  return t("games.spotsLeft", { count: game.capacity - game.signups.length });
}

export function formatTemperature(weather: Schemas["Weather"]): string {
  return isolateLeftToRight(`${weather.temperatureCelsius}°`);
}

/** `formattedStart` is an absolute date and time, because a message may be read on another day. */
export function createShareText(
  t: TFunction,
  game: Schemas["Game"],
  { clubName, formattedStart }: { clubName: string; formattedStart: string },
): string {
  return [
    t("games.shareHeading", { clubName: isolateName(clubName), time: formattedStart }),
    describeGame(t, game),
    game.status === "open" ? formatOpenSlots(t, game) : t(`games.statuses.${game.status}`),
  ].join("\n");
}
