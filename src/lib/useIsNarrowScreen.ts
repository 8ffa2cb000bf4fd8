import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 330;

/** True on a small phone or with large system text, where rows give their icon's width to text. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
