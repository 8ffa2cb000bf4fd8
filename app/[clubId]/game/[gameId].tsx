import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { GameDetailScreen } from "@/games";

export default function GameRoute(): ReactNode {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <GameDetailScreen gameId={gameId} />;
}
