import { createContext, formatUs } from '../../../test/support/calculate';
import { parseForm } from './parseForm';

const AREA_FIELDS = [{ kind: 'area', key: 'area', label: 'Floor', hasPitch: true }];

const parseArea = sections => parseForm(AREA_FIELDS, { area: sections }, createContext());
const typeUs = text => ({ text, unitSystem: 'us' });

test('sections add and subtract: 40 × 25 + 10 × 6 ÷ 2 − 96 = 934', () => {
  const { inputs } = parseArea([
    { lengthFt: 40, widthFt: 25 },
    { shape: 'triangle', lengthFt: 10, widthFt: 6 },
    { operation: 'subtract', shape: 'known', areaSqFt: 96 },
  ]);
  expect(inputs.area.areaSqFt).toBe(934);
  expect(formatUs(inputs.area.formula)).toBe('40 ft × 25 ft + 10 ft × 6 ft ÷ 2 − 96 sq ft');
});

test('a 9 in 12 pitch multiplies the area by 15 ÷ 12', () => {
  expect(parseArea([{ shape: 'known', areaSqFt: 400, pitch: 9 }]).inputs.area.areaSqFt).toBe(500);
});

test('subtracting the whole area is an issue', () => {
  const { issues } = parseArea([
    { lengthFt: 10, widthFt: 10 },
    { operation: 'subtract', lengthFt: 10, widthFt: 10 },
  ]);
  expect(issues).toMatchObject([{ path: 'area', message: 'The subtracted sections leave no area' }]);
});

test.each(['0', '-4', 'abc', '1,000,001'])('a total area of %s is an issue on that field', text => {
  expect(parseArea([{ shape: 'known', areaSqFt: typeUs(text) }]).issues).toMatchObject([
    { path: 'area.0.areaSqFt', isEmpty: false },
  ]);
});

test('invalid text in a hidden field is ignored', () => {
  expect(parseArea([{ shape: 'known', areaSqFt: 100, lengthFt: typeUs('abc') }]).issues).toEqual([]);
});

test('a list of more than 100 rows is an issue', () => {
  const fields = [{ kind: 'list', key: 'rows', label: 'Rows', rowLabel: 'row', fields: [] }];
  expect(parseForm(fields, { rows: Array(101).fill({}) }, createContext()).issues).toMatchObject([
    { message: 'Use 100 rows or fewer' },
  ]);
});
