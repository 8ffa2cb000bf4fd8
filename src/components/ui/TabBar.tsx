import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { Stripes } from "./Artwork";
import { CountBadge } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type Tab = {
  label: string;
  icon: IconName;
  activeIcon: IconName;
  isActive: boolean;
  badgeCount?: number;
  onPress?(): void;
};

function TabContent({ label, icon, activeIcon, isActive, badgeCount = 0 }: Tab): ReactNode {
  const color = isActive ? "tabActive" : "tabInactive";
  return (
    <View className="h-16 items-center justify-center gap-1">
      <View>
        <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
        <CountBadge count={badgeCount} className="absolute -top-1.5 start-4" />
      </View>
      <Text
        variant="tiny"
        weight="medium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </View>
  );
}

/** A tab without `onPress` is a picture, as in the branding preview. */
function TabItem({ tab }: { tab: Tab }): ReactNode {
  if (!tab.onPress) {
    return (
      <View className="flex-1">
        <TabContent {...tab} />
      </View>
    );
  }
  return (
    <Touchable role="tab" aria-selected={tab.isActive} onPress={tab.onPress} className="flex-1">
      <TabContent {...tab} />
    </Touchable>
  );
}

export function TabBar({
  tabs,
  bottomInset = 0,
}: {
  tabs: Tab[];
  bottomInset?: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ backgroundColor: colors.tabBar, paddingBottom: bottomInset }}>
      <Stripes color={colors.tabActive} opacity={0.06} />
      <View role="tablist" className="flex-row px-1">
        {tabs.map((tab) => (
          <TabItem key={tab.label} tab={tab} />
        ))}
      </View>
    </View>
  );
}
