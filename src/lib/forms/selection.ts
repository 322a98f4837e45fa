/** Removes `items` from `selection` when all of them are in it, and otherwise adds them. */
export function toggleItems<Item>(selection: readonly Item[], items: readonly Item[]): Item[] {
  return items.every((item) => selection.includes(item))
    ? omitItems(selection, items)
    : mergeItems(selection, items);
}

/** Appends the `items` that `selection` lacks. */
export function mergeItems<Item>(selection: readonly Item[], items: readonly Item[]): Item[] {
  return [...new Set([...selection, ...items])];
}

export function omitItems<Item>(selection: readonly Item[], items: readonly Item[]): Item[] {
  return selection.filter((item) => !items.includes(item));
}
