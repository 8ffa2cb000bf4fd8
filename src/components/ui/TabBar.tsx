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
        {tabs.map(({ label, icon, activeIcon, isActive, badgeCount = 0, onPress }) => {
          const color = isActive ? "tabActive" : "tabInactive";
          return (
            <Touchable
              key={label}
              role="tab"
              aria-selected={isActive}
              tabIndex={onPress ? 0 : -1}
              onPress={onPress}
              className="h-16 flex-1 items-center justify-center gap-1"
            >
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
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
