/** Every batch but the last has `batchLength` items. */
export function splitIntoBatches<Item>(items: readonly Item[], batchLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchLength) }, (_, index) =>
    items.slice(index * batchLength, (index + 1) * batchLength),
  );
}
