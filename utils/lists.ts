/** The list with the item added, or without it if it was there. */
export const toggled = <Item>(items: readonly Item[] | undefined, item: Item): Item[] =>
  items?.includes(item) ? items.filter((other) => other !== item) : [...(items ?? []), item];
