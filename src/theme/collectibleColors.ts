import { WHITE } from "./colors";

// Coins, cards and awards look the same in every club and in both color schemes.

export type Palette = {
  /** White text reaches 4.5:1 on both ends. */
  gradient: [string, string];
  highlight: string;
  onHighlight: string;
};

export const RARITY_PALETTES = {
  common: { gradient: ["#525F78", "#1F2637"], highlight: "#CBD3E1", onHighlight: "#171D2B" },
  rare: { gradient: ["#0A719B", "#082B45"], highlight: "#8BE4FF", onHighlight: "#06283D" },
  epic: { gradient: ["#7B2FE0", "#260A55"], highlight: "#FFD45C", onHighlight: "#2E1A00" },
} satisfies Record<string, Palette>;

export const AWARD_PALETTES = {
  most_wins: { gradient: ["#A8500A", "#4A1C03"], highlight: "#FFD45C", onHighlight: "#4A1C03" },
  best_climb: { gradient: ["#0C7A55", "#04301F"], highlight: "#9BF2C4", onHighlight: "#04301F" },
  top_predictor: { gradient: ["#6D35D6", "#260A55"], highlight: "#DCC6FF", onHighlight: "#260A55" },
} satisfies Record<string, Palette>;

export const ON_PALETTE_COLOR = WHITE;
export const ON_PALETTE_MUTED_COLOR = "#EEF0F7";

export const COIN_COLORS = { rim: "#E29A0B", face: "#FFD45C", seam: "#B87400" };

export const MEDAL_COLORS = ["#FFD45C", "#D5DBE6", "#F0B585"];
export const ON_MEDAL_COLOR = "#2E1A00";

export const PACK_STAGE_COLOR = "#0B0D16";
