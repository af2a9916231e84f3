import {
  calculateEstimate,
  calculateIssue,
  formatUs,
  getNoticeTitles,
  getQuantities,
  getStepValues,
} from '../../../../../test/support/calculate';
import { createAreaValue } from '../../../forms/area';
import { formatText } from '../../../units/format';
import { sprayFoam } from '.';

function calculate(areaSqFt: number, values = {}, context = {}) {
  return calculateEstimate(sprayFoam, { area: createAreaValue(areaSqFt), ...values }, context);
}

test('750 sq ft × 5.5 in is 4,125 board feet before yield loss', () => {
  expect(getStepValues(calculate(750, { thicknessIn: 5.5 }))['Open-cell foam']).toBe('4,125 board ft');
});

test('4,125 ÷ (1 − 20%) = 5,156 board feet takes four 1,350 kits', () => {
  expect(getQuantities(calculate(750, { thicknessIn: 5.5 }))['spray-foam/open-cell/1350']).toBe(4);
});

test.each([
  [160, '160 × 3 ÷ 0.8 = 600', undefined],
  [161, '161 × 3 ÷ 0.8 = 603.75', 1],
])('at %d sq ft (%s) the small kits beside one 600 kit are %s', (areaSqFt, _arithmetic, smallKitCount) => {
  const quantities = getQuantities(calculate(areaSqFt, { foamType: 'closed-cell', thicknessIn: 3 }));
  expect([quantities['spray-foam/closed-cell/600'], quantities['spray-foam/closed-cell/200']]).toEqual([
    1,
    smallKitCount,
  ]);
});

test('2,000 × 2 ÷ (1 − 10%) = 4,444 board feet takes two 4,000 drum sets', () => {
  const estimate = calculate(2000, { foamType: 'closed-cell', thicknessIn: 2, foamSupply: 'drums' });
  expect(getQuantities(estimate)['spray-foam/closed-cell/4000']).toBe(2);
});

test('a typed label yield replaces the stock kits: 600 ÷ 210 is 3', () => {
  const estimate = calculate(160, { foamType: 'closed-cell', thicknessIn: 3, packageBoardFt: 210 });
  expect(getQuantities(estimate)['spray-foam/closed-cell/210']).toBe(3);
});

test.each([
  [3, '2'],
  [3.25, '3'],
])('%d in of closed cell at 1.5 in a lift is %s lifts', (thicknessIn, liftCount) => {
  expect(getStepValues(calculate(100, { foamType: 'closed-cell', thicknessIn })).Lifts).toBe(liftCount);
});

test('R-20 ÷ 6.5 = 3.08 in rounds up to 3¼ in', () => {
  const estimate = calculate(100, { foamType: 'closed-cell', sizing: 'target', wallTargetR: 20 });
  expect(getStepValues(estimate)['Required thickness']).toBe('3¼ in');
});

test('a roof of 800 sq ft in plan at 9 in 12 is 800 × 1.25 = 1,000 sq ft', () => {
  expect(getStepValues(calculate(800, { location: 'attic', pitch: 9 })).Area).toBe('1,000 sq ft');
});

test('deducting studs leaves 320 × 14.5 ÷ 16 = 290 sq ft', () => {
  expect(getStepValues(calculate(320, { deductsFraming: true }))['Less framing']).toBe('290 sq ft');
});

test('foam that buries 2×6 rafters is not reduced for them: 1,000 × 8 = 8,000 board feet', () => {
  const estimate = calculate(1000, { location: 'attic', thicknessIn: 8, deductsFraming: true });
  expect(getStepValues(estimate)['Open-cell foam']).toBe('8,000 board ft');
});

// 69.68 × 140 ÷ 2.36 = 4,134, within the rounding of 139.7 mm.
test.each([
  ['us', '750 sq ft × 5½ in'],
  ['metric', '69.68 m² × 140 mm ÷ 2.36 L per board ft'],
] as const)('the board feet formula in %s units is %s', (unitSystem, expected) => {
  const step = calculate(750, { thicknessIn: 5.5 }).steps.find(({ label }) => label === 'Open-cell foam');
  expect(formatText(step.formula, unitSystem)).toBe(expected);
});

test('an open-cell wall in marine 4 needs a vapor retarder', () => {
  expect(getNoticeTitles(calculate(100, {}, { zone: '4C' }))).toContain('Open cell is not a vapor retarder');
});

test('a target that a 2×4 wall cannot hold offers closed cell and deeper studs', () => {
  const estimate = calculate(100, { framingSize: '2x4', sizing: 'target', wallTargetR: 20 });
  expect(estimate.suggestions?.items.map(({ patch }) => patch)).toEqual([
    { foamType: 'closed-cell' },
    { framingSize: '2x6' },
  ]);
});

test('R-19.5 in the cavity does not meet the 13+5ci of zone 3', () => {
  const estimate = calculate(100, { foamType: 'closed-cell', thicknessIn: 3 }, { zone: '3A' });
  expect(formatUs(estimate.summary.badge?.text)).toBe('Below zone 3, 2021 IECC');
});

test('every result warns of the thermal barrier and re-entry', () => {
  expect(getNoticeTitles(calculate(100))).toEqual(
    expect.arrayContaining(['Foam needs a thermal barrier', 'Clear the building while spraying']),
  );
});

test('foam thicker than a wall cavity is an error with a fix', () => {
  expect(calculateIssue(sprayFoam, { area: createAreaValue(100), framingSize: '2x4', thicknessIn: 5.5 })).toMatchObject(
    {
      path: 'thicknessIn',
      message: 'A 2×4 wall holds only 3½ in',
      fix: { patch: { thicknessIn: 3.5 } },
    },
  );
});
