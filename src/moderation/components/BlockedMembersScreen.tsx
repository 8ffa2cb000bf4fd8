import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getPageItems } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import {
  Avatar,
  Button,
  EmptyState,
  Header,
  ListRow,
  PagedList,
  Screen,
  Text,
} from "@/components/ui";
import { useBlockActions, useBlockedMembers } from "../hooks";

function BlockedMemberRow({ member }: { member: Schemas["Player"] }): ReactNode {
  const { t } = useTranslation();
  const { unblockMember, isPending } = useBlockActions();
  return (
    <ListRow
      title={member.name}
      start={<Avatar player={member} />}
      end={
        <Button
          label={t("moderation.unblock")}
          accessibilityLabel={t("moderation.unblockName", { name: member.name })}
          variant="secondary"
          size="small"
          requiresConnection
          isLoading={isPending}
          onPress={() => unblockMember(member)}
        />
      }
    />
  );
}

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBlockedMembers();
  const members = getPageItems(query.data);
  return (
    <Screen header={<Header title={t("account.blockedMembers")} />}>
      <PagedList
        query={query}
        items={members}
        getKey={({ userId }) => userId}
        renderItem={(member) => <BlockedMemberRow key={member.userId} member={member} />}
        footer={
          members.length > 0 && (
            <Text variant="caption" color="muted" className="px-1">
              {t("moderation.blockExplanation")}
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="ban-outline"
            title={t("moderation.noBlocksTitle")}
            message={t("moderation.noBlocksMessage")}
          />
        }
      />
    </Screen>
  );
}
