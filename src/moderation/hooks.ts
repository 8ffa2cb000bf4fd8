import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { useApiMutation, useApiPages, type ApiPages } from "@/api/hooks";
import type { Topic } from "@/api/queryClient";
import { useConfirm } from "@/lib/dialogs";
import { showSuccessToast } from "@/lib/toast";
import { useClub } from "@/session";

const BLOCK_TOPICS: Topic[] = ["blocks", "feed", "conversations", "messages"];

export type NamedMember = { userId: string; name: string };

export function useBlockedMembers(): ApiPages<"/me/blocks"> {
  return useApiPages("blocks", "/me/blocks", {});
}

type BlockActions = {
  /** Asks first. */
  blockMember(member: NamedMember): Promise<void>;
  unblockMember(member: NamedMember): void;
  isPending: boolean;
};

export function useBlockActions(): BlockActions {
  const { t } = useTranslation();
  const { id: clubId } = useClub();
  const confirm = useConfirm();
  const block = useApiMutation({
    mutationFn: ({ userId }: NamedMember) =>
      requestApi("put", "/clubs/{clubId}/blocks/{userId}", { params: { clubId, userId } }),
    invalidates: BLOCK_TOPICS,
    onSuccess: (_, { name }) => showSuccessToast(t("moderation.blocked", { name })),
  });
  const unblock = useApiMutation({
    mutationFn: ({ userId }: NamedMember) =>
      requestApi("delete", "/me/blocks/{userId}", { params: { userId } }),
    invalidates: BLOCK_TOPICS,
    onSuccess: (_, { name }) => showSuccessToast(t("moderation.unblocked", { name })),
  });

  async function blockMember(member: NamedMember): Promise<void> {
    const isConfirmed = await confirm({
      title: t("moderation.blockTitle", { name: member.name }),
      message: t("moderation.blockExplanation"),
      confirmLabel: t("moderation.block"),
      isDestructive: true,
    });
    if (isConfirmed) {
      block.mutate(member);
    }
  }

  return {
    blockMember,
    unblockMember: unblock.mutate,
    isPending: block.isPending || unblock.isPending,
  };
}
