/** Things that are linked into ever larger sets. */
export class LinkedSets<Item> {
  private readonly parents = new Map<Item, Item>();

  /** The same item for every member of a set. */
  leaderOf(item: Item): Item {
    let leader = item;
    for (let up; (up = this.parents.get(leader)) !== undefined;) leader = up;
    if (leader !== item) this.parents.set(item, leader);
    return leader;
  }

  link(items: readonly Item[]) {
    const leader = this.leaderOf(items[0]!);
    for (const item of items) {
      const other = this.leaderOf(item);
      if (other !== leader) this.parents.set(other, leader);
    }
  }
}

export function addTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item) {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
