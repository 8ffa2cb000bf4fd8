import type { TFunction } from "i18next";
import type { Schemas } from "@/api/types";
import { getFirstName, isolateLeftToRight, joinWithDots } from "./text";

type Side = Schemas["Side"];

export const SIDES: Side[] = ["A", "B"];
export const FORMATS: Schemas["Format"][] = ["singles", "doubles"];

/** Returns "6-4 3-6 [10-8]", with the games of `firstSide` first, and names an unfinished outcome. */
export function formatScore(
  t: TFunction,
  score: Schemas["Score"],
  firstSide: Side = score.winnerSide,
): string {
  const sets = score.sets.map(({ a, b, isMatchTiebreak }) => {
    const set = firstSide === "A" ? `${a}-${b}` : `${b}-${a}`;
    return isMatchTiebreak ? `[${set}]` : set;
  });
  return joinWithDots(
    sets.length > 0 && isolateLeftToRight(sets.join(" ")),
    score.outcome !== "completed" && t(`common.outcomes.${score.outcome}`),
  );
}

/** Returns "Maya / Omar". */
export function formatSideNames(signups: { name: string; side: Side }[], side: Side): string {
  return signups
    .filter((signup) => signup.side === side)
    .map(({ name }) => getFirstName(name))
    .join(" / ");
}
