import { calculateEstimate } from '../../../../../test/support/calculate';
import { createLink, createPrice } from '../../../../../test/support/createPrice';
import { createAreaValue } from '../../../forms/area';
import { createPriceIndex } from '../../../pricing/priceLineItems';
import { atticBlownIn } from '../../envelope/atticBlownIn';

const TOP_UP = { area: createAreaValue(1200), existingType: 'loose-fiberglass', existingDepths: [{ depthIn: 8 }] };

function getCarriedValues(packagePrices: [string, number][]) {
  const prices = createPriceIndex(
    packagePrices.map(([productKey, priceDollars]) =>
      createPrice(productKey, { priceDollars, links: [createLink(productKey)] }),
    ),
  );
  return calculateEstimate(atticBlownIn, TOP_UP, { prices }).nextSteps![1].values;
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
