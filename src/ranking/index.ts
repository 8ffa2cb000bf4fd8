export { RankingScreen } from "./components/RankingScreen";
