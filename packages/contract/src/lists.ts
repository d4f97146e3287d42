/** For ids and instants, whose order is that of their code units. `localeCompare` is far slower. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

/** `Map.groupBy`, which Node 20, Hermes and older browsers lack. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
