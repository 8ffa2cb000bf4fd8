import clsx from "clsx";
import type { ReactNode } from "react";
import { StyleSheet, Text as NativeText, type TextProps } from "react-native";
import { useLanguage } from "@/i18n/language";
import type { ColorName } from "@/theme/createTheme";
import { useTheme } from "@/theme/ThemeProvider";

type Variant = "hero" | "title" | "heading" | "body" | "small" | "caption" | "tiny";
type Weight = "regular" | "medium" | "semibold" | "bold";

const FONT_SIZES: Record<Variant, number> = {
  hero: 32,
  title: 24,
  heading: 17,
  body: 16,
  small: 14,
  caption: 13,
  tiny: 11,
};

const LINE_HEIGHTS: Record<Variant, number> = {
  hero: 38,
  title: 30,
  heading: 22,
  body: 22,
  small: 19,
  caption: 17,
  tiny: 14,
};

/** A truncated line clips to its height, which would cut the dots under Arabic letters. */
const ARABIC_LINE_HEIGHT_RATIO = 1.6;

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
  const fontSize = FONT_SIZES[variant];
  const isClippedArabic = useLanguage() === "ar" && props.numberOfLines !== undefined;
  const lineHeight = isClippedArabic
    ? Math.round(fontSize * ARABIC_LINE_HEIGHT_RATIO)
    : LINE_HEIGHTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={1.5}
      className={clsx(WEIGHT_CLASSES[weight], ALIGN_CLASSES[align], className)}
      // NativeWind appends to a style array in place, which would keep the classes of earlier renders.
      style={StyleSheet.flatten([
        { color: colors[color], fontSize, lineHeight },
        isNumeric && { fontVariant: ["tabular-nums"] },
        style,
      ])}
      {...props}
    />
  );
}
