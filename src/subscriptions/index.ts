export { SubscribeScreen } from "./components/SubscribeScreen";
export { useContactSupport, usePurchasePlan } from "./hooks";
