export { GamePredictions } from "./components/GamePredictions";
export { MyPredictionsScreen } from "./components/MyPredictionsScreen";
export { PredictionTable } from "./components/PredictionTable";
