import type { RequestBody, Schemas } from "@/api/types";
import { addCalendarDays, addWallClockMinutes, getDatePart } from "@/lib/wallClock";

const DEFAULT_DURATION_MINUTES = 90;
const DEFAULT_START_TIME = "19:00";
const LEVEL_MARGIN = 0.5;

export const MIN_LEVEL = 1;
export const MAX_LEVEL = 7;

/** The fields that a game and a weekly schedule share. */
export type GameSettingsValues = {
  durationMin: number;
  courtId: string;
  levelMin: number;
  levelMax: number;
  format: Schemas["Format"];
  feeAmount: number | null;
};

export type GameValues = GameSettingsValues & {
  localStartsAt: string;
  signups: Schemas["Signup"][];
};

/** The default level range surrounds `level`, the manager's own. */
export function createDefaultValues(
  club: Pick<Schemas["Club"], "courts" | "sport">,
  level: number,
  localStartsAt: string,
): GameValues {
  const nearestHalfLevel = Math.round(level * 2) / 2;
  return {
    localStartsAt,
    durationMin: DEFAULT_DURATION_MINUTES,
    courtId: club.courts[0]?.id ?? "",
    levelMin: Math.max(MIN_LEVEL, nearestHalfLevel - LEVEL_MARGIN),
    levelMax: Math.min(MAX_LEVEL, nearestHalfLevel + LEVEL_MARGIN),
    format: "doubles",
    feeAmount: null,
    signups: [],
  };
}

/** The evening of `date`, or the next evening if that has passed or `date` is not a date. */
export function getDefaultStart(localNow: string, date = ""): string {
  const days = [/^\d{4}-\d\d-\d\d$/.test(date) ? date : "", getDatePart(localNow)];
  const day = days.find(
    (candidate) => candidate && `${candidate}T${DEFAULT_START_TIME}` > localNow,
  );
  return `${day ?? addCalendarDays(localNow, 1)}T${DEFAULT_START_TIME}`;
}

/** The latest full hour at which a game of the default duration has ended by `localNow`. */
export function getDefaultPastStart(localNow: string): string {
  return `${addWallClockMinutes(localNow, -DEFAULT_DURATION_MINUTES).slice(0, 13)}:00`;
}

export function getSettingsValues(
  source: Schemas["Game"] | Schemas["Schedule"],
): GameSettingsValues {
  const { durationMin, court, levelMin, levelMax, format, feeAmount } = source;
  return { durationMin, courtId: court.id, levelMin, levelMax, format, feeAmount };
}

/** Singles keeps the first player of each side. */
export function fitLineupToFormat(
  signups: Schemas["Signup"][],
  format: Schemas["Format"],
): Schemas["Signup"][] {
  const sortedSignups = [...signups].sort((first, second) => first.slotIndex - second.slotIndex);
  if (format === "doubles") {
    return sortedSignups;
  }
  return (["A", "B"] as const)
    .flatMap((side) => sortedSignups.find((signup) => signup.side === side) ?? [])
    .map((signup) => ({ ...signup, slotIndex: 0 }));
}

export function toGameBody({
  signups,
  ...fields
}: GameValues): RequestBody<"put", "/games/{gameId}"> {
  const lineup = fitLineupToFormat(signups, fields.format);
  return { ...fields, signups: lineup.map(({ userId, side }) => ({ userId, side })) };
}
