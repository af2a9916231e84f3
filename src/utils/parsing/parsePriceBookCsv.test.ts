import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { priceBookItemSchema } from '../records/priceBookItem';
import { parsePriceBookCsv } from './parsePriceBookCsv';

const CELLULOSE = { name: 'Cellulose 25 lb', unit: 'bag', priceDollars: 18.5 };
const BAFFLE = { name: 'Baffle', unit: 'each', priceDollars: 2.1 };
const FOAM = { name: 'Closed-cell set', unit: 'set', priceDollars: 2150 };

const readFixture = (fileName: string) => readFileSync(`test/fixtures/price-lists/${fileName}`, 'utf8');

function parseCsv(text: string) {
  const parsed = parsePriceBookCsv(text);
  if (!parsed.ok) {
    throw new Error(`Expected a price list, received message=${parsed.message}`);
  }
  return parsed;
}

const getPrices = (text: string) => parseCsv(text).items.map(item => item.priceDollars);

describe('sample files', () => {
  test('one-bad-row.csv skips line 4', () => {
    expect(parseCsv(readFixture('one-bad-row.csv'))).toMatchObject({
      items: [CELLULOSE, BAFFLE],
      skippedRows: [{ lineNumber: 4, reason: 'The price “call” is not a number' }],
    });
  });

  test('title-rows.csv finds the header below the titles', () => {
    expect(parseCsv(readFixture('title-rows.csv'))).toMatchObject({
      items: [
        { ...CELLULOSE, unit: 'BAG' },
        { ...FOAM, unit: 'Set' },
      ],
      skippedRows: [],
    });
  });

  test('semicolons.csv reads decimal commas', () => {
    expect(parseCsv(readFixture('semicolons.csv'))).toMatchObject({ items: [CELLULOSE, FOAM], skippedRows: [] });
  });

  test('accounting-export.csv uses the cost, and says so', () => {
    expect(parseCsv(readFixture('accounting-export.csv'))).toEqual({
      ok: true,
      items: [
        { name: 'Insulation:Cellulose 25 lb', unit: 'each', priceDollars: 18.5, sku: 'CEL25' },
        { name: 'Insulation:Baffle', unit: 'each', priceDollars: 2.1, sku: 'BAF22' },
      ],
      skippedRows: [],
      notes: [
        'Using your cost from “Purchase Cost”, not “Sales Price / Rate”.',
        'The file has no unit column, so every price is “each”.',
      ],
    });
  });

  test('ambiguous-rows.csv skips the extra field, the missing price and the negative price', () => {
    expect(parseCsv(readFixture('ambiguous-rows.csv'))).toMatchObject({
      items: [
        { name: 'R-13 batt 15" x 93"', priceDollars: 62 },
        { name: '=SUM(A1:A9)', priceDollars: 1 },
      ],
      skippedRows: [
        { lineNumber: 3, reason: expect.stringContaining('extra field') },
        { lineNumber: 4, reason: 'The price is missing' },
        { lineNumber: 5, reason: 'The price “-4” is negative' },
      ],
    });
  });
});

describe.each([
  ['one-bad-row.csv', [18.5, 2.1], 1],
  ['title-rows.csv', [18.5, 2150], 0],
  ['semicolons.csv', [18.5, 2150], 0],
  ['accounting-export.csv', [18.5, 2.1], 0],
  ['ambiguous-rows.csv', [62, 1], 3],
])('%s', (fileName, expectedPrices, expectedSkippedCount) => {
  const lines = readFixture(fileName).split(/\r?\n/);
  test.each([
    ['upper case', lines.join('\n').toUpperCase()],
    ['lower case', lines.join('\n').toLowerCase()],
    ['CRLF line endings', lines.join('\r\n')],
    ['CR line endings', lines.join('\r')],
    ['mixed line endings', lines.map((line, index) => line + ['\n', '\r\n', '\r'][index % 3]).join('')],
    ['empty rows', lines.join('\n\n \n')],
    ['no final newline', lines.join('\n').trimEnd()],
  ])('gives the same prices with %s', (_variant, text) => {
    expect(getPrices(text)).toEqual(expectedPrices);
    expect(parseCsv(text).skippedRows).toHaveLength(expectedSkippedCount);
  });
});

describe('layout', () => {
  test.each([';', '\t', '|'])('reads the separator %j', separator => {
    expect(parseCsv(readFixture('one-bad-row.csv').replaceAll(',', separator)).items).toEqual([CELLULOSE, BAFFLE]);
  });

  test.each([
    'Item Name,U/M,Unit Price ($)',
    'description,unit_of_measure,UnitCost',
    'Product,Per,"Your\nPrice (USD)"',
  ])('reads the header %j', header => expect(parseCsv(`${header}\nBaffle,each,2.10`).items).toEqual([BAFFLE]));

  test('reads “Item #” as the SKU, not the name', () => {
    expect(parseCsv('Item #,Description,Price\n0042,Baffle,2.10').items).toEqual([{ ...BAFFLE, sku: '0042' }]);
  });

  test('keeps accents', () => {
    expect(parseCsv('name,unit,price\nLaine minérale ½″,pièce,3').items[0]).toMatchObject({
      name: 'Laine minérale ½″',
      unit: 'pièce',
    });
  });

  test('line numbers count empty rows and line breaks inside a cell', () => {
    const { items, skippedRows } = parseCsv('name,unit,price\n\n"Tape,\nfoil",roll,9\n,,\nBaffle,each,x');
    expect(items[0].name).toBe('Tape, foil');
    expect(skippedRows).toMatchObject([{ lineNumber: 6 }]);
  });

  test.each([
    ['is never closed', 'Batt,bag,62'],
    ['is closed by a later inch mark', 'Batt 93",bag,62'],
  ])('a quote that %s costs only its own line', (_description, lastLine) => {
    const text = `name,unit,price\n"Tape,roll,9\nBaffle,each,2.10\n${lastLine}`;
    expect(getPrices(text)).toEqual([2.1, 62]);
    expect(parseCsv(text).skippedRows).toEqual([
      { lineNumber: 2, reason: 'A quotation mark is opened and not closed' },
    ]);
  });

  test('accepts trailing separators', () => {
    expect(parseCsv('name,unit,price\nBaffle,each,2.10,,').items).toEqual([BAFFLE]);
  });
});

