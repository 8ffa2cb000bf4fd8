export { InboxScreen } from "./components/InboxScreen";
export { NotificationButton } from "./components/NotificationButton";
export { NotificationSettingsScreen } from "./components/NotificationSettingsScreen";
export { PushRegistration } from "./components/PushRegistration";
