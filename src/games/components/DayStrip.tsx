import clsx from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import type { Schemas } from "@/api/types";
import { Text, Touchable } from "@/components/ui";
import { playSelectionHaptic } from "@/lib/haptics";
import { joinWithDots } from "@/lib/text";
import { addCalendarDays } from "@/lib/wallClock";
import { useDates } from "@/session";
import { SCREEN_PADDING } from "@/theme/constants";

const DAY_COUNT = 15;
const VISIBLE_DAY_COUNT = 7;
const MIN_DAY_WIDTH = 44;

type DayProps = {
  date: string;
  summary: Schemas["GameDay"] | undefined;
  isSelected: boolean;
  onPress(): void;
};

function Day({ date, summary, isSelected, onPress }: DayProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatLongDate } = useDates();
  const width = (useWindowDimensions().width - 2 * SCREEN_PADDING) / VISIBLE_DAY_COUNT;
  const gameCount = summary?.gameCount ?? 0;
  const color = isSelected ? "onAccent" : "onHeader";
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={joinWithDots(
        formatLongDate(date),
        gameCount > 0 && t("games.gameCount", { count: gameCount }),
        summary?.isViewerPlaying && t("games.youAreIn"),
      )}
      onPress={onPress}
      className={clsx(
        "items-center rounded-button border pb-1.5 pt-1.5",
        isSelected ? "border-headerAccent bg-accent" : "border-transparent",
      )}
      style={{ width: Math.max(MIN_DAY_WIDTH, width) }}
    >
      <Text variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {formatDate(date, { weekday: "short" })}
      </Text>
      <Text variant="heading" weight="bold" color={color} isNumeric maxFontSizeMultiplier={1.2}>
        {Number(date.slice(8))}
      </Text>
      <View
        className={clsx(
          "h-1 rounded-full",
          summary?.isViewerPlaying ? "w-4" : "w-1",
          isSelected ? "bg-onAccent" : "bg-headerAccent",
          gameCount === 0 && "opacity-0",
        )}
      />
    </Touchable>
  );
}

type Props = {
  days: Schemas["GameDay"][];
  selectedDate: string | null;
  onSelect(date: string): void;
};

/** Today and the next 14 days. A dot marks a day with games, and a bar one on which the viewer plays. */
export function DayStrip({ days, selectedDate, onSelect }: Props): ReactNode {
  const { today } = useDates();
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addCalendarDays(today, index));
  return (
    <View className="-mx-5">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" className="flex-row px-5">
          {dates.map((date) => (
            <Day
              key={date}
              date={date}
              summary={days.find((day) => day.date === date)}
              isSelected={date === selectedDate}
              onPress={() => {
                playSelectionHaptic();
                onSelect(date);
              }}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
