import { calculateEstimate, getQuantities } from '../../../../test/support/calculate';
import { basementWalls } from '../envelope/basementWalls';
import { cathedralCeiling } from '../envelope/cathedralCeiling';
import { crawlEncapsulation } from '../envelope/crawlEncapsulation';
import { densePack } from '../envelope/densePack';
import { floorBatts } from '../envelope/floorBatts';
import { garageBonusRoom } from '../envelope/garageBonusRoom';
import { rimJoist } from '../envelope/rimJoist';
import { wallBatts } from '../envelope/wallBatts';
import { rigidFoam } from '../materials/rigidFoam';

const area = [{ lengthFt: 40, widthFt: 8 }];

const calculateQuantities = (calculator, values) => getQuantities(calculateEstimate(calculator, values));

describe.each([
  { calculator: wallBatts, job: { area, boardType: 'xps' } },
  { calculator: floorBatts, job: { area, boardType: 'xps' } },
  { calculator: densePack, job: { area, boardType: 'xps' } },
  { calculator: cathedralCeiling, job: { ridgeLengthFt: 20, slopeLengthFt: 8, boardType: 'xps' } },
  { calculator: garageBonusRoom, job: { area, ceilingIncluded: false, wallBoard: 'xps/1' } },
])('320 sq ft of board + 10% in $calculator.key', ({ calculator, job }) => {
  test('takes typed rates for its 11 sheets', () => {
    const rates = { tapeFtPerSheet: 24, tapeRollFt: 100, fastenersPerSheet: 20, fastenersPerBox: 100 };
    expect(calculateQuantities(calculator, { ...job, ...rates })).toMatchObject({
      'board-tape/100': 3, // 11 × 24 ÷ 100
      'cap-fasteners/100': 3, // 11 × 20 ÷ 100
    });
  });

  test('scales the default rates to a 2×8 sheet', () => {
    expect(calculateQuantities(calculator, { ...job, sheetSize: '2x8' })).toMatchObject({
      'board/xps/1/2x8': 22, // 352 ÷ 16
      'board-tape': 2, // 22 × 10 ÷ 165
      'cap-fasteners': 2, // 22 × 17 ÷ 250
    });
  });
});

test('a basement takes typed rates for its 11 sheets', () => {
  const rates = { adhesiveTubesPerSheet: 1.5, tapeFtPerSheet: 24 };
  expect(calculateQuantities(basementWalls, { area, ...rates })).toMatchObject({
    'board-adhesive': 17, // 11 × 1.5
    'board-tape': 2, // 11 × 24 ÷ 165
  });
});

test('a crawl space takes 130 ft × 2.75 ft × 1.1 ÷ 32 = 13 sheets, and 13 × 10 anchors in 3 boxes of 50', () => {
  const values = { area: [{ lengthFt: 40, widthFt: 25 }], wallHeightFt: 3, anchorsPerSheet: 10, anchorsPerBox: 50 };
  expect(calculateQuantities(crawlEncapsulation, values)['board-anchors/50']).toBe(3);
});

test('rigid foam in 4×10 sheets is 352 ÷ 40 = 9 sheets, with 9 × 1.25 tubes of adhesive', () => {
  expect(calculateQuantities(rigidFoam, { area, location: 'basement', sheetSize: '4x10' })).toMatchObject({
    'board/xps/2/4x10': 9,
    'board-adhesive': 12,
  });
});

test('a 2×8 sheet gives a rim 2 strips of 8¾ in, so 20 strips + 10% take 11 sheets', () => {
  expect(calculateQuantities(rimJoist, { perimeterFt: 80, sheetSize: '2x8' })['board/xps/2/2x8']).toBe(11);
});
