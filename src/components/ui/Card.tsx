import clsx from "clsx";
import { Children, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useIsRightToLeft } from "@/i18n/language";
import { CARD_SHADOW } from "@/theme/constants";
import { Text } from "./Text";

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={clsx("rounded-card border border-border bg-card p-4", className)}
      style={CARD_SHADOW}
      {...props}
    />
  );
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="overflow-hidden rounded-card border border-border bg-card">
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={clsx(index > 0 && "border-t border-border")}>
          {row}
        </View>
      ))}
    </View>
  );
}

type CardRowProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a virtualized list whose rows together look like a `ListCard`. */
export function CardRow({ isFirst, isLast, children }: CardRowProps): ReactNode {
  return (
    <View
      className={clsx(
        "overflow-hidden border-x border-t border-border bg-card",
        isFirst && "rounded-t-card",
        isLast && "rounded-b-card border-b",
      )}
    >
      {children}
    </View>
  );
}

export function SectionLabel({
  label,
  className,
}: {
  label: string;
  className?: string;
}): ReactNode {
  const isRightToLeft = useIsRightToLeft();
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      color="muted"
      className={clsx("uppercase", !isRightToLeft && "tracking-[0.8px]", className)}
    >
      {label}
    </Text>
  );
}

export function Section({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-3 pt-2">
      <SectionLabel label={label} />
      {children}
    </View>
  );
}

const ENTRANCE_DURATION_MS = 220;
const ENTRANCE_STAGGER_MS = 50;

/** Fades its content in after the entrances of lower `index`. Reanimated honors reduced motion. */
export function Entrance({
  index = 0,
  children,
}: {
  index?: number;
  children: ReactNode;
}): ReactNode {
  const animation = FadeIn.duration(ENTRANCE_DURATION_MS).delay(index * ENTRANCE_STAGGER_MS);
  return <Animated.View entering={animation}>{children}</Animated.View>;
}
