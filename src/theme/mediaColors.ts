import { BLACK, setOpacity, WHITE } from "./colors";

/** Photos and videos are shown on black in both color schemes. */
export const MEDIA_COLORS = {
  backdrop: BLACK,
  overlay: setOpacity(BLACK, 0.6),
  control: setOpacity(WHITE, 0.18),
  foreground: WHITE,
};
