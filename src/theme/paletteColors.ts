import { DEFAULT_BRAND, type Brand } from "./createTheme";

/** The curated color pairs of Create club. Each key has a translated name. */
export const PALETTES = {
  hardCourt: DEFAULT_BRAND,
  lawn: { primaryColor: "#0F6B43", accentColor: "#F7D548" },
  clay: { primaryColor: "#B4451D", accentColor: "#FFC857" },
  royal: { primaryColor: "#4B2A8A", accentColor: "#7FE3A0" },
  lagoon: { primaryColor: "#08707F", accentColor: "#FFB199" },
  crimson: { primaryColor: "#B3162F", accentColor: "#FFE3C2" },
  midnight: { primaryColor: "#14213D", accentColor: "#FCA311" },
  berry: { primaryColor: "#A3196B", accentColor: "#FFD1E8" },
  carbon: { primaryColor: "#17181C", accentColor: "#B8FF3C" },
  sunshine: { primaryColor: "#FFD60A", accentColor: "#1B1F3B" },
} satisfies Record<string, Brand>;

export type PaletteName = keyof typeof PALETTES;
