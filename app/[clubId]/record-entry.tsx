import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RecordEntryScreen } from "@/ledger";

export default function RecordEntryRoute(): ReactNode {
  const { kind, userId } = useLocalSearchParams<{ kind?: string; userId?: string }>();
  return <RecordEntryScreen kind={kind === "payment" ? "payment" : "charge"} userId={userId} />;
}
