export { FeedScreen } from "./components/FeedScreen";
export { NewMomentScreen } from "./components/NewMomentScreen";
