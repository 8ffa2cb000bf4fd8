import type { TFunction } from "i18next";
import type { Schemas } from "@/api/types";
import { formatScore, formatSideNames } from "@/lib/score";
import { joinWithDots } from "@/lib/text";
import type { DraftSet } from "./scoreDraft";
import { getOppositeSide, type Game, type Score, type Side } from "./types";

/** Returns "Maya wins" or "Maya / Omar win". */
export function formatWinners(t: TFunction, game: Game, winnerSide: Side): string {
  return t(`results.winners.${game.format}`, { names: formatSideNames(game.signups, winnerSide) });
}

/** Returns "Maya wins · 6-3 6-4". */
export function formatResultLine(t: TFunction, game: Game, score: Score): string {
  return joinWithDots(formatWinners(t, game, score.winnerSide), formatScore(t, score));
}

export function formatShareText(t: TFunction, game: Game, score: Score, heading: string): string {
  const sentence = t(`results.shareText.${game.format}`, {
    winners: formatSideNames(game.signups, score.winnerSide),
    losers: formatSideNames(game.signups, getOppositeSide(score.winnerSide)),
  });
  return [heading, sentence, formatScore(t, score)].join("\n");
}

/** Returns "Set 2", "Game 2" in pickleball, or "Tiebreak". */
export function formatSetName(
  t: TFunction,
  sport: Schemas["Club"]["sport"],
  set: DraftSet | undefined,
  setIndex: number,
): string {
  if (set?.isMatchTiebreak) {
    return t("results.tiebreak");
  }
  return t(sport === "pickleball" ? "results.gameNumber" : "results.setNumber", {
    number: setIndex + 1,
  });
}
