const AVATAR_COLORS = [
  { background: "#FFD9C7", text: "#7C2D0B" },
  { background: "#FFD3E2", text: "#871447" },
  { background: "#D1F2DA", text: "#135C2E" },
  { background: "#FFE9A6", text: "#654A00" },
  { background: "#EAD9FF", text: "#55209B" },
  { background: "#D3E6FF", text: "#16458F" },
  { background: "#CCF1F0", text: "#0B5A59" },
] as const;

/** A name always gets the same pair. */
export function getAvatarColors(name: string): { background: string; text: string } {
  const hash = Array.from(name).reduce((sum, letter) => sum + (letter.codePointAt(0) ?? 0), 0);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}

export const CARD_SHADOW = { boxShadow: "0 4px 14px rgba(14, 21, 38, 0.05)" };
export const FLOATING_SHADOW = { boxShadow: "0 8px 24px rgba(14, 21, 38, 0.28)" };

export const SCREEN_PADDING = 20;

/** Keeps a focused field, and the button or footer under it, above the keyboard. */
export const KEYBOARD_CLEARANCE = 110;
