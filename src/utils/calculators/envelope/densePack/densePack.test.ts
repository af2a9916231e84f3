import {
  calculateEstimate,
  calculateIssue,
  formatUs,
  getNoticeTitles,
  getQuantities,
  getStepValues,
} from '../../../../../test/support/calculate';
import { createAreaValue } from '../../../forms/area';
import { densePack } from '.';

const WALL = { area: [{ lengthFt: 120, widthFt: 8 }] };

const calculate = (values = {}) => calculateEstimate(densePack, { ...WALL, ...values });

describe('weight', () => {
  test.each([
    ['2x4', '1.02 lb per sq ft'],
    ['2x6', '1.6 lb per sq ft'],
  ])('cellulose at 3.5 lb per cu ft in a %s cavity takes %s', (framingSize, weight) => {
    expect(formatUs(calculate({ framingSize }).totals[0].value)).toBe(weight);
  });

  test('960 × 14.5 ÷ 16 is 870 sq ft; × 3.5 in is 253.75 cu ft; × 3.5 is 888.13 lb; ÷ 25 is 36 bags', () => {
    expect(getStepValues(calculate())).toMatchObject({
      'Less framing': '870 sq ft',
      Weight: '888.13 lb',
      'Bags to buy': '36 bags',
    });
  });

  test('fiberglass at 2.2: 253.75 × 2.2 is 558.25 lb, and ÷ 27.5 is 21 bags', () => {
    expect(getQuantities(calculate({ fiber: 'fiberglass' }))['loose-fill/fiberglass/27.5']).toBe(21);
  });

  test('an exact number of bags is not rounded up: 870 × 4 in × 3.5 is 1,015 lb, or 35 bags of 29 lb', () => {
    const estimate = calculate({ framingSize: 'measured', measuredDepthIn: 4, bagWeightLb: 29 });
    expect(getQuantities(estimate)['loose-fill/cellulose/29']).toBe(35);
  });

  test('a density below 3.5 makes no claim to meet code', () => {
    const values = { ...WALL, framingSize: '2x6', densityLbPerCuFt: 2 };
    expect(calculateEstimate(densePack, values, { zone: '2A' }).summary.badge?.text).toBe('Density too low');
  });

  test('a density below 3.5 gets a warning', () => {
    expect(getNoticeTitles(calculate({ densityLbPerCuFt: 3.4 }))).toContain('This density is too low for dense-pack');
  });
});

describe('holes in 90 bays', () => {
  test.each([
    ['a fill tube', {}, '90 holes'],
    ['two holes', { method: 'two-hole' }, '180 holes'],
    ['two holes and a row of blocking', { method: 'two-hole', blockingRowCount: 1 }, '270 holes'],
    ['two stories', { storyCount: 2 }, '180 holes'],
    ['4 windows that each divide 3 bays', { openings: [{ widthFt: 3, heightFt: 4, count: 4 }] }, '102 holes'],
    ['960 sq ft entered as a total area, 8 ft high', { area: createAreaValue(960) }, '90 holes'],
  ])('%s', (_description, values, holes) => {
    expect(getStepValues(calculate(values))['Holes to drill']).toBe(holes);
  });

  test('90 holes take 2 packs of 50 plugs', () => {
    expect(getQuantities(calculate())['wall-plugs']).toBe(2);
  });
});

test('cellulose gives R-12.2, so R-13 offers fiberglass at R-14', () => {
  const [suggestion] = calculate({ targetR: 13 }).suggestions!.items;
  expect([formatUs(suggestion.value), suggestion.patch]).toEqual(['R-14', { fiber: 'fiberglass' }]);
});

test('openings larger than the wall are an error', () => {
  expect(calculateIssue(densePack, { ...WALL, openings: [{ widthFt: 9, heightFt: 7, count: 16 }] }).path).toBe(
    'openings',
  );
});
