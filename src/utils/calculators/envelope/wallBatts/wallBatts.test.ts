import {
  calculateEstimate,
  calculateIssue,
  formatUs,
  getNoticeTitles,
  getQuantities,
  getStepValues,
} from '../../../../../test/support/calculate';

import { wallBatts } from '.';

const WALL = { area: [{ lengthFt: 40, widthFt: 8 }] };
const OPENINGS = [
  { widthFt: 3, heightFt: 4, count: 2 },
  { widthFt: 3, heightFt: 80 / 12, count: 1 },
];
const THIRTEEN_PLUS_FIVE = { framingSize: '2x4', targetR: 13, continuousTargetR: 5 };

const calculate = (values = {}, context = {}) => calculateEstimate(wallBatts, { ...WALL, ...values }, context);
const findIssue = (values = {}) => calculateIssue(wallBatts, { ...WALL, ...values });

describe('quantities', () => {
  test('320 sq ft less 2 × 12 and 20 is 276, and 276 ÷ 67.81 is 5 bags of R-21', () => {
    expect(getStepValues(calculate({ openings: OPENINGS }))).toMatchObject({
      Openings: '44 sq ft',
      'Net area': '276 sq ft',
      'Batt in the cavity': 'R-21',
      'Batts to buy': '5 bags',
    });
  });

  test('276 sq ft takes 276 × 144 ÷ 16 ÷ 4 = 621 staples, and 2 × 14 + 19.3 ft of gap takes one can', () => {
    expect(getQuantities(calculate({ openings: OPENINGS }))).toEqual({
      'batt/fiberglass-r21/15': 5,
      staples: 1,
      'foam-can': 1,
    });
  });

  test.each([
    [16, '14½ in', 15],
    [16.5, '15 in', 15],
    [17, '15½ in', 23],
    [24, '22½ in', 23],
  ])('at %d in on center the bay is %s, and the batt to buy is %d in wide', (spacingIn, bayWidth, stockWidthIn) => {
    const estimate = calculate({ spacingIn });
    expect([getStepValues(estimate)['Batt width'], estimate.lineItems[0].productKey]).toEqual([
      bayWidth,
      `batt/fiberglass-r21/${stockWidthIn}`,
    ]);
  });

  test('at 12 in on center the offcuts are bought too: 320 × 15 ÷ 12 is 400 sq ft', () => {
    expect(getStepValues(calculate({ spacingIn: 12 }))['With offcuts']).toBe('400 sq ft');
  });

  test('a typed bag area that divides the wall exactly adds no bag: 320 ÷ 80 is 4', () => {
    expect(getQuantities(calculate({ packageAreaSqFt: 80 }))['batt/fiberglass-r21-80/15']).toBe(4);
  });
});

describe('the batt', () => {
  test('R-19 in a 2×6 wall is R-18', () => {
    expect(getStepValues(calculate({ battId: 'fiberglass-r19' }))['Batt in the cavity']).toBe('R-18');
  });

  test('a compressed batt is not recorded at its label R', () => {
    expect(calculate({ battId: 'fiberglass-r19' }).installations).toMatchObject([
      { rValue: 18, thicknessIn: 5.5, isFromLabel: false },
    ]);
  });

  test('a low target still gets a batt that fills 2×6 studs', () => {
    expect(calculate({ targetR: 13 }).lineItems[0].productKey).toBe('batt/fiberglass-r19/15');
  });

  test('a chosen batt that is too thin gets a warning', () => {
    expect(getNoticeTitles(calculate({ battId: 'fiberglass-r13' }))).toContain('The batt does not fill the cavity');
  });

  test.each([
    ['kraft', '2A', 'Use unfaced batts in zone 2'],
    ['unfaced', '5A', 'This wall needs a vapor retarder'],
  ])('%s batts in zone %s get a moisture warning', (facing, zone, title) => {
    expect(getNoticeTitles(calculate({ facing }, { zone }))).toContain(title);
  });
});

describe('two requirements', () => {
  test('R-21 in the cavity does not meet 13+5ci', () => {
    expect(
      formatUs(calculate({ ...THIRTEEN_PLUS_FIVE, framingSize: '2x6', battId: 'fiberglass-r21' }).summary.detail),
    ).toBe('Needs R-5 more continuous');
  });

  test('R-13 with 1 in of XPS meets zone 3', () => {
    const { badge } = calculate({ ...THIRTEEN_PLUS_FIVE, boardType: 'xps' }, { zone: '3A' }).summary;
    expect(formatUs(badge?.text)).toBe('Meets zone 3, 2021 IECC');
  });

  test('the board covers 320 sq ft + 10%: 352 ÷ 32 is 11 sheets', () => {
    expect(getQuantities(calculate({ boardType: 'xps' }))['board/xps/1']).toBe(11);
  });

  test('a cavity requirement of 0 is accepted', () => {
    const estimate = calculate({ targetR: 0, continuousTargetR: 10, boardType: 'xps', boardThickness: '2' });
    expect(estimate.suggestions).toBeUndefined();
  });

  test('R-20 in 2×4 studs, which hold R-15, offers R-5 of board or 2×6 studs', () => {
    expect(calculate({ framingSize: '2x4' }).suggestions?.items.map(({ label }) => formatUs(label))).toEqual([
      'Use 1 in XPS',
      'Use ¾ in polyiso',
      'Frame with 2×6',
    ]);
  });
});

describe('impossible geometry', () => {
  test('openings as large as the wall', () => {
    expect(findIssue({ openings: [{ widthFt: 10, heightFt: 8, count: 4 }] })).toMatchObject({
      path: 'openings',
      message: 'The openings, 320 sq ft, must be smaller than the wall, 320 sq ft',
    });
  });

  test('an opening taller than the wall', () => {
    expect(findIssue({ openings: [{ widthFt: 3, heightFt: 9 }] })).toMatchObject({
      path: 'openings.0.heightFt',
      message: 'The wall is only 8 ft high',
    });
  });

  test('an opening wider than the wall', () => {
    expect(findIssue({ openings: [{ widthFt: 41, heightFt: 1 }] }).path).toBe('openings.0.widthFt');
  });

  test('a batt too thick to compress', () => {
    expect(findIssue({ framingSize: '2x4', battId: 'fiberglass-r30' })).toMatchObject({
      path: 'battId',
      message: 'This batt is 9½ in thick, too thick to compress into 3½ in',
      fix: { patch: { battId: 'automatic' } },
    });
  });

  test('studs too shallow for any batt', () => {
    expect(findIssue({ framingSize: 'measured', measuredDepthIn: 2 }).path).toBe('measuredDepthIn');
  });

  test('a spacing under the stud width', () => {
    expect(findIssue({ spacingIn: 1 }).message).toMatch(/^A stud is itself 1½ in thick/);
  });
});

test.each([
  ['2x6', '0.75', true],
  ['2x6', '1', false],
  ['2x4', '0.5', false],
])(
  'zone 6 needs R-3 of foam over 2×4 and R-5 over 2×6: %s under %s in of XPS warns: %s',
  (framingSize, boardThickness, isTooThin) => {
    const values = { area: [{ lengthFt: 40, widthFt: 8 }], framingSize, boardType: 'xps', boardThickness };
    const titles = getNoticeTitles(calculateEstimate(wallBatts, values, { zone: '6A' }));
    expect(titles.includes('This board is too thin to keep the wall dry')).toBe(isTooThin);
  },
);
