import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PlayerResultsScreen } from "@/players";

export default function PlayerResultsRoute(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <PlayerResultsScreen userId={userId} />;
}
