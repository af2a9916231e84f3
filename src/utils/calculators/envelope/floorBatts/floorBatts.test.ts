import {
  calculateEstimate,
  calculateIssue,
  formatUs,
  getNoticeTitles,
  getQuantities,
  getStepValues,
} from '../../../../../test/support/calculate';
import { createAreaValue } from '../../../forms/area';
import { floorBatts } from '.';

const calculate = (values = {}, context = {}) =>
  calculateEstimate(floorBatts, { area: createAreaValue(1000), ...values }, context);

test('R-30 in 2×10 is the 8¼ in batt: 1,000 ÷ 56.83 is 18 bags, and 63 bays × 9 is 567 wires in 6 boxes', () => {
  expect(getQuantities(calculate())).toEqual({ 'batt/fiberglass-r30c/15.5': 18, 'support-wire/16': 6 });
});

test('a bay has a wire at both ends: 15 ft ÷ 18 in is 10 spaces and 11 wires', () => {
  expect(getStepValues(calculate({ joistSpanFt: 15 }))['Wires per bay']).toBe('11');
});

test.each([
  [1000, '5 boxes'],
  [1001, '6 boxes'],
])('50 bays of 10 wires fill 5 boxes exactly, so %d sq ft takes %s', (areaSqFt, boxes) => {
  // 1,000 ÷ 15 ft ÷ 16 in = 50 bays; 15 ft ÷ 20 in + 1 = 10 wires.
  const estimate = calculate({ area: createAreaValue(areaSqFt), joistSpanFt: 15, wireSpacingIn: 20 });
  expect(getStepValues(estimate)['Wires to buy']).toBe(boxes);
});

test('24 in joists take longer wires: 42 bays × 9 is 378 wires in 4 boxes', () => {
  expect(getQuantities(calculate({ spacingIn: 24 }))['support-wire/24']).toBe(4);
});

test.each([
  ['a full 2×8 at R-27', { framingSize: '2x8' }, 2018, 'Meets'],
  ['a full 2×8 at R-27', { framingSize: '2x8' }, 2021, 'Below'],
  ['R-19 that leaves a 2×10 partly empty', { targetR: 19 }, 2018, 'Below'],
  ['a full 2×6 at R-18', { framingSize: '2x6', battId: 'fiberglass-r19' }, 2018, 'Below'],
])('%s against the R-30 of zone 5, with %j in %d: %s', (_description, values, codeEdition, verdict) => {
  const { badge } = calculate(values, { zone: '5A', codeEdition }).summary;
  expect(formatUs(badge?.text)).toBe(`${verdict} zone 5, ${codeEdition} IECC`);
});

test('2×12 joists take the standard R-30 batt, not the high-density one', () => {
  expect(calculate({ framingSize: '2x12' }).lineItems[0].productKey).toBe('batt/fiberglass-r30/16');
});

test('a batt may be thinner than the joists: R-19 in 2×10 keeps its label R', () => {
  expect(getStepValues(calculate({ targetR: 19 }))['Batt in the bay']).toBe('R-19');
});

test('2×10 joists hold R-36, so R-38 offers ½ in of XPS', () => {
  expect(calculate({ targetR: 38 }).suggestions?.items[0].patch).toEqual({ boardType: 'xps', boardThickness: '0.5' });
});

test('R-19 with R-7.5 of board meets the 19+7.5ci of zone 5 in 2024', () => {
  const { badge } = calculate(
    { targetR: 19, boardType: 'xps', boardThickness: '1.5' },
    { zone: '5A', codeEdition: 2024 },
  ).summary;
  expect(formatUs(badge?.text)).toBe('Meets zone 5, 2024 IECC');
});

test('a faced batt goes facing up', () => {
  expect(getNoticeTitles(calculate())).toContain('The facing goes up, toward the heated side');
});

test('mineral wool thicker than the joists is an error, since it does not compress', () => {
  const values = { area: createAreaValue(1000), material: 'mineral-wool', battId: 'mineral-wool-r38' };
  expect(calculateIssue(floorBatts, values)).toMatchObject({
    path: 'battId',
    message: 'This batt is 9½ in thick, too thick to compress into 9¼ in',
  });
});
