import { expect, it } from "vitest";
import { drawPack, drawRarity } from "./rules.ts";

it("draws 75% common, 20% rare and 5% epic cards", () => {
  const counts = { common: 0, rare: 0, epic: 0 };

  for (let percentile = 0.5; percentile < 100; percentile += 1) {
    counts[drawRarity(() => percentile / 100)] += 1;
  }

  expect(counts).toEqual({ common: 75, rare: 20, epic: 5 });
});

it.each([
  [0, "first"],
  [0.999, "last"],
])("draws three cards of the member at the random value %f", (value, expectedId) => {
  const pack = drawPack(["first", "middle", "last"], () => value);

  expect(pack.map(({ subjectUserId }) => subjectUserId)).toEqual(Array(3).fill(expectedId));
});
