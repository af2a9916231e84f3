import {
  calculateEstimate,
  calculateIssue,
  createContext,
  formatUs,
  getNoticeTitles,
  getQuantities,
  getStepValues,
} from '../../../../../test/support/calculate';
import { applyPatch } from '../../../forms/applyPatch';
import { createAreaValue } from '../../../forms/area';
import { createPriceIndex } from '../../../pricing/priceLineItems';
import { evaluateCalculator } from '../../evaluateCalculator';
import { atticBlownIn } from '.';

const BARE_ATTIC = { area: createAreaValue(1000) };
const TOP_UP = { area: createAreaValue(1200), existingType: 'loose-fiberglass', existingDepths: [{ depthIn: 8 }] };

const calculate = (values = {}, context = {}) => calculateEstimate(atticBlownIn, { ...BARE_ATTIC, ...values }, context);
const calculateSteps = (values = {}) => getStepValues(calculate(values));

describe('bags and depth', () => {
  test('a typed coverage of 25 gives 14.0 in, installed at 16.0 in, and 40 bags', () => {
    expect(calculateSteps({ coverageSqFtPerBag: 25 })).toMatchObject({
      'Required depth': '14.0 in',
      'Install depth': '16.0 in',
      'Bags to buy': '40 bags',
    });
  });

  test('the default chart gives 1,000 ÷ 14.7 = 69 bags', () => {
    expect(calculateSteps()).toMatchObject({
      'Required depth': '14.0 in',
      'Chart row': '14.7 sq ft/bag',
      'Bags to buy': '69 bags',
    });
  });

  test('fiberglass gives 17.5 in and 26 bags', () => {
    expect(calculateSteps({ materialId: 'fiberglass' })).toMatchObject({
      'Install depth': '17.5 in',
      'Bags to buy': '26 bags',
    });
  });

  test('a coverage of 56 bags per 1,000 sq ft gives 56 bags', () => {
    expect(calculateSteps({ usesBagsPerThousand: true, bagsPerThousandSqFt: 56 })['Bags to buy']).toBe('56 bags');
  });

  test('10% waste gives 1,100 ÷ 14.7 = 75 bags', () => {
    expect(calculateSteps({ wastePct: 10 })).toMatchObject({ 'With waste': '1,100 sq ft', 'Bags to buy': '75 bags' });
  });

  test('a branded chart gives its label depths unrounded and its own R per inch, 49 ÷ 13.34', () => {
    expect(calculateSteps({ materialId: 'ins515ld' })).toMatchObject({
      'Greenfiber INS515LD': '3.67 R per in',
      'Required depth': '13.34 in',
      'Install depth': '14.82 in',
      'Bags to buy': '56 bags',
    });
  });

  test('RSI 8.63, which is how R-49 reads in metric, uses the R-49 row', () => {
    expect(calculateSteps({ targetR: { text: '8.63', unitSystem: 'metric' } })['Bags to buy']).toBe('69 bags');
  });

  test('a target above the chart asks for the coverage', () => {
    expect(calculateIssue(atticBlownIn, { ...BARE_ATTIC, targetR: 70 })).toMatchObject({
      path: 'coverageSqFtPerBag',
      message: expect.stringContaining('ends at R-60'),
    });
  });

  test('a target above the chart uses a typed coverage', () => {
    expect(calculateSteps({ targetR: 70, coverageSqFtPerBag: 10 })).toMatchObject({
      'Required depth': '20.0 in',
      'Bags to buy': '100 bags',
    });
  });
});

