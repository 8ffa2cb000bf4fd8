export { ClubSettingsScreen } from "./components/ClubSettingsScreen";
export { ClubSwitcher } from "./components/ClubSwitcher";
export { CreateClubScreen } from "./components/CreateClubScreen";
export { InviteSheet } from "./components/InviteSheet";
export { ManagerGuard } from "./components/ManagerGuard";
export { SearchableOptions } from "./components/SearchableOptions";
export { formatClubSize } from "./formatClubSize";
