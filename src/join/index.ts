export { ClubLinkScreen, InviteScreen } from "./components/JoinScreens";
export { HomeRedirect, RankingRedirect, ResultRedirect } from "./components/Redirects";
export { StartScreen } from "./components/StartScreen";
export { rememberLink } from "./pendingLink";
