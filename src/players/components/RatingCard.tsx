import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Card, Text } from "@/components/ui";
import { formatSignedNumber } from "@/lib/text";
import { RatingDelta } from "@/results";
import { useDates } from "@/session";
import { FormStrip } from "@/components/FormStrip";
import { RatingChart } from "./RatingChart";

type Profile = Schemas["PlayerProfile"];

function MonthChange({ value }: { value: number }): ReactNode {
  const { t } = useTranslation();
  if (value === 0) {
    return null;
  }
  return (
    <Text
      variant="caption"
      weight="medium"
      color={value < 0 ? "loss" : "win"}
      numberOfLines={2}
      className="shrink"
    >
      {t("players.monthChange", { change: formatSignedNumber(value) })}
    </Text>
  );
}

function DateAxis({ history }: { history: Profile["ratingHistory"] }): ReactNode {
  const { formatDate } = useDates();
  const points = [history[0], history[Math.floor((history.length - 1) / 2)], history.at(-1)];
  const labels = points.map(
    (point) => point && formatDate(point.startsAt, { day: "numeric", month: "short" }),
  );
  return (
    <View aria-hidden className="flex-row justify-between">
      {[...new Set(labels)].map((label) => (
        <Text key={label} variant="caption" color="muted">
          {label}
        </Text>
      ))}
    </View>
  );
}

/** Shows the current rating, or the one under the finger while the chart is scrubbed. */
export function RatingCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useDates();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { ratingHistory, currentStreak } = profile;
  // The chart starts at the rating before the first change.
  const ratings = [
    ...ratingHistory.slice(0, 1).map(({ before }) => before),
    ...ratingHistory.map(({ after }) => after),
  ];
  const selectedChange = selectedIndex ? ratingHistory[selectedIndex - 1] : undefined;
  return (
    <Card className="gap-2">
      <View>
        <View className="flex-row items-center gap-2">
          <Text variant="caption" color="muted" numberOfLines={1} className="flex-1">
            {selectedChange ? formatDay(selectedChange.startsAt) : t("players.rating")}
          </Text>
          {currentStreak && (
            <Text variant="caption" color="muted">
              {t(`players.streak.${currentStreak.outcome}`, { count: currentStreak.length })}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <View className="min-h-9 flex-1 flex-row items-center gap-2">
            <Text variant="title" isNumeric>
              {ratings.at(selectedIndex ?? -1)}
            </Text>
            {selectedChange && <RatingDelta value={selectedChange.after - selectedChange.before} />}
            {selectedIndex === null && <MonthChange value={profile.monthChange} />}
          </View>
          <FormStrip form={profile.form} />
        </View>
      </View>
      <RatingChart ratings={ratings} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      <DateAxis history={ratingHistory} />
    </Card>
  );
}
