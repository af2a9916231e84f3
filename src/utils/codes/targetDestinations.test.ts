import { CLIMATE_ZONES } from '../data/climateZones';
import { CODE_EDITIONS } from '../data/codeMinimums';
import { CALCULATORS } from '../calculators/registry';
import { findDestination, getRefusal } from './targetDestinations';
import { listTargetOptions } from './targetOptions';

const WALL = findDestination('wall-batts', 'targetR')!;
const CRAWL_SPACE = findDestination('crawl-encapsulation', 'targetR')!;

const LOOKUP_FIELDS = CALCULATORS.flatMap(calculator =>
  (calculator.kind === 'form' ? calculator.fields : []).flatMap(field =>
    field.kind === 'number' && field.codeLookup
      ? [[calculator.key, field.key, field.codeLookup.assembly] as const]
      : [],
  ),
);

test('a calculator with a continuous field takes 13+5ci', () => {
  expect(getRefusal(WALL, { cavityR: 13, continuousR: 5 })).toBeUndefined();
});

test('a calculator with one target refuses 13+5ci, which is not R-18', () => {
  expect(getRefusal(CRAWL_SPACE, { cavityR: 13, continuousR: 5 })).toMatch('installs one layer');
});

test('a cavity field that rejects 0 refuses a continuous-only alternative', () => {
  const destination = { ...WALL, field: { ...WALL.field, min: 1 } };
  expect(getRefusal(destination, { cavityR: 0, continuousR: 20 })).toMatch('fills a cavity');
});

test.each(LOOKUP_FIELDS)(
  '%s.%s takes an option in every zone and edition that has one',
  (calculatorKey, fieldKey, assembly) => {
    const destination = findDestination(calculatorKey, fieldKey)!;
    const optionLists = CODE_EDITIONS.flatMap(edition =>
      CLIMATE_ZONES.map(zone => listTargetOptions(zone, assembly, edition)),
    );
    const refusedLists = optionLists.filter(
      options => options.length > 0 && options.every(({ alternative }) => getRefusal(destination, alternative)),
    );
    expect(refusedLists).toEqual([]);
  },
);
