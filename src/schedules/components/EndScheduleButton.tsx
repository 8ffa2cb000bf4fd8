import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { useApiMutation } from "@/api/hooks";
import { ActionSheet, Button, useSheet } from "@/components/ui";
import { showSuccessToast } from "@/lib/toast";

type Props = { scheduleId: string; onEnded(): void };

/** Asks whether the games that are already open stay, then ends the schedule. */
export function EndScheduleButton({ scheduleId, onEnded }: Props): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const endSchedule = useApiMutation({
    mutationFn: (shouldCancelGames: boolean) =>
      requestApi("post", "/schedules/{scheduleId}/end", {
        params: { scheduleId },
        body: { shouldCancelGames },
      }),
    invalidates: ["schedules", "games"],
    onSuccess() {
      showSuccessToast(t("schedules.ended"));
      onEnded();
    },
  });
  return (
    <>
      <Button
        label={t("schedules.end")}
        variant="danger"
        requiresConnection
        isLoading={endSchedule.isPending}
        onPress={sheet.open}
      />
      <ActionSheet
        {...sheet.props}
        title={t("schedules.endTitle")}
        actions={[
          {
            label: t("schedules.keepGames"),
            subtitle: t("schedules.keepGamesHint"),
            icon: "calendar-outline",
            onPress: () => endSchedule.mutate(false),
          },
          {
            label: t("schedules.cancelGames"),
            subtitle: t("schedules.cancelGamesHint"),
            icon: "close-circle-outline",
            isDestructive: true,
            onPress: () => endSchedule.mutate(true),
          },
        ]}
      />
    </>
  );
}
