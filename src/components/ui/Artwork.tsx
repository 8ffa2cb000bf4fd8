import { LinearGradient } from "expo-linear-gradient";
import { useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, G, Path, Pattern, Rect } from "react-native-svg";
import { useIsRightToLeft } from "@/i18n/language";
import { useTheme } from "@/theme/ThemeProvider";

/** A doubles court of 240 by 110 units, with service boxes and the net. */
const COURT_PATH = "M0 0H240V110H0ZM0 14H240M0 96H240M55 14V96M185 14V96M55 55H185M120 -6V116";

/** The club's gradient with court lines, behind a header's content. */
export function HeaderBackground(): ReactNode {
  const { colors } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <LinearGradient
        colors={[colors.primary, colors.headerEnd]}
        start={{ x: isRightToLeft ? 0.8 : 0.2, y: 0 }}
        end={{ x: isRightToLeft ? 0.2 : 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View
        className="absolute end-0 top-0"
        style={{ transform: [{ scaleX: isRightToLeft ? -1 : 1 }] }}
      >
        <Svg width={300} height={460}>
          <G transform="translate(205 -60) rotate(72) scale(1.9)">
            <Path
              d={COURT_PATH}
              fill="none"
              stroke={colors.onHeader}
              strokeOpacity={0.11}
              strokeWidth={1.4}
            />
          </G>
        </Svg>
      </View>
    </View>
  );
}

/** Diagonal stripes that fill the parent view. */
export function Stripes({ color, opacity }: { color: string; opacity: number }): ReactNode {
  const patternId = useId().replace(/\W/g, "");
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={20}
            height={20}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(45)"
          >
            <Rect width={2} height={20} fill={color} opacity={opacity} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

export function CourtIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={150} height={84} viewBox="-20 -23 280 156">
      <Rect x={-19} y={-22} width={278} height={154} rx={22} fill={colors.primary} />
      <Path d={COURT_PATH} fill="none" stroke={colors.onPrimary} strokeWidth={3.5} />
      <Circle cx={212} cy={40} r={12} fill={colors.accent} />
    </Svg>
  );
}

/** Netcord's mark: a ball that touches the cord of the net. */
export function NetcordMark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path
        d="M20 68V92M40 70V92M60 70V92M80 68V92M8 81H92"
        stroke={colors.onHeader}
        strokeOpacity={0.55}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M6 63Q50 73 94 63"
        fill="none"
        stroke={colors.onHeader}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Circle cx={56} cy={35} r={28} fill={colors.accent} />
      <Path
        d="M30 24Q54 30 48 62M65 8Q60 38 83 44"
        fill="none"
        stroke={colors.primary}
        strokeWidth={4}
      />
    </Svg>
  );
}
