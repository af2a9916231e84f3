import {
  calculateEstimate,
  calculateIssue,
  formatUs,
  getNoticeTitles,
  getQuantities,
  getStepValues,
} from '../../../../../test/support/calculate';
import { createAreaValue } from '../../../forms/area';
import { vaporBarrier } from '.';

function calculate(values = {}, context = {}) {
  return calculateEstimate(vaporBarrier, { area: createAreaValue(960), ...values }, context);
}

function getRequirement(values = {}, context = {}) {
  return getStepValues(calculate(values, context))['Retarder needed'];
}

test('960 sq ft × 10 ÷ 9.5 + 10% = 1,112 sq ft takes two 1,000 sq ft rolls in zone 6', () => {
  // Tape: 960 ÷ 9.5 = 101 ft. Staples: 960 × 144 ÷ (16 × 12) = 720.
  expect(getQuantities(calculate({}, { zone: '6A' }))).toEqual({
    'polyethylene/6/10x100': 2,
    'sheeting-tape': 1,
    staples: 1,
  });
});

test('the retarder goes on the warm side', () => {
  expect(getStepValues(calculate({ zone: '6A' })).Side).toBe('Warm side');
});

test.each([
  ['2A', 'None'],
  ['3A', 'None'],
  ['4A', 'Class III'],
  ['4C', 'Class I or II'],
  ['5B', 'Class I or II'],
])('a wall in zone %s needs: %s', (zone, requirement) => {
  expect(getRequirement({ zone })).toBe(requirement);
});

test.each([
  ['a wall in zone 2', { zone: '2A' }],
  ['a wall in zone 4A', { zone: '4A' }],
  ['a wall with foam outside', { zone: '6A', continuousR: 5 }],
  ['a basement wall', { zone: '7', assembly: 'basement' }],
  ['an unvented roof', { zone: '7', assembly: 'unvented-roof' }],
])('polyethylene on %s is refused, with nothing to buy', (_name, values) => {
  const { summary, lineItems } = calculate({ ...values, retarder: 'polyethylene' });
  expect([formatUs(summary.value), lineItems]).toEqual(['Do not install', []]);
});

test.each([
  [7.4, 'Smart Class II'],
  [7.5, 'Class III'],
])('a 2×6 wall in zone 5 with R-%d of foam needs %s', (continuousR, requirement) => {
  expect(getRequirement({ zone: '5A', continuousR })).toBe(requirement);
});

test.each([
  [2018, 'Class III'],
  [2021, 'Smart Class II'],
])('R-15 of foam on a 2×6 wall in zone 8 under the %d IRC needs %s', (codeEdition, requirement) => {
  expect(getRequirement({ zone: '8', continuousR: 15 }, { codeEdition })).toBe(requirement);
});

test('foam below the R-5 that Class II needs is warned of', () => {
  expect(getNoticeTitles(calculate({ zone: '5A', continuousR: 3 }))).toContain('The outside foam is too thin');
});

test('an edition before 2018 asks for confirmation', () => {
  expect(getNoticeTitles(calculate({ zone: '6A' }, { codeEdition: 2012 }))).toContain('Confirm with your code office');
});

test('the ground needs Class I without a zone', () => {
  expect(getRequirement({ assembly: 'ground' })).toBe('Class I');
});

test('a ground cover turns up the walls: 38 × 24 + 124 ft × 6 in = 974 sq ft', () => {
  const estimate = calculate({ assembly: 'ground', area: [{ lengthFt: 38, widthFt: 24 }] });
  expect(getStepValues(estimate)['With the turn-up']).toBe('974 sq ft');
});

test('ground tape covers the walls too: 974 ÷ 9.5 + 124 = 227 ft is two rolls', () => {
  const estimate = calculate({ assembly: 'ground', area: [{ lengthFt: 38, widthFt: 24 }] });
  expect(getQuantities(estimate)['sheeting-tape']).toBe(2);
});

test('roll sizes are compared: 960 × 12 ÷ 11.5 + 10% = 1,102 sq ft fits one 12 × 100 ft roll', () => {
  const row = calculate({ zone: '6A' }).tables[1].rows.find(({ patch }) => patch.rollSize === '12x100');
  expect(row.cells.map(formatUs)).toEqual(['1', '1,200 sq ft', '—']);
});

test('a wall without a zone asks for one', () => {
  expect(calculateIssue(vaporBarrier, { area: createAreaValue(960) }).path).toBe('zone');
});
