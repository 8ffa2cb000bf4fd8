const path = require("node:path");

/** ThemeProvider sets one variable for each name. */
const COLOR_NAMES = `background card border foreground muted primary onPrimary primaryBorder accent
  onAccent tint link win loss winFill lossFill lossTint warning warningTint onHeader onHeaderMuted
  headerOverlay headerAccent inverse onInverse scrim`.split(/\s+/);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["app", "src", "dev/tools"].map((name) => path.join(__dirname, name, "**/*.{ts,tsx}")),
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Each weight is a font family of its own, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(COLOR_NAMES.map((name) => [name, `var(--${name})`])),
    },
    fontFamily: {
      regular: "Rubik_400Regular",
      medium: "Rubik_500Medium",
      semibold: "Rubik_600SemiBold",
      bold: "Rubik_700Bold",
    },
    extend: { borderRadius: { card: "22px", button: "14px", chip: "10px" } },
  },
};
