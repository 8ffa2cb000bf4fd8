export { AppShell } from "./components/AppShell";
export { ClubShell } from "./components/ClubShell";
export { CrashScreen, NotFoundScreen } from "./components/FallbackScreens";
export { HomeTabBar } from "./components/HomeTabBar";
export { useAccessStage } from "./hooks";
