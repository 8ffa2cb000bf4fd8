import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ChatRoomScreen } from "@/chat";

export default function ConversationRoute(): ReactNode {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  return <ChatRoomScreen key={conversationId} conversationId={conversationId} />;
}
