import type { LineItem } from '../calculators/estimate';
import type { PriceBookItem } from '../records/priceBookItem';
import { convertDollarsToCents, roundToDecimals } from '../units/rounding';
import { getSqFtPerUnit } from './priceUnits';

export const UNIT_PRICE_DECIMALS = 4;

export interface PriceIndex {
  items: PriceBookItem[];
  /** The price of one package, by product key. Read it through `getPackagePrice`, which adds `sqFtPrices`. */
  packagePrices: Map<string, number>;
  /** The price of one square foot, by product key. Each line converts it with its own package area. */
  sqFtPrices: Map<string, number>;
}

export interface LinePrice {
  /** Both are null for an unpriced line. */
  unitPriceDollars: number | null;
  totalCents: number | null;
}

/** Returns the product key of a line that is a price book item itself, and so needs no link. */
export function getItemProductKey(itemId: string): string {
  return `price-book/${itemId}`;
}

export function createPriceIndex(items: PriceBookItem[]): PriceIndex {
  const packagePrices = new Map<string, number>();
  const sqFtPrices = new Map<string, number>();
  for (const { id, links, unit, priceDollars } of items) {
    packagePrices.set(getItemProductKey(id), priceDollars);
    for (const { productKey, unitsPerPackage } of links) {
      if (unitsPerPackage !== null) {
        packagePrices.set(productKey, roundToDecimals(priceDollars * unitsPerPackage, UNIT_PRICE_DECIMALS));
        continue;
      }
      const sqFtPerUnit = getSqFtPerUnit(unit);
      if (sqFtPerUnit !== undefined) {
        sqFtPrices.set(productKey, priceDollars / sqFtPerUnit);
      }
    }
  }
  return { items, packagePrices, sqFtPrices };
}

export function getLineTotalCents(quantity: number, unitPriceDollars: number): number {
  return convertDollarsToCents(quantity * unitPriceDollars);
}

/** Returns the price of one package, or null for an unpriced line. */
export function getPackagePrice(
  { productKey, packageAreaSqFt }: Pick<LineItem, 'productKey' | 'packageAreaSqFt'>,
  prices: PriceIndex,
): number | null {
  const packagePrice = prices.packagePrices.get(productKey);
  if (packagePrice !== undefined) {
    return packagePrice;
  }
  const sqFtPrice = prices.sqFtPrices.get(productKey);
  return sqFtPrice === undefined || packageAreaSqFt === undefined
    ? null
    : roundToDecimals(sqFtPrice * packageAreaSqFt, UNIT_PRICE_DECIMALS);
}

export function priceLineItem(lineItem: LineItem, prices: PriceIndex): LinePrice {
  const unitPriceDollars = getPackagePrice(lineItem, prices);
  return {
    unitPriceDollars,
    totalCents: unitPriceDollars === null ? null : getLineTotalCents(lineItem.quantity, unitPriceDollars),
  };
}
