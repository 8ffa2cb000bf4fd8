import type { TFunction } from "i18next";
import { getFirstName, isolateName, joinWithDots } from "@/lib/text";
import { getSideUserIds, listPlayers, listRounds } from "./matches";
import {
  hasPairEntrants,
  type Match,
  type Player,
  type Side,
  type Tournament,
  type TournamentSummary,
} from "./types";

const GROUP_LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** Returns "Maya Levi" for a single player and "Maya / Omar" for a pair. */
export function formatEntrantName(players: Player[]): string {
  return players
    .map(({ name }) => isolateName(players.length === 1 ? name : getFirstName(name)))
    .join(" / ");
}

/** Returns A to Z, then A2 to Z2 and so on. */
export function formatGroupLetter(groupIndex: number): string {
  const cycleNumber = Math.floor(groupIndex / GROUP_LETTERS.length) + 1;
  const letter = GROUP_LETTERS.charAt(groupIndex % GROUP_LETTERS.length);
  return cycleNumber === 1 ? letter : `${letter}${cycleNumber}`;
}

/** `matchCount` includes the round's byes. */
export function formatKnockoutRound(t: TFunction, matchCount: number): string {
  const namesByMatchCount: Record<number, string> = {
    1: t("tournaments.rounds.final"),
    2: t("tournaments.rounds.semifinals"),
    4: t("tournaments.rounds.quarterfinals"),
  };
  return namesByMatchCount[matchCount] ?? t("tournaments.rounds.roundOf", { size: matchCount * 2 });
}

export function formatStage(t: TFunction, tournament: Tournament, match: Match): string {
  if (match.groupIndex !== null) {
    return t("tournaments.groups.name", { letter: formatGroupLetter(match.groupIndex) });
  }
  if (match.stage === "rotation") {
    return t("tournaments.rounds.numbered", { number: match.round });
  }
  return formatKnockoutRound(t, listRounds(tournament, "knockout")[match.round - 1]?.length ?? 0);
}

/** Returns the players of a side, or where they will come from. */
export function formatSide(t: TFunction, tournament: Tournament, match: Match, side: Side): string {
  const placeholder = side === "A" ? match.placeholderA : match.placeholderB;
  switch (placeholder?.kind) {
    case undefined:
      return formatEntrantName(listPlayers(tournament, getSideUserIds(match, side)));
    case "bye":
      return "—";
    case "winner":
      return t("tournaments.placeholders.winner", { number: placeholder.matchNumber });
    case "group": {
      const letter = formatGroupLetter(placeholder.groupIndex);
      return placeholder.rank === 1
        ? t("tournaments.placeholders.groupWinner", { letter })
        : t("tournaments.placeholders.groupRunnerUp", { letter });
    }
    case "standings": {
      const [first, second] = placeholder.ranks;
      return t("tournaments.placeholders.ranks", { first, second });
    }
  }
}

export function formatPairing(t: TFunction, tournament: Tournament, match: Match): string {
  return t("tournaments.match.pairing", {
    first: formatSide(t, tournament, match, "A"),
    second: formatSide(t, tournament, match, "B"),
  });
}

export function formatEntrantCount(
  t: TFunction,
  tournament: Pick<Tournament, "type" | "format" | "entrantCount">,
): string {
  const count = tournament.entrantCount;
  return hasPairEntrants(tournament)
    ? t("tournaments.pairCount", { count })
    : t("tournaments.playerCount", { count });
}

/** Returns "Knockout · 6 pairs". */
export function formatStructure(t: TFunction, tournament: Tournament | TournamentSummary): string {
  return joinWithDots(
    t(`tournaments.types.${tournament.type}.name`),
    formatEntrantCount(t, tournament),
  );
}
