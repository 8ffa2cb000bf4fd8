import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EnterResultScreen } from "@/results";

export default function EnterResultRoute(): ReactNode {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <EnterResultScreen gameId={gameId} />;
}
