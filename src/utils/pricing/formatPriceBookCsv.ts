import Papa from 'papaparse';
import type { PriceDetails } from '../records/priceBookItem';

/** The first characters that a spreadsheet may evaluate, and the apostrophe that escapes them. */
const FORMULA_START = /^[\s=+\-@＝＋－＠']/;
/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Reverses the escaping of `formatPriceBookCsv`. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell.slice(1)) ? cell.slice(1) : cell;
}

/** Writes a file that `parsePriceBookCsv` reads back unchanged, and in which no cell can run as a formula. */
export function formatPriceBookCsv(items: PriceDetails[]): string {
  const data = items.map(({ name, unit, priceDollars, sku = '' }) => [
    name,
    unit,
    priceDollars.toFixed(4).replace(/00$/, ''),
    sku,
  ]);
  const csv = Papa.unparse(
    { fields: ['name', 'unit', 'price', 'sku'], data },
    // Quoting the text columns keeps a semicolon or tab from starting a new cell in another locale.
    { escapeFormulae: FORMULA_START, quotes: [true, true, false, true] },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