describe('prices', () => {
  test.each([
    [',', '"$2,150.00"', 2150],
    [',', '"1,200"', 1200],
    [',', '1.200', 1.2],
    [',', '"18,50"', 18.5],
    [',', '18.50 USD', 18.5],
    [',', '.12345', 0.1235],
    [';', '2 150,00', 2150],
    [';', '0,125', 0.125],
  ])('with separator %j, %s is %d', (separator, cell, expectedPrice) => {
    expect(getPrices(`name${separator}price\nItem${separator}${cell}`)).toEqual([expectedPrice]);
  });

  test('another row’s decimal comma makes 1.200 a thousands group', () => {
    expect(getPrices('name;price\nA;1.200\nB;18,50')).toEqual([1200, 18.5]);
  });

  test.each([
    ['name;price\nA;1.200', 'could mean 1.2 or 1200'],
    ['name;price\nA;1,200\nB;2.10\nC;3,10', 'could mean 1200 or 1.2'],
    ['name,price\nA,(4.00)', 'is negative'],
    ['name,price\nA,€4.00', 'is not in dollars'],
    ['name,price\nA,1e3', 'is not a number'],
    ['name,price\nA,10-12', 'is not a number'],
    ['name,price\nA,1000000.01', 'is over $1,000,000'],
    ['name,price,sku\nA,2,150.00', 'extra field'],
    ['name,price,sku\nA,18,50,', 'extra field'],
    ['name,price,\nA,18,50', 'extra field'],
    ['name,price,cost\nA,29.00,', 'The price is missing'],
    ['name,price\n,4', 'The name is missing'],
    ['name,price\nTotal,400', 'a total'],
    [`name,price\n${'A'.repeat(201)},4`, 'over 200 characters'],
  ])('%j skips line 2: %s', (text, expectedReason) => {
    expect(parseCsv(text).skippedRows).toEqual([{ lineNumber: 2, reason: expect.stringContaining(expectedReason) }]);
  });

  test('a whole-dollar cost beside a selling price is not a split number', () => {
    expect(getPrices('name,cost,price\nA,95,120.00')).toEqual([95]);
  });

  test('a repeated item is skipped with the line that it repeats', () => {
    expect(parseCsv('name,unit,price\nTape,roll,9\nTape,box,80\nTAPE,Rolls,10').skippedRows).toEqual([
      { lineNumber: 4, reason: 'It repeats the name and unit on line 2' },
    ]);
  });
});

describe('refused files', () => {
  const createRows = (count: number) =>
    `name,price\n${Array.from({ length: count }, (_, index) => `Item ${index},1`).join('\n')}`;

  test.each([
    ['an empty file', '\uFEFF\n', 'is empty'],
    ['a header alone', 'name,unit,price\n', 'no prices under them'],
    ['no price column', 'name,unit\nTape,roll', 'no “price” column'],
    ['no name column', 'unit,price\nroll,9', 'no “name” column'],
    ['no header', 'Tape,roll,9', 'no column names'],
    ['two price columns', 'name,price,Price\nTape,9,10', 'More than one column is named “price”'],
    ['20,001 rows', createRows(20_001), 'more than 20,000 rows'],
    ['over 5 MB', 'x'.repeat(5 * 1024 * 1024 + 1), 'over 5 MB'],
  ])('%s', (_description, text, expectedCause) => {
    expect(parsePriceBookCsv(text)).toEqual({ ok: false, message: expect.stringContaining(expectedCause) });
  });

  test('a cell of a million spaces is skipped as too long', () => {
    expect(parseCsv(`name,price\na${' '.repeat(1e6)}b,1`).skippedRows).toHaveLength(1);
  });

  test('20,000 rows are within the limit', () => {
    expect(parseCsv(createRows(20_000)).items).toHaveLength(20_000);
  });
});

test('fuzz: any text gives storable items or a message', () => {
  const token = fc.oneof(
    fc.constantFrom(',', ';', '\t', '"', '""', '\n', '\r', "'", '=', '$', '.', '-', '1', '250', 'bag', ' ', '\0'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const header = fc.constantFrom('', 'name,unit,price,sku\n', 'price;name\n');
  fc.assert(
    fc.property(header, fc.array(token, { maxLength: 80, size: 'max' }), (headerText, tokens) => {
      const parsed = parsePriceBookCsv(headerText + tokens.join(''));
      return parsed.ok
        ? parsed.items.every(item => priceBookItemSchema.safeParse({ id: 'id', links: [], ...item }).success)
        : parsed.message.length > 0;
    }),
    { seed: 4, numRuns: 2000 },
  );
});
