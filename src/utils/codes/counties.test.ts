import { CLIMATE_ZONES } from '../data/climateZones';
import { STATE_CODES } from '../data/countyZones';
import { getCountyLabel, getCountyNote, getCountyZone, OTHER_COUNTIES, searchCounties, searchStates } from './counties';

test.each([
  [2009, '4A'],
  [2018, '4A'],
  [2021, '3A'],
  [2024, '3A'],
] as const)('Wake County, NC in %i is zone %s', (edition, expectedZone) => {
  expect(getCountyZone({ stateCode: 'NC', name: 'Wake' }, edition)).toBe(expectedZone);
});

test('a county that is not named takes the default of its state', () => {
  expect(getCountyZone({ stateCode: 'MD', name: 'Howard' }, 2021)).toBe('4A');
});

test('all 1,171 entries of the 50 states and DC have a known zone on both maps', () => {
  const counties = STATE_CODES.flatMap(stateCode => [
    { stateCode, name: OTHER_COUNTIES },
    ...searchCounties(stateCode, ''),
  ]);
  const zones = new Set(counties.flatMap(county => [getCountyZone(county, 2018), getCountyZone(county, 2021)]));

  expect(counties).toHaveLength(1171);
  expect([...zones].sort()).toEqual(CLIMATE_ZONES);
});

test.each([
  ['MN', 'saint louis', 'St. Louis'],
  ['MN', 'St Louis County', 'St. Louis'],
  ['NM', 'dona ana', 'Doña Ana'],
  ['IA', 'O’Brien', "O'Brien"],
  ['LA', 'Caddo Parish', 'Caddo'],
] as const)('in %s the query "%s" finds %s', (stateCode, query, name) => {
  expect(searchCounties(stateCode, query)).toEqual([{ stateCode, name }]);
});

test('a postal code finds its state first', () => {
  expect(searchStates('in')[0]).toBe('IN');
});

test('a state with a single zone is labeled by its name alone', () => {
  expect(getCountyLabel({ stateCode: 'VT', name: OTHER_COUNTIES })).toBe('Vermont');
});

test('the uncertain zone of Franklin County, VA says to confirm it', () => {
  expect(getCountyNote({ stateCode: 'VA', name: 'Franklin' })).toMatch(/Confirm with your code office/);
});
