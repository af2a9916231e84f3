import type { LineItem } from '../calculators/estimate';
import { formatText } from '../units/format';
import { toQuantity } from '../units/quantity';
import { PACKAGE_UNITS, SQ_M_PER_SQ_FT, type PackageUnit } from '../units/units';

/** Supplier spellings by canonical unit, in lower case and without spaces, periods or commas. */
const UNIT_SPELLINGS: Record<string, string[]> = {
  each: ['each', 'ea', 'unit'],
  bag: ['bag', 'bags', 'bg'],
  roll: ['roll', 'rolls', 'rl'],
  sheet: ['sheet', 'sheets', 'sht'],
  box: ['box', 'boxes', 'bx'],
  pack: ['pack', 'packs', 'pk', 'pkg'],
  kit: ['kit', 'kits'],
  set: ['set', 'sets'],
  can: ['can', 'cans'],
  tube: ['tube', 'tubes'],
  pail: ['pail', 'pails'],
  piece: ['piece', 'pieces', 'pc', 'pcs'],
  'sq ft': ['sqft', 'sf', 'ft2', 'ft²', 'sqfeet', 'squarefoot', 'squarefeet'],
  '1,000 sq ft': ['1000sqft', '1000sf', '1000ft2', '1000ft²', '1000squarefeet', 'msf'],
  'm²': ['m²', 'm2', 'sqm', 'squaremeter', 'squaremeters'],
};

const CANONICAL_UNITS = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) => spellings.map(spelling => [spelling, unit] as const)),
);

const SQ_FT_PER_UNIT = new Map([
  ['sq ft', 1],
  ['1,000 sq ft', 1000],
  ['m²', 1 / SQ_M_PER_SQ_FT],
]);

const BULK_UNITS = ['pallet', 'case', 'carton', 'bundle', 'box', 'pack', 'dozen'];

/** Returns "bag" for "BAGS" and "sq ft" for "per SF". An unknown unit is only trimmed and lower-cased. */
export function normalizeUnit(unit: string): string {
  const lowerCaseUnit = unit.trim().toLowerCase();
  return CANONICAL_UNITS.get(lowerCaseUnit.replace(/^per\s|[\s.,/]/g, '')) ?? lowerCaseUnit;
}

export function isSameUnit(firstUnit: string, secondUnit: string): boolean {
  return firstUnit === secondUnit || normalizeUnit(firstUnit) === normalizeUnit(secondUnit);
}

/** Returns undefined unless `unit` is an area unit. */
export function getSqFtPerUnit(unit: string): number | undefined {
  return SQ_FT_PER_UNIT.get(normalizeUnit(unit));
}

/** How a price in `unit` becomes the price of one package of `lineItem`. "unknown" requires a factor from the user. */
export function getUnitConversion(unit: string, lineItem: LineItem): 'same-unit' | 'by-area' | 'unknown' {
  if (isSameUnit(unit, lineItem.unit)) {
    return 'same-unit';
  }
  return lineItem.packageAreaSqFt !== undefined && getSqFtPerUnit(unit) !== undefined ? 'by-area' : 'unknown';
}

/** Chooses which way round the conversion question is asked first. */
export function isUsuallyBulk(unit: string): boolean {
  return BULK_UNITS.includes(normalizeUnit(unit));
}

export function getPackageNames(unit: PackageUnit): { singular: string; plural: string } {
  return unit === 'each'
    ? { singular: 'item', plural: 'items' }
    : { singular: unit, plural: PACKAGE_UNITS[unit].us.suffix ?? unit };
}

export function formatUnitPrice(priceDollars: number): string {
  return formatText(toQuantity(priceDollars, 'unitDollars'), 'us');
}

/** Returns "per bag", or "each". */
export function formatPerUnit(unit: string): string {
  const canonicalUnit = normalizeUnit(unit);
  return canonicalUnit === 'each' ? canonicalUnit : `per ${canonicalUnit}`;
}
