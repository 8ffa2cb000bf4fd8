import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ClubShell } from "@/shell";

/** Keeps Home behind a screen that a link or a notification opened. */
export const unstable_settings = { anchor: "(tabs)" };

export default function ClubLayout(): ReactNode {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  return (
    <ClubShell clubId={clubId}>
      <Stack screenOptions={{ headerShown: false }} />
    </ClubShell>
  );
}
