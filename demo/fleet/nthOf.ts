/** The item at `index`, starting over when the list runs out. */
export function nthOf<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}
