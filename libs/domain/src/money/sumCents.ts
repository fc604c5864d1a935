export function sumCents<Item>(items: readonly Item[], getCents: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getCents(item), 0);
}
