import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { OpenGameScreen } from "@/games";

export default function OpenGameRoute(): ReactNode {
  const { date, repeat } = useLocalSearchParams<{ date?: string; repeat?: string }>();
  return <OpenGameScreen date={date} isWeekly={repeat === "weekly"} />;
}
