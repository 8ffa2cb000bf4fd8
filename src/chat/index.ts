export { ChatListScreen } from "./components/ChatListScreen";
export { ChatRoomScreen } from "./components/ChatRoomScreen";
export { GameChatButton, MessageButton } from "./components/OpenChatButtons";
export { useUnreadMessageCount } from "./hooks";
export { ChatQueueProvider } from "./queue/ChatQueueProvider";
