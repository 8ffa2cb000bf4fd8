import type { TFunction } from "i18next";
import type { Schemas } from "@/api/types";
import { isolateName } from "@/lib/text";

const SHARED_ROW_COUNT = 10;

export function formatRankingShareText(
  t: TFunction,
  clubName: string,
  rows: Schemas["RankingRow"][],
): string {
  const lines = rows
    .filter(({ rank }) => rank !== null)
    .slice(0, SHARED_ROW_COUNT)
    .map(({ rank, name, rating }) => `${rank}. ${isolateName(name)} · ${rating}`);
  return [t("ranking.shareTitle", { clubName: isolateName(clubName) }), ...lines].join("\n");
}
