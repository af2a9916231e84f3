import fc from 'fast-check';
import { generateValues } from '../../../../../test/properties/generateValues';
import {
  calculateEstimate,
  calculateIssue,
  createContext,
  formatUs,
  getNoticeTitles,
  getQuantities,
  getStepValues,
} from '../../../../../test/support/calculate';
import { CLIMATE_ZONES } from '../../../data/climateZones';
import { applyPatch } from '../../../forms/applyPatch';
import { evaluateCalculator } from '../../evaluateCalculator';
import { cathedralCeiling } from '.';

const CEILING = { ridgeLengthFt: 20, slopeLengthFt: 12 };
const ZONE_5 = { zone: '5A' };

const calculate = (values = {}, context = {}) =>
  calculateEstimate(cathedralCeiling, { ...CEILING, ...values }, context);
const calculateR = (values = {}, context = {}) => formatUs(calculate(values, context).summary.value);
const getIssue = (values, context = {}) => calculateIssue(cathedralCeiling, { ...CEILING, ...values }, context);

describe('what fits', () => {
  test.each([
    ['2x6', 1, 'R-15'],
    ['2x8', 1, 'R-21'],
    ['2x10', 1, 'R-30'],
    ['2x12', 1, 'R-38'],
    ['2x6', 2, 'R-15'],
    ['2x8', 2, 'R-15'],
    ['2x10', 2, 'R-21'],
    ['2x12', 2, 'R-30'],
  ])('fiberglass in a %s with a %d in gap is %s', (rafterSize, ventGapIn, expectedR) => {
    expect(calculateR({ rafterSize, ventGapIn })).toBe(expectedR);
  });

  test('no batt fits a vented 2×4', () => {
    const estimate = calculate({ rafterSize: '2x4' });
    expect([estimate.summary.value, estimate.lineItems]).toEqual(['Nothing', []]);
  });

  test('a 2 in baffle widens a 1 in gap and names the line item', () => {
    const estimate = calculate({ baffleDepthIn: 2 });
    expect(getStepValues(estimate)['Room for insulation']).toBe('7¼ in');
    expect(estimate.lineItems.find(({ productKey }) => productKey.startsWith('baffle/')).name).toContain('2 in deep');
  });

  test('dense-pack fills the depth: 8.25 × 3.5 = R-28.8', () => {
    expect(calculateR({ material: 'dense-pack' })).toBe('R-28.8');
  });

  test('the 8¼ in R-30 batt compressed to 7¼ in is R-27, as the maker’s chart prints', () => {
    expect(calculateR({ ventGapIn: 2, allowsCompression: true })).toBe('R-27');
  });

  test('3 in of polyiso adds R-20.3', () => {
    expect(calculateR({ boardType: 'polyiso', boardThickness: '3' })).toBe('R-50.3');
  });
});

describe('the chain', () => {
  test('one layer goes from the batt straight to the shortfall', () => {
    expect(
      calculate()
        .steps.slice(2, 4)
        .map(({ label, value, formula }) => [label, value, formula].map(formatUs)),
    ).toEqual([
      ['Best batt that fits', 'R-30', 'R-30 high-density fiberglass batts, 8¼ in'],
      ['Short of target', 'R-19', 'R-49 target − R-30'],
    ]);
  });

  test('two layers are added first: R-49 − (R-30 + R-6) is R-13', () => {
    expect(getStepValues(calculate({ boardType: 'polyiso' }))).toMatchObject({
      'R achieved': 'R-36',
      'Short of target': 'R-13',
    });
  });
});

describe('the diagram', () => {
  const describeDiagram = (values = {}) => cathedralCeiling.drawDiagram(calculate(values).geometry, 'us').description;

  test('a 5½ in batt in 6¼ in of room leaves ¾ in empty', () => {
    expect(describeDiagram({ rafterSize: '2x8' })).toContain('R-21, 5½ in, Fiberglass. ¾ in empty');
  });

  test('3 in of vented foam hangs below the baffle and leaves 5¼ in empty', () => {
    expect(describeDiagram({ material: 'open-cell', foamDepthIn: 3 })).toContain(
      '1 in vent gap, above a baffle. R-11.1, 3 in, Open-cell foam. 5¼ in empty',
    );
  });
});

