import { useState, type ReactElement, type ReactNode } from "react";
import { RefreshControl, View, type RefreshControlProps } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsOnline } from "@/api/hooks";
import { useTheme } from "@/theme/ThemeProvider";
import { KEYBOARD_CLEARANCE } from "@/theme/constants";

/** Pins a screen's primary action above the safe area and the keyboard. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        className="gap-2 border-t border-border bg-card px-5 pt-3"
        style={{ paddingBottom: bottom + 12 }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

type Props = { header?: ReactNode; footer?: ReactNode; children: ReactNode };

export function Screen({ header, footer, children }: Props): ReactNode {
  return (
    <View className="flex-1 bg-background">
      {header}
      <View className="flex-1">{children}</View>
      {!!footer && <Footer>{footer}</Footer>}
    </View>
  );
}

/** The indicator shows only for a pull, not for a refetch in the background. */
export function useRefreshControl(
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}

type ScrollBodyProps = { onRefresh?(): Promise<unknown>; children: ReactNode };

/** The padded, keyboard-aware body of a screen, with 12 points between its children. */
export function ScrollBody({ onRefresh, children }: ScrollBodyProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
    >
      <View className="gap-3 px-5 pt-4" style={{ paddingBottom: bottom + 24 }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
