import { router } from "expo-router";
import { useState } from "react";
import type { SheetProps } from "@/components/ui";
import { isTimed, type TimedMatch } from "./matches";
import type { Match, Tournament } from "./types";

type SheetName = "points" | "move";

export type MatchSheetProps = SheetProps & {
  tournament: Tournament;
  match: TimedMatch | undefined;
};

type MatchActions = {
  openMatch(match: Match): void;
  openMoveSheet(match: Match): void;
  getSheetProps(sheetName: SheetName): MatchSheetProps;
};

/** Decides what a tap on a match opens, from the actions that the server allows on it. */
export function useMatchActions(tournament: Tournament): MatchActions {
  const { clubId, matches, pointsPerMatch } = tournament;
  // The match outlasts `sheetName`, so that a sheet keeps its content while it slides away.
  const [matchId, setMatchId] = useState<string>();
  const [sheetName, setSheetName] = useState<SheetName>();

  function openSheet(name: SheetName, match: Match): void {
    setMatchId(match.id);
    setSheetName(name);
  }

  function openMatch(match: Match): void {
    const { allowedActions, gameId } = match;
    const canEnterScore = allowedActions.includes("enter_score");
    if (pointsPerMatch !== null && (canEnterScore || allowedActions.includes("correct_score"))) {
      openSheet("points", match);
    } else if (canEnterScore) {
      router.push(`/${clubId}/enter-result/${gameId}`);
    } else if (allowedActions.includes("move")) {
      openSheet("move", match);
    } else if (match.result) {
      router.push(`/${clubId}/result/${gameId}`);
    } else {
      router.push(`/${clubId}/game/${gameId}`);
    }
  }

  return {
    openMatch,
    openMoveSheet: (match) => openSheet("move", match),
    getSheetProps: (name) => ({
      tournament,
      match: matches.filter(isTimed).find(({ id }) => id === matchId),
      isOpen: sheetName === name,
      onClose: () => setSheetName(undefined),
    }),
  };
}
