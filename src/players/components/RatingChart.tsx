import { useId, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { useIsRightToLeft } from "@/i18n/language";
import { playSelectionHaptic } from "@/lib/haptics";
import { useTheme } from "@/theme/ThemeProvider";
import {
  calculateChartPoints,
  createLinePath,
  findNearestPointIndex,
  type Point,
} from "../chartLayout";

const HEIGHT = 112;
const INSET = 9;
/** A drag scrubs after this many horizontal points, and leaves a vertical drag to the scroll view. */
const DRAG_THRESHOLD = 6;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

function ChartShapes({
  points,
  width,
  selectedIndex,
}: {
  points: Point[];
  width: number;
  selectedIndex: number | null;
}): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId().replace(/\W/g, "");
  const linePath = createLinePath(points);
  const marker = points.at(selectedIndex ?? -1);
  return (
    <Svg width={width} height={HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.link} stopOpacity={0.24} />
          <Stop offset={1} stopColor={colors.link} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${linePath} V${HEIGHT} H${points[0]?.x} Z`} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.link}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {marker && selectedIndex !== null && (
        <Path d={`M${marker.x},0 V${HEIGHT}`} stroke={colors.muted} strokeDasharray="3 4" />
      )}
      {marker && (
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={6}
          fill={colors.accent}
          stroke={colors.link}
          strokeWidth={2.5}
        />
      )}
    </Svg>
  );
}

type Props = {
  /** Two or more, oldest first. */
  ratings: number[];
  /** Null while the user is not scrubbing. */
  selectedIndex: number | null;
  onSelect(index: number | null): void;
};

export function RatingChart({ ratings, selectedIndex, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const isRightToLeft = useIsRightToLeft();
  const [width, setWidth] = useState(0);
  const points = calculateChartPoints(ratings, { width, height: HEIGHT, inset: INSET }).map(
    ({ x, y }) => ({
      x: isRightToLeft ? width - x : x,
      y,
    }),
  );
  const lastIndex = ratings.length - 1;
  const currentIndex = selectedIndex ?? lastIndex;

  function scrubTo({ x }: { x: number }): void {
    const index = findNearestPointIndex(points, x);
    if (index !== selectedIndex) {
      playSelectionHaptic();
      onSelect(index);
    }
  }

  function adjustSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === "increment" ? 1 : -1;
    onSelect(Math.min(Math.max(currentIndex + step, 0), lastIndex));
  }

  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onBegin(({ x }) => onSelect(findNearestPointIndex(points, x)))
    .onUpdate(scrubTo)
    .onFinalize(() => onSelect(null));

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t("players.ratingHistory")}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={currentIndex}
        aria-valuetext={String(ratings[currentIndex])}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustSelection}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: HEIGHT }}
      >
        {width > 0 && <ChartShapes points={points} width={width} selectedIndex={selectedIndex} />}
      </View>
    </GestureDetector>
  );
}