describe('top-ups', () => {
  test('8 in of loose fiberglass to R-49 on 1,200 sq ft takes 46 bags from the R-30 row', () => {
    expect(calculateSteps(TOP_UP)).toMatchObject({
      'Existing loose fiberglass': 'R-20',
      'R to add': 'R-29',
      'Required depth': '8.5 in',
      'Install depth': '9.5 in',
      'Mark on the ruler': '17.5 in',
      'Chart row': '26.3 sq ft/bag',
      'Bags to buy': '46 bags',
    });
  });

  test('readings of 6, 7 and 11 in average 8 in', () => {
    expect(
      calculateSteps({ ...TOP_UP, existingDepths: [{ depthIn: 6 }, { depthIn: 7 }, { depthIn: 11 }] })[
        'Existing loose fiberglass'
      ],
    ).toBe('R-20');
  });

  test('an existing depth of 0 is a bare attic', () => {
    expect(calculateSteps({ existingType: 'cellulose', existingDepths: [{ depthIn: 0 }] })['Bags to buy']).toBe(
      '69 bags',
    );
  });

  test('existing insulation that meets the target needs nothing', () => {
    const { summary, lineItems } = calculate({ ...TOP_UP, targetR: 20 });
    expect([summary.value, lineItems]).toEqual(['No bags', []]);
  });

  test('existing vermiculite is a hard stop even after a "no"', () => {
    const { result } = evaluateCalculator(atticBlownIn, { existingType: 'vermiculite' }, createContext(), {
      vermiculite: 'no',
    });
    expect(result).toEqual({ kind: 'hard-stop', hazards: ['vermiculite'] });
  });
});

describe('the row below', () => {
  test('is offered when it misses by R-2: R-40 takes 61 bags and R-38 takes 52', () => {
    expect(calculate({ targetR: 40 }).suggestions.items).toMatchObject([
      { label: 'Save 9 bags', patch: { targetR: 38 } },
    ]);
  });

  test('is not offered when it misses by more', () => {
    expect(calculate({ targetR: 41 }).suggestions).toBeUndefined();
  });
});

describe('overrides', () => {
  const OVERRIDES = { coverageSqFtPerBag: 18, rPerInch: 3.7 };

  test('a new material clears them all', () => {
    expect(applyPatch(atticBlownIn.fields, OVERRIDES, { materialId: 'fiberglass' })).toEqual({
      materialId: 'fiberglass',
    });
  });

  test('a new target clears the coverage and keeps the R per inch', () => {
    expect(applyPatch(atticBlownIn.fields, OVERRIDES, { targetR: 60 })).toEqual({ targetR: 60, rPerInch: 3.7 });
  });

  test('25 lb ÷ 25 sq ft is lighter than any real R-49, so the result warns and claims no compliance', () => {
    const estimate = calculate({ coverageSqFtPerBag: 25 }, { zone: '3A' });
    expect(getNoticeTitles(estimate)).toContain('Recheck the coverage on the label');
    expect(estimate.summary.badge.tone).toBe('warning');
  });

  test('30 lb ÷ 17.9 sq ft is a real weight, so the result meets code', () => {
    expect(calculate({ coverageSqFtPerBag: 17.9, bagWeightLb: 30 }, { zone: '3A' }).summary.badge).toEqual({
      tone: 'success',
      text: 'Meets zone 3, 2021 IECC',
    });
  });
});

describe('ceiling load', () => {
  const SAG_TITLE = 'The ceiling may sag';

  test('1.7 lb per sq ft exceeds 1.3 on ½ in drywall at 24 in', () => {
    expect(formatUs(calculate().notices.find(({ title }) => title === SAG_TITLE).body)).toMatch(
      /^1.7 lb per sq ft exceeds the 1.3 lb per sq ft limit/,
    );
  });

  test('1.7 lb per sq ft is within 2.2 at 16 in', () => {
    expect(getNoticeTitles(calculate({ spacing: '16' }))).not.toContain(SAG_TITLE);
  });

  test('old insulation counts: 25 ÷ 26.3 + 8 ÷ 12 × 0.75 = 1.45', () => {
    expect(calculate(TOP_UP).totals).toContainEqual({
      label: 'Ceiling load',
      value: { value: 1.45, unit: 'lbPerSqFt' },
    });
  });
});

