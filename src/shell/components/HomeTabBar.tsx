import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUnreadMessageCount } from "@/chat";
import { HOME_TABS, type HomeTabName } from "@/components/homeTabs";
import { TabBar } from "@/components/ui";

export function HomeTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const unreadMessageCount = useUnreadMessageCount();
  const tabs = state.routes.map((route, index) => {
    const name = (route.name === "index" ? "games" : route.name) as HomeTabName;
    return {
      ...HOME_TABS[name],
      label: t(`tabs.${name}`),
      isActive: index === state.index,
      badgeCount: name === "chat" ? unreadMessageCount : 0,
      onPress: () => navigation.navigate(route.name),
    };
  });
  return <TabBar tabs={tabs} bottomInset={insets.bottom} />;
}
