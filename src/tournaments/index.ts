export {
  CreateTournamentScreen,
  EditTournamentScreen,
} from "./components/form/TournamentFormScreen";
export { TournamentListScreen } from "./components/TournamentListScreen";
export { TournamentScreen } from "./components/TournamentScreen";
export { TournamentSection } from "./components/TournamentSection";
