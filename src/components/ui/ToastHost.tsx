import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { FLOATING_SHADOW } from "@/theme/constants";
import { Icon } from "./Icon";
import { Text } from "./Text";

function ToastCard({ message, isError }: { message?: string; isError?: boolean }): ReactNode {
  return (
    <View
      role="status"
      className="mx-5 flex-row items-center gap-2.5 rounded-button border border-border bg-card px-4 py-3"
      style={FLOATING_SHADOW}
    >
      <Icon
        name={isError ? "alert-circle" : "checkmark-circle"}
        color={isError ? "loss" : "link"}
      />
      <Text variant="small" weight="medium" className="shrink">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} isError />,
};

/** Toasts ignore touches, so the controls under them stay usable. */
export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-0 top-0" style={{ pointerEvents: "none" }}>
      <Toast config={TOAST_CONFIG} topOffset={top + 12} swipeable={false} />
    </View>
  );
}
