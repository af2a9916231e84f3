import { calculateEstimate, calculateIssue, formatUs, getQuantities } from '../../../../../test/support/calculate';
import { formatText } from '../../../units/format';
import { pipeInsulation } from '.';

const runs = [{ size: '0.75', lengthFt: 40, elbowCount: 4, teeCount: 2 }];

test('40 ft + 5% ÷ 6 ft is exactly 7 sleeves', () => {
  // Tape: (7 + 2 × 4 + 3 × 2) joints × 2 turns × π × 1.875 in = 21 ft.
  expect(getQuantities(calculateEstimate(pipeInsulation, { runs }))).toEqual({
    'pipe-sleeve/foam/0.875/0.5/6': 7,
    'pipe-elbow/foam/0.875/0.5': 4,
    'pipe-tee/foam/0.875/0.5': 2,
    'pipe-tape': 1,
    'pipe-wrap': 1,
  });
});

test('runs of one size share sleeves: (2 + 3) ft + 5% is 1', () => {
  const estimate = calculateEstimate(pipeInsulation, { runs: [{ lengthFt: 2 }, { lengthFt: 3 }] });
  expect(getQuantities(estimate)['pipe-sleeve/foam/0.875/0.5/6']).toBe(1);
});

test('¾ in iron pipe takes the 1⅛ in bore', () => {
  const { lineItems } = calculateEstimate(pipeInsulation, { runs, pipeKind: 'iron' });
  expect(lineItems[0]?.name).toBe('Foam 6 ft sleeve, 1⅛ in bore, ½ in wall');
});

test.each([{ material: 'fiberglass' }, { service: 'suction' }])('%j needs no separate wrap at a flue', values => {
  expect(getQuantities(calculateEstimate(pipeInsulation, { runs, ...values }))).not.toHaveProperty('pipe-wrap');
});

test.each([
  ['0.375', 2021, 'Below 2021 IECC'],
  ['0.5', 2021, 'Meets 2021 IECC'],
  ['0.75', 2024, 'Below 2024 IECC'],
  ['1', 2024, 'Meets 2024 IECC'],
] as const)('a %s in wall on hot water under the %d edition: %s', (wallThickness, codeEdition, badgeText) => {
  const { badge } = calculateEstimate(pipeInsulation, { runs, wallThickness }, { codeEdition }).summary;
  expect(formatUs(badge?.text)).toBe(badgeText);
});

test('a nominal pipe size keeps its name in metric', () => {
  const labels = calculateEstimate(pipeInsulation, { runs }).steps.map(({ label }) => formatText(label, 'metric'));
  expect(labels).toContain('¾ in pipe');
});

test('half an elbow is an error on that run', () => {
  expect(calculateIssue(pipeInsulation, { runs: [{ lengthFt: 10, elbowCount: 1.5 }] })).toMatchObject({
    path: 'runs.0.elbowCount',
    message: 'Type a whole number',
  });
});
