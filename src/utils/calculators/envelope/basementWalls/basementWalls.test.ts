import {
  calculateEstimate,
  calculateIssue,
  formatUs,
  getNoticeTitles,
  getQuantities,
  getStepValues,
} from '../../../../../test/support/calculate';
import { createAreaValue } from '../../../forms/area';
import { basementWalls } from '.';

const BASEMENT = { area: [{ lengthFt: 120, widthFt: 8 }], openings: [{ widthFt: 3, heightFt: 2, count: 2 }] };

const calculate = (values = {}, context = {}) => calculateEstimate(basementWalls, { ...BASEMENT, ...values }, context);

test('120 ft × 8 ft less 12 sq ft is 948 sq ft', () => {
  expect(getQuantities(calculate())).toEqual({
    'board/xps/2': 33, // 948 × 1.1 ÷ 32 = 32.6
    'board-adhesive': 33,
    'board-tape': 3, // 33 × 12 ft ÷ 165
    'lumber/2x4/8': 120, // 90 bays + 1 + 4 × 2 + 2 × 2 = 103 studs, 15 top plates, and 2 × 6 ft ÷ 8 ft of headers
    'treated-lumber/2x4/8': 15,
    'concrete-anchors': 1, // 15 × 4 ÷ 100
    'framing-nails': 3, // 103 × 6 ÷ 250
    'batt/fiberglass-r13-unfaced/15': 8, // 948 ÷ 125.94 = 7.5
    'drywall/0.5': 33,
    'drywall-screws': 2, // 33 × 32 ÷ 1,000
  });
});

test.each([
  [8.25, 'lumber/2x4/8'],
  [8.5, 'lumber/2x4/10'],
])('a wall %d ft high, less 3 in of plates, takes studs of %s', (heightFt, productKey) => {
  const { lineItems } = calculate({ area: [{ lengthFt: 120, widthFt: heightFt }] });
  expect(lineItems.find(lineItem => lineItem.productKey.startsWith('lumber/'))?.productKey).toBe(productKey);
});

test('a total area becomes a length by the wall height: 900 sq ft ÷ 7.5 ft is 120 ft', () => {
  expect(getStepValues(calculate({ area: createAreaValue(900), wallHeightFt: 7.5 }))['Wall length']).toBe('120 ft');
});

test('without a framed wall only the board and its accessories are bought', () => {
  expect(Object.keys(getQuantities(calculate({ hasFramedWall: false })))).toEqual([
    'board/xps/2',
    'board-adhesive',
    'board-tape',
  ]);
});

test.each([
  ['R-13 + R-5 continuous', { boardThickness: '1' }, 'Meets'],
  ['R-13 + R-4 continuous', { boardThickness: '0.75' }, 'Below'],
  ['R-15 continuous', { boardThickness: '3', hasFramedWall: false }, 'Meets'],
  ['R-10 continuous', { hasFramedWall: false }, 'Below'],
])('%s against the 15ci, 19 or 13+5ci of zone 5', (_description, values, verdict) => {
  expect(formatUs(calculate(values, { zone: '5A' }).summary.badge?.text)).toBe(`${verdict} zone 5, 2021 IECC`);
});

test('board alone that misses 13+5ci offers a framed wall', () => {
  expect(calculate({ hasFramedWall: false }).suggestions?.items.at(-1)?.patch).toMatchObject({ hasFramedWall: true });
});

test('the result forbids interior polyethylene', () => {
  expect(getNoticeTitles(calculate())).toContain('No polyethylene on the inside');
});

test('a wall taller than the longest stud is an error', () => {
  expect(calculateIssue(basementWalls, { area: [{ lengthFt: 8, widthFt: 120 }] })).toMatchObject({
    path: 'area',
    message: expect.stringContaining('taller than the longest stud'),
  });
});

test('typed framing rates apply', () => {
  const rates = { studsPerCorner: 3, studsPerOpening: 4, plateLengthFt: 12, nailsPerStud: 8, nailsPerBox: 500 };
  expect(getQuantities(calculate({ ...rates, anchorsPerPlate: 6, plateAnchorsPerBox: 25 }))).toMatchObject({
    'lumber/2x4/8': 111, // 90 bays + 1 + 4 × 3 + 2 × 4
    'lumber/2x4/12': 11, // 120 ÷ 12, and 2 × 6 ft ÷ 12 ft of headers
    'treated-lumber/2x4/12': 10,
    'framing-nails/500': 2, // 111 × 8 ÷ 500
    'concrete-anchors/25': 3, // 10 × 6 ÷ 25
  });
});

test('1,042.8 sq ft is 22 sheets of 4×12 drywall, with 22 × 48 screws in 3 boxes of 500', () => {
  expect(getQuantities(calculate({ drywallSize: '4x12', screwsPerBox: 500 }))).toMatchObject({
    'drywall/0.5/4x12': 22,
    'drywall-screws/500': 3,
  });
});
