import { calculateEstimate, calculateIssue, getQuantities, getStepValues } from '../../../../../test/support/calculate';
import { createAreaValue } from '../../../forms/area';
import { mineralWool } from '.';

function calculate(areaSqFt: number, values = {}, context = {}) {
  return calculateEstimate(mineralWool, { area: createAreaValue(areaSqFt), needsKnife: false, ...values }, context);
}

test('320 − 2 × 12 = 296 sq ft of 2×6 wall ÷ 39.8 is 8 bags of R-23', () => {
  const estimate = calculate(320, { openings: [{ widthFt: 3, heightFt: 4, count: 2 }] });
  expect(getQuantities(estimate)).toEqual({ 'batt/mineral-wool-r23/15.25': 8 });
});

test.each([
  [398, 10],
  [399, 11],
])('%d sq ft ÷ 39.8 is %d bags', (areaSqFt, bagCount) => {
  expect(getQuantities(calculate(areaSqFt))).toEqual({ 'batt/mineral-wool-r23/15.25': bagCount });
});

test('a 9¼ in cavity takes R-23 + R-15, since the 9½ in R-38 does not compress', () => {
  // 400 ÷ 39.8 = 10.05; 400 ÷ 59.7 = 6.7
  expect(getQuantities(calculate(400, { framingSize: '2x10' }))).toEqual({
    'batt/mineral-wool-r23/15.25': 11,
    'batt/mineral-wool-r15/15.25': 7,
  });
});

test('two layers of one batt are bought together: 800 ÷ 39.8 is 21 bags', () => {
  expect(getQuantities(calculate(400, { framingSize: '2x12' }))).toEqual({ 'batt/mineral-wool-r23/15.25': 21 });
});

test('of equal R-values, one batt is preferred to two: 299 ÷ 29.9 is 10 bags of R-30', () => {
  expect(getQuantities(calculate(299, { framingSize: '2x8' }))).toEqual({ 'batt/mineral-wool-r30/15.25': 10 });
});

test('each layer takes its own typed bag: 400 ÷ 50 is 8 and 400 ÷ 80 is 5', () => {
  const estimate = calculate(400, { framingSize: '2x10', packageAreaSqFt: 50, secondPackageAreaSqFt: 80 });
  expect(estimate.lineItems.map(({ quantity }) => quantity)).toEqual([8, 5]);
});

test('an acoustic bag of 40 sq ft is its own product: 120 ÷ 40 is 3', () => {
  expect(getQuantities(calculate(120, { purpose: 'acoustic', packageAreaSqFt: 40 }))).toEqual({
    'batt/mineral-wool-acoustic-40/15.25': 3,
  });
});

test('acoustic batts claim no R-value and no code compliance', () => {
  const { summary, installations } = calculate(120, { purpose: 'acoustic' }, { zone: '2A' });
  expect([summary.badge, installations]).toEqual([undefined, []]);
});

test('openings larger than the wall are an error', () => {
  const values = { area: createAreaValue(20), openings: [{ widthFt: 3, heightFt: 7 }] };
  expect(calculateIssue(mineralWool, values).path).toBe('openings');
});

test('the chain adds both layers of a 2×10: 320 ÷ 39.8 is 9 bags and 320 ÷ 59.7 is 6', () => {
  const estimate = calculateEstimate(mineralWool, { area: [{ lengthFt: 40, widthFt: 8 }], framingSize: '2x10' });
  expect(getStepValues(estimate)['Bags to buy']).toBe('15 bags');
});
