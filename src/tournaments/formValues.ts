import type { Schemas } from "@/api/types";
import { addCalendarDays } from "@/lib/wallClock";
import type { Entrants } from "./entrants";
import { listPlayers } from "./matches";
import { hasPairEntrants, isRotationType, type Tournament, type TournamentType } from "./types";

type Settings = Schemas["TournamentSettings"];
export type PointTotal = NonNullable<Settings["pointsPerMatch"]>;

export const POINT_TOTALS: PointTotal[] = [16, 21, 24, 32];
const DEFAULT_POINT_TOTAL = 24;
const DEFAULT_START_TIME = "10:00";

export type TournamentValues = {
  name: string;
  type: TournamentType;
  format: Schemas["Format"];
  entrants: Entrants;
  /** Null leaves the count to the server. */
  groupCount: number | null;
  roundCount: number | null;
  pointsPerMatch: PointTotal;
  isSeeded: boolean;
  courtIds: string[];
  localStartsAt: string;
  matchDurationMinutes: number;
};

export function getEntrantSize(values: Pick<TournamentValues, "type" | "format">): number {
  return hasPairEntrants(values) ? 2 : 1;
}

export function getDefaultDuration(type: TournamentType): number {
  return isRotationType(type) ? 20 : 60;
}

export function createDefaultValues(club: Schemas["JoinedClub"], today: string): TournamentValues {
  return {
    name: "",
    type: "knockout",
    format: club.sport === "tennis" ? "singles" : "doubles",
    entrants: [],
    groupCount: null,
    roundCount: null,
    pointsPerMatch: DEFAULT_POINT_TOTAL,
    isSeeded: false,
    courtIds: club.courts.map(({ id }) => id),
    localStartsAt: `${addCalendarDays(today, 1)}T${DEFAULT_START_TIME}`,
    matchDurationMinutes: getDefaultDuration("knockout"),
  };
}

/** Leaves out the courts that the club has removed since the draft was saved. */
export function toValues(club: Schemas["JoinedClub"], tournament: Tournament): TournamentValues {
  const clubCourtIds = club.courts.map(({ id }) => id);
  return {
    name: tournament.name,
    type: tournament.type,
    format: tournament.format,
    entrants: tournament.entrants.map((userIds) => listPlayers(tournament, userIds)),
    groupCount: tournament.groupCount,
    roundCount: tournament.roundCount,
    pointsPerMatch:
      POINT_TOTALS.find((total) => total === tournament.pointsPerMatch) ?? DEFAULT_POINT_TOTAL,
    isSeeded: tournament.isSeeded,
    courtIds: tournament.courts.map(({ id }) => id).filter((id) => clubCourtIds.includes(id)),
    localStartsAt: tournament.startsAt.slice(0, 16),
    matchDurationMinutes: tournament.matchDurationMinutes,
  };
}

export function toSettings(values: TournamentValues): Settings {
  return {
    type: values.type,
    format: values.format,
    entrants: values.entrants.map((players) => players.map(({ userId }) => userId)),
    groupCount: values.groupCount ?? undefined,
    roundCount: values.roundCount ?? undefined,
    pointsPerMatch: values.pointsPerMatch,
    isSeeded: values.isSeeded,
    courtIds: values.courtIds,
    localStartsAt: values.localStartsAt,
    matchDurationMinutes: values.matchDurationMinutes,
  };
}
