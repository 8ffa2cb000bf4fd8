import { Tabs } from "expo-router";
import type { ReactNode } from "react";
import { HomeTabBar } from "@/shell";

export default function TabsLayout(): ReactNode {
  return (
    <Tabs tabBar={(props) => <HomeTabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="ranking" />
      <Tabs.Screen name="chat" />
      <Tabs.Screen name="feed" />
      <Tabs.Screen name="me" />
    </Tabs>
  );
}
