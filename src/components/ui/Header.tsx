import clsx from "clsx";
import { useFocusEffect } from "expo-router";
import { setStatusBarStyle } from "expo-status-bar";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsOnline } from "@/api/hooks";
import { navigateBack } from "@/lib/navigation";
import { WHITE } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeProvider";
import { HeaderBackground } from "./Artwork";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

function OfflineBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View role="alert" className="flex-row items-center justify-center gap-2 bg-inverse px-5 py-2">
      <Icon name="cloud-offline-outline" size={16} color="onInverse" />
      <Text variant="caption" color="onInverse" className="shrink">
        {message ?? t("common.offlineBanner")}
      </Text>
    </View>
  );
}

type FrameProps = {
  /** The body's first card overlaps the header's lower edge. */
  isOverlapped?: boolean;
  offlineMessage?: string;
  children?: ReactNode;
};

/** The gradient, safe area, status bar style and Offline banner that every header shares. */
export function HeaderFrame({ isOverlapped, offlineMessage, children }: FrameProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const statusBarStyle = useTheme().colors.onHeader === WHITE ? "light" : "dark";
  useFocusEffect(useCallback(() => setStatusBarStyle(statusBarStyle), [statusBarStyle]));
  return (
    <View className={clsx(isOverlapped && "-mb-12 pb-9")} style={{ paddingTop: top }}>
      <HeaderBackground />
      <View className="gap-3 px-5 pb-4 pt-3">{children}</View>
      <OfflineBanner message={offlineMessage} />
    </View>
  );
}

type Props = FrameProps & {
  title?: string;
  /** Replaces the title. */
  center?: ReactNode;
  /** One or more `IconButton`s. */
  actions?: ReactNode;
  onBack?(): void;
};

/** The header of a pushed screen. `children` go under the title row. */
export function Header({ title, center, actions, onBack, children, ...frame }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderFrame {...frame}>
      <View className="flex-row items-center gap-3">
        <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack ?? navigateBack} />
        <View className="flex-1">
          {center}
          {!!title && (
            <Text
              role="heading"
              variant="heading"
              color="onHeader"
              align="center"
              numberOfLines={2}
            >
              {title}
            </Text>
          )}
        </View>
        <View className="min-w-11 flex-row gap-2">{actions}</View>
      </View>
      {children}
    </HeaderFrame>
  );
}

/** The header of a tab: a large title and no back button. */
export function TabHeader({
  title,
  center,
  actions,
  children,
  ...frame
}: Omit<Props, "onBack">): ReactNode {
  return (
    <HeaderFrame {...frame}>
      <View className="min-h-11 flex-row items-center gap-2">
        <View className="flex-1">
          {center ?? (
            <Text role="heading" variant="title" color="onHeader" numberOfLines={1}>
              {title}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </HeaderFrame>
  );
}
