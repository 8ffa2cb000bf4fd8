export { BalancesScreen as default } from "@/ledger";
