import {
  calculateEstimate,
  calculateIssue,
  formatUs,
  getQuantities,
  getStepValues,
} from '../../../../../test/support/calculate';
import { createAreaValue } from '../../../forms/area';
import { crawlEncapsulation } from '.';

const CRAWL_SPACE = { area: [{ lengthFt: 40, widthFt: 25 }], wallHeightFt: 3, pierCount: 6 };

const calculate = (values = {}, context = {}) =>
  calculateEstimate(crawlEncapsulation, { ...CRAWL_SPACE, ...values }, context);
const findIssue = (values = {}) => calculateIssue(crawlEncapsulation, { ...CRAWL_SPACE, ...values });

test('130 ft × 2.75 ft is 357.5 sq ft of board, and 393.25 ÷ 32 is 13 sheets', () => {
  expect(getStepValues(calculate())).toMatchObject({
    Perimeter: '130 ft',
    'Board area': '357.5 sq ft',
    'Board to buy': '13 sheets',
  });
});

test('(130 + 32 ft) × 6 in adds 81 sq ft; 1,081 × 12 ÷ 11.5 is 1,128; with 10% that is 2 rolls of 1,200', () => {
  expect(getStepValues(calculate())).toMatchObject({
    'Turn-up': '81 sq ft',
    'With laps': '1,128 sq ft',
    'Rolls to buy': '2 rolls',
  });
});

test('94 ft of laps + 162 ft of edges + 12 ft at the roll end is 2 rolls of tape; 78 anchors and 65 pins are a box each', () => {
  expect(getQuantities(calculate({ ventCount: 4 }))).toMatchObject({
    'sheeting-tape': 2,
    'board-anchors': 1,
    'barrier-pins': 1,
    'crawl-vent-cover': 4,
  });
});

test('35 × 25 ft is one roll by area, 1,073 sq ft, but two in whole strips: (4 × 26 ft + 6 in) × 12 ft', () => {
  expect(getStepValues(calculate({ area: [{ lengthFt: 35, widthFt: 25 }], pierCount: 0 }))).toMatchObject({
    Strips: '4',
    'Cut from the rolls': '1,254 sq ft',
    'Rolls to buy': '2 rolls',
  });
});

test('strips run the shorter way when that saves a roll: 4 × 25 ft fits 100 ft, and 3 × 37 ft does not', () => {
  expect(getStepValues(calculate({ area: [{ lengthFt: 36, widthFt: 24 }], pierCount: 0 }))['Rolls to buy']).toBe(
    '1 roll',
  );
});

test('a turn-up may reach exactly to the termite gap: 162 ft × 33 in is 445.5 sq ft', () => {
  expect(getStepValues(calculate({ turnUpIn: 33 }))['Turn-up']).toBe('445.5 sq ft');
});

test.each([
  ['4A', 'Meets zone 4, 2021 IECC'],
  ['5A', 'Below zone 5, 2021 IECC'],
])('R-10 of board in zone %s: %s', (zone, badge) => {
  expect(formatUs(calculate({}, { zone }).summary.badge?.text)).toBe(badge);
});

test('R-15 offers 3 in of XPS or 2½ in of polyiso', () => {
  expect(calculate({ targetR: 15 }).suggestions?.items.map(({ label }) => formatUs(label))).toEqual([
    'Use 3 in XPS',
    'Use 2½ in polyiso',
  ]);
});

test('the rim joist calculator opens with the perimeter', () => {
  expect(calculate().nextSteps).toMatchObject([{ calculatorKey: 'rim-joist', values: { perimeterFt: 130 } }]);
});

test.each([
  ['a total area without a perimeter', { area: createAreaValue(1000) }, 'perimeterFt'],
  ['a perimeter under the 112 ft of a circle of that area', { perimeterFt: 65 }, 'perimeterFt'],
  ['a termite gap as high as the wall', { wallHeightFt: 1, termiteGapIn: 12 }, 'termiteGapIn'],
  ['a turn-up that covers the termite gap', { turnUpIn: 34 }, 'turnUpIn'],
  ['a lap under 6 in', { lapIn: 5 }, 'lapIn'],
  ['piers that cover the floor', { pierCount: 40, pierWidthIn: 60 }, 'pierCount'],
])('%s is an error', (_description, values, path) => {
  expect(findIssue(values).path).toBe(path);
});
