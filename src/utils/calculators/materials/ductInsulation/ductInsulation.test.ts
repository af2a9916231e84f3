import {
  calculateEstimate,
  calculateIssue,
  getNoticeTitles,
  getQuantities,
  getStepValues,
} from '../../../../../test/support/calculate';
import { ductInsulation } from '.';

const runs = [
  { diameterIn: 8, lengthFt: 40 },
  { shape: 'rectangular', widthIn: 16, heightIn: 8, lengthFt: 20 },
];

test('cut length is the perimeter plus the allowance', () => {
  expect(getStepValues(calculateEstimate(ductInsulation, { runs }))).toMatchObject({
    // 25.13 + 17, up to the next half inch
    'Cut for 8 in round': '42½ in',
    // 48 + 14.5
    'Cut for 16 in × 8 in': '62½ in',
  });
});

test('10 × 42.5 + 5 × 62.5 in = 61.5 ft, + 10%, takes two 50 ft rolls', () => {
  // Tape: 61.5 + 15 × 4 = 122 ft. Mastic: 9 × 25.13 + 5 × 48 in = 39 ft.
  expect(getQuantities(calculateEstimate(ductInsulation, { runs }))).toEqual({
    'duct-wrap/3/50': 2,
    'foil-tape': 1,
    'clinch-staples': 1,
    'duct-mastic': 1,
  });
});

test('a roll yields only whole pieces: 25 cuts of 86½ in, at 6 to a 50 ft roll, take 5 rolls', () => {
  // By length alone, 25 × 86.5 in + 10% = 198 ft would be 4 rolls, which yield 24 pieces.
  const trunk = { shape: 'rectangular', widthIn: 24, heightIn: 12, lengthFt: 100 };
  expect(getQuantities(calculateEstimate(ductInsulation, { runs: [trunk] }))['duct-wrap/3/50']).toBe(5);
});

test.each([
  [8, '2'],
  [8.1, '3'],
])('%d ft of duct takes %s pieces from a 4 ft roll', (lengthFt, pieceCount) => {
  expect(getStepValues(calculateEstimate(ductInsulation, { runs: [{ diameterIn: 6, lengthFt }] })).Pieces).toBe(
    pieceCount,
  );
});

test.each([
  [2021, { location: 'unheated' }, 'R-8'],
  [2015, { location: 'unheated' }, 'R-6'],
  [2009, { isReturnOnly: true }, 'R-6'],
  [2021, { runs: [{ diameterIn: 2.5, lengthFt: 10 }] }, 'R-6'],
  [2021, { runs: [{ diameterIn: 3, lengthFt: 10 }] }, 'R-8'],
  [2021, { location: 'inside' }, 'None'],
] as const)('the %d minimum for %j is %s', (codeEdition, values, minimum) => {
  const estimate = calculateEstimate(ductInsulation, { runs, ...(values as object) }, { codeEdition });
  expect(getStepValues(estimate)['Code minimum']).toBe(minimum);
});

test('R-6 wrap in an attic offers the 3 in wrap', () => {
  const { suggestions } = calculateEstimate(ductInsulation, { runs, wrapThickness: '2.2' });
  expect(suggestions?.items[0]?.patch).toEqual({ wrapThickness: '3' });
});

test('the unverified 2018 minimum asks for confirmation', () => {
  expect(getNoticeTitles(calculateEstimate(ductInsulation, { runs }, { codeEdition: 2018 }))).toContain(
    'Confirm with your code office',
  );
});

test('a diameter of 0 is an error on that run', () => {
  expect(calculateIssue(ductInsulation, { runs: [{ diameterIn: 0, lengthFt: 10 }] })).toMatchObject({
    path: 'runs.0.diameterIn',
    message: 'Type 2 in or more',
  });
});
