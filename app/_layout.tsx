import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { AppShell, useAccessStage } from "@/shell";

export { CrashScreen as ErrorBoundary } from "@/shell";

/** When a guard closes, the router opens the first screen here that is still allowed. */
function RootStack(): ReactNode {
  const stage = useAccessStage();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === "ready"}>
        <Stack.Screen name="index" />
        <Stack.Screen name="[clubId]" />
        <Stack.Screen name="start" />
        <Stack.Screen name="create-club" />
        <Stack.Screen name="club/[inviteCode]" />
        <Stack.Screen name="ranking" />
        <Stack.Screen name="result/[gameId]" />
        <Stack.Screen name="edit-profile" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "subscribe"}>
        <Stack.Screen name="subscribe" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "profile"}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "signIn"}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-in-code" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "ready" || stage === "subscribe"}>
        <Stack.Screen name="delete-account" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <RootStack />
    </AppShell>
  );
}
