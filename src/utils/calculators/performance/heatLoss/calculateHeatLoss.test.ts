import { calculateEstimate, calculateIssue, formatUs, getStepValues } from '../../../../../test/support/calculate';
import { createAreaValue } from '../../../forms/area';
import type { FormValues } from '../../../forms/fields';
import { cathedralCeiling } from '../../envelope/cathedralCeiling';
import { densePack } from '../../envelope/densePack';
import { wallBatts } from '../../envelope/wallBatts';
import { savingsPayback } from '../savingsPayback';
import { heatLoss } from '.';

const ZONE_5 = { zone: '5A' } as const;
const ATTIC = { area: createAreaValue(1000), rValue: 38 };
const BARE_WALL = { surfaceType: 'wood-wall', area: createAreaValue(500) };
const estimateInZone5 = (values: FormValues) => calculateEstimate(heatLoss, values, ZONE_5);

describe('by surface', () => {
  test('1,000 sq ft × 82°F ÷ R-38 = 2,158 BTU/h', () => {
    const estimate = calculateEstimate(heatLoss, { surfaces: [ATTIC], designF: -12 });
    expect(formatUs(estimate.summary.value)).toBe('2,158 BTU/h');
  });

  test('an uninsulated wall in zone 5A loses 500 × (70 − 4) ÷ 5 = 6,600 BTU/h', () => {
    expect(formatUs(estimateInZone5({ surfaces: [BARE_WALL] }).summary.value)).toBe('6,600 BTU/h');
  });

  test('a floor over a 50°F basement loses 590 × 20 ÷ 5.9 = 2,000 BTU/h', () => {
    const floor = { surfaceType: 'floor', area: createAreaValue(590), outsideF: 50 };
    expect(formatUs(estimateInZone5({ surfaces: [floor] }).summary.value)).toBe('2,000 BTU/h');
  });

  test('surfaces rank highest first: 6,600 and 1,737 of 8,337 BTU/h are 79% and 21%', () => {
    const { geometry } = estimateInZone5({ surfaces: [ATTIC, BARE_WALL] });
    expect(heatLoss.drawDiagram(geometry, 'us').description).toContain(
      'Wall, 6,600 BTU/h · 79%. Attic floor, 1,737 BTU/h · 21%',
    );
  });

  test('a zone chosen in the form replaces the remembered one', () => {
    expect(getStepValues(estimateInZone5({ surfaces: [ATTIC], zone: '8' }))['Design temperature']).toBe('−38°F');
  });

  test.each<[string, FormValues, string]>([
    ['R of 0', { surfaces: [{ ...ATTIC, rValue: 0 }], designF: 0 }, 'surfaces.0.rValue'],
    ['no zone and no outside temperature', { surfaces: [ATTIC] }, 'zone'],
    ['an outside as warm as the inside', { surfaces: [ATTIC], designF: 70 }, 'designF'],
    ['a warmer other side', { surfaces: [ATTIC, { ...ATTIC, outsideF: 75 }], designF: 0 }, 'surfaces.1.outsideF'],
  ])('%s is a field error', (_title, values, expectedPath) => {
    expect(calculateIssue(heatLoss, values).path).toBe(expectedPath);
  });
});

