import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MemberCollectionScreen } from "@/cards";

export default function CollectionRoute(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <MemberCollectionScreen userId={userId} />;
}
