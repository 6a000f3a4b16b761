/** Sorts by descending value, stably. Equal values share a rank and the next rank is skipped: 1, 2, 2, 4. */
export function assignRanks<Item extends object>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): (Item & { rank: number })[] {
  let rank = 0;
  return [...items]
    .sort((first, second) => getValue(second) - getValue(first))
    .map((item, index, sortedItems) => {
      if (index === 0 || getValue(item) !== getValue(sortedItems[index - 1])) rank = index + 1;
      return { ...item, rank };
    });
}
