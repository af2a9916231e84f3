import type { Project } from '../records/project';
import type { SavedLineItem } from '../records/savedCalculation';
import type { PackageUnit } from '../units/units';
import { getPackagePrice, type PriceIndex } from './priceLineItems';

/** The saved lines of one product whose price differs from the price book's. */
export interface PriceDifference {
  name: string;
  unit: PackageUnit;
  quantity: number;
  /** Null for unpriced lines. */
  savedPriceDollars: number | null;
  currentPriceDollars: number;
}

/** Returns a line's new price, or null to leave the line as it is. */
type PriceChange = (line: SavedLineItem) => number | null;

/** Keeps the reference of the project, and of each calculation, that has no changed line. */
function changeLinePrices(project: Project, getNewPrice: PriceChange): Project {
  const isChanged = (line: SavedLineItem): boolean => getNewPrice(line) !== null;
  if (!project.calculations.some(({ lineItems }) => lineItems.some(isChanged))) {
    return project;
  }
  const calculations = project.calculations.map(calculation =>
    calculation.lineItems.some(isChanged)
      ? {
          ...calculation,
          lineItems: calculation.lineItems.map(line => ({
            ...line,
            unitPriceDollars: getNewPrice(line) ?? line.unitPriceDollars,
          })),
        }
      : calculation,
  );
  return { ...project, calculations };
}

/** Returns null when the price book has no price for the line, or the same price. */
function getDifferingPrice(line: SavedLineItem, prices: PriceIndex): number | null {
  const currentPrice = getPackagePrice(line, prices);
  return currentPrice === line.unitPriceDollars ? null : currentPrice;
}

/** Projects are immutable, and every price edit asks this of every draft. */
const unpricedLinesCache = new WeakMap<Project, SavedLineItem[]>();

/** Returns the lines of a draft that are waiting for a price. A project in any other status has none. */
export function listUnpricedDraftLines(project: Project): SavedLineItem[] {
  let lines = unpricedLinesCache.get(project);
  if (!lines) {
    const calculations = project.status === 'draft' ? project.calculations : [];
    lines = calculations.flatMap(({ lineItems }) => lineItems.filter(line => line.unitPriceDollars === null));
    unpricedLinesCache.set(project, lines);
  }
  return lines;
}

/** Prices a draft's unpriced lines. Returns `project` itself when it is not a draft or no line takes a price. */
export function priceDraftProject(project: Project, prices: PriceIndex): Project {
  const canBePriced = listUnpricedDraftLines(project).some(
    ({ productKey }) => prices.packagePrices.has(productKey) || prices.sqFtPrices.has(productKey),
  );
  return canBePriced
    ? changeLinePrices(project, line => (line.unitPriceDollars === null ? getPackagePrice(line, prices) : null))
    : project;
}

/** Applies every difference. A line whose item was deleted from the price book keeps its price. */
export function applyCurrentPrices(project: Project, prices: PriceIndex): Project {
  return changeLinePrices(project, line => getDifferingPrice(line, prices));
}

export function listPriceDifferences(project: Project, prices: PriceIndex): PriceDifference[] {
  const differences = new Map<string, PriceDifference>();
  for (const line of project.calculations.flatMap(({ lineItems }) => lineItems)) {
    const currentPriceDollars = getDifferingPrice(line, prices);
    if (currentPriceDollars !== null) {
      const { productKey, name, unit, unitPriceDollars: savedPriceDollars } = line;
      const key = `${productKey} ${savedPriceDollars} ${currentPriceDollars}`;
      const quantity = (differences.get(key)?.quantity ?? 0) + line.quantity;
      differences.set(key, { name, unit, quantity, savedPriceDollars, currentPriceDollars });
    }
  }
  return [...differences.values()];
}
