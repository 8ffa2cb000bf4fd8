export function splitIntoChunks<T>(items: T[], chunkSize: number): T[][] {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** `Map.groupBy` requires Node 21. */
export function groupByKey<T, Key>(items: T[], getKey: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
