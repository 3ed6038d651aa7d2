type Comparator<Item> = (first: Item, second: Item) => number;

function mergeSorted<Item>(first: Item[], second: Item[], compare: Comparator<Item>): Item[] {
  const merged: Item[] = [];
  let secondIndex = 0;
  for (const item of first) {
    while (secondIndex < second.length && compare(second[secondIndex] as Item, item) < 0) {
      merged.push(second[secondIndex++] as Item);
    }
    merged.push(item);
  }
  return merged.concat(second.slice(secondIndex));
}

/**
 * Returns a sort function for successive versions of one list of immutable items. It sorts only
 * the items that the previous call did not have, so a change of one item costs linear time.
 */
export function createIncrementalSorter<Item extends object>(
  compare: Comparator<Item>,
): (items: readonly Item[]) => readonly Item[] {
  let sortedItems: Item[] = [];
  return (items) => {
    const addedItems = new Set(items);
    const retainedItems = sortedItems.filter((item) => addedItems.delete(item));
    sortedItems = mergeSorted(retainedItems, [...addedItems].sort(compare), compare);
    return sortedItems;
  };
}
