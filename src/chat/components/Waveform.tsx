import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "@/theme/createTheme";
import { useTheme } from "@/theme/ThemeProvider";

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 24;
const UNPLAYED_OPACITY = 0.45;

type Props = {
  /** From 0 to 100. */
  levels: number[];
  /** The played fraction, which is drawn at full strength. */
  progress: number;
  color: ColorName;
};

export function Waveform({ levels, progress, color }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="h-11 flex-row items-center justify-between">
      {levels.map((level, index) => (
        <View
          key={index}
          style={{
            width: 2.5,
            height: Math.max(MIN_BAR_HEIGHT, (level / 100) * MAX_BAR_HEIGHT),
            borderRadius: 2,
            backgroundColor: colors[color],
            opacity: index < progress * levels.length ? 1 : UNPLAYED_OPACITY,
          }}
        />
      ))}
    </View>
  );
}
