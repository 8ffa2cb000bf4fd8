import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { useApiMutation, useIsOnline } from "@/api/hooks";
import {
  ActionSheet,
  IconButton,
  useSheet,
  type IconName,
  type SheetAction,
} from "@/components/ui";
import { useConfirm } from "@/lib/dialogs";
import { useDraw } from "../hooks";
import type { Tournament } from "../types";

type ConfirmedAction = "redraw" | "discard_draw" | "cancel";

export function ManagerMenu({ tournament }: { tournament: Tournament }): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { id, clubId, allowedActions } = tournament;
  const params = { tournamentId: id };
  const draw = useDraw(tournament);
  const discardDraw = useApiMutation({
    mutationFn: () => requestApi("delete", "/tournaments/{tournamentId}/draw", { params }),
    invalidates: ["tournaments", "games"],
  });
  const cancellation = useApiMutation({
    mutationFn: () => requestApi("post", "/tournaments/{tournamentId}/cancellation", { params }),
    invalidates: ["tournaments", "games"],
  });

  function createAction(
    name: ConfirmedAction,
    icon: IconName,
    runAction: () => void,
  ): SheetAction | false {
    const label = t(`tournaments.menu.${name}.label`);
    return (
      allowedActions.includes(name) && {
        label,
        icon,
        subtitle: isOnline ? undefined : t("common.needsConnection"),
        isDisabled: !isOnline,
        isDestructive: name === "cancel",
        async onPress() {
          const question = {
            title: t(`tournaments.menu.${name}.question`),
            message: t(`tournaments.menu.${name}.message`),
          };
          if (await confirm({ ...question, confirmLabel: label, isDestructive: true })) {
            runAction();
          }
        },
      }
    );
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("common.more")}
        isLoading={draw.isPending || discardDraw.isPending || cancellation.isPending}
        onPress={sheet.open}
      />
      <ActionSheet
        {...sheet.props}
        title={tournament.name}
        actions={[
          allowedActions.includes("edit") && {
            label: t("tournaments.form.editTitle"),
            icon: "create-outline",
            onPress: () => router.push(`/${clubId}/edit-tournament/${id}`),
          },
          createAction("redraw", "shuffle", draw.mutate),
          createAction("discard_draw", "arrow-undo-outline", discardDraw.mutate),
          createAction("cancel", "close-circle-outline", cancellation.mutate),
        ]}
      />
    </>
  );
}
