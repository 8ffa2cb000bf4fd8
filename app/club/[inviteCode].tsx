import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { InviteScreen } from "@/join";

export default function InviteRoute(): ReactNode {
  const { inviteCode } = useLocalSearchParams<{ inviteCode: string }>();
  return <InviteScreen inviteCode={inviteCode} />;
}
