import type { Schemas } from "@/api/types";

export type Tournament = Schemas["Tournament"];
export type TournamentSummary = Schemas["TournamentSummary"];
export type TournamentType = Schemas["TournamentType"];
export type Match = Schemas["TournamentMatch"];
export type Player = Schemas["Player"];
export type Side = Schemas["Side"];

/** The props of a view that shows a tournament's matches. */
export type MatchViewProps = { tournament: Tournament; onPressMatch(match: Match): void };

/** In an Americano or a Mexicano, players enter alone and change partners each round. */
export function isRotationType(type: TournamentType): boolean {
  return type === "americano" || type === "mexicano";
}

export function hasPairEntrants({ type, format }: Pick<Tournament, "type" | "format">): boolean {
  return format === "doubles" && !isRotationType(type);
}
