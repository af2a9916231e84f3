import type { PriceBookItem, PriceDetails, PriceLink } from '../records/priceBookItem';
import { getItemProductKey } from './priceLineItems';
import { isSameUnit, normalizeUnit } from './priceUnits';

/** Folds letter case, spacing and Unicode composition, so that one name or SKU compares equal however it was typed. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Two entries with the same identity are the same item: equal SKUs, or no SKU and an equal name and unit. */
export function getIdentityKey({ name, unit, sku }: PriceDetails): string {
  return sku ? `sku\n${normalizeName(sku)}` : `name\n${normalizeName(name)}\n${normalizeUnit(unit)}`;
}

/** Returns `item` with new details. A change of unit removes the links, whose factors belong to the old unit. */
export function reviseItem(item: PriceBookItem, details: PriceDetails): PriceBookItem {
  return { id: item.id, ...details, links: isSameUnit(item.unit, details.unit) ? item.links : [] };
}

/** Adds `link`, or replaces the item's link to the same product. */
export function addLink(item: PriceBookItem, link: PriceLink): PriceBookItem {
  return { ...item, links: [...item.links.filter(({ productKey }) => productKey !== link.productKey), link] };
}

/** Returns `item` itself when it links to none of `productKeys`. */
export function removeLinks(item: PriceBookItem, productKeys: Set<string>): PriceBookItem {
  const links = item.links.filter(({ productKey }) => !productKeys.has(productKey));
  return links.length === item.links.length ? item : { ...item, links };
}

export function listLinkedProductKeys(items: PriceBookItem[]): Set<string> {
  return new Set(items.flatMap(({ links }) => links.map(({ productKey }) => productKey)));
}

/** Returns the item that prices a product. */
export function findPricingItem(items: PriceBookItem[], productKey: string): PriceBookItem | undefined {
  return items.find(
    ({ id, links }) => getItemProductKey(id) === productKey || links.some(link => link.productKey === productKey),
  );
}

export interface SearchEntry {
  item: PriceBookItem;
  searchText: string;
}

/** Lower-cases and strips accents. */
function toSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Sorts by name. Avoids localeCompare, which on Hermes calls into the platform for every comparison. */
export function createSearchEntries(items: PriceBookItem[]): SearchEntry[] {
  return items
    .map(item => ({ item, searchText: toSearchText(`${item.name} ${item.sku ?? ''}`) }))
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

/** Returns the items whose name or SKU contains every word of `query`. */
export function searchPriceBook(entries: SearchEntry[], query: string): PriceBookItem[] {
  const words = toSearchText(query).split(/\s+/);
  return entries.filter(({ searchText }) => words.every(word => searchText.includes(word))).map(({ item }) => item);
}
