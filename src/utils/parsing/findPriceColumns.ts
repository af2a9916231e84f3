import { readCsvRows } from './readCsvRows';

const MAX_HEADER_LINE = 100;
const DELIMITERS = [',', ';', '\t', '|'];

/** Header aliases in order of preference, compared after `normalizeHeading`. */
const NAME_ALIASES = [
  'name',
  'item name',
  'product name',
  'material name',
  'product service name',
  'product service',
  'product',
  'material',
  'item',
  'item description',
  'product description',
  'description',
  'desc',
];
const COST_ALIASES = [
  'cost',
  'unit cost',
  'cost each',
  'cost per unit',
  'cost price',
  'purchase cost',
  'purchase price',
  'our cost',
  'my cost',
  'your cost',
  'net cost',
  'your price',
  'net price',
  'contractor price',
  'dealer price',
];
const PRICE_ALIASES = [
  'price',
  'unit price',
  'price each',
  'price per unit',
  'price unit',
  'item price',
  'rate',
  'sales price',
  'sales price rate',
  'sale price',
  'selling price',
  'sell price',
  'list price',
  'retail price',
];
const UNIT_ALIASES = ['unit', 'uom', 'u m', 'unit of measure', 'unit of measurement', 'units', 'per', 'sold by'];
const SKU_ALIASES = [
  'sku',
  'sku number',
  'item number',
  'item no',
  'item code',
  'part number',
  'part no',
  'product code',
  'product number',
  'code',
];

export interface PriceColumns {
  delimiter: string;
  headerLineNumber: number;
  headings: string[];
  nameIndex: number;
  /** The cost column where the file has one, else the price column. */
  priceIndex: number;
  /** The selling price column of a file that has both. */
  ignoredPriceIndex?: number;
  unitIndex?: number;
  skuIndex?: number;
}

/** Returns "unitprice" for "Unit_Price ($)" and "itemnumber" for "Item #". */
export function normalizeHeading(heading: string): string {
  return heading
    .toLowerCase()
    .replace(/#/g, 'number')
    .replace(/\busd\b/g, '')
    .replace(/[^a-z0-9]+/g, '');
}

function findColumnIndex(normalizedHeadings: string[], aliases: string[]): number | undefined {
  return aliases.map(alias => normalizedHeadings.indexOf(alias.replace(/ /g, ''))).find(index => index >= 0);
}

/** Finds the first row that names both an item and a price column, under each delimiter in turn. */
export function findPriceColumns(lines: string[]): PriceColumns | { missingColumn?: 'name' | 'price' } {
  let missingColumn: 'name' | 'price' | undefined;
  for (const delimiter of DELIMITERS) {
    for (const { cells: headings, lineNumber } of readCsvRows(lines.slice(0, MAX_HEADER_LINE), delimiter)) {
      const normalizedHeadings = headings.map(normalizeHeading);
      const nameIndex = findColumnIndex(normalizedHeadings, NAME_ALIASES);
      const costIndex = findColumnIndex(normalizedHeadings, COST_ALIASES);
      const sellingPriceIndex = findColumnIndex(normalizedHeadings, PRICE_ALIASES);
      const priceIndex = costIndex ?? sellingPriceIndex;
      if (nameIndex !== undefined && priceIndex !== undefined) {
        return {
          delimiter,
          headerLineNumber: lineNumber,
          headings,
          nameIndex,
          priceIndex,
          ignoredPriceIndex: costIndex === undefined ? undefined : sellingPriceIndex,
          unitIndex: findColumnIndex(normalizedHeadings, UNIT_ALIASES),
          skuIndex: findColumnIndex(normalizedHeadings, SKU_ALIASES),
        };
      }
      if (nameIndex !== undefined || priceIndex !== undefined) {
        missingColumn ??= nameIndex === undefined ? 'name' : 'price';
      }
    }
  }
  return { missingColumn };
}
