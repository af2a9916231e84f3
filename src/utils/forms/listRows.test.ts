import { getDropIndex, moveRow } from './listRows';

test.each([
  [0, 2, ['b', 'c', 'a']],
  [2, 0, ['c', 'a', 'b']],
])('moveRow from %d to %d', (fromIndex, toIndex, expectedRows) => {
  expect(moveRow(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expectedRows);
});

test.each([
  ['no movement stays', 0, 1],
  ['half of the 200 high row below is not enough', 100, 1],
  ['more than half of it passes it', 101, 2],
  ['200 + half of 60 passes both', 231, 3],
  ['the end of the list stops it', 5000, 3],
  ['half of the 60 high row above passes it', -31, 0],
  ['the start of the list stops it', -5000, 0],
])('getDropIndex: %s', (_title, translationY, expectedIndex) => {
  expect(getDropIndex([60, 60, 200, 60], 1, translationY)).toBe(expectedIndex);
});
