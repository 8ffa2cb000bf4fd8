import { createHash } from "node:crypto";

export type Random = {
  /** Returns an integer from 0 to `length - 1`. */
  getIndex(length: number): number;
  pickItem<T>(items: readonly T[]): T;
  pickDistinctItems<T>(items: readonly T[], count: number): T[];
};

/** The same `seed` gives the same sequence. */
export function createRandom(seed: string): Random {
  let drawCount = 0;

  function getIndex(length: number): number {
    drawCount += 1;
    return createHash("md5").update(`${seed}:${drawCount}`).digest().readUInt32BE() % length;
  }

  function pickItem<T>(items: readonly T[]): T {
    return items[getIndex(items.length)] as T;
  }

  function pickDistinctItems<T>(items: readonly T[], count: number): T[] {
    const pickedItems = new Set<T>();
    while (pickedItems.size < count) {
      pickedItems.add(pickItem(items));
    }
    return [...pickedItems];
  }

  return { getIndex, pickItem, pickDistinctItems };
}
