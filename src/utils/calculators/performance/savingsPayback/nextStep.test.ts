import { calculateEstimate } from '../../../../../test/support/calculate';
import { createAreaValue } from '../../../forms/area';
import { atticBlownIn } from '../../envelope/atticBlownIn';

const TOP_UP = { area: createAreaValue(1200), existingType: 'loose-fiberglass', existingDepths: [{ depthIn: 8 }] };

function getCarriedValues(packagePrices: [string, number][]) {
  const prices = { items: [], packagePrices: new Map(packagePrices) };
  return calculateEstimate(atticBlownIn, TOP_UP, { prices }).nextSteps![0].values;
}

test('the attic carries its area and R-values, and 46 bags × $15 + 4 markers × $0.50 = $692', () => {
  expect(
    getCarriedValues([
      ['loose-fill/cellulose/25', 15],
      ['depth-marker', 0.5],
    ]),
  ).toEqual({
    area: createAreaValue(1200),
    assemblyType: 'attic',
    beforeR: 20,
    afterR: 49,
    costDollars: 692,
  });
});

test('priced accessories carry no cost while the bags are unpriced', () => {
  expect(getCarriedValues([['depth-marker', 0.5]])).not.toHaveProperty('costDollars');
});
