import {
  calculateEstimate,
  calculateIssue,
  formatUs,
  getNoticeTitles,
  getQuantities,
  getStepValues,
} from '../../../../../test/support/calculate';

import { rimJoist } from '.';

/** A 40 × 28 ft house whose joists span the 28 ft. */
const RIM = { perimeterFt: 136, parallelLengthFt: 56, targetR: 10 };

const calculate = (values = {}, context = {}) => calculateEstimate(rimJoist, { ...RIM, ...values }, context);
const findIssue = (values = {}) => calculateIssue(rimJoist, { ...RIM, ...values });

describe('cut board', () => {
  test('80 ft ÷ 16 in is 60 bays in 10 strips, 56 ft is 7 strips, and 17 × 1.1 ÷ 5 is 4 sheets', () => {
    expect(getStepValues(calculate())).toMatchObject({
      'Joist bays': '60 bays',
      'Strips for the bays': '10',
      'Strips for parallel runs': '7',
      'Board to buy': '4 sheets',
    });
  });

  test('a sheet gives 5 × 6 pieces of 14 × 8¾ in, not the 37 that its area suggests', () => {
    expect(getStepValues(calculate())['Pieces per sheet']).toBe('30 pieces');
  });

  test('pieces that divide the sheet exactly leave no offcut: 96 ÷ 12 by 48 ÷ 8 is 48', () => {
    const estimate = calculate({ spacingIn: 14, framingSize: 'measured', measuredDepthIn: 8.5 });
    expect(getStepValues(estimate)['Pieces per sheet']).toBe('48 pieces');
  });

  test('60 × 47.5 in + 112 ft is 349.5 ft of edge, or 7 cans', () => {
    expect(getQuantities(calculate())['foam-can']).toBe(7);
  });

  test('R-20 takes two layers: 34 strips × 1.1 ÷ 5 is 8 sheets', () => {
    expect(getQuantities(calculate({ targetR: 20 }))['board/xps/2']).toBe(8);
  });

  test('every layer is sealed: 349.5 ft × 2 ÷ 50 is 14 cans', () => {
    expect(getQuantities(calculate({ targetR: 20 }))['foam-can']).toBe(14);
  });

  test.each([
    ['3', 'This foam may be allowed to stay exposed'],
    ['4', 'Foam needs a thermal barrier'],
  ])('%s in of board against the 3¼ in exemption', (boardThickness, title) => {
    expect(getNoticeTitles(calculate({ boardThickness }))).toContain(title);
  });
});

describe('spray foam', () => {
  test('R-13 ÷ 6.5 is 2 in on (870 + 672 in) × 9¼ in = 99.05 sq ft, or 198.1 board ft', () => {
    expect(getStepValues(calculate({ method: 'closed-cell', targetR: 13 }))).toMatchObject({
      'Foam thickness': '2 in',
      'Rim area': '99.05 sq ft',
      'Closed-cell foam': '198.1 board ft',
    });
  });

  test('R-20 ÷ 6.5 is 3¼ in, which stays within the exemption', () => {
    expect(getNoticeTitles(calculate({ method: 'closed-cell', targetR: 20 }))).toContain(
      'This foam may be allowed to stay exposed',
    );
  });

  test('a typed R per inch sets the thickness: R-13 ÷ 6.2 is 2¼ in', () => {
    const estimate = calculate({ method: 'closed-cell', targetR: 13, foamRPerInch: 6.2 });
    expect(getStepValues(estimate)['Foam thickness']).toBe('2¼ in');
  });

  test('198.1 ÷ 0.8 is 247.6 board ft, or two kits of 200', () => {
    expect(getQuantities(calculate({ method: 'closed-cell', targetR: 13 }))).toEqual({
      'spray-foam/closed-cell/200': 2,
    });
  });
});

test('foam inside the rim does not meet a continuous requirement', () => {
  expect(formatUs(calculate({ targetR: 13, continuousTargetR: 5 }).summary.detail)).toBe('Needs R-5 more continuous');
});

test('a parallel length over the perimeter is an error', () => {
  expect(findIssue({ parallelLengthFt: 137 })).toMatchObject({
    path: 'parallelLengthFt',
    message: 'This is part of the perimeter, so it cannot exceed 136 ft',
  });
});

test('R-60 of open-cell foam, 16¼ in, is an error', () => {
  expect(findIssue({ method: 'open-cell', targetR: 60 }).message).toMatch(/^This takes 16¼ in of open-cell foam/);
});
