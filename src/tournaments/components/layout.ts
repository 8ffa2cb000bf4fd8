import { useWindowDimensions } from "react-native";

export const CARD_GAP = 12;

const MATCH_CARD_HEIGHT = 96;
/** The limit that `Text` puts on the system's font scale. */
const MAX_FONT_SCALE = 1.5;

/** Match cards have one height, so that connectors and grid rows line up at any text size. */
export function useMatchCardHeight(): number {
  const { fontScale } = useWindowDimensions();
  return Math.round(MATCH_CARD_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE));
}
