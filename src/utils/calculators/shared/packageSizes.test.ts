import { calculateEstimate, getQuantities } from '../../../../test/support/calculate';
import { atticBatts } from '../envelope/atticBatts';
import { crawlEncapsulation } from '../envelope/crawlEncapsulation';
import { densePack } from '../envelope/densePack';
import { floorBatts } from '../envelope/floorBatts';
import { wallBatts } from '../envelope/wallBatts';
import { airSealing } from '../materials/airSealing';
import { atticVentilation } from '../materials/atticVentilation';
import { ductInsulation } from '../materials/ductInsulation';
import { radiantBarrier } from '../materials/radiantBarrier';
import { vaporBarrier } from '../materials/vaporBarrier';

const WALL = { area: [{ lengthFt: 40, widthFt: 8 }] };
const FLOOR = { area: [{ lengthFt: 40, widthFt: 25 }] };
const CRAWL = { ...FLOOR, wallHeightFt: 3 };
const FILM = { area: [{ lengthFt: 48, widthFt: 20 }], zone: '6A' };
const ATTIC = { area: [{ lengthFt: 30, widthFt: 20 }] };
const DUCT = { runs: [{ diameterIn: 8, lengthFt: 40 }] };
const ROOMS = { sealsAttic: false, sealsHouse: true };
const TOP_UP = { ...FLOOR, existingType: 'fiberglass-batts', existingDepths: [{ depthIn: 3.5 }] };

test.each([
  ['320 × 144 ÷ 16 ÷ 2 ÷ 500', 'staples/500', 3, wallBatts, { ...WALL, stapleSpacingIn: 4, staplesPerBox: 500 }],
  ['14 ft ÷ 5 ft', 'foam-can', 3, wallBatts, { ...WALL, openings: [{ widthFt: 3, heightFt: 4 }], canYieldFt: 5 }],
  ['63 × 9 ÷ 500', 'support-wire/16/500', 2, floorBatts, { ...FLOOR, wiresPerBox: 500 }],
  ['130 ft ÷ 2 ft ÷ 25', 'barrier-pins/25', 3, crawlEncapsulation, { ...CRAWL, pinsPerBox: 25 }],
  ['(92.6 + 130 + 12 ft) ÷ 50', 'sheeting-tape/50', 5, crawlEncapsulation, { ...CRAWL, sheetingTapeRollFt: 50 }],
  ['30 holes ÷ 12', 'wall-plugs/12', 3, densePack, { ...WALL, plugsPerPack: 12 }],
  [
    '156.25 cu ft × 2 lb ÷ 30',
    'loose-fill/cellulose/30',
    11,
    atticBatts,
    { ...TOP_UP, levelingLbPerCuFt: 2, levelingBagWeightLb: 30 },
  ],
  ['960 × 144 ÷ 24 ÷ 12 ÷ 200', 'staples/200', 3, vaporBarrier, { ...FILM, spacing: '24', staplesPerBox: 200 }],
  ['960 ÷ 9.5 ft ÷ 50', 'sheeting-tape/50', 3, vaporBarrier, { ...FILM, sheetingTapeRollFt: 50 }],
  ['1,274.25 × 144 ÷ 24 ÷ 8 ÷ 500', 'staples/500', 2, radiantBarrier, { ...FLOOR, staplesPerBox: 500 }],
  ['16 ft ÷ 20 ft', 'vent/ridge/20', 1, atticVentilation, { ...ATTIC, ridgePieceLengthFt: 20 }],
  ['288 ÷ 9 ÷ 12 ft', 'vent/strip/12', 3, atticVentilation, { ...ATTIC, intakeType: 'strip', stripPieceLengthFt: 12 }],
  ['20 pieces × 42½ in × 1.1 ÷ 50 ft', 'duct-wrap/3/50/2', 2, ductInsulation, { ...DUCT, rollWidthFt: 2 }],
  ['10 pieces × 55½ in × 1.1 ÷ 50 ft', 'duct-wrap/3/50', 2, ductInsulation, { ...DUCT, roundAllowanceIn: 30 }],
  ['10 pieces × 8 ÷ 50', 'clinch-staples/50', 2, ductInsulation, { ...DUCT, staplesPerBox: 50 }],
  ['20 ÷ 6', 'outlet-gaskets/6', 4, airSealing, { ...ROOMS, outletCount: 20, gasketsPerPack: 6 }],
  ['100 ft × 2 seams ÷ 200 ft', 'gun-foam', 1, airSealing, { ...ROOMS, rimJoistFt: 100, rimSeamCount: 2 }],
])('a typed rate or package size applies: %s of %s is %d', (_arithmetic, productKey, quantity, calculator, values) => {
  expect(getQuantities(calculateEstimate(calculator, values))[productKey]).toBe(quantity);
});

test('a line names the size of its package', () => {
  const { lineItems } = calculateEstimate(wallBatts, { ...WALL, staplesPerBox: 5000 });
  expect(lineItems.map(({ name }) => name)).toContain('Staples, box of 5,000');
});
