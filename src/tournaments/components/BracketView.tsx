import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { SectionLabel } from "@/components/ui";
import { SCREEN_PADDING } from "@/theme/constants";
import { formatKnockoutRound } from "../labels";
import { findCurrentRoundIndex, listRounds } from "../matches";
import type { Match, MatchViewProps } from "../types";
import { ChipRow } from "./ChipRow";
import { CARD_GAP, useMatchCardHeight } from "./layout";
import { MatchCard } from "./MatchCard";

const CARD_WIDTH = 204;
const CONNECTOR_WIDTH = 32;
/** A bracket with more rounds is taller than a screen, so it can start at a later round. */
const COMPACT_ROUND_COUNT = 3;

/** Joins the centers of two feeder matches, `height` apart, to the match between them. */
function Connector({ height }: { height: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="flex-row items-center opacity-40"
      style={{ width: CONNECTOR_WIDTH }}
    >
      <View
        className="flex-1 rounded-e-lg border-y-2 border-e-2 border-muted"
        style={{ height: height + 2 }}
      />
      <View className="h-0.5 flex-1 bg-muted" />
    </View>
  );
}

type ColumnProps = MatchViewProps & { matches: Match[]; columnIndex: number };

function RoundColumn({ tournament, matches, columnIndex, onPressMatch }: ColumnProps): ReactNode {
  const { t } = useTranslation();
  const cellHeight = (useMatchCardHeight() + CARD_GAP) * 2 ** columnIndex;
  const title = formatKnockoutRound(t, matches.length);
  return (
    <View role="group" aria-label={title} className="items-end">
      <View className="pb-1.5" style={{ width: CARD_WIDTH }}>
        <SectionLabel label={title} />
      </View>
      {matches.map((match) => (
        <View key={match.id} className="flex-row items-center" style={{ height: cellHeight }}>
          {columnIndex > 0 && <Connector height={cellHeight / 2} />}
          <View style={{ width: CARD_WIDTH }}>
            <MatchCard tournament={tournament} match={match} onPress={onPressMatch} />
          </View>
        </View>
      ))}
    </View>
  );
}

export function BracketView({ tournament, onPressMatch }: MatchViewProps): ReactNode {
  const { t } = useTranslation();
  const rounds = listRounds(tournament, "knockout");
  const isCompact = rounds.length <= COMPACT_ROUND_COUNT;
  const [firstRoundIndex, setFirstRoundIndex] = useState(
    isCompact ? 0 : Math.min(findCurrentRoundIndex(rounds), rounds.length - COMPACT_ROUND_COUNT),
  );
  return (
    <>
      {!isCompact && (
        <ChipRow
          options={rounds.map(({ length }, value) => ({
            value,
            label: formatKnockoutRound(t, length),
          }))}
          value={firstRoundIndex}
          onChange={setFirstRoundIndex}
        />
      )}
      <ScrollView key={firstRoundIndex} horizontal style={{ marginHorizontal: -SCREEN_PADDING }}>
        <View className="flex-row px-5 pb-4 pt-1">
          {rounds.slice(firstRoundIndex).map((matches, columnIndex) => (
            <RoundColumn
              key={matches.length}
              tournament={tournament}
              matches={matches}
              columnIndex={columnIndex}
              onPressMatch={onPressMatch}
            />
          ))}
        </View>
      </ScrollView>
    </>
  );
}
