import type { LineItem } from '../calculators/estimate';
import { normalizeName } from '../pricing/priceBook';
import { isSameUnit, normalizeUnit } from '../pricing/priceUnits';
import type { Project } from '../records/project';
import type { ShoppingItem } from '../records/shoppingItem';
import { formatNumber, formatText } from '../units/format';
import { toQuantity } from '../units/quantity';
import { removeFloatError } from '../units/rounding';
import { PACKAGE_UNITS, type PackageUnit } from '../units/units';

const MANUAL_SOURCE_ID = 'manual';

export interface ManualItem {
  name: string;
  quantity: number;
  /** May be empty. */
  unit: string;
}

function removeSource(item: ShoppingItem, sourceId: string): ShoppingItem {
  const { [sourceId]: removedQuantity, ...quantities } = item.quantities;
  return removedQuantity === undefined ? item : { ...item, quantities };
}

function addQuantity(item: ShoppingItem, sourceId: string, quantity: number): ShoppingItem {
  const sourceQuantity = removeFloatError((item.quantities[sourceId] ?? 0) + quantity);
  return { ...item, quantities: { ...item.quantities, [sourceId]: sourceQuantity } };
}

/** Merges lines by product and unit. The same `sourceId` replaces its quantities; ticks and order are kept. */
export function addCalculationToList(items: ShoppingItem[], sourceId: string, lineItems: LineItem[]): ShoppingItem[] {
  const mergedItems = items.map(item => removeSource(item, sourceId));
  for (const { productKey, name, unit, quantity } of lineItems) {
    const existingItem = mergedItems.find(item => item.productKey === productKey && item.unit === unit);
    if (existingItem) {
      mergedItems[mergedItems.indexOf(existingItem)] = addQuantity(existingItem, sourceId, quantity);
    } else {
      const quantities = { [sourceId]: quantity };
      mergedItems.push({ id: `${productKey}/${unit}`, productKey, name, unit, quantities, isChecked: false });
    }
  }
  return mergedItems.filter(({ quantities }) => Object.keys(quantities).length > 0);
}

/** Removes a calculation's quantities, and the items that had no other source. */
export function removeCalculationFromList(items: ShoppingItem[], sourceId: string): ShoppingItem[] {
  return addCalculationToList(items, sourceId, []);
}

/** Returns the project's list with every saved calculation added once. */
export function addAllCalculationsToList({ shoppingItems, calculations }: Project): ShoppingItem[] {
  return calculations.reduce((items, { id, lineItems }) => addCalculationToList(items, id, lineItems), shoppingItems);
}

/** Returns true when a saved line is missing from the list. */
export function hasUnlistedLines({ shoppingItems, calculations }: Project): boolean {
  return calculations.some(({ id, lineItems }) =>
    lineItems.some(line => !shoppingItems.some(item => item.productKey === line.productKey && id in item.quantities)),
  );
}

/** An item with the same name and unit takes the quantity and becomes unticked; otherwise a new item takes `id`. */
export function addManualItem(items: ShoppingItem[], id: string, { name, quantity, unit }: ManualItem): ShoppingItem[] {
  const existingItem = items.find(
    item => normalizeName(item.name) === normalizeName(name) && isSameUnit(item.unit, unit),
  );
  if (!existingItem) {
    const quantities = { [MANUAL_SOURCE_ID]: quantity };
    return [...items, { id, productKey: null, name, unit, quantities, isChecked: false }];
  }
  const mergedItem = { ...addQuantity(existingItem, MANUAL_SOURCE_ID, quantity), isChecked: false };
  return items.map(item => (item === existingItem ? mergedItem : item));
}

/** Undoes a deletion, unless the item has been added again since. */
export function restoreListItem(items: ShoppingItem[], item: ShoppingItem, index: number): ShoppingItem[] {
  return items.some(({ id }) => id === item.id) ? items : [...items.slice(0, index), item, ...items.slice(index)];
}

export function getItemQuantity({ quantities }: ShoppingItem): number {
  return removeFloatError(Object.values(quantities).reduce((total, quantity) => total + quantity, 0));
}

/** Returns "69 bags". A unit that is not a package unit stays as typed. */
export function formatItemQuantity(item: ShoppingItem): string {
  const quantity = getItemQuantity(item);
  const unit = normalizeUnit(item.unit);
  return Object.hasOwn(PACKAGE_UNITS, unit)
    ? formatText(toQuantity(quantity, unit as PackageUnit), 'us')
    : `${formatNumber(quantity, 2)} ${item.unit}`.trim();
}

/** Formats the list as plain text for the clipboard and the share sheet. */
export function formatShoppingList({ name, shoppingItems }: Project): string {
  const lines = shoppingItems.map(item => `[${item.isChecked ? 'x' : ' '}] ${item.name}: ${formatItemQuantity(item)}`);
  return [`Shopping list: ${name}`, '', ...lines].join('\n');
}
