import type { Schemas } from "@/api/types";
import type { IconName } from "@/components/ui";

export type AwardCategory = Schemas["AwardStanding"]["category"];

export const AWARD_ICONS: Record<AwardCategory, IconName> = {
  most_wins: "trophy",
  best_climb: "rocket",
  top_predictor: "sparkles",
};
