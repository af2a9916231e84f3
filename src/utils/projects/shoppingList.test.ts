import { createSampleProject } from '../../../dev/samples/sampleRecords';
import type { LineItem } from '../calculators/estimate';
import type { ShoppingItem } from '../records/shoppingItem';
import {
  addAllCalculationsToList,
  addCalculationToList,
  addManualItem,
  formatItemQuantity,
  formatShoppingList,
  hasUnlistedLines,
  removeCalculationFromList,
  restoreListItem,
} from './shoppingList';

const createLine = (quantity: number, changes: Partial<LineItem> = {}): LineItem => ({
  productKey: 'cellulose',
  name: 'Cellulose',
  quantity,
  unit: 'bag',
  ...changes,
});
const getQuantities = (items: ShoppingItem[]) => items.map(formatItemQuantity);

const ATTIC_LIST = addCalculationToList([], 'attic', [createLine(40)]);
const MERGED_LIST = addCalculationToList(ATTIC_LIST, 'garage', [createLine(12)]);

test('two calculations merge by product: 40 + 12 bags', () => {
  expect(getQuantities(MERGED_LIST)).toEqual(['52 bags']);
});

test('two lines of one calculation merge: 3 + 4 bags', () => {
  expect(getQuantities(addCalculationToList([], 'attic', [createLine(3), createLine(4)]))).toEqual(['7 bags']);
});

test('another unit of the same product is another item', () => {
  expect(getQuantities(addCalculationToList(ATTIC_LIST, 'wall', [createLine(1, { unit: 'roll' })]))).toEqual([
    '40 bags',
    '1 roll',
  ]);
});

test('adding a calculation again replaces its quantity: 45 + 12 bags', () => {
  expect(getQuantities(addCalculationToList(MERGED_LIST, 'attic', [createLine(45)]))).toEqual(['57 bags']);
});

test('adding a calculation again keeps the tick', () => {
  const checkedList = [{ ...ATTIC_LIST[0], isChecked: true }];
  expect(addCalculationToList(checkedList, 'attic', [createLine(45)])[0].isChecked).toBe(true);
});

test('a product that the calculation no longer needs leaves the list', () => {
  expect(addCalculationToList(ATTIC_LIST, 'attic', [createLine(26, { productKey: 'fiberglass' })])).toMatchObject([
    { productKey: 'fiberglass' },
  ]);
});

test('removing a calculation keeps the other’s quantity', () => {
  expect(getQuantities(removeCalculationFromList(MERGED_LIST, 'attic'))).toEqual(['12 bags']);
});

test('a manual item merges with the same name and unit: 40 + 2 bags', () => {
  expect(getQuantities(addManualItem(ATTIC_LIST, 'id', { name: 'cellulose', quantity: 2, unit: 'Bags' }))).toEqual([
    '42 bags',
  ]);
});

test('Undo does not repeat an item that was added again', () => {
  expect(restoreListItem(ATTIC_LIST, ATTIC_LIST[0], 0)).toHaveLength(1);
});

test('a project has unlisted lines until all are added', () => {
  const project = createSampleProject();
  expect(hasUnlistedLines(project)).toBe(true);
  expect(hasUnlistedLines({ ...project, shoppingItems: addAllCalculationsToList(project) })).toBe(false);
});

test('the text names the job and marks the ticked items', () => {
  const shoppingItems = addManualItem([{ ...ATTIC_LIST[0], isChecked: true }], 'id', {
    name: 'Masks',
    quantity: 2,
    unit: '',
  });
  expect(formatShoppingList(createSampleProject({ shoppingItems }))).toBe(
    'Shopping list: Maple Street attic\n\n[x] Cellulose: 40 bags\n[ ] Masks: 2',
  );
});
