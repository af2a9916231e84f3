import {
  calculateEstimate,
  calculateIssue,
  formatUs,
  getNoticeTitles,
  getQuantities,
  getStepValues,
} from '../../../../../test/support/calculate';
import { createAreaValue } from '../../../forms/area';
import { soundproofing } from '.';

function calculate(values = {}) {
  return calculateEstimate(soundproofing, { area: [{ lengthFt: 16, widthFt: 8 }], ...values });
}

test('a 16 × 8 ft wall on clips', () => {
  expect(getQuantities(calculate({ assembly: 'clips', boxCount: 2 }))).toEqual({
    // 128 ÷ 59.7
    'batt/mineral-wool-acoustic/15.25': 3,
    // 5 rows × 16 ft ÷ 11.5
    'hat-channel': 7,
    // 5 rows × (16 ÷ 4 + 1)
    'isolation-clip': 25,
    // 256 × 1.1 ÷ 32
    'drywall/0.5': 9,
    // 2 faces × 48 ft ÷ 85
    'acoustic-sealant': 2,
    'putty-pad': 2,
  });
});

test('channel allows for its splices: 5 rows × 24 ft ÷ (12 ft − 6 in) is 11 pieces', () => {
  expect(getQuantities(calculate({ area: [{ lengthFt: 24, widthFt: 8 }] }))['resilient-channel']).toBe(11);
});

test('typed yields apply: 128 ÷ 32 sq ft is 4 bags, and 96 ÷ 30 ft is 4 tubes', () => {
  expect(getQuantities(calculate({ packageAreaSqFt: 32, sealantYieldFt: 30 }))).toMatchObject({
    'batt/mineral-wool-acoustic-32/15.25': 4,
    'acoustic-sealant': 4,
  });
});

test('the rating is the assembly’s range', () => {
  expect(formatUs(calculate({ assembly: 'clips' }).summary.value)).toBe('STC 53–60');
});

test('damping takes 2 sides × 4 sheets × 2 = 16 tubes', () => {
  expect(getQuantities(calculate({ assembly: 'damped' }))['damping-compound']).toBe(16);
});

test('keeping the far drywall leaves 128 × 1.1 ÷ 32, or 5 sheets', () => {
  expect(getQuantities(calculate({ hasFarDrywall: true }))['drywall/0.5']).toBe(5);
});

test('double studs take batts in both rows: 256 ÷ 59.7 is 5 bags', () => {
  expect(getQuantities(calculate({ assembly: 'double-stud' }))['batt/mineral-wool-acoustic/15.25']).toBe(5);
});

test.each([
  [8, '5'],
  [8.1, '6'],
])('a wall %d ft high takes %s rows of channel', (widthFt, rowCount) => {
  expect(getStepValues(calculate({ area: [{ lengthFt: 16, widthFt }] }))['Channel rows']).toBe(rowCount);
});

test.each([
  ['channel', 'warning'],
  ['damped', 'success'],
])('between homes, the low end of the %s range decides the badge: %s', (assembly, tone) => {
  expect(calculate({ assembly, isBetweenDwellings: true }).summary.badge?.tone).toBe(tone);
});

test('a door taller than the wall is an error', () => {
  const values = { area: [{ lengthFt: 16, widthFt: 8 }], openings: [{ widthFt: 3, heightFt: 9 }] };
  expect(calculateIssue(soundproofing, values).path).toBe('openings.0.heightFt');
});

test('typed lengths apply: 5 rows × 16 ft ÷ 9.5 ft is 9 channels, and 281.6 ÷ 48 sq ft is 6 sheets', () => {
  expect(getQuantities(calculate({ channelLengthFt: 10, drywallSize: '4x12' }))).toMatchObject({
    'resilient-channel/10': 9,
    'drywall/0.5/4x12': 6,
  });
});

test('160 sq ft at 10 ft high is 16 ft long and takes 6 rows of channel', () => {
  expect(getStepValues(calculate({ area: createAreaValue(160), wallHeightFt: 10 }))).toMatchObject({
    'Wall length': '16 ft',
    'Channel rows': '6',
  });
});

describe('new framing', () => {
  const getLumber = values =>
    Object.fromEntries(Object.entries(getQuantities(calculate(values))).filter(([key]) => key.includes('lumber/')));

  test('staggered studs are two rows of 12 bays + 1, on 2 + 2 pieces of 2×6 plate', () => {
    expect(getLumber({ assembly: 'staggered' })).toEqual({ 'lumber/2x4/8': 26, 'lumber/2x6/8': 4 });
  });

  test('double studs are two walls of 13 studs and 4 pieces of plate', () => {
    expect(getLumber({ assembly: 'double-stud' })).toEqual({ 'lumber/2x4/8': 34 });
  });

  test('a row that is already built halves the lumber', () => {
    expect(getLumber({ assembly: 'double-stud', hasFirstStudRow: true })).toEqual({ 'lumber/2x4/8': 17 });
  });

  test('a door adds 2 studs and 1 piece for its header to each row', () => {
    const openings = [{ widthFt: 3, heightFt: 7 }];
    expect(getLumber({ assembly: 'double-stud', openings })).toEqual({ 'lumber/2x4/8': 40 });
  });

  test('on concrete the bottom plate is treated', () => {
    expect(getLumber({ assembly: 'staggered', isOnConcrete: true })).toEqual({
      'lumber/2x4/8': 26,
      'lumber/2x6/8': 2,
      'treated-lumber/2x6/8': 2,
    });
  });

  test('a wall taller than the longest stud keeps its result and says that lumber is missing', () => {
    const estimate = calculate({ assembly: 'staggered', area: [{ lengthFt: 16, widthFt: 21 }] });
    expect(getNoticeTitles(estimate)).toContain('Framing lumber is not counted');
  });
});
