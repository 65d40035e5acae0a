/** Index of the first of `sortedValues[0, length)` that is not below `value`, or `length`. */
function findLowerBound(
  sortedValues: ArrayLike<number>,
  value: number,
  length: number = sortedValues.length,
): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedValues[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Index of `value` in `sortedValues`, or -1. */
export function findSortedIndex(sortedValues: ArrayLike<number>, value: number): number {
  const index = findLowerBound(sortedValues, value);
  return index < sortedValues.length && sortedValues[index] === value ? index : -1;
}

/** Every index of `value` in `sortedValues[0, length)`. */
export function findSortedIndexes(
  sortedValues: ArrayLike<number>,
  value: number,
  length: number = sortedValues.length,
): number[] {
  const indexes: number[] = [];
  let index = findLowerBound(sortedValues, value, length);
  while (index < length && sortedValues[index] === value) indexes.push(index++);
  return indexes;
}
