/** The value with the most weight, of those that `weigh` gives for each item. */
export function commonest<Item, Value>(
  items: Iterable<Item>,
  weigh: (item: Item) => [value: Value, weight: number],
): Value | undefined {
  const weights = new Map<Value, number>();
  let best: Value | undefined;
  let heaviest = 0;
  for (const item of items) {
    const [value, weight] = weigh(item);
    const total = (weights.get(value) ?? 0) + weight;
    weights.set(value, total);
    if (total > heaviest) [best, heaviest] = [value, total];
  }
  return best;
}
