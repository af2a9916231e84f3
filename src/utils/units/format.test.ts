import { formatText } from './format';
import { toQuantity } from './quantity';

test.each([
  [1234567.5, 'sqFt', '1,234,567.5 sq ft'],
  [14, 'depthIn', '14.0 in'],
  [8.25, 'fractionIn', '8¼ in'],
  [0.5, 'fractionIn', '½ in'],
  [8.3, 'fractionIn', '8.3 in'],
  [1, 'bag', '1 bag'],
  [2, 'box', '2 boxes'],
  [-5, 'dollars', '−$5.00'],
  [49, 'r', 'R-49'],
  [25, 'percent', '25%'],
])('%d %s reads "%s" in US units', (value, unit, expected) => {
  expect(formatText(toQuantity(value, unit), 'us')).toBe(expected);
});

test.each([
  [1000, 'sqFt', '92.9 m²'],
  [14, 'depthIn', '356 mm'],
  [49, 'r', 'RSI 8.63'],
  [32, 'degF', '0°C'],
  [18, 'deltaF', '10°C'],
  [1000, 'btuPerHour', '293 W'],
  [200, 'boardFt', '200 board ft'],
])('%d %s reads "%s" in metric', (value, unit, expected) => {
  expect(formatText(toQuantity(value, unit), 'metric')).toBe(expected);
});

test('whole feet and inches show exactly in metric: 12 ft is 3.6576 m, 18 in is 457.2 mm', () => {
  expect(formatText([{ value: 12, unit: 'ft' }, ' ÷ ', { value: 18, unit: 'in' }], 'metric')).toBe(
    '3.6576 m ÷ 457.2 mm',
  );
});
