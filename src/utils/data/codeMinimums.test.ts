import { CLIMATE_ZONES } from './climateZones';
import {
  CODE_ASSEMBLIES,
  CODE_EDITIONS,
  getCeilingMinimumR,
  getCodeAlternatives,
  getEnergyStarAlternatives,
} from './codeMinimums';

test.each([
  [2009, 38],
  [2018, 49],
  [2021, 60],
  [2024, 49],
] as const)('the zone 5 attic minimum in %i is R-%i', (edition, expectedR) => {
  expect(getCeilingMinimumR('5A', edition)).toBe(expectedR);
});

test.each(CODE_EDITIONS)('marine 4 reads the row of zone 5 in %i', edition => {
  const readRow = (zone: '4C' | '5A') => CODE_ASSEMBLIES.map(assembly => getCodeAlternatives(zone, assembly, edition));
  expect(readRow('4C')).toEqual(readRow('5A'));
});

test('the rest of zone 4 has its own row: an R-19 floor where marine 4 needs R-30', () => {
  expect(getCodeAlternatives('4A', 'floor', 2021)).toEqual([{ cavityR: 19, continuousR: 0 }]);
  expect(getCodeAlternatives('4C', 'floor', 2021)).toEqual([{ cavityR: 30, continuousR: 0 }]);
});

test('a zone 5 wall has four alternatives in 2021, each with separate cavity and continuous R', () => {
  expect(getCodeAlternatives('5A', 'wall', 2021)).toEqual([
    { cavityR: 30, continuousR: 0 },
    { cavityR: 20, continuousR: 5 },
    { cavityR: 13, continuousR: 10 },
    { cavityR: 0, continuousR: 20 },
  ]);
});

test('a slab minimum has a depth: 3 ft in zone 4 in 2024', () => {
  expect(getCodeAlternatives('4A', 'slab', 2024)).toEqual([{ cavityR: 0, continuousR: 10, slabDepthFt: 3 }]);
});

test('the ENERGY STAR level for a bare attic equals the 2021 minimum in every zone', () => {
  expect(CLIMATE_ZONES.map(zone => getEnergyStarAlternatives(zone, 'attic'))).toEqual(
    CLIMATE_ZONES.map(zone => getCodeAlternatives(zone, 'attic', 2021)),
  );
});

test('ENERGY STAR lists no basement level in zone 2', () => {
  expect(getEnergyStarAlternatives('2A', 'basement')).toEqual([]);
});
