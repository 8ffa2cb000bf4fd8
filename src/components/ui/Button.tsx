import clsx from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useIsOnline } from "@/api/hooks";
import type { ColorName } from "@/theme/createTheme";
import { useTheme } from "@/theme/ThemeProvider";
import { CountBadge } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Variant = "primary" | "secondary" | "accent" | "danger" | "ghost" | "header";

const CONTAINER_CLASSES: Record<Variant, string> = {
  primary: "border border-primaryBorder bg-primary",
  secondary: "bg-tint",
  accent: "bg-accent",
  danger: "bg-lossTint",
  ghost: "bg-transparent",
  header: "bg-headerOverlay",
};

const LABEL_COLORS: Record<Variant, ColorName> = {
  primary: "onPrimary",
  secondary: "link",
  accent: "onAccent",
  danger: "loss",
  ghost: "link",
  header: "onHeader",
};

type CommonProps = {
  label: string;
  onPress(): void;
  variant?: Variant;
  /** 56 or 44 points high. */
  size?: "large" | "small";
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
};

type ButtonProps = CommonProps & {
  icon?: IconName;
  endIcon?: IconName;
  /** Offline, the button is disabled and says why. Set it on every write. */
  requiresConnection?: boolean;
  accessibilityLabel?: string;
};

export function Button(props: ButtonProps): ReactNode {
  const { label, icon, endIcon, variant = "primary", size = "large", isLoading } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = !useIsOnline() && props.requiresConnection;
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={props.isDisabled || isLoading || isOffline}
      onPress={() => props.onPress()}
      className={clsx(
        "flex-row items-center justify-center gap-2 rounded-button px-4 py-1",
        size === "large" ? "min-h-14" : "min-h-11",
        CONTAINER_CLASSES[variant],
        props.className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={size === "large" ? 20 : 18} />
      )}
      <View className="shrink">
        <Text
          variant={size === "large" ? "body" : "small"}
          weight="semibold"
          color={color}
          align="center"
        >
          {label}
        </Text>
        {isOffline && (
          <Text variant="tiny" color={color} align="center">
            {t("common.needsConnection")}
          </Text>
        )}
      </View>
      {endIcon && <Icon name={endIcon} color={color} />}
    </Touchable>
  );
}

type IconButtonProps = CommonProps & { icon: IconName; badgeCount?: number };

/** Round at 44 points, as in a header; square at 56 points, beside a footer's button. */
export function IconButton(props: IconButtonProps): ReactNode {
  const { label, icon, variant = "header", size = "small", badgeCount = 0, isLoading } = props;
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={props.isDisabled || isLoading}
      onPress={() => props.onPress()}
      className={clsx(
        "items-center justify-center",
        size === "large" ? "h-14 w-14 rounded-button" : "h-11 w-11 rounded-full",
        CONTAINER_CLASSES[variant],
        props.className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
      <CountBadge count={badgeCount} className="absolute -end-1 -top-1" />
    </Touchable>
  );
}
