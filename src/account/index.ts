export { MeScreen } from "./components/MeScreen";
