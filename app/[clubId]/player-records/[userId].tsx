import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PairRecordsScreen } from "@/players";

export default function PairRecordsRoute(): ReactNode {
  const { userId, relation } = useLocalSearchParams<{ userId: string; relation?: string }>();
  return (
    <PairRecordsScreen userId={userId} relation={relation === "partner" ? "partner" : "opponent"} />
  );
}
