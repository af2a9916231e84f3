import {
  calculateEstimate,
  calculateIssue,
  formatUs,
  getNoticeTitles,
  getQuantities,
  getStepValues,
} from '../../../../../test/support/calculate';
import { createAreaValue } from '../../../forms/area';
import { garageBonusRoom } from '.';

const GARAGE = {
  area: [{ lengthFt: 48, widthFt: 9 }],
  ceilingArea: [{ lengthFt: 24, widthFt: 22 }],
  ceilingTargetR: 49,
};
const NO_PARTS = { wallIncluded: false, ceilingIncluded: false };
const KNEE_WALLS = { kneeWallIncluded: true, kneeWallLengthFt: 48, kneeWallHeightFt: 4 };
const SLOPES = { slopeIncluded: true, roomLengthFt: 24, slopeLengthFt: 6 };

const calculate = (values = {}, context = {}) => calculateEstimate(garageBonusRoom, { ...GARAGE, ...values }, context);

test('a two-car garage with 432 sq ft of wall and 528 of ceiling', () => {
  expect(getQuantities(calculate({ doubleDoorCount: 1 }))).toEqual({
    'batt/fiberglass-r13/15': 4, // 432 ÷ 125.94 = 3.4
    'batt/fiberglass-r21/15': 8, // 528 ÷ 67.81 = 7.8
    'batt/fiberglass-r30-unfaced/24': 7, // 528 ÷ 80 = 6.6
    staples: 1, // 432 × 144 ÷ 16 ÷ 4 = 972
    'garage-door-kit': 2,
  });
});

test('walls and knee walls share a line: 4 bags + 192 ÷ 125.94 is 6', () => {
  expect(getQuantities(calculate(KNEE_WALLS))['batt/fiberglass-r13/15']).toBe(6);
});

test('parts share a box of fasteners: 15 + 7 sheets × 34 is 748, or 3 boxes and not 3 + 1', () => {
  expect(getQuantities(calculate({ ...KNEE_WALLS, wallBoard: 'xps/1' }))).toMatchObject({
    'board/xps/1': 22,
    'cap-fasteners': 3,
  });
});

test('2×10 slopes keep their vent gap: 288 ÷ 56.83 is 6 bags of R-30, and 36 bays take 2 baffles each', () => {
  expect(getQuantities(calculate({ ...NO_PARTS, ...SLOPES }))).toMatchObject({
    'batt/fiberglass-r30c/15.5': 6,
    'baffle/16/1': 72,
  });
});

test('the floor has its wires: 576 sq ft is 36 bays × 9, or 324 wires in 4 boxes', () => {
  const estimate = calculate({ ...NO_PARTS, floorIncluded: true, floorArea: createAreaValue(576) });
  expect(getQuantities(estimate)).toEqual({ 'batt/fiberglass-r30c/15.5': 11, 'support-wire/16': 4 });
});

test('slopes follow the job’s facing', () => {
  const estimate = calculate({ ...NO_PARTS, ...SLOPES, facing: 'unfaced' });
  expect(estimate.lineItems[0].productKey).toBe('batt/fiberglass-r30c-unfaced/15.5');
});

test('each part takes its own typed package area', () => {
  const packageAreas = {
    wallPackageAreaSqFt: 40,
    slopePackageAreaSqFt: 32,
    ceilingPackageAreaSqFt: 48,
    crosswisePackageAreaSqFt: 44,
  };
  expect(getStepValues(calculate({ ...SLOPES, ...packageAreas }))).toMatchObject({
    'Walls: batts to buy': '11 bags', // 432 ÷ 40 = 10.8
    'Slopes: batts to buy': '9 bags', // 288 ÷ 32
    'Ceiling: first layer to buy': '11 bags', // 528 ÷ 48
    'Ceiling: crosswise to buy': '12 bags', // 528 ÷ 44
  });
});

test('48 ft of eave at 16 in takes 36 baffles', () => {
  expect(getQuantities(calculate({ eaveLengthFt: 48 }))['baffle/16/1']).toBe(36);
});

