import {
  calculateEstimate,
  calculateIssue,
  createContext,
  formatUs,
  getNoticeTitles,
  getQuantities,
  getStepValues,
} from '../../../../../test/support/calculate';
import { createAreaValue } from '../../../forms/area';
import { evaluateCalculator } from '../../evaluateCalculator';
import { atticBatts } from '.';

const calculate = (values = {}, context = {}) =>
  calculateEstimate(atticBatts, { area: createAreaValue(1000), ...values }, context);
const createExisting = (existingType: string, depthIn: number) => ({ existingType, existingDepths: [{ depthIn }] });

describe('layers', () => {
  test('R-49 over 2×6 is R-21 and R-30: 1,000 ÷ 89.13 is 12 bags, and 1,000 ÷ 80 is 13', () => {
    expect(getQuantities(calculate())).toEqual({
      'batt/fiberglass-r21-unfaced/23': 12,
      'batt/fiberglass-r30-unfaced/24': 13,
    });
  });

  test('a target that the joists hold exactly takes one layer', () => {
    expect(getQuantities(calculate({ targetR: 21 }))).toEqual({ 'batt/fiberglass-r21-unfaced/23': 12 });
  });

  test('a target just above what the joists hold takes a crosswise layer', () => {
    expect(getStepValues(calculate({ targetR: 21.5 }))).toHaveProperty('Crosswise on top');
  });

  test('the crosswise layer stays unfaced over a faced first layer', () => {
    expect(Object.keys(getQuantities(calculate({ facing: 'kraft' })))).toEqual([
      'batt/fiberglass-r21/23',
      'batt/fiberglass-r30-unfaced/24',
    ]);
  });

  test('two layers of one product share a line: 12 + 12 bags of R-21', () => {
    expect(getQuantities(calculate({ targetR: 42 }))).toEqual({ 'batt/fiberglass-r21-unfaced/23': 24 });
  });

  test('R-19 rolls in 2×6 give R-18, so R-38 takes R-25 on top: 1,000 ÷ 75.07 is 14, and 1,000 ÷ 34.5 is 29', () => {
    expect(getQuantities(calculate({ material: 'fiberglass-rolls', targetR: 38 }))).toEqual({
      'batt/fiberglass-r19-roll/23': 14,
      'batt/fiberglass-r25-roll/23': 29,
    });
  });

  test('R-60 in rolls leaves R-42, above the thickest roll, so two R-25 layers go on top: 2,000 ÷ 34.5 is 58', () => {
    expect(getQuantities(calculate({ material: 'fiberglass-rolls', targetR: 60 }))['batt/fiberglass-r25-roll/23']).toBe(
      58,
    );
  });

  test('a typed package area replaces the stock one: 1,000 ÷ 50 is 20 bags', () => {
    expect(getStepValues(calculate({ crosswisePackageAreaSqFt: 50 }))['Crosswise to buy']).toBe('20 bags');
  });
});

describe('existing insulation', () => {
  test('8 in of loose fiberglass is R-20 and fills the joists, so R-30 goes on top: 1,200 ÷ 80 is 15 bags', () => {
    const estimate = calculate({ area: createAreaValue(1200), ...createExisting('loose-fiberglass', 8) });
    expect(getQuantities(estimate)).toEqual({ 'batt/fiberglass-r30-unfaced/24': 15 });
  });

  test('a layer over old insulation is unfaced even when kraft was chosen', () => {
    const estimate = calculate({ facing: 'kraft', targetR: 19, ...createExisting('cellulose', 2) });
    expect(Object.keys(getQuantities(estimate))).toEqual(['batt/fiberglass-r13-unfaced/23']);
  });

  test('2 in of room holds no batt, and the result says to level the bays', () => {
    expect(getNoticeTitles(calculate(createExisting('fiberglass-batts', 3.5)))).toContain('Level the bays first');
  });

  test('leveling those 2 in takes 937.5 sq ft × 2 in × 1.27 = 198 lb of cellulose, or 8 bags', () => {
    expect(getQuantities(calculate(createExisting('fiberglass-batts', 3.5)))['loose-fill/cellulose/25']).toBe(8);
  });

  test('20 in of loose fiberglass is R-50, so nothing is bought', () => {
    expect(calculate(createExisting('loose-fiberglass', 20)).lineItems).toEqual([]);
  });

  test('vermiculite is a hard stop', () => {
    const values = { area: createAreaValue(1000), ...createExisting('vermiculite', 4) };
    expect(evaluateCalculator(atticBatts, values, createContext()).result.kind).toBe('hard-stop');
  });
});

describe('ceiling load', () => {
  test('15 in of fiberglass at 0.75 lb per cu ft is 0.94 lb per sq ft', () => {
    expect(formatUs(calculate().totals.find(({ label }) => label === 'Ceiling load')?.value)).toBe('0.94 lb per sq ft');
  });

  test.each([
    ['half-inch', true],
    ['five-eighths', false],
  ])('12¾ in of mineral wool is 2.13 lb per sq ft; on %s drywall at 24 in, sagging is %s', (drywall, isOverLimit) => {
    const titles = getNoticeTitles(calculate({ material: 'mineral-wool', drywall }));
    expect(titles.includes('The ceiling may sag')).toBe(isOverLimit);
  });
});

test('80 ft of eave at 24 in takes 40 baffles', () => {
  expect(getQuantities(calculate({ eaveLengthFt: 80 }))['baffle/24/1']).toBe(40);
});

test('R-51 is below the R-60 of zone 5', () => {
  expect(formatUs(calculate({}, { zone: '5A' }).summary.badge?.text)).toBe('Below zone 5, 2021 IECC');
});

test('the result carries the clearances', () => {
  expect(getNoticeTitles(calculate())).toContain('Keep 3 in clear of non-IC lights');
});

test('a spacing under the joist width is an error', () => {
  expect(calculateIssue(atticBatts, { area: createAreaValue(1000), spacingIn: 1 })).toMatchObject({
    path: 'spacingIn',
    message: expect.stringContaining('A joist is itself 1½ in thick'),
  });
});
