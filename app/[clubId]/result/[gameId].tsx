import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ResultScreen } from "@/results";

export default function ResultRoute(): ReactNode {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <ResultScreen gameId={gameId} />;
}
