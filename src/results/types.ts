import type { Schemas } from "@/api/types";

export type Game = Schemas["Game"];
export type Side = Schemas["Side"];
export type Score = Schemas["Score"];
export type ScoreInput = Schemas["ScoreInput"];
export type SetScore = Score["sets"][number];
export type Outcome = Score["outcome"];
export type ResultDetail = Schemas["ResultDetail"];

export function getOppositeSide(side: Side): Side {
  return side === "A" ? "B" : "A";
}
