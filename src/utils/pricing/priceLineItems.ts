import type { LineItem } from '../calculators/estimate';
import type { PriceBookItem } from '../records/priceBookItem';
import { convertDollarsToCents, roundToDecimals } from '../units/rounding';

export interface PriceIndex {
  items: PriceBookItem[];
  /** The price of one package, by product key. */
  packagePrices: Map<string, number>;
}

export interface LinePrice {
  /** Both are null for an unpriced line. */
  unitPriceDollars: number | null;
  totalCents: number | null;
}

export function createPriceIndex(items: PriceBookItem[]): PriceIndex {
  const packagePrices = new Map<string, number>();
  for (const { links, priceDollars } of items) {
    for (const { productKey, unitsPerPackage } of links) {
      packagePrices.set(productKey, roundToDecimals(priceDollars * unitsPerPackage, 4));
    }
  }
  return { items, packagePrices };
}

export function getLineTotalCents(quantity: number, unitPriceDollars: number): number {
  return convertDollarsToCents(quantity * unitPriceDollars);
}

export function priceLineItem({ productKey, quantity }: LineItem, prices: PriceIndex): LinePrice {
  const unitPriceDollars = prices.packagePrices.get(productKey) ?? null;
  return {
    unitPriceDollars,
    totalCents: unitPriceDollars === null ? null : getLineTotalCents(quantity, unitPriceDollars),
  };
}
