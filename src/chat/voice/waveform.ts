export const WAVEFORM_BAR_COUNT = 28;
const SILENCE_DECIBELS = -60;

/** Converts the recorder's dBFS metering to a level from 0 to 100. */
export function convertMeteringToLevel(decibels = SILENCE_DECIBELS): number {
  const ratio = 1 - decibels / SILENCE_DECIBELS;
  return Math.round(100 * Math.min(1, Math.max(0, ratio)));
}

/** Stretches or shrinks `levels` to `WAVEFORM_BAR_COUNT` bars, keeping each interval's peak. */
export function resampleWaveform(levels: number[]): number[] {
  const levelsPerBar = levels.length / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, barIndex) => {
    const startIndex = Math.floor(barIndex * levelsPerBar);
    const endIndex = Math.max(startIndex + 1, Math.round((barIndex + 1) * levelsPerBar));
    return Math.max(0, ...levels.slice(startIndex, endIndex));
  });
}
