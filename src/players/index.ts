export { PairRecordsScreen, PlayerResultsScreen } from "./components/ListScreens";
export { PlayerScreen } from "./components/PlayerScreen";
export { PlayerSummary } from "./components/PlayerSummary";
