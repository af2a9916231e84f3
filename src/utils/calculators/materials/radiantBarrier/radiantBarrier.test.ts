import {
  calculateEstimate,
  calculateIssue,
  formatUs,
  getQuantities,
  getStepValues,
} from '../../../../../test/support/calculate';
import { radiantBarrier } from '.';

const area = [{ lengthFt: 40, widthFt: 25 }];

test('a 40 × 25 ft attic at 6 in 12 with two gables takes 3 rolls', () => {
  expect(getStepValues(calculateEstimate(radiantBarrier, { area }))).toEqual({
    'Attic floor': '1,000 sq ft',
    // 1,000 × √(12² + 6²) ÷ 12
    'Roof slopes': '1,118 sq ft',
    // 2 × 25 × 6.25 ÷ 2
    Gables: '156.25 sq ft',
    'Area to cover': '1,274.25 sq ft',
    // × 48 ÷ 46
    'With laps': '1,329.65 sq ft',
    'With waste': '1,462.62 sq ft',
    'Rolls to buy': '3 rolls',
  });
});

test.each([
  [40, 2],
  [40.1, 3],
])('%d × 20 ft × 1.25 for a 9 in 12 hip roof, without laps or waste, takes %d rolls of 500', (lengthFt, rollCount) => {
  const values = { area: [{ lengthFt, widthFt: 20 }], pitch: 9, gableCount: 0, lapIn: 0, wastePct: 0 };
  expect(getQuantities(calculateEstimate(radiantBarrier, values))['radiant-barrier/4x125']).toBe(rollCount);
});

test('it records no installed R-value', () => {
  expect(calculateEstimate(radiantBarrier, { area }).installations).toBeUndefined();
});

test('the benefit follows the saved zone', () => {
  const { badge } = calculateEstimate(radiantBarrier, { area }, { zone: '2A' }).summary;
  expect(formatUs(badge?.text)).toBe('High benefit in zone 2A');
});

test('a zone chosen in the form replaces the saved one', () => {
  const { badge } = calculateEstimate(radiantBarrier, { area, zone: '6A' }, { zone: '2A' }).summary;
  expect(formatUs(badge?.text)).toBe('Very low benefit in zone 6A');
});

test('a roof without pitch is an error', () => {
  expect(calculateIssue(radiantBarrier, { area, pitch: 0 })).toMatchObject({
    path: 'pitch',
    message: 'Type 1 in 12 or more',
  });
});
