import {
  adjustForContrast,
  BLACK,
  getContrast,
  getTextColor,
  isGrey,
  isReadable,
  mixColors,
  setOpacity,
  WHITE,
} from "./colors";

export type ColorScheme = "light" | "dark";
export type Brand = { primaryColor: string; accentColor: string };

export const DEFAULT_BRAND: Brand = { primaryColor: "#1747C4", accentColor: "#D9F43B" };

const TAB_BAR_COLOR = "#11141B";
const HEADER_OVERLAY_OPACITY = 0.14;
/** Below this, a filled button needs an outline to stand out from a card. */
const MIN_FILL_CONTRAST = 1.5;

const SURFACE_COLORS = {
  light: {
    background: "#F4F6FA",
    card: "#FFFFFF",
    border: "#E3E7EF",
    foreground: "#0E1526",
    muted: "#5B6478",
    warning: "#8A4B00",
    warningTint: "#FFEFD2",
    lossTint: "#FCEBED",
  },
  dark: {
    background: "#0E0F12",
    card: "#1A1C21",
    border: "#2B2E36",
    foreground: "#F5F6F8",
    muted: "#A0A7B6",
    warning: "#FFC56B",
    warningTint: "#3A2A10",
    lossTint: "#38191F",
  },
};

const FIXED_COLORS = {
  winFill: "#12803F",
  lossFill: "#C8273A",
  inverse: "#2A2E38",
  onInverse: WHITE,
  scrim: setOpacity(BLACK, 0.55),
  tabBar: TAB_BAR_COLOR,
  tabInactive: "#A0A7B6",
};

type HeaderColorName =
  "headerEnd" | "onHeader" | "onHeaderMuted" | "headerOverlay" | "headerAccent";
type BrandColorName =
  "primary" | "onPrimary" | "primaryBorder" | "accent" | "onAccent" | "tabActive";

export type ColorName =
  | keyof (typeof SURFACE_COLORS)["light"]
  | keyof typeof FIXED_COLORS
  | HeaderColorName
  | BrandColorName
  | "tint"
  | "link"
  | "win"
  | "loss";

export type Theme = { colorScheme: ColorScheme; colors: Record<ColorName, string> };

function createHeaderColors({ primaryColor, accentColor }: Brand): Record<HeaderColorName, string> {
  const onHeader = getTextColor(primaryColor);
  const deepShade = mixColors(primaryColor, BLACK, onHeader === WHITE ? 0.55 : 0.14);
  const headerEnd = adjustForContrast(deepShade, primaryColor, [onHeader]);
  const gradient = [primaryColor, headerEnd];
  const overlaidGradient = gradient.map((color) =>
    mixColors(color, onHeader, HEADER_OVERLAY_OPACITY),
  );
  const oppositeColor = onHeader === WHITE ? BLACK : WHITE;
  const overlayColor = isReadable(onHeader, overlaidGradient) ? onHeader : oppositeColor;
  return {
    headerEnd,
    onHeader,
    onHeaderMuted: adjustForContrast(mixColors(onHeader, primaryColor, 0.2), onHeader, gradient),
    headerOverlay: setOpacity(overlayColor, HEADER_OVERLAY_OPACITY),
    headerAccent: adjustForContrast(accentColor, onHeader, gradient),
  };
}

/** A dark grey accent, once readable, would be dimmer than the inactive tabs. */
function getActiveTabColor(accentColor: string): string {
  return isGrey(accentColor) ? WHITE : adjustForContrast(accentColor, WHITE, [TAB_BAR_COLOR]);
}

/** Derives every token from a club's two colors. Any pair gives 4.5:1 text. */
export function createTheme(brand: Brand, colorScheme: ColorScheme): Theme {
  const { primaryColor, accentColor } = brand;
  const surfaces = SURFACE_COLORS[colorScheme];
  const isDark = colorScheme === "dark";
  const textExtreme = isDark ? WHITE : BLACK;
  const readablePrimary = adjustForContrast(primaryColor, textExtreme, [surfaces.card]);
  const tint = mixColors(surfaces.card, readablePrimary, isDark ? 0.13 : 0.1);
  const backgrounds = [surfaces.background, surfaces.card, tint];
  const link = adjustForContrast(primaryColor, textExtreme, backgrounds);
  const hasVisibleFill = getContrast(primaryColor, surfaces.card) >= MIN_FILL_CONTRAST;
  return {
    colorScheme,
    colors: {
      ...surfaces,
      ...FIXED_COLORS,
      ...createHeaderColors(brand),
      primary: primaryColor,
      onPrimary: getTextColor(primaryColor),
      primaryBorder: hasVisibleFill ? primaryColor : link,
      accent: accentColor,
      onAccent: getTextColor(accentColor),
      tabActive: getActiveTabColor(accentColor),
      tint,
      link,
      win: adjustForContrast(FIXED_COLORS.winFill, textExtreme, backgrounds),
      loss: adjustForContrast(FIXED_COLORS.lossFill, textExtreme, [
        ...backgrounds,
        surfaces.lossTint,
      ]),
    },
  };
}
