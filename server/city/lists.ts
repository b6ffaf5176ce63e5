/** Many lists of numbers in two typed arrays. List `n` runs from `items[starts[n]]` to before `items[starts[n + 1]]`. */
export interface PackedLists {
  starts: Uint32Array;
  items: Uint32Array;
}

export function packLists(lists: readonly (readonly number[])[]): PackedLists {
  const starts = new Uint32Array(lists.length + 1);
  lists.forEach((list, index) => (starts[index + 1] = starts[index]! + list.length));
  const items = new Uint32Array(starts[lists.length]!);
  lists.forEach((list, index) => items.set(list, starts[index]));
  return { starts, items };
}

export function listAt({ starts, items }: PackedLists, index: number): Uint32Array {
  return items.subarray(starts[index], starts[index + 1]);
}

export function emptyLists<T = number>(count: number): T[][] {
  return Array.from({ length: count }, () => []);
}

export function addTo<K, V>(groups: Map<K, V[]>, key: K, value: V): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

export function groupBy<K, V>(values: Iterable<V>, keyOf: (value: V) => K): Map<K, V[]> {
  const groups = new Map<K, V[]>();
  for (const value of values) addTo(groups, keyOf(value), value);
  return groups;
}

/** Where `value` is, or would go, in a sorted list. */
export function sortedIndex<T extends number | string>(sorted: ArrayLike<T>, value: T): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle]! < value) low = middle + 1;
    else high = middle;
  }
  return low;
}
