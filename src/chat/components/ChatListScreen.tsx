import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getPageItems } from "@/api/hooks";
import { MemberPickerSheet } from "@/components/MemberPickerSheet";
import { EmptyState, IconButton, PagedList, Screen, TabHeader, useSheet } from "@/components/ui";
import { useAccount } from "@/session";
import { useConversations, useOpenConversation } from "../hooks";
import { ConversationRow } from "./ConversationRow";
import { ConversationSheet } from "./ConversationSheet";

export function ChatListScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const query = useConversations();
  const openConversation = useOpenConversation();
  const memberSheet = useSheet();
  const detailSheet = useSheet();
  const [selectedId, setSelectedId] = useState<string>();
  const conversations = getPageItems(query.data);
  const selectedConversation = conversations.find(({ id }) => id === selectedId);
  const hasOnlyClubChat = conversations.length === 1;

  const header = (
    <TabHeader
      title={t("tabs.chat")}
      offlineMessage={t("chat.offlineBanner")}
      actions={
        <IconButton
          icon="create-outline"
          label={t("chat.newMessage")}
          isLoading={openConversation.isPending}
          onPress={memberSheet.open}
        />
      }
    />
  );
  const emptyState = (
    <EmptyState
      icon="chatbubbles-outline"
      title={t("chat.emptyList.title")}
      message={t("chat.emptyList.message")}
      action={{
        label: t("chat.emptyList.action"),
        icon: "create-outline",
        onPress: memberSheet.open,
      }}
    />
  );

  return (
    <Screen header={header}>
      <PagedList
        query={query}
        items={conversations}
        getKey={({ id }) => id}
        renderItem={(conversation) => (
          <ConversationRow
            conversation={conversation}
            onLongPress={() => {
              setSelectedId(conversation.id);
              detailSheet.open();
            }}
          />
        )}
        empty={emptyState}
        footer={hasOnlyClubChat && emptyState}
      />
      <MemberPickerSheet
        {...memberSheet.props}
        title={t("chat.newMessage")}
        excludedIds={[user.id]}
        onSelect={({ userId }) => openConversation.mutate({ userId })}
      />
      {selectedConversation && (
        <ConversationSheet {...detailSheet.props} conversation={selectedConversation} />
      )}
    </Screen>
  );
}
