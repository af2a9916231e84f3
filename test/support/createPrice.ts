import type { PriceBookItem } from '../../src/utils/records/priceBookItem';

/** Returns an unlinked item of $10 per bag whose name is its id. */
export function createPrice(id: string, changes: Partial<PriceBookItem> = {}): PriceBookItem {
  return { id, name: id, unit: 'bag', priceDollars: 10, links: [], ...changes };
}

export function createLink(productKey: string, unitsPerPackage: number | null = 1) {
  return { productKey, unitsPerPackage };
}
