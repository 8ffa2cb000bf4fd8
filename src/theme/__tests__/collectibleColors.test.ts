import { AWARD_PALETTES, ON_PALETTE_MUTED_COLOR, RARITY_PALETTES } from "../collectibleColors";
import { isReadable } from "../colors";

describe.each(Object.entries({ ...RARITY_PALETTES, ...AWARD_PALETTES }))("%s", (_, palette) => {
  it("has readable muted text on its gradient", () => {
    expect(isReadable(ON_PALETTE_MUTED_COLOR, palette.gradient)).toBe(true);
  });

  it("has readable text on its highlight", () => {
    expect(isReadable(palette.onHighlight, [palette.highlight])).toBe(true);
  });
});
