import type { SkippedRow } from '../parsing/parsePriceBookCsv';
import type { PriceBookItem, PriceDetails } from '../records/priceBookItem';
import { formatNumber } from '../units/format';
import { getIdentityKey, normalizeName, reviseItem } from './priceBook';
import { isSameUnit } from './priceUnits';

export interface PriceChange {
  item: PriceBookItem;
  /** Undefined for an added item. */
  previousItem?: PriceBookItem;
}

export interface PriceImportPlan {
  added: PriceChange[];
  updated: PriceChange[];
  unchangedCount: number;
}

/** One file on its way into the price book. */
export interface PriceImport {
  fileName: string;
  plan: PriceImportPlan;
  skippedRows: SkippedRow[];
  notes: string[];
  isApplied: boolean;
}

function groupByName(items: PriceBookItem[]): Map<string, PriceBookItem[]> {
  const itemsByName = new Map<string, PriceBookItem[]>();
  for (const item of items) {
    const name = normalizeName(item.name);
    const group = itemsByName.get(name) ?? [];
    group.push(item);
    itemsByName.set(name, group);
  }
  return itemsByName;
}

/** Returns each row's item, if any: by identity, else by name and unit, else by name. An item matches one row. */
function matchRows(rows: PriceDetails[], items: PriceBookItem[]): (PriceBookItem | undefined)[] {
  const itemsByIdentity = new Map(items.map(item => [getIdentityKey(item), item]));
  const matches = rows.map(row => itemsByIdentity.get(getIdentityKey(row)));
  const matchedItems = new Set(matches);
  const itemsByName = groupByName(items.filter(item => !matchedItems.has(item)));
  for (const requiresSameUnit of [true, false]) {
    rows.forEach((row, index) => {
      if (matches[index]) {
        return;
      }
      // Two different SKUs are two items, whatever their names.
      const candidates = (itemsByName.get(normalizeName(row.name)) ?? []).filter(
        item =>
          !matchedItems.has(item) && !(item.sku && row.sku) && (!requiresSameUnit || isSameUnit(item.unit, row.unit)),
      );
      if (candidates.length === 1) {
        matches[index] = candidates[0];
        matchedItems.add(candidates[0]);
      }
    });
  }
  return matches;
}

function hasSameDetails(first: PriceDetails, second: PriceDetails): boolean {
  return (
    first.priceDollars === second.priceDollars &&
    first.name === second.name &&
    first.sku === second.sku &&
    isSameUnit(first.unit, second.unit)
  );
}

/** Updates by SKU, else by name, and adds the other rows. An import deletes no item. */
export function planPriceImport(rows: PriceDetails[], items: PriceBookItem[], createId: () => string): PriceImportPlan {
  const plan: PriceImportPlan = { added: [], updated: [], unchangedCount: 0 };
  const matches = matchRows(rows, items);
  rows.forEach((row, index) => {
    const previousItem = matches[index];
    if (!previousItem) {
      plan.added.push({ item: { id: createId(), ...row, links: [] } });
      return;
    }
    const item = reviseItem(previousItem, previousItem.sku ? { sku: previousItem.sku, ...row } : row);
    if (hasSameDetails(item, previousItem)) {
      plan.unchangedCount += 1;
    } else {
      plan.updated.push({ item, previousItem });
    }
  });
  return plan;
}

/** Returns "2 added, 1 skipped". Zero counts are left out. */
export function summarizeImport({ added, updated, unchangedCount }: PriceImportPlan, skippedCount: number): string {
  const counts = { added: added.length, updated: updated.length, unchanged: unchangedCount, skipped: skippedCount };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${formatNumber(count, 0)} ${label}`)
    .join(', ');
}
