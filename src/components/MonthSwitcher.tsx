import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { useDates } from "@/session";
import { IconButton, Text } from "./ui";

type Props = { period: Schemas["MonthPage"]; caption: string; onChange(month: string): void };

export function MonthSwitcher({ period, caption, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useDates();
  const { month, previousMonth, nextMonth } = period;
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        label={t("months.previous")}
        variant="secondary"
        isDisabled={!previousMonth}
        onPress={() => previousMonth && onChange(previousMonth)}
      />
      <View className="flex-1" aria-live="polite">
        <Text role="heading" variant="heading" align="center">
          {formatMonth(month)}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {caption}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        label={t("months.next")}
        variant="secondary"
        isDisabled={!nextMonth}
        onPress={() => nextMonth && onChange(nextMonth)}
      />
    </View>
  );
}
