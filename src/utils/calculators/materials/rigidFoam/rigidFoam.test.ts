import {
  calculateEstimate,
  calculateIssue,
  formatUs,
  getQuantities,
  getStepValues,
} from '../../../../../test/support/calculate';
import { createAreaValue } from '../../../forms/area';
import { rigidFoam } from '.';

function calculate(values = {}, context = {}) {
  return calculateEstimate(rigidFoam, { area: [{ lengthFt: 30, widthFt: 9 }], ...values }, context);
}

test('270 sq ft + 10% ÷ 32 is 10 sheets, with 120 + 39 ft of tape, 340 fasteners and no adhesive', () => {
  expect(getQuantities(calculate())).toEqual({ 'board/xps/2': 10, 'board-tape': 1, 'cap-fasteners': 2 });
});

test('tape covers the outer edges: 13 sheets × 12 ft + (40 + 9) ft = 205 ft is two rolls', () => {
  expect(getQuantities(calculate({ area: [{ lengthFt: 40, widthFt: 9 }] }))['board-tape']).toBe(2);
});

test('typed rates apply: (10 × 20 + 39) ÷ 90 ft of tape, 10 × 0.35 tubes, 10 × 60 ÷ 250 fasteners', () => {
  const rates = { tapeFtPerSheet: 20, tapeRollFt: 90, adhesiveTubesPerSheet: 0.35, fastenersPerSheet: 60 };
  expect(getQuantities(calculate({ attachment: 'both', ...rates }))).toEqual({
    'board/xps/2': 10,
    'board-tape/90': 3,
    'board-adhesive': 4,
    'cap-fasteners': 3,
  });
});

test('a second layer doubles the sheets but not the fasteners', () => {
  expect(getQuantities(calculate({ layerCount: '2' }))).toMatchObject({ 'board/xps/2': 20, 'cap-fasteners': 2 });
});

test('a foundation is glued, at one tube a sheet, and takes no anchors', () => {
  expect(getQuantities(calculate({ location: 'basement' }))).toEqual({
    'board/xps/2': 10,
    'board-tape': 1,
    'board-adhesive': 10,
  });
});

test('an anchored foundation takes 10 × 6 = 60 anchors, which is one box', () => {
  expect(getQuantities(calculate({ location: 'basement', attachment: 'fasteners' }))['board-anchors']).toBe(1);
});

test('exactly 320 sq ft without waste is 10 sheets', () => {
  expect(getQuantities(calculate({ area: createAreaValue(320), wastePct: 0 }))['board/xps/2']).toBe(10);
});

test.each([
  [39, 'R-11.79'],
  [40, 'R-13.1'],
])('R-13.1 polyiso at %d°F gives %s', (designTemperatureF, expectedR) => {
  expect(getStepValues(calculate({ boardType: 'polyiso', designTemperatureF }))).toMatchObject({
    'Label R-value': 'R-13.1',
    'Cold-weather R-value': expectedR,
  });
});

test('XPS is not derated in the cold', () => {
  expect(formatUs(calculate({ designTemperatureF: -20 }).summary.detail)).toBe('R-10 in 1 layer');
});

test('the code check counts the label: ¾ in polyiso, R-5, meets 13+5ci in the cold', () => {
  const estimate = calculate({ boardType: 'polyiso', boardThickness: '0.75', cavityR: 13 }, { zone: '3A' });
  expect(formatUs(estimate.summary.badge?.text)).toBe('Meets zone 3, 2021 IECC');
});

test('short of 13+10ci in zone 5, it offers 2 in of XPS', () => {
  const { suggestions } = calculate({ boardThickness: '1', cavityR: 13 }, { zone: '5A' });
  expect(suggestions?.items.map(({ patch }) => patch)).toContainEqual({
    boardType: 'xps',
    boardThickness: '2',
    layerCount: '1',
  });
});

test('subtracting the whole area is an error', () => {
  const area = [
    { lengthFt: 10, widthFt: 8 },
    { operation: 'subtract', lengthFt: 10, widthFt: 8 },
  ];
  expect(calculateIssue(rigidFoam, { area }).message).toBe('The subtracted sections leave no area');
});
