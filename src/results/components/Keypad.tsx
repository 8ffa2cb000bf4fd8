import clsx from "clsx";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Text, Touchable } from "@/components/ui";
import { useIsRightToLeft } from "@/i18n/language";
import { playSelectionHaptic } from "@/lib/haptics";
import { isolateLeftToRight } from "@/lib/text";

const GAME_VALUE_COUNT = 8;
const GAME_COLUMN_COUNT = 4;
/** The first page reaches 15, so games to 11 and 15 and most tiebreaks take one tap a number. */
const POINT_PAGE_SIZE = 16;
const POINT_PAGE_COUNT = 6;
const POINT_COLUMN_COUNT = 6;

type KeyProps = {
  label: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress(): void;
  children: ReactNode;
};

function Key({ label, isSelected, isDisabled, onPress, children }: KeyProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={3}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={clsx(
        "flex-1 items-center justify-center rounded-button border",
        isSelected ? "border-primaryBorder bg-primary" : "border-border bg-card",
      )}
    >
      {children}
    </Touchable>
  );
}

type KeyRowsProps = { keys: ReactNode[]; columnCount: number; rowClassName: string };

/** Numbers run from the left in every language. */
function KeyRows({ keys, columnCount, rowClassName }: KeyRowsProps): ReactNode {
  const directionClass = useIsRightToLeft() ? "flex-row-reverse" : "flex-row";
  return (
    <View className="gap-1.5">
      {Array.from({ length: keys.length / columnCount }, (_, rowIndex) => (
        <View key={rowIndex} className={clsx("gap-1.5", directionClass, rowClassName)}>
          {keys.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}
        </View>
      ))}
    </View>
  );
}

type Props = { value: number | null; onEnter(value: number): void };

function renderNumberKeys(
  { value, onEnter }: Props,
  firstValue: number,
  keyCount: number,
): ReactNode[] {
  return Array.from({ length: keyCount }, (_, index) => firstValue + index).map((keyValue) => (
    <Key
      key={keyValue}
      label={String(keyValue)}
      isSelected={keyValue === value}
      onPress={() => onEnter(keyValue)}
    >
      <Text
        variant="title"
        weight="semibold"
        color={keyValue === value ? "onPrimary" : "foreground"}
        maxFontSizeMultiplier={1.1}
      >
        {keyValue}
      </Text>
    </Key>
  ));
}

export function GamesKeypad(props: Props): ReactNode {
  const keys = renderNumberKeys(props, 0, GAME_VALUE_COUNT);
  return <KeyRows keys={keys} columnCount={GAME_COLUMN_COUNT} rowClassName="h-[60px]" />;
}

export function PointsKeypad(props: Props): ReactNode {
  const { t } = useTranslation();
  const [pageIndex, setPageIndex] = useState(Math.floor((props.value ?? 0) / POINT_PAGE_SIZE));
  const keys = [
    ...renderNumberKeys(props, pageIndex * POINT_PAGE_SIZE, POINT_PAGE_SIZE),
    <Key
      key="lower"
      label={t("results.lowerNumbers")}
      isDisabled={pageIndex === 0}
      onPress={() => setPageIndex(pageIndex - 1)}
    >
      <Icon name="chevron-up" size={22} color="link" />
    </Key>,
    <Key
      key="higher"
      label={t("results.higherNumbers")}
      isDisabled={pageIndex >= POINT_PAGE_COUNT - 1}
      onPress={() => setPageIndex(pageIndex + 1)}
    >
      <Text variant="small" weight="semibold" color="link" maxFontSizeMultiplier={1.1}>
        {isolateLeftToRight(`${(pageIndex + 1) * POINT_PAGE_SIZE}+`)}
      </Text>
    </Key>,
  ];
  return <KeyRows keys={keys} columnCount={POINT_COLUMN_COUNT} rowClassName="h-11" />;
}
