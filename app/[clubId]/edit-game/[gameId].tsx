import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditGameScreen } from "@/games";

export default function EditGameRoute(): ReactNode {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <EditGameScreen gameId={gameId} />;
}