describe('whole house', () => {
  const house = { mode: 'house', lengthFt: 34, widthFt: 26 };
  const cape = { ...house, stories: '1.5', pitch: 12, kneeWallHeightFt: 4, rafterSize: '2x6' };

  test.each([
    ['Slope area', '2 × 34 × 4 × √2', '384.67 sq ft'],
    ['Knee wall area', '2 × 34 × 4', '272 sq ft'],
    ['Attic floor area', '34 × (10 + 4 + 4)', '612 sq ft'],
    ['Gable wall area', '2 × (18 × 4 + (18 + 10) ÷ 2 × 4)', '256 sq ft'],
    ['Net wall area', '(120 × 8 + 256) × 0.85', '1,033.6 sq ft'],
    ['Walls', '1,033.6 × 66 ÷ 4.3', '15,865 BTU/h'],
  ])('a 26 × 34 ft story and a half: %s is %s', (label, _arithmetic, expectedValue) => {
    expect(getStepValues(estimateInZone5(cape))[label]).toBe(expectedValue);
  });

  test('under a 6:12 roof the slopes meet at the 6.5 ft ridge and leave no flat ceiling', () => {
    expect(getStepValues(estimateInZone5({ ...cape, pitch: 6 }))['Flat ceiling width']).toBe('0 ft');
  });

  test('two stories have 120 × 8 × 2 = 1,920 sq ft of wall', () => {
    expect(getStepValues(estimateInZone5({ ...house, stories: '2' }))['Outside wall area']).toBe('1,920 sq ft');
  });

  test('a knee wall above the ridge is a field error', () => {
    expect(calculateIssue(heatLoss, { ...cape, pitch: 3 }, ZONE_5).path).toBe('kneeWallHeightFt');
  });

  test('more window than wall is a field error', () => {
    expect(calculateIssue(heatLoss, { ...house, windowAreaSqFt: 960 }, ZONE_5).path).toBe('windowAreaSqFt');
  });

  test('editing surface by surface keeps the total', () => {
    const estimate = estimateInZone5(cape);
    expect(estimateInZone5({ ...cape, ...estimate.suggestions!.items[0].patch }).summary).toEqual(estimate.summary);
  });

  test('empty walls continue into dense-pack with their net area', () => {
    const { values } = estimateInZone5(cape).nextSteps!.find(({ calculatorKey }) => calculatorKey === 'dense-pack')!;
    expect(calculateEstimate(densePack, values).installations![0].areaSqFt).toBeCloseTo(1033.6, 2);
  });

  const getNextValues = (values: FormValues, key: string) =>
    estimateInZone5(values).nextSteps!.find(({ calculatorKey }) => calculatorKey === key)!.values;

  test('the savings of empty walls claim no more R than dense-pack gives', () => {
    const { rValue } = calculateEstimate(densePack, getNextValues(cape, 'dense-pack')).installations![0];
    const { values } = estimateInZone5(cape).nextSteps!.find(({ label }) => label === 'Savings: Walls')!;
    expect(values.afterR).toBe(Math.floor(rValue));
  });

  test('bare knee walls continue into wall batts with 2 × 34 × 4 = 272 sq ft', () => {
    const { installations } = calculateEstimate(wallBatts, getNextValues(cape, 'wall-batts'));
    expect(installations![0]).toMatchObject({ areaSqFt: 272, rValue: 13 });
  });

  test('the slopes take the ceiling minimum of zone 5 as their target', () => {
    expect(getNextValues(cape, 'cathedral-ceiling').targetR).toBe(60);
  });

  test('an attic measured by depth continues into existing R with its readings', () => {
    const layer = { existingType: 'rock-wool', existingDepths: [{ depthIn: 5 }] };
    expect(getNextValues({ ...cape, ...layer }, 'existing-r')).toMatchObject(layer);
  });

  test('solid brick walls are not offered dense-pack', () => {
    const { nextSteps } = estimateInZone5({ ...cape, wallType: 'brick-wall' });
    expect(nextSteps!.map(({ calculatorKey }) => calculatorKey)).not.toContain('dense-pack');
  });

  test('the slopes continue into the cathedral calculator with their area', () => {
    const { values } = estimateInZone5(cape).nextSteps!.find(
      ({ calculatorKey }) => calculatorKey === 'cathedral-ceiling',
    )!;
    expect(calculateEstimate(cathedralCeiling, values).installations![0].areaSqFt).toBeCloseTo(384.67, 2);
  });
});

describe('the next step', () => {
  const getSavingsSteps = (surfaces: FormValues[]) =>
    getStepValues(calculateEstimate(savingsPayback, estimateInZone5({ surfaces }).nextSteps![0].values, ZONE_5));

  test('takes the worst surface to a filled 2×4 cavity', () => {
    expect(getSavingsSteps([ATTIC, BARE_WALL])).toMatchObject({
      'Wall, wood siding': '500 sq ft',
      'Assembly before': 'R-5',
      'Assembly after': 'R-12.8',
    });
  });

  test.each([38, 1.5])('starts from the typed whole-assembly R-%d', rValue => {
    expect(getSavingsSteps([{ ...ATTIC, rValue }])['Assembly before']).toBe(`R-${rValue}`);
  });

  test('skips windows and surfaces that do not face outdoor air', () => {
    const surfaces: FormValues[] = [
      { surfaceType: 'single-pane', area: createAreaValue(900) },
      { ...BARE_WALL, outsideF: 40 },
    ];
    expect(estimateInZone5({ surfaces }).nextSteps).toEqual([]);
  });
});
