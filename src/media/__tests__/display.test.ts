import { formatDuration, getThumbnailAspectRatio } from "../display";

describe("formatDuration", () => {
  it.each([
    [4, "0:04"],
    [59.7, "1:00"],
    [300, "5:00"],
  ])("formats %d seconds as %s", (durationSec, expectedText) => {
    expect(formatDuration(durationSec)).toBe(expectedText);
  });
});

describe("getThumbnailAspectRatio", () => {
  it.each([
    ["keeps the ratio of an ordinary photo", 1500, 1000, 3 / 2],
    ["limits a panorama", 4000, 500, 16 / 9],
    ["limits a screenshot", 900, 2000, 4 / 5],
    ["has a default for unknown dimensions", 0, 0, 4 / 3],
  ])("%s", (_, width, height, expectedRatio) => {
    expect(getThumbnailAspectRatio({ width, height })).toBe(expectedRatio);
  });
});