test('kraft-faced walls in zone 2 get the vapor retarder warning', () => {
  expect(getNoticeTitles(calculate({}, { zone: '2A' }))).toContain('Use unfaced batts in zone 2');
});

test('doors alone are a job: 1 single and 2 double take 5 kits', () => {
  expect(getQuantities(calculate({ ...NO_PARTS, singleDoorCount: 1, doubleDoorCount: 2 }))).toEqual({
    'garage-door-kit': 5,
  });
});

test('each part is recorded under its own name', () => {
  const parts = calculate({ ...KNEE_WALLS, ...SLOPES }).installations?.map(({ part }) => part);
  expect([...new Set(parts)]).toEqual(['Walls', 'Knee walls', 'Slopes', 'Ceiling']);
});

test('slopes at R-30 offer 3 in of polyiso, R-20.3, to reach R-49', () => {
  expect(calculate({ ...SLOPES, slopeTargetR: 49 }).suggestions?.items.map(({ patch }) => patch)).toEqual([
    { slopeBoard: 'polyiso/3' },
  ]);
});

test.each([
  ['2A', 'Meets zone 2, 2021 IECC'],
  ['3A', '1 part below zone 3, 2021 IECC'],
])('R-13 walls and an R-51 ceiling in zone %s: %s', (zone, badge) => {
  expect(formatUs(calculate({}, { zone }).summary.badge?.text)).toBe(badge);
});

test('a ceiling carries the clearances', () => {
  expect(getNoticeTitles(calculate())).toContain('Dam every flue with sheet metal');
});

test('a job with no part and no door is an error', () => {
  expect(calculateIssue(garageBonusRoom, NO_PARTS).message).toBe('Turn on at least one part, or add a garage door');
});

test('openings larger than the walls are an error', () => {
  expect(calculateIssue(garageBonusRoom, { ...GARAGE, openings: [{ widthFt: 16, heightFt: 7, count: 4 }] }).path).toBe(
    'openings',
  );
});

test('slopes take 288 × 144 ÷ 16 ÷ 4 + 72 baffles × 10 = 1,368 staples, or 2 boxes', () => {
  expect(getQuantities(calculate({ ...NO_PARTS, ...SLOPES })).staples).toBe(2);
});

test('36 bays of 6 ft take 3 baffles of 2 ft each', () => {
  expect(getQuantities(calculate({ ...NO_PARTS, ...SLOPES, baffleLengthFt: 2 }))['baffle/16/1']).toBe(108);
});

test('2 double doors at 3 kits each take 6', () => {
  expect(getQuantities(calculate({ doubleDoorCount: 2, kitsPerDoubleDoor: 3 }))['garage-door-kit']).toBe(6);
});

describe('the ceiling load', () => {
  const MINERAL_WOOL = { material: 'mineral-wool', spacing: '24' };
  const getLoad = values => formatUs(calculate(values).totals.find(({ label }) => label === 'Ceiling load')?.value);

  test('R-23 and R-30 mineral wool weigh 12¾ in × 2 lb per cu ft', () => {
    expect(getLoad(MINERAL_WOOL)).toBe('2.13 lb per sq ft');
  });

  test('leveling cellulose counts: 10¾ in × 2 + 2 in × 1.27 lb per cu ft', () => {
    expect(getLoad({ ...MINERAL_WOOL, ceilingFraming: '2x10', ceilingTargetR: 38 })).toBe('2 lb per sq ft');
  });

  test.each([
    ['half-inch', true],
    ['five-eighths', false],
  ])('2.13 lb per sq ft on %s drywall at 24 in may sag: %s', (drywall, maySag) => {
    expect(getNoticeTitles(calculate({ ...MINERAL_WOOL, drywall })).includes('The ceiling may sag')).toBe(maySag);
  });
});

test('the chain ends on the bags of the whole job: 4 + 8 + 7', () => {
  expect(formatUs(calculate({ doubleDoorCount: 1 }).steps.at(-1)?.value)).toBe('19 bags');
});
