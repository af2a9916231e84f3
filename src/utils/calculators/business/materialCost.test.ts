import { calculateEstimate, calculateIssue, formatUs, getQuantities } from '../../../../test/support/calculate';
import { createPriceIndex } from '../../pricing/priceLineItems';
import { materialCost } from './materialCost';

const CONTEXT = {
  prices: createPriceIndex([
    { id: 'bag', name: 'Cellulose', unit: 'Bag', priceDollars: 18.5, links: [] },
    { id: 'foil', name: 'Foil', unit: 'sq ft', priceDollars: 0.1275, links: [] },
  ]),
};

const calculate = rows => calculateEstimate(materialCost, { rows }, CONTEXT);

test('46 × $18.50 + 250.5 × $0.1275 = $851.00 + $31.94', () => {
  expect(
    formatUs(
      calculate([
        { itemId: 'bag', quantity: 46 },
        { itemId: 'foil', quantity: 250.5 },
      ]).summary.value,
    ),
  ).toBe('$882.94');
});

test('an unpriced line is noted and left out of the total', () => {
  const { summary } = calculate([
    { itemId: 'bag', quantity: 2 },
    { itemId: 'unlisted', name: 'Tape', quantity: 3 },
  ]);
  expect([formatUs(summary.value), summary.badge.text]).toEqual(['$37.00', '1 unpriced, not counted']);
});

test('two rows of one item merge', () => {
  expect(
    getQuantities(
      calculate([
        { itemId: 'bag', quantity: 2 },
        { itemId: 'bag', quantity: 3 },
      ]),
    ),
  ).toEqual({ 'price-book/bag': 5 });
});

test('an item deleted from the price book must be chosen again', () => {
  expect(calculateIssue(materialCost, { rows: [{ itemId: 'deleted', quantity: 2 }] }, CONTEXT).path).toBe(
    'rows.0.itemId',
  );
});
