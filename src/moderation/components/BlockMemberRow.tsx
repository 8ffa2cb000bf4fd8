import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getPageItems, useIsOnline } from "@/api/hooks";
import { ListRow } from "@/components/ui";
import { getFirstName } from "@/lib/text";
import { useBlockActions, useBlockedMembers, type NamedMember } from "../hooks";

/** A row for a `ListCard` that blocks or unblocks a member. */
export function BlockMemberRow(member: NamedMember): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const blockedMembers = getPageItems(useBlockedMembers().data);
  const { blockMember, unblockMember, isPending } = useBlockActions();
  const isBlocked = blockedMembers.some(({ userId }) => userId === member.userId);
  const name = getFirstName(member.name);
  return (
    <ListRow
      title={
        isBlocked ? t("moderation.unblockName", { name }) : t("moderation.blockName", { name })
      }
      subtitle={isOnline ? undefined : t("common.needsConnection")}
      icon="ban-outline"
      end={null}
      isDestructive={!isBlocked}
      isDisabled={isPending || !isOnline}
      onPress={() => (isBlocked ? unblockMember(member) : blockMember(member))}
    />
  );
}
