export { EnterResultScreen } from "./components/EnterResultScreen";
export { RatingDelta } from "./components/RatingDelta";
export { ResultScreen } from "./components/ResultScreen";
