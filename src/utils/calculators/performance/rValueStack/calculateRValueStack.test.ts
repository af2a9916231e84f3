import {
  calculateEstimate,
  calculateIssue,
  formatUs,
  getNoticeTitles,
  getStepValues,
} from '../../../../../test/support/calculate';
import type { FormValues } from '../../../forms/fields';
import { rValueStack } from '.';

const R13_BATT = { materialId: 'fiberglass-batt', stockId: 'fiberglass-r13' };
const getSteps = (values: FormValues) => getStepValues(calculateEstimate(rValueStack, values));

test('R-13 + R-5 is R-18, and U = 1 ÷ 18 = 0.056', () => {
  expect(getSteps({ layers: [{ rValue: 13 }, { rValue: 5 }] })).toMatchObject({
    'Total R': 'R-18',
    'U-value': 'U 0.056',
  });
});

test('10 in of cellulose at 3.5 over ½ in drywall at 0.9 is 35 + 0.45 = R-35.45', () => {
  const layers: FormValues[] = [{ materialId: 'blown-cellulose', depthIn: 10 }, { materialId: 'drywall' }];
  expect(getSteps({ layers })['Total R']).toBe('R-35.45');
});

test('a 2 in polyiso board has its label R-13.1, not 2 × 6', () => {
  expect(getSteps({ layers: [{ materialId: 'polyiso', stockId: '2' }] })['Total R']).toBe('R-13.1');
});

test('an R-19 batt compressed to 5½ in is R-18', () => {
  const layers = [{ materialId: 'fiberglass-batt', stockId: 'fiberglass-r19', thicknessIn: 5.5 }];
  expect(getSteps({ layers })['Total R']).toBe('R-18');
});

test('a batt that cannot be compressed to the thickness is an error on that layer', () => {
  const layers: FormValues[] = [{ rValue: 5 }, { ...R13_BATT, thicknessIn: 1 }];
  expect(calculateIssue(rValueStack, { layers }).path).toBe('layers.1.thicknessIn');
});

test('a typed label R replaces the reference value', () => {
  expect(getSteps({ layers: [{ materialId: 'closed-cell', depthIn: 2, labelR: 14 }] })['Total R']).toBe('R-14');
});

describe('framing', () => {
  const wall: FormValues = { layers: [{ materialId: 'xps' }, R13_BATT], hasFraming: true };

  // Cavity path 18 + 0.85 = 18.85; wood path 18.85 − 13 + 3.5 × 1.25 = 10.225.
  test('a wall with 23% framing is 1 ÷ (0.23 ÷ 10.225 + 0.77 ÷ 18.85) = R-15.79', () => {
    expect(getSteps(wall)['Framing-adjusted R']).toBe('R-15.79');
  });

  test('the total stays the plain sum', () => {
    expect(formatUs(calculateEstimate(rValueStack, wall).summary.value)).toBe('R-18');
  });

  test('the summary detail holds only the framing-adjusted R', () => {
    expect(formatUs(calculateEstimate(rValueStack, wall).summary.detail)).toBe('R-15.79 with framing');
  });

  test('fill over the joists stays in the wood path: 35 + 1.22 − 3.5 × 3.5 + 3.5 × 1.25 = R-28.35', () => {
    const attic = {
      layers: [{ materialId: 'blown-cellulose', depthIn: 10 }],
      hasFraming: true,
      use: 'ceiling',
      framingDepthIn: 3.5,
    };
    expect(getSteps(attic)['Through the framing']).toBe('R-28.35');
  });

  test('a typed layer between framing needs its thickness', () => {
    const values = { layers: [{ rValue: 13, position: 'cavity' }], hasFraming: true };
    expect(calculateIssue(rValueStack, values).path).toBe('layers.0.thicknessIn');
  });

  test('a stack with no cavity layer says that no framing was counted', () => {
    const estimate = calculateEstimate(rValueStack, { layers: [{ rValue: 13 }], hasFraming: true });
    expect(getNoticeTitles(estimate)).toEqual(['No layer is between the framing']);
  });
});
