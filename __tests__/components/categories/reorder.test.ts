import {
  findDropIndex,
  moveItem,
} from '../../../src/components/categories/reorder';

test.each([
  ['stays without a movement', 1, 0, 1],
  ['stays until it covers half of a tall neighbor', 0, 74, 0],
  ['passes a neighbor that it half covers', 0, 76, 1],
  ['passes several neighbors upward', 2, -180, 0],
  ['stops at the last index', 0, 1000, 2],
])('a dragged item %s', (_, fromIndex, translationY, expected) => {
  expect(findDropIndex([50, 150, 50], fromIndex, translationY)).toBe(expected);
});

test('moveItem shifts the items between the two indexes', () => {
  expect(moveItem(['a', 'b', 'c', 'd'], 0, 2)).toEqual(['b', 'c', 'a', 'd']);
});
