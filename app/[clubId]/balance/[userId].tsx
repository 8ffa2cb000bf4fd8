import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { BalanceScreen } from "@/ledger";

export default function BalanceRoute(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <BalanceScreen userId={userId} />;
}
