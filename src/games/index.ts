export { EditGameScreen } from "./components/EditGameScreen";
export { GameDetailScreen } from "./components/GameDetailScreen";
export { FormatField, GameSettingsFields } from "./components/GameSettingsFields";
export { GamesScreen } from "./components/GamesScreen";
export { OpenGameScreen } from "./components/OpenGameScreen";
export { RecordGameScreen } from "./components/RecordGameScreen";
export { getSettingsValues, type GameSettingsValues } from "./formValues";
export { useScheduleSavedToast } from "./hooks";
export { describeGame } from "./text";
