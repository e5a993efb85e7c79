export function moveItem<Item>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/**
 * Returns the index at which the item at `fromIndex` is dropped after a drag of
 * `translationY`. It passes a neighbor once it covers half of that neighbor.
 */
export function findDropIndex(
  heights: readonly number[],
  fromIndex: number,
  translationY: number,
): number {
  const direction = Math.sign(translationY);
  let remainingDistance = Math.abs(translationY);
  let index = fromIndex;
  let nextHeight = heights[index + direction];
  while (nextHeight !== undefined && remainingDistance > nextHeight / 2) {
    remainingDistance -= nextHeight;
    index += direction;
    nextHeight = heights[index + direction];
  }
  return index;
}
