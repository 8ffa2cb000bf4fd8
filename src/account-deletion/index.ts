export { DeleteAccountScreen } from "./components/DeleteAccountScreen";
