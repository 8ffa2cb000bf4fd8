import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PlayerScreen } from "@/players";

export default function PlayerRoute(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <PlayerScreen userId={userId} />;
}
