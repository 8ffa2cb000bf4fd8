import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ApiError } from "@/api/errors";
import { getPageItems } from "@/api/hooks";
import { Header, Screen } from "@/components/ui";
import { useConversations } from "../hooks";
import { useRoom } from "../room/useRoom";
import { ChatRoom } from "./ChatRoom";
import { RoomPlaceholder } from "./RoomPlaceholder";

const ACCESS_ERROR_STATUSES = [403, 404];

export function ChatRoomScreen({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useRoom(conversationId);
  const listedConversations = getPageItems(useConversations().data);
  // Without its history, as when offline, a listed conversation still takes messages for the queue.
  const conversation =
    query.data?.conversation ?? listedConversations.find(({ id }) => id === conversationId);
  const hasLostAccess =
    query.error instanceof ApiError && ACCESS_ERROR_STATUSES.includes(query.error.status);

  if (!conversation || hasLostAccess) {
    return (
      <Screen header={<Header title={t("tabs.chat")} />}>
        <RoomPlaceholder query={query} />
      </Screen>
    );
  }
  return <ChatRoom conversation={conversation} query={query} />;
}
