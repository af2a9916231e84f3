import { getPercentCents } from '../pricing/markup';
import { convertDollarsToCents, roundDown, roundToDecimals, roundUp } from './rounding';

test('920 sq ft ÷ 18.4 is 50 bags, not 51', () => {
  expect(roundUp(920 / 18.4)).toBe(50);
});

test(`33'4" × 30' ÷ 25 is 40 bags, not 41`, () => {
  expect(roundUp(((33 + 4 / 12) * 30) / 25)).toBe(40);
});

test('R-21 ÷ 2.8 is 7.5 in, not 8.0', () => {
  expect(roundUp(21 / 2.8, 0.5)).toBe(7.5);
});

test('$100.46 + 25% is $125.58, not $125.57', () => {
  expect(10046 + getPercentCents(convertDollarsToCents(100.46), 25)).toBe(12558);
});

test('a real excess still rounds up', () => {
  expect(roundUp(50.0001)).toBe(51);
});

test('0.3 rounded down to tenths stays 0.3', () => {
  expect(roundDown(0.3, 0.1)).toBe(0.3);
});

test.each([
  [1.005, 1.01],
  [-1.005, -1.01],
  [-0.001, 0],
])('%d rounds to %d', (value, expected) => {
  expect(roundToDecimals(value, 2)).toBe(expected);
});
