import {
  calculateEstimate,
  calculateIssue,
  getNoticeTitles,
  getQuantities,
} from '../../../../../test/support/calculate';
import { createAreaValue } from '../../../forms/area';
import { airSealing } from '.';

const area = createAreaValue(1000);
const attic = { area, lightCount: 6, flueCount: 1, hatchCount: 1, needsFoamGun: false };

test('the area alone gives an answer: 300 ft of top plate + 20 holes ÷ 200 is 2 cans', () => {
  expect(getQuantities(calculateEstimate(airSealing, { area }))['gun-foam']).toBe(2);
});

test('gun cans come with a gun and its cleaner', () => {
  expect(getQuantities(calculateEstimate(airSealing, { area }))).toMatchObject({
    'foam-gun': 1,
    'foam-gun-cleaner': 1,
  });
});

test('straw cans need no gun: 320 ÷ 50 is 7 cans', () => {
  expect(getQuantities(calculateEstimate(airSealing, { area, foamKind: 'foam-can' }))).toEqual({ 'foam-can': 7 });
});

test('an attic with six lights, a flue and a hatch', () => {
  expect(getQuantities(calculateEstimate(airSealing, attic))).toEqual({
    // (300 + 20 + 6 × 4) ÷ 200
    'gun-foam': 2,
    // 10 ÷ 24
    caulk: 1,
    // 10 ÷ 14
    'fire-sealant': 1,
    'light-cover': 6,
    'hatch-kit': 1,
    'flue-dam': 1,
    'flue-flashing': 1,
  });
});

test('covers that the attic estimate lists are not bought twice', () => {
  const sealing = calculateEstimate(airSealing, { ...attic, hasCoversElsewhere: true });
  expect(Object.keys(getQuantities(sealing))).toEqual(['gun-foam', 'caulk', 'fire-sealant', 'flue-flashing']);
});

test.each([
  [200, 1],
  [201, 2],
])('%d ft of gap takes %d cans', (topPlateFt, canCount) => {
  expect(getQuantities(calculateEstimate(airSealing, { area, topPlateFt, holeCount: 0 }))['gun-foam']).toBe(canCount);
});

test('a flue takes no foam', () => {
  const estimate = calculateEstimate(airSealing, { area, topPlateFt: 0, holeCount: 0, flueCount: 1 });
  expect(getQuantities(estimate)).not.toHaveProperty('gun-foam');
});

test('rooms alone need no attic area: 4 × 14 + 17 = 73 ft ÷ 24 is 4 tubes', () => {
  const values = { sealsAttic: false, sealsHouse: true, windowCount: 4, doorCount: 1, outletCount: 13 };
  expect(getQuantities(calculateEstimate(airSealing, values))).toEqual({
    caulk: 4,
    'door-weatherstrip': 1,
    'door-sweep': 1,
    'window-weatherstrip': 4,
    'outlet-gaskets': 2,
  });
});

test('the combustion warning comes first', () => {
  expect(getNoticeTitles(calculateEstimate(airSealing, { area }))[0]).toBe('Test fuel-burning appliances afterward');
});

test('a checklist without leaks asks for one', () => {
  expect(calculateIssue(airSealing, { sealsAttic: false }).message).toBe('Add at least one leak to seal');
});
