import { CATEGORIES } from './categories';
import { CALCULATORS, getCategoryCalculators, searchCalculators } from './registry';

test('the categories hold 10, 10, 6 and 8 calculators', () => {
  expect(CATEGORIES.map(({ key }) => getCategoryCalculators(key).length)).toEqual([10, 10, 6, 8]);
});

test('there are 34 distinct keys', () => {
  expect(new Set(CALCULATORS.map(({ key }) => key)).size).toBe(34);
});

test('every calculator has a description', () => {
  expect(CALCULATORS.filter(({ description }) => description === '')).toEqual([]);
});

test.each([
  ['labour', 'labor'],
  ['Vapour', 'vapor-barrier'],
  ['vaulted', 'cathedral-ceiling'],
  ['blown in', 'attic-blown-in'],
])('searching for "%s" finds %s first', (query, key) => {
  expect(searchCalculators(query)[0].key).toBe(key);
});
