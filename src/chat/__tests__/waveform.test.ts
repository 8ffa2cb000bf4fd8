import { convertMeteringToLevel, resampleWaveform, WAVEFORM_BAR_COUNT } from "../voice/waveform";

describe("convertMeteringToLevel", () => {
  it.each([
    [-160, 0],
    [-30, 50],
    [3, 100],
    [undefined, 0],
  ])("maps %s dBFS to %d", (decibels, expectedLevel) => {
    expect(convertMeteringToLevel(decibels)).toBe(expectedLevel);
  });
});

describe("resampleWaveform", () => {
  it("keeps a short peak of a long recording", () => {
    const levels = [...Array(2999).fill(10), 90];

    expect(resampleWaveform(levels).at(-1)).toBe(90);
  });

  it("stretches a short recording over every bar", () => {
    expect(resampleWaveform([40])).toEqual(Array(WAVEFORM_BAR_COUNT).fill(40));
  });
});