test('accessories follow their counts: 1,000 ÷ 300 markers and 80 ft ÷ 24 in baffles', () => {
  expect(getQuantities(calculate({ eaveLengthFt: 80, lightCount: 6, hatchCount: 1, flues: [{}, {}] }))).toEqual({
    'loose-fill/cellulose/25': 69,
    'depth-marker': 4,
    'baffle/24/1': 40,
    'light-cover': 6,
    'flue-dam': 2,
    'hatch-kit': 1,
  });
});

test('the clearances show with no lights or flues counted', () => {
  expect(getNoticeTitles(calculate())).toEqual(
    expect.arrayContaining(['Keep 3 in clear of non-IC lights', 'Dam every flue with sheet metal']),
  );
});

test('the comparison prices 26 bags of fiberglass at $52', () => {
  const prices = createPriceIndex([
    {
      id: 'id',
      name: 'Bag',
      unit: 'bag',
      priceDollars: 52,
      links: [{ productKey: 'loose-fill/fiberglass/27.5', unitsPerPackage: 1 }],
    },
  ]);
  expect(calculate({}, { prices }).tables[1].rows[1].cells.map(formatUs)).toEqual([
    '26',
    '17.5 in',
    '715 lb',
    '$1,352',
  ]);
});

describe('the comparison of targets', () => {
  const listRows = values => calculate(values).tables[0].rows.map(row => [row.label, ...row.cells].map(formatUs));

  test('R-60 over R-20 takes the R-44 row: 1,200 ÷ 16.5 = 73 bags, and 11.5 in ÷ 0.9 = 13.0 in', () => {
    expect(listRows(TOP_UP).at(-1)).toEqual(['R-60', '73', '13.0 in', '—']);
  });

  test('omits the targets that 16 in × 2.5 = R-40 already meets', () => {
    const rows = listRows({ ...TOP_UP, existingDepths: [{ depthIn: 16 }] });
    expect(rows.map(([label]) => label)).toEqual(['R-49', 'R-60']);
  });

  test('sorts a typed target among the presets', () => {
    expect(listRows({ targetR: 44 }).map(([label]) => label)).toEqual(['R-30', 'R-38', 'R-44', 'R-49', 'R-60']);
  });
});

test('selecting the default material again keeps a typed coverage', () => {
  const values = applyPatch(atticBlownIn.fields, { coverageSqFtPerBag: 25 }, { materialId: 'cellulose' });
  expect(values.coverageSqFtPerBag).toBe(25);
});

test('the air sealing step carries the area and the counts', () => {
  expect(calculate({ lightCount: 6, hatchCount: 1, flues: [{}, {}] }).nextSteps[0]).toMatchObject({
    calculatorKey: 'air-sealing',
    values: { area: createAreaValue(1000), lightCount: 6, hatchCount: 1, flueCount: 2, hasCoversElsewhere: true },
  });
});

describe('the inverse calculation', () => {
  const calculateR = (bagsOnHand, values = {}) =>
    formatUs(calculate({ hasBags: true, bagsOnHand, ...values }).summary.value);

  test('40 bags of cellulose on 1,000 sq ft reach R-31', () => {
    expect(calculateR(40)).toBe('R-31');
  });

  test('100 bags on 1,470 sq ft are exactly the R-49 row', () => {
    expect(calculateR(100, { area: createAreaValue(1470) })).toBe('R-49');
  });

  test('existing insulation adds: R-20 + R-30', () => {
    expect(calculateR(46, TOP_UP)).toBe('R-50');
  });

  test('the savings step runs from R-20 to the R-50 reached', () => {
    const { nextSteps } = calculate({ ...TOP_UP, hasBags: true, bagsOnHand: 46 });
    expect(nextSteps[1].values).toMatchObject({ beforeR: 20, afterR: 50 });
  });

  test('ignores an invalid coverage, whose field is hidden', () => {
    expect(calculateR(40, { coverageSqFtPerBag: -1 })).toBe('R-31');
  });

  test('bags beyond the last row are left over: R-60 takes 86', () => {
    expect(getNoticeTitles(calculate({ hasBags: true, bagsOnHand: 100 }))).toContain('14 bags left over');
  });
});
