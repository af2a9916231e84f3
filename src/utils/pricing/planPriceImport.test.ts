import { createLink, createPrice } from '../../../test/support/createPrice';
import type { PriceBookItem, PriceDetails } from '../records/priceBookItem';
import { planPriceImport, summarizeImport } from './planPriceImport';

const createRow = (name: string, changes: Partial<PriceDetails> = {}) => ({
  name,
  unit: 'bag',
  priceDollars: 12,
  ...changes,
});
const planImport = (rows: PriceDetails[], items: PriceBookItem[]) => planPriceImport(rows, items, () => 'new');
const getUpdatedItems = (rows: PriceDetails[], items: PriceBookItem[]) =>
  planImport(rows, items).updated.map(({ item }) => item);

test('a SKU matches before a name', () => {
  const items = [createPrice('Old name', { sku: 'c25' }), createPrice('Cellulose')];
  expect(getUpdatedItems([createRow('Cellulose', { sku: 'C25' })], items)).toMatchObject([
    { id: 'Old name', name: 'Cellulose' },
  ]);
});

test('a name matches in any letter case, and the item keeps its SKU and links', () => {
  const item = createPrice('Cellulose', { sku: 'C25', links: [createLink('cellulose')] });
  expect(getUpdatedItems([createRow('CELLULOSE', { unit: 'Bags' })], [item])).toMatchObject([
    { id: 'Cellulose', sku: 'C25', priceDollars: 12, links: [createLink('cellulose')] },
  ]);
});

test('the same name under another SKU is another item', () => {
  expect(planImport([createRow('Tape', { sku: 'B' })], [createPrice('Tape', { sku: 'A' })]).added).toHaveLength(1);
});

test('a new unit removes the links', () => {
  const item = createPrice('Cellulose', { links: [createLink('cellulose')] });
  expect(getUpdatedItems([createRow('Cellulose', { unit: 'pallet' })], [item])[0].links).toEqual([]);
});

test('of two rows with one name, the row with the item’s unit updates it', () => {
  const plan = planImport([createRow('Tape', { unit: 'box' }), createRow('Tape')], [createPrice('Tape', { sku: 'T' })]);
  expect(plan).toMatchObject({ added: [{ item: { unit: 'box' } }], updated: [{ item: { id: 'Tape', unit: 'bag' } }] });
});

test('the summary lists the counts that are not zero', () => {
  const plan = planImport([createRow('A'), createRow('B'), createRow('C', { priceDollars: 10 })], [createPrice('C')]);
  expect(summarizeImport(plan, 1)).toBe('2 added, 1 unchanged, 1 skipped');
});
