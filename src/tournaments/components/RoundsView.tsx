import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, ListCard, ListRow, Text } from "@/components/ui";
import { isolateName, joinWithDots } from "@/lib/text";
import { findCurrentRoundIndex, hasPlayer, listRounds } from "../matches";
import type { MatchViewProps } from "../types";
import { MatchCard } from "./MatchCard";

/** One round of an Americano or a Mexicano. It follows the play until the viewer picks a round. */
export function RoundsView({ tournament, onPressMatch }: MatchViewProps): ReactNode {
  const { t } = useTranslation();
  const rounds = listRounds(tournament, "rotation");
  const currentIndex = findCurrentRoundIndex(rounds);
  const [chosenIndex, setChosenIndex] = useState<number>();
  const roundIndex = chosenIndex ?? currentIndex;
  const matches = rounds[roundIndex] ?? [];
  const isPaired = matches.every(({ sideA }) => sideA !== null);
  const sitOutNames = tournament.players
    .filter(({ userId }) => !matches.some((match) => hasPlayer(match, userId)))
    .map(({ name }) => isolateName(name));

  function showRound(index: number): void {
    setChosenIndex(index === currentIndex ? undefined : index);
  }

  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconButton
          icon="chevron-back"
          label={t("tournaments.rounds.previous")}
          variant="secondary"
          isDisabled={roundIndex === 0}
          onPress={() => showRound(roundIndex - 1)}
        />
        <Text role="heading" variant="heading" align="center" aria-live="polite" className="flex-1">
          {t("tournaments.rounds.position", { number: roundIndex + 1, total: rounds.length })}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t("tournaments.rounds.next")}
          variant="secondary"
          isDisabled={roundIndex === rounds.length - 1}
          onPress={() => showRound(roundIndex + 1)}
        />
      </View>
      {matches.map((match) => (
        <MatchCard key={match.id} tournament={tournament} match={match} onPress={onPressMatch} />
      ))}
      {!isPaired && (
        <Text variant="caption" color="muted" align="center">
          {t("tournaments.rounds.unpaired")}
        </Text>
      )}
      {isPaired && sitOutNames.length > 0 && (
        <ListCard>
          <ListRow
            icon="cafe-outline"
            title={t("tournaments.rounds.sittingOut")}
            subtitle={joinWithDots(...sitOutNames)}
          />
        </ListCard>
      )}
    </>
  );
}
