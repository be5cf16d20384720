export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += getValue(item);
  return sum;
}

/** `items` must not be empty. */
export function averageBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return sumBy(items, getValue) / items.length;
}

/** `[a, b, c]` gives `[[a, b], [b, c]]`. */
export function listAdjacentPairs<Item extends object>(items: readonly Item[]): [Item, Item][] {
  const pairs: [Item, Item][] = [];
  let previous: Item | undefined;
  for (const item of items) {
    if (previous) pairs.push([previous, item]);
    previous = item;
  }
  return pairs;
}
