import { parseNumberField } from './parseNumberField';

const GAP_FIELD = { kind: 'number', key: 'gapIn', label: 'Gap', unit: 'fractionIn', min: 1, max: 24 };

const parseMetric = text => parseNumberField(GAP_FIELD, { text, unitSystem: 'metric' });

test('a 1 in minimum, shown as 25 mm, accepts 25', () => {
  expect(parseMetric('25')).toEqual({ ok: true, value: 1 });
});

test('a 24 in maximum, shown as 610 mm, accepts 610', () => {
  expect(parseMetric('610')).toEqual({ ok: true, value: 24 });
});

test.each(['24.9', '611'])('%s mm is outside the limits as shown', text => {
  expect(parseMetric(text).ok).toBe(false);
});
