import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Text } from "@/components/ui";
import { useBlockActions } from "@/moderation";
import { findDirectRecipient } from "../hooks";
import type { Conversation, MessagePage } from "../types";

type Props = {
  conversation: Conversation;
  restriction: NonNullable<MessagePage["sendRestriction"]>;
};

/** Replaces the composer of a private conversation that takes no messages. */
export function SendRestrictionNotice({ conversation, restriction }: Props): ReactNode {
  const { t } = useTranslation();
  const { unblockMember } = useBlockActions();
  const recipient = findDirectRecipient(conversation);
  return (
    <>
      <Text variant="small" color="muted" align="center" className="py-2">
        {t(`errors.${restriction}`)}
      </Text>
      {restriction === "blocked_by_viewer" && recipient && (
        <Button
          label={t("chat.unblock")}
          variant="secondary"
          size="small"
          requiresConnection
          onPress={() => unblockMember(recipient)}
        />
      )}
    </>
  );
}
