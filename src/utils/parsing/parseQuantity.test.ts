import fc from 'fast-check';
import { UNITS } from '../units/units';
import { parseQuantity } from './parseQuantity';

test.each([
  ['1,200', 'sqFt', 1200],
  ['1,200 sq ft', 'sqFt', 1200],
  ['1,200.5', 'sqFt', 1200.5],
  ['0,125', 'number', 0.125],
  ['$14.98', 'dollars', 14.98],
  ['14,98', 'dollars', 14.98],
  ['R-49', 'r', 49],
  ['r49', 'r', 49],
  ['25%', 'percent', 25],
  ['6:12', 'pitch', 6],
  ['-10', 'degF', -10],
  ['0', 'in', 0],
  ['5-1/2', 'in', 5.5],
])('%s in a field of %s is %d', (text, unit, value) => {
  expect(parseQuantity(text, unit, 'us')).toEqual({ ok: true, value });
});

// 100 ÷ 0.09290304 = 1076.391; 3.5 × 5.678263 = 19.874; −10°C = 14°F
test.each([
  ['100', 'sqFt', 'metric', 1076.391],
  ['100 m²', 'sqFt', 'us', 1076.391],
  ['100 sq ft', 'sqFt', 'metric', 100],
  ['3.5', 'r', 'metric', 19.874],
  ['R-49', 'r', 'metric', 49],
  ['10.57', 'r', 'metric', 60],
  ['-10', 'degF', 'metric', 14],
])('%s in a field of %s in %s mode is %d in US units', (text, unit, unitSystem, value) => {
  expect(parseQuantity(text, unit, unitSystem)).toEqual({ ok: true, value: expect.closeTo(value, 3) });
});

test.each([
  ['$5', 'sqFt'],
  ['25%', 'dollars'],
  ['1e3', 'number'],
  ['1,2,3', 'number'],
  ['12..5', 'number'],
  ['--4', 'degF'],
])('%s is an error in a field of %s', (text, unit) => {
  expect(parseQuantity(text, unit, 'us').ok).toBe(false);
});

test('arbitrary text gives an error or a finite number', () => {
  const tokens = fc.constantFrom(...'0 1 999 . , - $ % r rsi sf e ° c'.split(' '), ' ');
  const property = fc.property(
    fc.string({ unit: tokens, maxLength: 60 }),
    fc.constantFrom(...Object.keys(UNITS)),
    fc.constantFrom('us', 'metric'),
    (text, unit, unitSystem) => {
      const parsed = parseQuantity(text, unit, unitSystem);
      expect(!parsed.ok || Number.isFinite(parsed.value)).toBe(true);
    },
  );
  fc.assert(property, { seed: 20270110, numRuns: 5000 });
});
