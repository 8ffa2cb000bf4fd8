import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { useApiMutation, useIsOnline } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { ActionSheet, type SheetProps } from "@/components/ui";
import { useConfirm } from "@/lib/dialogs";
import { showSuccessToast } from "@/lib/toast";
import { useAccount, useClub } from "@/session";
import { MEMBERSHIP_TOPICS } from "../hooks";

type Change = "promote" | "demote" | "remove";
type Member = Schemas["ClubMember"];

async function applyChange(clubId: string, { userId }: Member, change: Change): Promise<void> {
  const params = { clubId, userId };
  if (change === "remove") {
    await requestApi("delete", "/clubs/{clubId}/members/{userId}", { params });
    return;
  }
  const role = change === "promote" ? "manager" : "player";
  await requestApi("put", "/clubs/{clubId}/members/{userId}/role", { params, body: { role } });
}

export function MemberActionSheet({
  member,
  ...sheet
}: SheetProps & { member: Member }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const isViewer = useAccount().user.id === member.userId;
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const mutation = useApiMutation({
    mutationFn: (input: { member: Member; change: Change }) =>
      applyChange(club.id, input.member, input.change),
    invalidates: MEMBERSHIP_TOPICS,
    onSuccess: (_, input) =>
      showSuccessToast(t(`members.${input.change}.done`, { name: input.member.name })),
  });

  async function confirmChange(change: Change): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`members.${change}.question`, { name: member.name }),
      message: t(`members.${change}.explanation`),
      confirmLabel: t(`members.${change}.action`),
      isDestructive: change !== "promote",
    });
    if (isConfirmed) {
      mutation.mutate({ member, change });
    }
  }

  const roleChange = member.role === "manager" ? "demote" : "promote";
  const offlineProps = isOnline ? {} : { isDisabled: true, subtitle: t("common.needsConnection") };
  return (
    <ActionSheet
      {...sheet}
      title={member.name}
      actions={[
        {
          label: t("members.viewProfile"),
          icon: "person-outline",
          onPress: () => router.push(`/${club.id}/player/${member.userId}`),
        },
        {
          label: t("members.viewBalance"),
          icon: "wallet-outline",
          onPress: () => router.push(`/${club.id}/balance/${member.userId}`),
        },
        {
          ...offlineProps,
          label: t(`members.${roleChange}.action`),
          icon: roleChange === "promote" ? "shield-checkmark-outline" : "shield-outline",
          onPress: () => confirmChange(roleChange),
        },
        !isViewer && {
          ...offlineProps,
          label: t("members.remove.action"),
          icon: "person-remove-outline",
          isDestructive: true,
          onPress: () => confirmChange("remove"),
        },
      ]}
    />
  );
}
