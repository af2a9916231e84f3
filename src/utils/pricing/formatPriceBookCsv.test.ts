import fc from 'fast-check';
import Papa from 'papaparse';
import { parsePriceBookCsv } from '../parsing/parsePriceBookCsv';
import { formatPriceBookCsv } from './formatPriceBookCsv';
import { getIdentityKey } from './priceBook';

const RUN_OPTIONS = { seed: 8, numRuns: 500 };

const character = fc.oneof(
  fc.constantFrom(...'=+-@\'",;|\t é²0'),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
);
/** Text as the price form stores it: one trimmed line. */
const text = fc
  .string({ unit: character, maxLength: 12 })
  .map(value => value.trim())
  .filter(value => value !== '');
const priceDollars = fc.oneof(fc.nat(99_999), fc.integer({ min: 0, max: 1e10 })).map(value => value / 10_000);
const priceBook = fc.uniqueArray(
  fc.record(
    { name: text, unit: text, priceDollars, sku: text },
    { requiredKeys: ['name', 'unit', 'priceDollars'], noNullPrototype: true },
  ),
  { minLength: 1, selector: getIdentityKey },
);

test('writes UTF-8 with a byte order mark, quoted text and plain prices', () => {
  expect(formatPriceBookCsv([{ name: 'Batt 15", faced', unit: 'bag', priceDollars: 1200, sku: '=B1' }])).toBe(
    '\uFEFF"name","unit",price,"sku"\r\n"Batt 15"", faced","bag",1200.00,"\'=B1"\r\n',
  );
});

test('an export imports as the same items', () => {
  fc.assert(
    fc.property(priceBook, items => {
      expect(parsePriceBookCsv(formatPriceBookCsv(items))).toEqual({ ok: true, items, skippedRows: [], notes: [] });
    }),
    RUN_OPTIONS,
  );
});

test('no exported cell starts a formula', () => {
  fc.assert(
    fc.property(priceBook, items => {
      const cells = Papa.parse<string[]>(formatPriceBookCsv(items), { delimiter: ',' }).data.flat();
      expect(cells.filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});