describe('quantities', () => {
  test('a typed package area replaces the stock one: 480 ÷ 40 is 12 bags', () => {
    expect(getStepValues(calculate({ packageAreaSqFt: 40 }))['Batts to buy']).toBe('12 bags');
  });

  test('board under an empty 2×4 bay needs no baffles', () => {
    expect(getQuantities(calculate({ rafterSize: '2x4', boardType: 'xps' }))).not.toHaveProperty(['baffle/16/1']);
  });

  test('6 ft baffles take 2 per bay in 30 bays', () => {
    expect(getQuantities(calculate({ baffleLengthFt: 6 }))['baffle/16/1']).toBe(60);
  });

  test('dense-pack buys rigid baffles, and 435 sq ft × 8¼ in × 4 lb per cu ft ÷ 30 lb is 40 bags', () => {
    expect(getQuantities(calculate({ material: 'dense-pack', densityLbPerCuFt: 4, bagWeightLb: 30 }))).toEqual({
      'loose-fill/cellulose/30': 40,
      'rigid-baffle/16/1': 90,
      staples: 1, // 90 × 10 ÷ 1,250
    });
  });

  test('480 sq ft takes 480 ÷ 56.83 = 9 bags, and 30 bays take 3 baffles each', () => {
    expect(getQuantities(calculate())).toEqual({ 'batt/fiberglass-r30c/15.5': 9, 'baffle/16/1': 90, staples: 2 });
  });

  test.each([
    ['faced batts and baffles take 480 × 144 ÷ 16 ÷ 4 + 90 × 10 = 1,980', {}, 20],
    ['unfaced batts leave the 900 for the baffles', { facing: 'unfaced' }, 9],
    ['typed rates take 480 × 144 ÷ 16 ÷ 6 + 90 × 4 = 1,080', { stapleSpacingIn: 12, staplesPerBaffle: 4 }, 11],
  ])('staples in boxes of 100: %s', (_description, values, boxCount) => {
    expect(getQuantities(calculate({ staplesPerBox: 100, ...values }))['staples/100']).toBe(boxCount);
  });

  test('an unvented roof has no baffles and no facing to staple', () => {
    const estimate = calculate({ roofType: 'unvented', deckFoamIn: 3.5 }, { zone: '5A' });
    expect(getQuantities(estimate)).not.toHaveProperty('staples');
  });

  test('32 rafters of 12 ft take 32 pieces of 12 ft furring', () => {
    expect(getQuantities(calculate({ furringIn: 1.5, furringLengthFt: 12 }))['furring/1.5/12']).toBe(32);
  });

  test('a 12 ft run at 9 in 12 is a 15 ft slope, less two 2 × 4 skylights', () => {
    const steps = getStepValues(
      calculate({ measuredBy: 'run', runFt: 12, pitch: 9, slopeCount: '1', skylights: [{ count: 2 }] }),
    );
    expect(steps).toMatchObject({ 'Slope length': '15 ft', 'Sloped area': '284 sq ft' });
  });

  test('435 sq ft of cavity × 2 in ÷ 0.8 = 1,087.5 board ft takes two 600 kits', () => {
    expect(getQuantities(calculate({ material: 'closed-cell', foamDepthIn: 2 }))['spray-foam/closed-cell/600']).toBe(2);
  });
});

describe('bad input', () => {
  test('a gap under 1 in names the code minimum', () => {
    expect(getIssue({ ventGapIn: 0.5 })).toMatchObject({
      path: 'ventGapIn',
      message: 'Code needs at least 1 in of air under the deck',
    });
  });

  test('a gap as deep as the rafter leaves no room', () => {
    expect(getIssue({ ventGapIn: 9.25 })).toMatchObject({
      path: 'ventGapIn',
      message: expect.stringContaining('9¼ in'),
    });
  });

  test('skylights larger than the ceiling are refused', () => {
    expect(getIssue({ skylights: [{ widthFt: 30, lengthFt: 20 }] }).path).toBe('skylights');
  });
});

