import { MAX_PRICE_DOLLARS } from '../limits';
import { UNIT_PRICE_DECIMALS } from '../pricing/priceLineItems';
import { formatNumber } from '../units/format';
import { roundToDecimals } from '../units/rounding';

export type DecimalMark = '.' | ',';
export type ParsedPriceCell = { ok: true; priceDollars: number } | { ok: false; reason: string };

const MAX_CELL_LENGTH = 40;
const CURRENCY_MARKER = /^(us\s?\$|usd|\$)\s*|\s*(usd|\$)$/gi;
const NEGATIVE_AMOUNT = /^[\s$]*([-−–][\s$]*[\d.,]+|[\d.,]+-|\([\s$]*[\d.,]+\s*\))[\s$]*$/;
const OTHER_CURRENCY = /[€£¥]/;
const AMOUNT_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^(\d+|[1-9]\d{0,2}([,\s'’]\d{3})+)(\.\d*)?$|^\.\d+$/,
  ',': /^(\d+|[1-9]\d{0,2}([.\s'’]\d{3})+)(,\d+)?$|^,\d+$/,
};

/** Returns the amount that `cell` states under one decimal mark, or undefined. */
function readAmount(cell: string, decimalMark: DecimalMark): number | undefined {
  const text = cell.length <= MAX_CELL_LENGTH ? cell.replace(CURRENCY_MARKER, '') : '';
  if (!AMOUNT_PATTERNS[decimalMark].test(text)) {
    return undefined;
  }
  return Number(decimalMark === '.' ? text.replace(/[^\d.]/g, '') : text.replace(/[^\d,]/g, '').replace(',', '.'));
}

/**
 * Returns the decimal mark of a price column, from the cells that read only one way. A comma-delimited file implies
 * a point. Returns undefined when the evidence is absent or conflicting.
 */
export function detectDecimalMark(cells: string[], delimiter: string): DecimalMark | undefined {
  const isEvidenceFor = (cell: string, mark: DecimalMark, otherMark: DecimalMark): boolean =>
    cell.includes(mark) && readAmount(cell, otherMark) === undefined && readAmount(cell, mark) !== undefined;
  const hasPoint = delimiter === ',' || cells.some(cell => isEvidenceFor(cell, '.', ','));
  const hasComma = cells.some(cell => isEvidenceFor(cell, ',', '.'));
  if (hasPoint === hasComma) {
    return undefined;
  }
  return hasPoint ? '.' : ',';
}

function describeInvalidCell(cell: string): string {
  if (cell === '') {
    return 'The price is missing';
  }
  if (cell.length > MAX_CELL_LENGTH) {
    return 'The price is not a number';
  }
  if (NEGATIVE_AMOUNT.test(cell)) {
    return `The price “${cell}” is negative`;
  }
  return OTHER_CURRENCY.test(cell) ? `The price “${cell}” is not in dollars` : `The price “${cell}” is not a number`;
}

/** `decimalMark` decides a cell that reads two ways, such as "1.200". Without it that cell is refused. */
export function parsePriceCell(cell: string, decimalMark: DecimalMark | undefined): ParsedPriceCell {
  const pointAmount = readAmount(cell, '.');
  const commaAmount = readAmount(cell, ',');
  if (pointAmount !== undefined && commaAmount !== undefined && pointAmount !== commaAmount && !decimalMark) {
    const readings = `${pointAmount} or ${commaAmount}`;
    return { ok: false, reason: `The price “${cell}” could mean ${readings}. Write it with two decimals` };
  }
  const amount = decimalMark === ',' ? (commaAmount ?? pointAmount) : (pointAmount ?? commaAmount);
  if (amount === undefined) {
    return { ok: false, reason: describeInvalidCell(cell) };
  }
  return amount > MAX_PRICE_DOLLARS
    ? { ok: false, reason: `The price “${cell}” is over $${formatNumber(MAX_PRICE_DOLLARS, 0)}` }
    : { ok: true, priceDollars: roundToDecimals(amount, UNIT_PRICE_DECIMALS) };
}
