import {
  calculateEstimate,
  calculateIssue,
  createContext,
  formatUs,
  getQuantities,
  getStepValues,
} from '../../../../test/support/calculate';
import { createAreaValue } from '../../forms/area';
import { formatText } from '../../units/format';
import { evaluateCalculator } from '../evaluateCalculator';
import { removal } from './removal';

const createValues = (areaSqFt, depthIn) => ({ area: createAreaValue(areaSqFt), existingDepths: [{ depthIn }] });

test('1,000 sq ft at 6 in is 500 cu ft: 375 lb, 500 ÷ 56 = 9 bags, 1,000 ÷ 150 = 7 hours, 18.5 cu yd', () => {
  expect(getStepValues(calculateEstimate(removal, createValues(1000, 6)))).toMatchObject({
    Volume: '500 cu ft',
    Weight: '375 lb',
    Bags: '9 bags',
    'Crew time': '7 hours',
    Dumpster: '20-yard',
  });
});

test('the dumpster step shows the yards to haul: 500 ÷ 27 = 18.52', () => {
  expect(formatUs(calculateEstimate(removal, createValues(1000, 6)).steps.at(-1).formula)).toBe(
    '500 cu ft ÷ 27 cu ft per yard = 18.52 yards, up to the next 10',
  );
});

test('the volume step says that 1,000 × 7 ÷ 12 = 583.33 is rounded up', () => {
  const { formula, value } = calculateEstimate(removal, createValues(1000, 7)).steps[1];
  expect(`${formatUs(formula)} = ${formatUs(value)}`).toMatch(/rounded up = 583.4 cu ft$/);
});

test.each([
  ['us', '1,000 sq ft × 6 in deep ÷ 12 in per ft, rounded up'],
  ['metric', '92.9 m² × 152.4 mm deep ÷ 1,000 mm per m, rounded up'],
] as const)('the %s volume step converts the depth', (unitSystem, expected) => {
  expect(formatText(calculateEstimate(removal, createValues(1000, 6)).steps[1].formula, unitSystem)).toBe(expected);
});

test('1,080 cu ft exactly fills one 40-yard dumpster', () => {
  expect(getQuantities(calculateEstimate(removal, createValues(1080, 12)))['dumpster/40']).toBe(1);
});

test('1,350 cu ft, 50 cu yd, takes two 30-yard dumpsters', () => {
  expect(getQuantities(calculateEstimate(removal, createValues(1350, 12)))['dumpster/30']).toBe(2);
});

test('100 sq ft at 6 in, 50 ÷ 27 = 1.9 cu yd, takes one bag and no dumpster', () => {
  expect(getQuantities(calculateEstimate(removal, createValues(100, 6)))).toEqual({ 'vacuum-bag': 1 });
});

test('a truck that hauls 20 cu yd replaces the dumpster for 18.5 cu yd', () => {
  const estimate = calculateEstimate(removal, { ...createValues(1000, 6), selfHaulCuYd: 20 });
  expect(getStepValues(estimate).Dumpster).toBe('None');
});

test('readings are averaged in a step: (5 + 7.5) ÷ 2 = 6.25 in', () => {
  const values = { area: createAreaValue(1000), existingDepths: [{ depthIn: 5 }, { depthIn: 7.5 }] };
  expect(getStepValues(calculateEstimate(removal, values))['Average depth']).toBe('6.25 in');
});

test('a depth of 0 leaves nothing to remove', () => {
  expect(calculateIssue(removal, createValues(1000, 0)).path).toBe('existingDepths.0.depthIn');
});

test('vermiculite is a hard stop', () => {
  expect(
    evaluateCalculator(removal, { ...createValues(1000, 6), existingType: 'vermiculite' }, createContext()).result.kind,
  ).toBe('hard-stop');
});
