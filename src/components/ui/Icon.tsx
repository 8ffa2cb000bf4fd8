import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactNode } from "react";
import { useIsRightToLeft } from "@/i18n/language";
import type { ColorName } from "@/theme/createTheme";
import { useTheme } from "@/theme/ThemeProvider";

export type IconName = ComponentProps<typeof Ionicons>["name"];

const DIRECTIONAL_ICON_NAME = /back|forward|^send|^log-|^exit|^trending|^arrow-(un|re)do/;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color that is not a theme token. */
  customColor?: string;
};

/** Decorative: the surrounding control has the label. Arrows mirror in right-to-left languages. */
export function Icon({ name, size = 20, color = "foreground", customColor }: Props): ReactNode {
  const { colors } = useTheme();
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_ICON_NAME.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={customColor ?? colors[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
