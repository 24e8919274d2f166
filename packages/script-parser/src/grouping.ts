export type NonEmptyArray<Item> = [Item, ...Item[]];

export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, NonEmptyArray<Item>> {
  const groups = new Map<Key, NonEmptyArray<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Splits `items` into runs. An item joins the current run if `isSameRun` accepts it after the run's last item. */
export function groupAdjacent<Item>(
  items: readonly Item[],
  isSameRun: (previousItem: Item, item: Item) => boolean,
): NonEmptyArray<Item>[] {
  const runs: NonEmptyArray<Item>[] = [];
  let run: NonEmptyArray<Item> | undefined;
  let previousItem: Item | undefined;
  for (const item of items) {
    if (run && previousItem !== undefined && isSameRun(previousItem, item)) {
      run.push(item);
    } else {
      run = [item];
      runs.push(run);
    }
    previousItem = item;
  }
  return runs;
}
