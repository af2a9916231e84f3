import type { LineItem } from '../calculators/estimate';
import type { FieldValue, NumberField } from '../forms/fields';
import { parseNumberField } from '../forms/parseNumberField';
import { MAX_NAME_LENGTH, MAX_PRICE_DOLLARS } from '../limits';
import type { PriceBookItem, PriceDetails } from '../records/priceBookItem';
import { formatText } from '../units/format';
import { removeFloatError, roundToDecimals } from '../units/rounding';
import { addLink, findPricingItem, getIdentityKey, normalizeName, reviseItem } from './priceBook';
import { getItemProductKey, UNIT_PRICE_DECIMALS } from './priceLineItems';
import { getPackageNames, getUnitConversion, isUsuallyBulk, normalizeUnit } from './priceUnits';

/** What the price sheet edits: an item, a new item, or the price of a calculation's line. */
export interface PriceTarget {
  item?: PriceBookItem;
  lineItem?: LineItem;
}

export interface PriceFormValues {
  name: string;
  price: FieldValue;
  unit: string;
  sku: string;
  /** Asked only when `unit` does not convert to the line's package: units per package, or the inverse for a bulk unit. */
  factor: FieldValue;
  /** One `unit` holds several packages, as a pallet holds bags. */
  isBulkUnit: boolean;
}

export type PriceFormErrors = Partial<Record<keyof PriceFormValues, string>>;

export const PRICE_FIELD: NumberField = {
  kind: 'number',
  key: 'price',
  label: 'Price',
  unit: 'unitDollars',
  min: 0,
  max: MAX_PRICE_DOLLARS,
};

/** Returns the question that relates the form's unit to the line's package, or undefined when none is needed. */
export function getFactorField({ unit, isBulkUnit }: PriceFormValues, target: PriceTarget): NumberField | undefined {
  const { lineItem } = target;
  if (!lineItem || isItemLine(target) || !unit.trim() || getUnitConversion(unit, lineItem) !== 'unknown') {
    return undefined;
  }
  const { singular, plural } = getPackageNames(lineItem.unit);
  const label = isBulkUnit
    ? `How many ${plural} in one “${normalizeUnit(unit)}”?`
    : `How many “${normalizeUnit(unit)}” in one ${singular}?`;
  return { kind: 'number', key: 'factor', label, unit: 'number' };
}

/** Returns true when the line is the item itself, which needs no link. */
export function isItemLine({ item, lineItem }: PriceTarget): boolean {
  return item !== undefined && lineItem?.productKey === getItemProductKey(item.id);
}

/** Returns the item that prices a line, else the item with the line's name. */
export function findItemForLine(items: PriceBookItem[], lineItem: LineItem): PriceBookItem | undefined {
  const lineName = normalizeName(lineItem.name);
  return findPricingItem(items, lineItem.productKey) ?? items.find(({ name }) => normalizeName(name) === lineName);
}

export function createPriceFormValues({ item, lineItem }: PriceTarget): PriceFormValues {
  const unitsPerPackage = item?.links.find(({ productKey }) => productKey === lineItem?.productKey)?.unitsPerPackage;
  const unit = item?.unit ?? lineItem?.unit ?? 'bag';
  return {
    name: item?.name ?? lineItem?.name.slice(0, MAX_NAME_LENGTH) ?? '',
    price: item?.priceDollars ?? null,
    unit,
    sku: item?.sku ?? '',
    factor: unitsPerPackage ? removeFloatError(Math.max(unitsPerPackage, 1 / unitsPerPackage)) : null,
    isBulkUnit: unitsPerPackage ? unitsPerPackage < 1 : isUsuallyBulk(unit),
  };
}

function parseNumber(field: NumberField, value: FieldValue): { value?: number; error?: string } {
  const parsed = parseNumberField(field, value);
  return parsed.ok ? { value: parsed.value } : { error: formatText(parsed.message, 'us') };
}

/** Returns the item to save, linked to the target's line. `newId` is used when the target has no item. */
export function parsePriceForm(
  values: PriceFormValues,
  target: PriceTarget,
  newId: string,
): { item?: PriceBookItem; errors: PriceFormErrors } {
  const [name, unit, sku] = [values.name.trim(), values.unit.trim(), values.sku.trim()];
  const price = parseNumber(PRICE_FIELD, values.price);
  const factorField = getFactorField(values, target);
  const factor = factorField && parseNumber(factorField, values.factor);
  const errors: PriceFormErrors = {
    name: name ? undefined : 'Type a name',
    unit: unit ? undefined : 'Type a unit, like bundle',
    price: price.error,
    factor: factor?.error,
  };
  if (price.value === undefined || Object.values(errors).some(Boolean)) {
    return { errors };
  }

  const priceDollars = roundToDecimals(price.value, UNIT_PRICE_DECIMALS);
  const details: PriceDetails = { name, unit, priceDollars, ...(sku ? { sku } : {}) };
  const item = target.item ? reviseItem(target.item, details) : { id: newId, ...details, links: [] };
  const { lineItem } = target;
  if (!lineItem || isItemLine(target)) {
    return { item, errors };
  }
  let unitsPerPackage = getUnitConversion(unit, lineItem) === 'by-area' ? null : 1;
  if (factor?.value !== undefined) {
    unitsPerPackage = values.isBulkUnit ? 1 / factor.value : factor.value;
  }
  return { item: addLink(item, { productKey: lineItem.productKey, unitsPerPackage }), errors };
}

/** Returns the error for an item that repeats another of `items`, or undefined. */
export function findDuplicateError(item: PriceBookItem, items: PriceBookItem[]): PriceFormErrors | undefined {
  const identityKey = getIdentityKey(item);
  const duplicate = items.find(other => other.id !== item.id && getIdentityKey(other) === identityKey);
  if (!duplicate) {
    return undefined;
  }
  return item.sku
    ? { sku: `“${duplicate.name}” already has this SKU` }
    : { name: 'Your price book already has this name and unit' };
}
