import { createLink, createPrice } from '../../../test/support/createPrice';
import type { LineItem } from '../calculators/estimate';
import { createSearchEntries, searchPriceBook } from './priceBook';
import {
  createPriceFormValues,
  findDuplicateError,
  findItemForLine,
  parsePriceForm,
  type PriceFormValues,
  type PriceTarget,
} from './priceForm';
import { createPriceIndex, getPackagePrice, priceLineItem } from './priceLineItems';

const BATTS: LineItem = { productKey: 'batt', name: 'R-13 batts', quantity: 3, unit: 'bag', packageAreaSqFt: 40 };
const CELLULOSE: LineItem = { productKey: 'cellulose', name: 'Cellulose', quantity: 69, unit: 'bag' };

function submitForm(target: PriceTarget, changes: Partial<PriceFormValues>) {
  return parsePriceForm({ ...createPriceFormValues(target), ...changes }, target, 'new');
}

function priceLine(lineItem: LineItem, changes: Partial<PriceFormValues>) {
  return priceLineItem(lineItem, createPriceIndex([submitForm({ lineItem }, changes).item!]));
}

describe('pricing a line', () => {
  test('69 bags × $18.50 is $1,276.50', () => {
    expect(priceLine(CELLULOSE, { price: 18.5, unit: 'BAGS' })).toEqual({
      unitPriceDollars: 18.5,
      totalCents: 127_650,
    });
  });

  test.each([
    ['sq ft', 0.65, 26],
    ['per S.F.', 0.65, 26],
    ['1,000 sq ft', 650, 26],
    ['MSF', 650, 26],
    // 40 sq ft × 0.09290304 = 3.7161216 m²
    ['m2', 10, 37.1612],
  ])('a price per %s of $%d is $%d for a 40 sq ft bag', (unit, price, expectedPrice) => {
    expect(priceLine(BATTS, { price, unit }).unitPriceDollars).toBe(expectedPrice);
  });

  test('a price per sq ft follows the package area: $0.65 × 100 sq ft', () => {
    const prices = createPriceIndex([submitForm({ lineItem: BATTS }, { price: 0.65, unit: 'sq ft' }).item!]);
    expect(getPackagePrice({ ...BATTS, packageAreaSqFt: 100 }, prices)).toBe(65);
  });

  test.each(['lb', 'each', 'sq ft'])('a price per %s is not saved for a bag without a factor', unit => {
    expect(submitForm({ lineItem: CELLULOSE }, { price: 1, unit })).toEqual({
      errors: { factor: 'Type a value' },
    });
  });

  test('$0.74 per lb × 25 lb is $18.50 per bag', () => {
    expect(priceLine(CELLULOSE, { price: 0.74, unit: 'lb', factor: 25 }).unitPriceDollars).toBe(18.5);
  });

  test('$640 per pallet ÷ 40 bags is $16 per bag', () => {
    expect(priceLine(CELLULOSE, { price: 640, unit: 'pallet', factor: 40, isBulkUnit: true }).unitPriceDollars).toBe(
      16,
    );
  });

  test('a bulk link reopens with its count of packages', () => {
    const item = createPrice('Pallet', { unit: 'pallet', links: [createLink('cellulose', 1 / 49)] });
    expect(createPriceFormValues({ item, lineItem: CELLULOSE })).toMatchObject({ factor: 49, isBulkUnit: true });
  });

  test('a line that is a price book item takes the item’s price with no link', () => {
    const lineItem = { ...CELLULOSE, productKey: 'price-book/foam' };
    const { item } = submitForm({ lineItem, item: createPrice('foam', { unit: 'board ft' }) }, { price: 1.25 });
    expect(item!.links).toEqual([]);
    expect(getPackagePrice(lineItem, createPriceIndex([item!]))).toBe(1.25);
  });

  test('a line opens its linked item before an item of the same name', () => {
    const items = [createPrice('cellulose'), createPrice('linked', { links: [createLink('cellulose')] })];
    expect(findItemForLine(items, CELLULOSE)?.id).toBe('linked');
  });
});

describe('editing an item', () => {
  const item = createPrice('Cellulose', { unit: 'lb', links: [createLink('cellulose', 25)] });

  test('a new unit removes the links', () => {
    expect(submitForm({ item }, { unit: 'bag' }).item!.links).toEqual([]);
  });

  test('another spelling of the unit keeps the links', () => {
    expect(submitForm({ item }, { unit: 'LB' }).item!.links).toEqual(item.links);
  });

  test('a cleared SKU is removed', () => {
    expect(submitForm({ item: { ...item, sku: 'C25' } }, { sku: ' ' }).item).not.toHaveProperty('sku');
  });

  test('a price over the limit is refused', () => {
    expect(submitForm({ item }, { price: 1_000_001 }).errors.price).toBe('Type $1,000,000.00 or less');
  });

  test('a SKU in use is refused', () => {
    expect(findDuplicateError(createPrice('B', { sku: 'x1' }), [createPrice('A', { sku: 'X1' })])).toEqual({
      sku: '“A” already has this SKU',
    });
  });
});

test('search matches every word in the name or SKU, without accents, in name order', () => {
  const entries = createSearchEntries([
    createPrice('Wool, minérale', { sku: 'R15' }),
    createPrice('Tape'),
    createPrice('batt mineral R15'),
  ]);
  expect(searchPriceBook(entries, 'r15 MINERAL').map(({ id }) => id)).toEqual(['batt mineral R15', 'Wool, minérale']);
});
