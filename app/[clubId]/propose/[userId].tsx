import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ProposeMatchScreen } from "@/proposals";

export default function ProposeMatchRoute(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <ProposeMatchScreen userId={userId} />;
}
