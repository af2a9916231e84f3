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

test('R-30 in 2×10 is the 8¼ in batt: 1,000 ÷ 56.83 is 18 bags, and 750 ft of bay ÷ 18 in is 500 wires in 5 boxes', () => {
  expect(getQuantities(calculate())).toEqual({ 'batt/fiberglass-r30c/15.5': 18, 'support-wire/16': 5 });
});

test('one wire over a full box takes another: 1,002 sq ft is 751.5 ft and 501 wires', () => {
  expect(getStepValues(calculate({ area: createAreaValue(1002) }))).toMatchObject({
    'Support wires': '501',
    'Wires to buy': '6 boxes',
  });
});

test('24 in joists take longer wires: 500 ft ÷ 18 in is 334 wires in 4 boxes', () => {
  expect(getQuantities(calculate({ spacingIn: 24 }))['support-wire/24']).toBe(4);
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