describe('unvented roofs', () => {
  const UNVENTED = { roofType: 'unvented' };

  test('need a climate zone', () => {
    expect(getIssue(UNVENTED).message).toContain('climate zone');
  });

  test('of fiber alone are refused, with 20 ÷ 6.5 = 3.5 in of foam as the fix', () => {
    expect(getIssue(UNVENTED, ZONE_5)).toMatchObject({
      message: expect.stringContaining('rot the deck'),
      fix: { patch: { deckFoamIn: 3.5 } },
    });
  });

  test('with 3 in of foam, R-19.5, miss the R-20 of zone 5', () => {
    expect(getIssue({ ...UNVENTED, deckFoamIn: 3 }, ZONE_5).path).toBe('deckFoamIn');
  });

  test('with 3.5 in of foam give R-22.7 plus an R-21 batt', () => {
    expect(calculateR({ ...UNVENTED, deckFoamIn: 3.5 }, ZONE_5)).toBe('R-43.7');
  });

  test('of a kit at 6.2 R per inch need 25 ÷ 6.2 = 4.5 in for zone 6', () => {
    expect(getIssue({ ...UNVENTED, deckFoamIn: 4, foamRPerInch: 6.2 }, { zone: '6A' }).fix.patch).toEqual({
      deckFoamIn: 4.5,
    });
  });

  test('take unfaced batts below the foam', () => {
    expect(getQuantities(calculate({ ...UNVENTED, deckFoamIn: 3.5 }, ZONE_5))).toHaveProperty([
      'batt/fiberglass-r21-unfaced/15',
    ]);
  });

  test('with a 5½ in batt in 7¾ in of room say to hold it against the foam', () => {
    expect(getNoticeTitles(calculate({ ...UNVENTED, rafterSize: '2x12', deckFoamIn: 3.5 }, ZONE_5))).toContain(
      'Hold the batts against the foam',
    );
  });

  test('refuse a foil-faced board', () => {
    expect(getIssue({ ...UNVENTED, deckFoamIn: 3.5, boardType: 'polyiso' }, ZONE_5).path).toBe('boardType');
  });

  test('of open-cell foam need a coating from zone 5', () => {
    expect(getNoticeTitles(calculate({ ...UNVENTED, material: 'open-cell' }, ZONE_5))).toContain(
      'Coat the foam with a Class II vapor retarder',
    );
  });
});

describe('ways to reach the target', () => {
  test('a 2×10 reaches R-49 by 3 in of polyiso, 5¾ in of furring or closed-cell foam', () => {
    expect(calculate({}, ZONE_5).suggestions.items.map(({ patch }) => patch)).toMatchObject([
      { boardType: 'polyiso', boardThickness: '3' },
      { furringIn: 5.75 },
      { material: 'closed-cell' },
      { roofType: 'unvented', material: 'closed-cell', foamDepthIn: 8 },
    ]);
  });

  test('a 2×6 reaches R-60 by furring and board together', () => {
    expect(calculate({ rafterSize: '2x6', targetR: 60 }).suggestions.items.map(({ label }) => label)).toContain(
      'Deepen the rafters and add board',
    );
  });

  test('a bay full of closed-cell foam offers the 38 ÷ 6.5 = 6 in that R-38 needs', () => {
    expect(calculate({ material: 'closed-cell', targetR: 38 }).suggestions.items).toMatchObject([
      { patch: { foamDepthIn: 6 } },
    ]);
  });

  test('less foam still meets the R-49 of zone 3: 49 ÷ 6.5 = 8 in', () => {
    const { suggestions } = calculate({ material: 'closed-cell', rafterSize: '2x12', targetR: 38 }, { zone: '3A' });
    expect(suggestions.items).toMatchObject([{ patch: { foamDepthIn: 8 } }]);
  });

  test('every offered way reaches the target when applied', () => {
    let appliedCount = 0;
    const property = fc.property(fc.gen(), fc.constantFrom(null, ...CLIMATE_ZONES), (generate, zone) => {
      const context = createContext({ zone });
      const values = generateValues(generate, cathedralCeiling.fields, CEILING, context);
      const { result, inputs } = evaluateCalculator(cathedralCeiling, values, context);
      for (const { patch } of result.suggestions?.items ?? []) {
        const applied = calculateEstimate(
          cathedralCeiling,
          applyPatch(cathedralCeiling.fields, values, patch),
          context,
        );
        expect(applied.summary.value.value).toBeGreaterThanOrEqual(inputs.targetR - 1e-9);
        appliedCount += 1;
      }
    });
    fc.assert(property, { seed: 20270110, numRuns: 3000, endOnFailure: true });
    expect(appliedCount).toBeGreaterThan(500);
  });

  test('a shortfall mentions the code’s R-30 allowance', () => {
    expect(getNoticeTitles(calculate())).toContain('Code has a limited R-30 allowance');
  });
});
