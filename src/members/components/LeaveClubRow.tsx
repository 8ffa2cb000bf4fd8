import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { useApiMutation, useIsOnline } from "@/api/hooks";
import { invalidateTopics } from "@/api/queryClient";
import { ListRow } from "@/components/ui";
import { useConfirm } from "@/lib/dialogs";
import { isolateName } from "@/lib/text";
import { showSuccessToast } from "@/lib/toast";
import { useAccount, useClub } from "@/session";

export function LeaveClubRow(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const nextClub = useAccount().clubs.find(({ id }) => id !== club.id);
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const departure = useApiMutation({
    mutationFn: () =>
      requestApi("delete", "/clubs/{clubId}/members/me", { params: { clubId: club.id } }),
    // Navigates before the account reloads, which would show this club's Join screen.
    onSuccess() {
      router.replace(nextClub ? `/${nextClub.id}` : "/start");
      showSuccessToast(t("members.leave.done", { clubName: isolateName(club.name) }));
      return invalidateTopics(["account"]);
    },
  });

  async function confirmDeparture(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("members.leave.question", { clubName: isolateName(club.name) }),
      message:
        club.memberCount === 1 ? t("members.leave.closesClub") : t("members.leave.explanation"),
      confirmLabel: t("members.leave.action"),
      isDestructive: true,
    });
    if (isConfirmed) {
      departure.mutate();
    }
  }

  return (
    <ListRow
      icon="exit-outline"
      title={t("members.leave.action")}
      subtitle={isOnline ? undefined : t("common.needsConnection")}
      isDestructive
      isDisabled={!isOnline || departure.isPending}
      onPress={confirmDeparture}
    />
  );
}
