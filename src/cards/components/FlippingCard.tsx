import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import type { Schemas } from "@/api/types";
import { RARITY_PALETTES } from "@/theme/collectibleColors";
import { setOpacity } from "@/theme/colors";
import { CardBack, getCardRadius, PlayerCard } from "./PlayerCard";

const FLIP_DELAY_MS = 250;
/** A rarer card turns more slowly. */
const FLIP_DURATIONS_MS = { common: 600, rare: 850, epic: 1200 };
const PERSPECTIVE = 900;

/** Shows the card's back when it mounts, then turns it over. Reanimated honors reduced motion. */
export function FlippingCard({ card, width }: { card: Schemas["Card"]; width: number }): ReactNode {
  const duration = FLIP_DURATIONS_MS[card.rarity];
  const progress = useSharedValue(0);
  useEffect(() => {
    const flip = withTiming(1, { duration, easing: Easing.inOut(Easing.cubic) });
    progress.set(withDelay(FLIP_DELAY_MS, flip));
  }, [progress, duration]);

  // The back turns to the edge in the first half, and the front turns from the edge in the second.
  const turnStyle = useAnimatedStyle(() => {
    const angle = progress.get() * 180;
    return {
      transform: [
        { perspective: PERSPECTIVE },
        { scale: interpolate(progress.get(), [0, 0.5, 1], [0.9, 1.08, 1]) },
        { rotateY: `${angle < 90 ? angle : angle - 180}deg` },
      ],
    };
  });
  const backStyle = useAnimatedStyle(() => ({ opacity: progress.get() < 0.5 ? 1 : 0 }));
  const frontStyle = useAnimatedStyle(() => ({ opacity: progress.get() < 0.5 ? 0 : 1 }));
  const glowColor = setOpacity(RARITY_PALETTES[card.rarity].highlight, 0.45);

  return (
    <Animated.View style={turnStyle}>
      <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>
        <CardBack width={width} />
      </Animated.View>
      <Animated.View style={frontStyle}>
        <View style={{ borderRadius: getCardRadius(width), boxShadow: `0 0 60px ${glowColor}` }}>
          <PlayerCard card={card} width={width} />
        </View>
      </Animated.View>
    </Animated.View>
  );
}
