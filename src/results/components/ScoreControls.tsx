import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip, IconButton, ListCard, ListRow, Section, SectionLabel } from "@/components/ui";
import { SIDES, formatSideNames } from "@/lib/score";
import { joinWithDots } from "@/lib/text";
import { useClub } from "@/session";
import {
  addSet,
  canAddSet,
  deleteValue,
  enterValue,
  getCellValue,
  hasMatchTiebreak,
  toggleMatchTiebreak,
  toggleOutcome,
  type ScoreDraft,
} from "../scoreDraft";
import { formatSetName } from "../text";
import { type Game } from "../types";
import { GamesKeypad, PointsKeypad } from "./Keypad";

const UNFINISHED_OUTCOMES = ["retired", "walkover"] as const;

type Props = { game: Game; draft: ScoreDraft; onChange(draft: ScoreDraft): void };

export function CellKeypad({ game, draft, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { sport } = useClub();
  const { setIndex, side } = draft.cursor;
  const set = draft.sets[setIndex];
  const Keypad = sport === "pickleball" || set?.isMatchTiebreak ? PointsKeypad : GamesKeypad;
  return (
    <View className="gap-1.5">
      <View className="-mt-1.5 flex-row items-center gap-2">
        <SectionLabel
          label={joinWithDots(
            formatSetName(t, sport, set, setIndex),
            formatSideNames(game.signups, side),
          )}
          className="flex-1"
        />
        <IconButton
          icon="backspace-outline"
          label={t("results.deleteNumber")}
          variant="ghost"
          onPress={() => onChange(deleteValue(draft))}
        />
      </View>
      <Keypad
        key={`${setIndex}${side}`}
        value={getCellValue(draft, draft.cursor)}
        onEnter={(value) => onChange(enterValue(draft, value))}
      />
    </View>
  );
}

export function ScoreOptions({ draft, onChange }: Omit<Props, "game">): ReactNode {
  const { t } = useTranslation();
  const isPickleball = useClub().sport === "pickleball";
  const hasSets = draft.outcome !== "walkover";
  return (
    <View className="flex-row flex-wrap gap-2">
      {hasSets && !isPickleball && (
        <Chip
          role="checkbox"
          label={t("results.matchTiebreak")}
          isSelected={hasMatchTiebreak(draft.sets)}
          onPress={() => onChange(toggleMatchTiebreak(draft))}
        />
      )}
      {UNFINISHED_OUTCOMES.map((outcome) => (
        <Chip
          key={outcome}
          role="checkbox"
          label={t(`common.outcomes.${outcome}`)}
          isSelected={draft.outcome === outcome}
          onPress={() => onChange(toggleOutcome(draft, outcome))}
        />
      ))}
      {hasSets && canAddSet(draft) && (
        <Chip
          icon="add"
          label={t(isPickleball ? "results.addGame" : "results.addSet")}
          onPress={() => onChange(addSet(draft))}
        />
      )}
    </View>
  );
}

export function WinnerChoice({ game, draft, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Section label={t("results.whoWon")}>
      <ListCard>
        {SIDES.map((side) => (
          <ListRow
            key={side}
            title={formatSideNames(game.signups, side)}
            isSelected={side === draft.winnerSide}
            onPress={() => onChange({ ...draft, winnerSide: side })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
