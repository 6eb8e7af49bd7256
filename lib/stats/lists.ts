export function sumOf<Item>(items: Item[], valueOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + valueOf(item), 0);
}

/** Splits a list that runs oldest first. An odd item goes to the later half. */
export function halvesOf<Item>(items: Item[]): { earlier: Item[]; later: Item[] } {
  const middle = Math.floor(items.length / 2);
  return { earlier: items.slice(0, middle), later: items.slice(middle) };
}
