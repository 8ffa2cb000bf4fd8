import clsx from "clsx";
import type { ReactNode } from "react";
import { StyleSheet, Text as NativeText, type TextProps } from "react-native";
import type { ColorName } from "@/theme/createTheme";
import { useTheme } from "@/theme/ThemeProvider";

type Variant = "hero" | "title" | "heading" | "body" | "small" | "caption" | "tiny";
type Weight = "regular" | "medium" | "semibold" | "bold";

const SIZE_CLASSES: Record<Variant, string> = {
  hero: "text-[32px] leading-[38px]",
  title: "text-[24px] leading-[30px]",
  heading: "text-[17px] leading-[22px]",
  body: "text-[16px] leading-[22px]",
  small: "text-[14px] leading-[19px]",
  caption: "text-[13px] leading-[17px]",
  tiny: "text-[11px] leading-[14px]",
};

const WEIGHT_CLASSES: Record<Weight, string> = {
  regular: "font-regular",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};

const DEFAULT_WEIGHTS: Partial<Record<Variant, Weight>> = {
  hero: "bold",
  title: "bold",
  heading: "semibold",
};

// Phones mirror "left" and "right" in right-to-left languages.
const ALIGN_CLASSES = { start: "text-left", center: "text-center", end: "text-right" };

type Props = TextProps & {
  variant?: Variant;
  weight?: Weight;
  color?: ColorName;
  align?: keyof typeof ALIGN_CLASSES;
  /** Tabular figures, for scores, times and money. */
  isNumeric?: boolean;
};

export function Text({
  variant = "body",
  weight = DEFAULT_WEIGHTS[variant] ?? "regular",
  color = "foreground",
  align = "start",
  isNumeric,
  className,
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={1.5}
      className={clsx(
        SIZE_CLASSES[variant],
        WEIGHT_CLASSES[weight],
        ALIGN_CLASSES[align],
        className,
      )}
      // NativeWind appends to a style array in place, which would keep the classes of earlier renders.
      style={StyleSheet.flatten([
        { color: colors[color] },
        isNumeric && { fontVariant: ["tabular-nums"] },
        style,
      ])}
      {...props}
    />
  );
}
