import clsx from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "@/theme/createTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export type BadgeTone = "tint" | "accent" | "warning" | "danger" | "live" | "neutral" | "header";

const TONES: Record<BadgeTone, { className: string; color: ColorName }> = {
  tint: { className: "bg-tint", color: "link" },
  accent: { className: "bg-accent", color: "onAccent" },
  warning: { className: "bg-warningTint", color: "warning" },
  danger: { className: "bg-lossTint", color: "loss" },
  live: { className: "bg-lossFill", color: "onInverse" },
  neutral: { className: "bg-background", color: "muted" },
  header: { className: "bg-headerOverlay", color: "onHeader" },
};

type Props = { label: string; tone?: BadgeTone; icon?: IconName; className?: string };

/** A label that is not tappable. */
export function Badge({ label, tone = "tint", icon, className }: Props): ReactNode {
  const { color, className: toneClassName } = TONES[tone];
  return (
    <View
      className={clsx(
        "min-h-6 max-w-full flex-row items-center gap-1 rounded-chip px-2.5 py-1",
        toneClassName,
        className,
      )}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="caption" weight="semibold" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}

const MAX_SHOWN_COUNT = 99;

export function CountBadge({ count, className }: { count: number; className?: string }): ReactNode {
  if (count === 0) {
    return null;
  }
  return (
    <View
      className={clsx(
        "h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1",
        className,
      )}
    >
      <Text variant="tiny" weight="bold" color="onAccent" maxFontSizeMultiplier={1.1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
