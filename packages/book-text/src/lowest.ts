/** The first of the items that cost least. */
export function lowest<Item>(items: Item[], cost: (item: Item) => number): Item | undefined {
  let best = items[0];
  let bestCost = Infinity;
  for (const item of items) {
    const itemCost = cost(item);
    if (itemCost < bestCost) [best, bestCost] = [item, itemCost];
  }
  return best;
}
