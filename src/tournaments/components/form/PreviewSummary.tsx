import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getErrorMessage, getFieldErrors } from "@/api/errors";
import { Icon, Text } from "@/components/ui";
import { joinWithDots } from "@/lib/text";
import { useDates } from "@/session";
import type { useTournamentPreview } from "../../hooks";

/** The match count and finishing time that the form's settings give, or why they give none. */
export function PreviewSummary({
  query,
}: {
  query: ReturnType<typeof useTournamentPreview>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDates();
  const { data: preview, error } = query;
  if (error) {
    return (
      <Text role="alert" variant="caption" weight="medium" color="loss">
        {getFieldErrors(error).courtIds
          ? t("tournaments.form.courtsRequired")
          : getErrorMessage(error)}
      </Text>
    );
  }
  if (!preview) {
    return null;
  }
  return (
    <View aria-live="polite" className="flex-row items-center gap-3 pb-1">
      <View className="h-10 w-10 items-center justify-center rounded-full bg-accent">
        <Icon name="flag-outline" color="onAccent" />
      </View>
      <View className="flex-1">
        <Text weight="semibold">
          {joinWithDots(
            t("tournaments.matchCount", { count: preview.matchCount }),
            preview.byeCount > 0 && t("tournaments.byeCount", { count: preview.byeCount }),
          )}
        </Text>
        <Text variant="caption" color="muted">
          {t("tournaments.endsAround", { time: formatDayAndTime(preview.endsAt) })}
        </Text>
      </View>
    </View>
  );
}
