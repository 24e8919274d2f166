export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 if there are no items. */
export function getFraction<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** Returns the first item with the highest score. */
export function findMaxBy<Item>(items: Iterable<Item>, getScore: (item: Item) => number): Item | undefined {
  let bestItem: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}

/** Returns the key whose items have the highest total weight. */
export function findWeightedMode<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
  getWeight: (item: Item) => number,
): Key | undefined {
  const weightsByKey = new Map<Key, number>();
  for (const item of items) {
    const key = getKey(item);
    weightsByKey.set(key, (weightsByKey.get(key) ?? 0) + getWeight(item));
  }
  return findMaxBy(weightsByKey, ([, weight]) => weight)?.[0];
}

/** `quantile` is 0 for the minimum, 0.5 for the median and 1 for the maximum. */
export function findQuantile<Item>(
  items: readonly Item[],
  quantile: number,
  getValue: (item: Item) => number,
): number | undefined {
  return new Float64Array(items.map(getValue)).sort()[Math.floor(quantile * (items.length - 1))];
}

/** Unlike `Math.min(...values)`, this accepts an array of any length. */
export function findMin(values: readonly number[]): number {
  return values.reduce((min, value) => Math.min(min, value), Infinity);
}

export function findMax(values: readonly number[]): number {
  return values.reduce((max, value) => Math.max(max, value), -Infinity);
}

export function findMedian(values: readonly number[]): number | undefined {
  return findQuantile(values, 0.5, (value) => value);
}

/** Returns the median of the densest window of `values` that is at most `windowWidth` wide. */
export function findMode(values: readonly number[], windowWidth: number): number | undefined {
  const sortedValues = new Float64Array(values).sort();
  let mode: number | undefined;
  let maxCount = 0;
  let startIndex = 0;
  sortedValues.forEach((value, endIndex) => {
    while (value - (sortedValues[startIndex] ?? value) > windowWidth) startIndex++;
    if (endIndex - startIndex + 1 > maxCount) {
      maxCount = endIndex - startIndex + 1;
      mode = sortedValues[Math.floor((startIndex + endIndex) / 2)];
    }
  });
  return mode;
}
