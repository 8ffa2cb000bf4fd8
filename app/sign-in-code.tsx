import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SignInCodeScreen } from "@/auth";

export default function SignInCodeRoute(): ReactNode {
  const { identifier } = useLocalSearchParams<{ identifier: string }>();
  return <SignInCodeScreen identifier={identifier} />;
}
