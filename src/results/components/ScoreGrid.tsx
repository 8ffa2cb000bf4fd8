import clsx from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Avatar, Card, Icon, Text, Touchable } from "@/components/ui";
import { useIsRightToLeft } from "@/i18n/language";
import { SIDES, formatSideNames } from "@/lib/score";
import { getFirstName, joinWithDots } from "@/lib/text";
import { useClub } from "@/session";
import type { Cell, DraftSet } from "../scoreDraft";
import { formatSetName } from "../text";
import { getOppositeSide, type Game, type Side } from "../types";

const MAX_CELL_SIZE = 56;
const MIN_CELL_SIZE = 38;
/** A smaller cell has room for neither the name of its set nor large digits. */
const REGULAR_CELL_SIZE = 48;
const CELL_GAP = 5;
/** The screen's and the card's padding on both sides. */
const HORIZONTAL_PADDING = 74;
const NAME_COLUMN_WIDTH = 96;

type Props = {
  game: Game;
  sets: DraftSet[];
  winnerSide?: Side;
  /** With `onSelectCell`, makes the grid editable. */
  cursor?: Cell;
  onSelectCell?(cell: Cell): void;
};

type CellProps = Props & { set: DraftSet; cell: Cell; size: number };

function ScoreCell({ game, set, cell, size, cursor, onSelectCell }: CellProps): ReactNode {
  const { t } = useTranslation();
  const { sport } = useClub();
  const value = set[cell.side];
  const opponentValue = set[getOppositeSide(cell.side)];
  const isWon = value !== null && opponentValue !== null && value > opponentValue;
  const isSelected = cursor?.setIndex === cell.setIndex && cursor.side === cell.side;
  const idleBorderClass = isWon ? "border border-tint" : "border border-border";
  const label = joinWithDots(
    formatSetName(t, sport, set, cell.setIndex),
    formatSideNames(game.signups, cell.side),
    value?.toString(),
  );
  const content = (
    <View
      className={clsx(
        "items-center justify-center rounded-button",
        isWon && "bg-tint",
        isSelected ? "border-2 border-link" : idleBorderClass,
      )}
      style={{ width: size, height: Math.max(size, REGULAR_CELL_SIZE) }}
    >
      <Text
        variant={size < REGULAR_CELL_SIZE ? "heading" : "title"}
        weight="bold"
        color={isWon ? "link" : "muted"}
        isNumeric
        maxFontSizeMultiplier={1.1}
      >
        {value}
      </Text>
    </View>
  );
  if (!onSelectCell) {
    return (
      <View accessible role="img" aria-label={label}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      hitSlop={3}
      onPress={() => onSelectCell(cell)}
    >
      {content}
    </Touchable>
  );
}

function SidePlayers({ game, side }: { game: Game; side: Side }): ReactNode {
  return (
    <View className="flex-1 gap-1 overflow-hidden">
      {game.signups
        .filter((signup) => signup.side === side)
        .map((player) => (
          <View key={player.userId} className="flex-row items-center gap-2">
            <Avatar player={player} size={28} />
            <Text variant="small" weight="semibold" numberOfLines={1} className="shrink">
              {getFirstName(player.name)}
            </Text>
          </View>
        ))}
    </View>
  );
}

/** Sets run from the left in every language, as in a written score. */
function SetColumns({ children }: { children: ReactNode }): ReactNode {
  const directionClass = useIsRightToLeft() ? "flex-row-reverse" : "flex-row";
  return (
    <View className={directionClass} style={{ gap: CELL_GAP }}>
      {children}
    </View>
  );
}

/** A row per side and a column per set. */
export function ScoreGrid(props: Props): ReactNode {
  const { game, sets, winnerSide } = props;
  const { t } = useTranslation();
  const { sport } = useClub();
  const availableWidth = useWindowDimensions().width - HORIZONTAL_PADDING - NAME_COLUMN_WIDTH;
  const size = Math.min(
    Math.max(availableWidth / sets.length - CELL_GAP, MIN_CELL_SIZE),
    MAX_CELL_SIZE,
  );
  const isCompact = size < REGULAR_CELL_SIZE;
  return (
    <Card className="gap-2.5">
      {sets.length > 0 && (
        <View aria-hidden className="items-end">
          <SetColumns>
            {sets.map((set, setIndex) => (
              <Text
                key={setIndex}
                variant="tiny"
                weight="medium"
                color="muted"
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={{ width: size }}
              >
                {isCompact ? setIndex + 1 : formatSetName(t, sport, set, setIndex)}
              </Text>
            ))}
          </SetColumns>
        </View>
      )}
      {SIDES.map((side) => (
        <View
          key={side}
          className={clsx(
            "min-h-12 flex-row items-center",
            side === "B" && "border-t border-border pt-2.5",
          )}
          style={{ gap: CELL_GAP }}
        >
          <SidePlayers game={game} side={side} />
          {side === winnerSide && !isCompact && <Icon name="trophy" size={16} color="link" />}
          <SetColumns>
            {sets.map((set, setIndex) => (
              <ScoreCell
                key={setIndex}
                {...props}
                set={set}
                cell={{ setIndex, side }}
                size={size}
              />
            ))}
          </SetColumns>
        </View>
      ))}
    </Card>
  );
}
