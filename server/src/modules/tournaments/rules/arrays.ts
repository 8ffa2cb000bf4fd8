export function createIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function getItem<T>(items: readonly T[], index: number): T {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside an array of length ${items.length}`);
  }
  return item;
}
