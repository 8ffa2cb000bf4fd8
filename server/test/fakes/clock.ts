import type { Clock } from "../../src/adapters/types.ts";

export type FakeClock = Clock & { setNow(now: Date): void };

export function createFixedClock(initialNow: Date): FakeClock {
  let now = initialNow;
  return {
    getNow: () => now,
    setNow(newNow) {
      now = newNow;
    },
  };
}

/** Runs at the rate of the system clock, from the last time that was set. */
export function createRunningClock(): FakeClock {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(newNow) {
      offsetMs = newNow.getTime() - Date.now();
    },
  };
}
