export { AmountField } from "./components/AmountField";
export { BalanceScreen } from "./components/BalanceScreen";
export { BalancesScreen } from "./components/BalancesScreen";
export { DebtorList } from "./components/DebtorList";
export { MyBalanceCard } from "./components/MyBalanceCard";
export { RecordEntryScreen } from "./components/RecordEntryScreen";
export { useFormatMoney } from "./money";
