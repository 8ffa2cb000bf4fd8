import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HOME_TABS, type HomeTabName } from "@/components/homeTabs";
import { TabBar } from "@/components/ui";

export function HomeTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const tabs = state.routes.map((route, index) => {
    const name = (route.name === "index" ? "games" : route.name) as HomeTabName;
    return {
      ...HOME_TABS[name],
      label: t(`tabs.${name}`),
      isActive: index === state.index,
      onPress: () => navigation.navigate(route.name),
    };
  });
  return <TabBar tabs={tabs} bottomInset={insets.bottom} />;
}
