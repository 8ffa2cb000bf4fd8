import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Text } from "@/components/ui";
import { useIsRightToLeft } from "@/i18n/language";
import { WHITE } from "@/theme/colors";
import { FLOATING_SHADOW } from "@/theme/constants";
import { useTheme } from "@/theme/ThemeProvider";

const THUMB_SIZE = 30;
const TRACK_HEIGHT = 22;
const ACCESSIBILITY_STEP_COUNT = 20;

type Props = {
  label: string;
  /** From 0 to `max`. */
  value: number;
  max: number;
  /** Returns the color that a value of this slider gives. */
  getColor(value: number): string;
  onChange(value: number): void;
};

export function ColorSlider({ label, value, max, getColor, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  const [width, setWidth] = useState(0);
  const travel = Math.max(width - THUMB_SIZE, 1);
  // Six even steps hit every corner of the hue circle.
  const getStop = (step: number): string => getColor((step / 6) * max);

  function changeValue(newValue: number): void {
    onChange(Math.round(Math.min(Math.max(newValue, 0), max)));
  }

  function moveThumb({ x }: { x: number }): void {
    const offset = isRightToLeft ? width - x : x;
    changeValue(((offset - THUMB_SIZE / 2) / travel) * max);
  }

  const pan = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(moveThumb).onUpdate(moveThumb);

  return (
    <View>
      <Text aria-hidden variant="small" weight="medium" color="muted">
        {label}
      </Text>
      <GestureDetector gesture={pan}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={max}
          aria-valuenow={Math.round(value)}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) => {
            const direction = nativeEvent.actionName === "increment" ? 1 : -1;
            changeValue(value + (direction * max) / ACCESSIBILITY_STEP_COUNT);
          }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          className="h-11 justify-center"
        >
          <LinearGradient
            colors={[getStop(0), getStop(1), ...[2, 3, 4, 5, 6].map(getStop)]}
            start={{ x: isRightToLeft ? 1 : 0, y: 0 }}
            end={{ x: isRightToLeft ? 0 : 1, y: 0 }}
            style={{
              height: TRACK_HEIGHT,
              borderRadius: TRACK_HEIGHT / 2,
              borderWidth: 1,
              borderColor: colors.border,
            }}
          />
          <View
            className="absolute rounded-full border-[3px]"
            style={{
              ...FLOATING_SHADOW,
              width: THUMB_SIZE,
              height: THUMB_SIZE,
              start: (value / max) * travel,
              borderColor: WHITE,
              backgroundColor: getColor(value),
            }}
          />
        </View>
      </GestureDetector>
    </View>
  );
}
