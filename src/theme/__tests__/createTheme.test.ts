import { colord } from "colord";
import fc from "fast-check";
import { getContrast, mixColors } from "../colors";
import { createTheme } from "../createTheme";

const colorArbitrary = fc.oneof(
  fc.constantFrom("#FFFFFF", "#000000", "#FFFF00", "#777777"),
  fc.integer({ min: 0, max: 0xffffff }).map((value) => `#${value.toString(16).padStart(6, "0")}`),
);

function applyOverlay(background, overlay) {
  return mixColors(background, colord(overlay).alpha(1).toHex(), colord(overlay).alpha());
}

function listTextPairs(colors) {
  const surfaces = [colors.background, colors.card, colors.tint];
  const gradient = [colors.primary, colors.headerEnd];
  const pairAll = (texts, backgrounds) =>
    texts.flatMap((text) => backgrounds.map((background) => [text, background]));
  return [
    ...pairAll([colors.foreground, colors.muted, colors.link, colors.win, colors.loss], surfaces),
    ...pairAll([colors.onHeader, colors.onHeaderMuted, colors.headerAccent], gradient),
    ...gradient.map((color) => [colors.onHeader, applyOverlay(color, colors.headerOverlay)]),
    [colors.onPrimary, colors.primary],
    [colors.onAccent, colors.accent],
    [colors.tabActive, colors.tabBar],
    [colors.warning, colors.warningTint],
    [colors.loss, colors.lossTint],
  ];
}

it.each(["light", "dark"])("gives 4.5:1 text for any two club colors in %s mode", (colorScheme) => {
  const property = fc.property(colorArbitrary, colorArbitrary, (primaryColor, accentColor) => {
    const { colors } = createTheme({ primaryColor, accentColor }, colorScheme);

    const unreadablePairs = listTextPairs(colors).filter((pair) => getContrast(...pair) < 4.5);

    expect(unreadablePairs).toEqual([]);
  });
  fc.assert(property, { numRuns: 1000 });
});
