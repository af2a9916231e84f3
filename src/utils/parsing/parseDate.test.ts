import { parseDate } from './parseDate';

test.each([
  ['12/31/2025', '2025-12-31'],
  ['1/2/2026', '2026-01-02'],
  ['2025-12-31', '2025-12-31'],
  ['02/29/2024', '2024-02-29'],
])('%s is %s', (text, expected) => {
  expect(parseDate(text)).toBe(expected);
});

test.each(['02/29/2025', '31/12/2025', '12/31/25', 'tomorrow'])('%s is not a date', text => {
  expect(parseDate(text)).toBeUndefined();
});
