import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "@/api/hooks";
import { ActionSheet, type SheetProps } from "@/components/ui";
import { copyText } from "@/lib/sharing";
import { ReportSheet, useBlockActions, type ReportedContent } from "@/moderation";
import { useDeleteMessage } from "../room/useDeleteMessage";
import type { DisplayedMessage, MessagePreview } from "../types";

type Props = SheetProps & {
  message: DisplayedMessage;
  /** Omitted when the conversation takes no messages. */
  onReply?(message: MessagePreview): void;
};

export function MessageActionSheet({ message, onReply, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deleteMessage = useDeleteMessage();
  const { blockMember } = useBlockActions();
  const [reportedContent, setReportedContent] = useState<ReportedContent | null>(null);
  const { id, sequence, sender, type, body, isDeleted, createdAt, allowedActions } = message;
  const isStored = sequence !== null;
  const offlineState = isStored &&
    !isOnline && { isDisabled: true, subtitle: t("common.needsConnection") };

  return (
    <>
      <ActionSheet
        {...sheet}
        title={t(`chat.kinds.${type}`)}
        actions={[
          isStored &&
            onReply !== undefined && {
              label: t("chat.reply"),
              icon: "arrow-undo-outline",
              onPress: () => onReply({ id, sequence, sender, type, body, isDeleted, createdAt }),
            },
          body !== "" && {
            label: t("chat.copy"),
            icon: "copy-outline",
            onPress: () => copyText(body),
          },
          allowedActions.includes("report") && {
            ...offlineState,
            label: t("chat.report"),
            icon: "flag-outline",
            isDestructive: true,
            onPress: () => setReportedContent({ contentKind: "message", contentId: id }),
          },
          allowedActions.includes("report") && {
            ...offlineState,
            label: t("chat.block", { name: sender.name }),
            icon: "ban-outline",
            isDestructive: true,
            onPress: () => blockMember(sender),
          },
          allowedActions.includes("delete") && {
            ...offlineState,
            label: t("common.delete"),
            icon: "trash-outline",
            isDestructive: true,
            onPress: () => deleteMessage(message),
          },
        ]}
      />
      <ReportSheet content={reportedContent} onClose={() => setReportedContent(null)} />
    </>
  );
}
