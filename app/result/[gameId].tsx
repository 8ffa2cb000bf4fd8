import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ResultRedirect } from "@/join";

export default function ResultLinkRoute(): ReactNode {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <ResultRedirect gameId={gameId} />;
}
