import { MAX_CSV_BYTES, MAX_CSV_ROWS, MAX_NAME_LENGTH } from '../limits';
import { unescapeFormula } from '../pricing/formatPriceBookCsv';
import { getIdentityKey } from '../pricing/priceBook';
import type { PriceDetails } from '../records/priceBookItem';
import { formatFileSize } from '../units/formatFileSize';
import { formatNumber } from '../units/format';
import { findPriceColumns, normalizeHeading, type PriceColumns } from './findPriceColumns';
import { detectDecimalMark, parsePriceCell, type DecimalMark } from './parsePriceCell';
import { readCsvRows, type CsvRow } from './readCsvRows';

export interface SkippedRow {
  lineNumber: number;
  reason: string;
}

export interface PriceBookCsv {
  items: PriceDetails[];
  skippedRows: SkippedRow[];
  /** What the preview says about the columns that were used. */
  notes: string[];
}

export type ParsedPriceBookCsv = ({ ok: true } & PriceBookCsv) | { ok: false; message: string };

type ParsedRow = { ok: true; item: PriceDetails } | { ok: false; reason: string };

const DEFAULT_UNIT = 'each';
/** Bounds the work on a file of empty lines, which do not count as rows. */
const MAX_LINE_COUNT = 10 * MAX_CSV_ROWS;
const TOO_MANY_ROWS = `This file has more than ${formatNumber(MAX_CSV_ROWS, 0)} rows. Split it into smaller files.`;
const TOTAL_LABEL = /^(grand |sub-?)?totals?:?$/i;

/** Reads a supplier's or spreadsheet's price list. A row that could be misread is skipped with its reason. */
export function parsePriceBookCsv(text: string): ParsedPriceBookCsv {
  if (text.length > MAX_CSV_BYTES) {
    return { ok: false, message: `This file is over ${formatFileSize(MAX_CSV_BYTES)}. Split it into smaller files.` };
  }
  if (text.trim() === '') {
    return { ok: false, message: 'This file is empty.' };
  }
  const lines = text.replace(/^\uFEFF/, '').split(/\r\n?|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) {
    return { ok: false, message: TOO_MANY_ROWS };
  }
  const columns = findPriceColumns(lines);
  if (!('headings' in columns)) {
    const cause = columns.missingColumn ? `has no “${columns.missingColumn}” column` : 'has no column names';
    const fix = 'Put “name”, “unit” and “price” in the first row, and save it as “CSV UTF-8”.';
    return { ok: false, message: `This file ${cause}. ${fix}` };
  }
  const priceHeading = columns.headings[columns.priceIndex] ?? '';
  if (columns.headings.filter(heading => normalizeHeading(heading) === normalizeHeading(priceHeading)).length > 1) {
    return { ok: false, message: `More than one column is named “${priceHeading}”. Rename the ones you don’t use.` };
  }
  const rows = readCsvRows(lines, columns.delimiter).filter(row => row.lineNumber > columns.headerLineNumber);
  if (rows.length > MAX_CSV_ROWS) {
    return { ok: false, message: TOO_MANY_ROWS };
  }
  if (rows.length === 0) {
    return { ok: false, message: 'This file has column names but no prices under them.' };
  }
  return { ok: true, ...parseRows(rows, columns), notes: listNotes(columns) };
}

function parseRows(rows: CsvRow[], columns: PriceColumns): Omit<PriceBookCsv, 'notes'> {
  const priceCells = rows.map(({ cells }) => cells[columns.priceIndex] ?? '');
  const decimalMark = detectDecimalMark(priceCells, columns.delimiter);
  const items: PriceDetails[] = [];
  const skippedRows: SkippedRow[] = [];
  const lineNumbersByIdentity = new Map<string, number>();
  for (const row of rows) {
    const { lineNumber } = row;
    const parsed = parseRow(row, columns, decimalMark);
    if (!parsed.ok) {
      skippedRows.push({ lineNumber, reason: parsed.reason });
      continue;
    }
    const identityKey = getIdentityKey(parsed.item);
    const firstLineNumber = lineNumbersByIdentity.get(identityKey);
    if (firstLineNumber === undefined) {
      lineNumbersByIdentity.set(identityKey, lineNumber);
      items.push(parsed.item);
    } else {
      const repeatedPart = parsed.item.sku ? 'SKU' : 'name and unit';
      skippedRows.push({ lineNumber, reason: `It repeats the ${repeatedPart} on line ${firstLineNumber}` });
    }
  }
  return { items, skippedRows };
}

function readText(cells: string[], index: number | undefined): string {
  const cell = index === undefined ? undefined : cells[index];
  return cell ? unescapeFormula(cell.replace(/\n+/g, ' ')).trim() : '';
}

function parseRow(row: CsvRow, columns: PriceColumns, decimalMark: DecimalMark | undefined): ParsedRow {
  const { cells } = row;
  if (row.hasUnclosedQuote) {
    return { ok: false, reason: 'A quotation mark is opened and not closed' };
  }
  if (hasExtraField(cells, columns)) {
    return { ok: false, reason: 'It has an extra field. Put quotation marks around a value that contains a separator' };
  }
  const name = readText(cells, columns.nameIndex);
  const unit = readText(cells, columns.unitIndex);
  const sku = readText(cells, columns.skuIndex);
  if (name === '') {
    return { ok: false, reason: 'The name is missing' };
  }
  if (unit === '' && sku === '' && TOTAL_LABEL.test(name)) {
    return { ok: false, reason: 'It is a total, not an item' };
  }
  if (Math.max(name.length, unit.length, sku.length) > MAX_NAME_LENGTH) {
    return { ok: false, reason: `The name, unit or SKU is over ${MAX_NAME_LENGTH} characters` };
  }
  const price = parsePriceCell(cells[columns.priceIndex] ?? '', decimalMark);
  if (!price.ok) {
    return price;
  }
  const item = { name, unit: unit || DEFAULT_UNIT, priceDollars: price.priceDollars };
  return { ok: true, item: sku ? { ...item, sku } : item };
}

/** An unquoted "2,150.00" or "18,50" becomes two fields, even where empty or omitted cells hide the overflow. */
function hasExtraField(cells: string[], { headings, delimiter, priceIndex, ignoredPriceIndex }: PriceColumns): boolean {
  const isSplitAt = (index: number, remainder: RegExp): boolean =>
    delimiter === ',' && /^\$?\d{1,3}$/.test(cells[index] ?? '') && remainder.test(cells[index + 1] ?? '');
  const anyRemainder = /^\d{2}$|^\d{3}(\.\d+)?$/;
  if (cells.length > headings.length) {
    return cells.some((cell, index) => (index >= headings.length && cell !== '') || isSplitAt(index, anyRemainder));
  }
  if (headings[priceIndex + 1] === '') {
    return isSplitAt(priceIndex, anyRemainder);
  }
  return priceIndex + 1 !== ignoredPriceIndex && isSplitAt(priceIndex, /^\d{3}\.\d{2}$/);
}

function listNotes({ headings, priceIndex, ignoredPriceIndex, unitIndex }: PriceColumns): string[] {
  const notes: string[] = [];
  if (ignoredPriceIndex !== undefined) {
    notes.push(`Using your cost from “${headings[priceIndex]}”, not “${headings[ignoredPriceIndex]}”.`);
  }
  if (unitIndex === undefined) {
    notes.push(`The file has no unit column, so every price is “${DEFAULT_UNIT}”.`);
  }
  return notes;
}
