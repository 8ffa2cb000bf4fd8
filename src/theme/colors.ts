import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

extend([a11yPlugin]);

export const WHITE = "#FFFFFF";
export const BLACK = "#000000";
const MIN_TEXT_CONTRAST = 4.5;
const MIX_STEP_COUNT = 50;
const MAX_GREY_CHANNEL_SPREAD = 24;

export function getContrast(firstColor: string, secondColor: string): number {
  return colord(firstColor).contrast(secondColor);
}

/** Mixes in sRGB, as a translucent `overlay` with opacity `ratio` would. */
export function mixColors(base: string, overlay: string, ratio: number): string {
  const from = colord(base).toRgb();
  const to = colord(overlay).toRgb();
  const mixChannel = (channel: "r" | "g" | "b"): number =>
    from[channel] + (to[channel] - from[channel]) * ratio;
  return colord({ r: mixChannel("r"), g: mixChannel("g"), b: mixChannel("b") }).toHex();
}

export function setOpacity(color: string, opacity: number): string {
  return colord(color).alpha(opacity).toRgbString();
}

export function isGrey(color: string): boolean {
  const { r, g, b } = colord(color).toRgb();
  return Math.max(r, g, b) - Math.min(r, g, b) <= MAX_GREY_CHANNEL_SPREAD;
}

export function isReadable(color: string, backgrounds: string[]): boolean {
  return backgrounds.every((background) => getContrast(color, background) >= MIN_TEXT_CONTRAST);
}

/** One of white and black reaches 4.5:1 on every color. */
export function getTextColor(background: string): string {
  return isReadable(WHITE, [background]) ? WHITE : BLACK;
}

/** Moves `color` toward `target` only as far as 4.5:1 against each of `backgrounds` requires. */
export function adjustForContrast(color: string, target: string, backgrounds: string[]): string {
  for (let step = 0; step < MIX_STEP_COUNT; step += 1) {
    const candidate = mixColors(color, target, step / MIX_STEP_COUNT);
    if (isReadable(candidate, backgrounds)) {
      return candidate;
    }
  }
  return target;
}
