import {
  calculateEstimate,
  calculateIssue,
  createContext,
  formatUs,
  getNoticeTitles,
  getStepValues,
} from '../../../../../test/support/calculate';
import { createAreaValue } from '../../../forms/area';
import type { FormValues } from '../../../forms/fields';
import { evaluateCalculator } from '../../evaluateCalculator';
import { existingR } from '.';

const ATTIC = {
  area: createAreaValue(1000),
  existingType: 'loose-fiberglass',
  existingDepths: [{ depthIn: 7 }, { depthIn: 9 }],
};
const estimateInZone5 = (values: FormValues) => calculateEstimate(existingR, { ...ATTIC, ...values }, { zone: '5A' });

test('7 and 9 in of loose fiberglass are 8 × 2.5 = R-20, which is R-40 short of R-60', () => {
  expect(getStepValues(estimateInZone5({}))).toMatchObject({
    'Existing loose fiberglass': 'R-20',
    'Gap to code': 'R-40',
  });
});

test('5% gaps: 1,000 ÷ (950 ÷ 22.2 + 50 ÷ 2.2) − 2.2 = R-13.06', () => {
  expect(formatUs(estimateInZone5({ gapPct: 5 }).summary.value)).toBe('R-13.06');
});

test('bare 10 sq ft stairs: 1,000 ÷ (990 ÷ 22.2 + 10 ÷ 2.2) − 2.2 = R-18.15', () => {
  expect(formatUs(estimateInZone5({ hatchType: 'stairs', hatchAreaSqFt: 10 }).summary.value)).toBe('R-18.15');
});

test('a hatch insulated like the attic costs nothing', () => {
  expect(formatUs(estimateInZone5({ hatchType: 'hatch', hatchR: 20 }).summary.value)).toBe('R-20');
});

test('a typed R per inch replaces the reference: 8 × 1.8 = R-14.4', () => {
  expect(formatUs(estimateInZone5({ rPerInch: 1.8 }).summary.value)).toBe('R-14.4');
});

test('the gap follows the edition: R-49 − R-20 under the 2024 code', () => {
  const estimate = calculateEstimate(existingR, ATTIC, { zone: '5A', codeEdition: 2024 });
  expect(getStepValues(estimate)['Gap to code']).toBe('R-29');
});

test('17 in of cellulose at 3.7 is R-62.9 and has no gap', () => {
  const estimate = estimateInZone5({ existingType: 'cellulose', existingDepths: [{ depthIn: 17 }] });
  expect(getStepValues(estimate)['Gap to code']).toBe('None');
});

test('without a zone the result asks for one', () => {
  expect(getNoticeTitles(calculateEstimate(existingR, ATTIC))).toContain('No climate zone chosen');
});

test('the top-up is filled in, with the zone minimum as its target', () => {
  expect(estimateInZone5({ hatchType: 'hatch' }).nextSteps![0].values).toEqual({
    ...ATTIC,
    targetR: 60,
    hatchCount: 1,
  });
});

test('savings start from the effective R', () => {
  expect(estimateInZone5({ gapPct: 5 }).nextSteps![1].values).toMatchObject({ beforeR: 13.06, afterR: 60 });
});

test('a hatch as large as the attic is a field error', () => {
  expect(calculateIssue(existingR, { ...ATTIC, area: createAreaValue(4), hatchType: 'hatch' }).path).toBe(
    'hatchAreaSqFt',
  );
});

test('vermiculite is a hard stop', () => {
  const { result } = evaluateCalculator(existingR, { ...ATTIC, existingType: 'vermiculite' }, createContext());
  expect(result).toEqual({ kind: 'hard-stop', hazards: ['vermiculite'] });
});
