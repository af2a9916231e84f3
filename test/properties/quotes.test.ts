import fc from 'fast-check';
import { createSampleProject } from '../../dev/samples/sampleRecords';
import { buildQuoteHtml } from '../../src/utils/documents/buildQuoteHtml';
import { listQuoteGroups } from '../../src/utils/documents/quoteLines';
import { calculateProjectTotals } from '../../src/utils/pricing/projectTotals';
import { DEFAULT_QUOTE_OPTIONS } from '../../src/utils/records/quoteOptions';
import { FREE_CONTEXT } from '../support/documentSamples';
import { getTableRows } from '../support/readDocument';

const OPTIONS = { seed: 20270110, numRuns: 300 };
const ATTIC = createSampleProject().calculations[0];

const generateDecimal = (max: number, scale: number) =>
  fc.integer({ min: 0, max: max * scale }).map(value => value / scale);
const priceDollars = fc.oneof(generateDecimal(1, 10_000), generateDecimal(500, 100), generateDecimal(1_000_000, 100));

const lineItem = fc
  .record({ quantity: fc.integer({ min: 1, max: 900 }), unitPriceDollars: fc.option(priceDollars) })
  .map(line => ({ ...ATTIC.lineItems[0], ...line }));

const projects = fc
  .record({
    markupPct: generateDecimal(300, 1000),
    calculations: fc.array(
      fc.array(lineItem).map(lineItems => ({ ...ATTIC, lineItems, installations: [] })),
      { maxLength: 5 },
    ),
    laborLines: fc.array(
      fc.record({
        id: fc.constant('labor'),
        label: fc.constant('Install'),
        basis: fc.constantFrom('sqft', 'hour', 'bag'),
        quantity: generateDecimal(5000, 100),
        rateDollars: generateDecimal(90, 10_000),
        accessFactor: fc.constantFrom(1, 1.15, 1.5),
      }),
      { maxLength: 4 },
    ),
    customLines: fc.array(
      fc.record({
        id: fc.constant('custom'),
        name: fc.constant('Permit'),
        unit: fc.constant('each'),
        quantity: generateDecimal(20, 10),
        unitPriceDollars: priceDollars,
      }),
      { maxLength: 4 },
    ),
    quote: fc
      .record({
        discountCents: fc.nat(500_000),
        taxPct: generateDecimal(15, 1000),
        taxMode: fc.constantFrom('customer', 'material-cost'),
      })
      .map(options => ({ ...DEFAULT_QUOTE_OPTIONS, ...options })),
  })
  .map(changes => createSampleProject(changes));

/** Reads "−$1,234.50" as -123450, and "—" as 0. */
function parseCents(text = '') {
  return Number(text.replace('−', '-').replace(/[^\d-]/g, ''));
}

function sumLastCells(rows: string[][]) {
  return rows.reduce((sum, cells) => sum + parseCents(cells.at(-1)), 0);
}

test.each(['show-markup', 'prices-only'] as const)(
  '%s: the printed lines sum to the subtotal and to the project’s total',
  layout => {
    fc.assert(
      fc.property(projects, project => {
        const rows = getTableRows(buildQuoteHtml(project, layout, FREE_CONTEXT));
        const lineCents = sumLastCells(rows.filter(cells => cells.length > 2));
        const [subtotalRow, ...adjustmentRows] = rows.filter(cells => cells.length === 2);
        const totalRow = adjustmentRows.pop();
        const { totalCents } = calculateProjectTotals(project);

        expect(parseCents(subtotalRow[1])).toBe(lineCents);
        expect(lineCents + sumLastCells(adjustmentRows)).toBe(totalCents);
        expect(parseCents(totalRow?.[1])).toBe(totalCents);
      }),
      OPTIONS,
    );
  },
);

test('prices-only: no line is priced below its cost, and an unpriced line stays unpriced', () => {
  fc.assert(
    fc.property(projects, project => {
      const costLines = listQuoteGroups(project, 'show-markup').flatMap(({ lines }) => lines);
      const priceLines = listQuoteGroups(project, 'prices-only').flatMap(({ lines }) => lines);
      priceLines.forEach(({ amountCents }, index) => {
        expect(amountCents === null).toBe(costLines[index].amountCents === null);
        expect(amountCents ?? 0).toBeGreaterThanOrEqual(costLines[index].amountCents ?? 0);
      });
    }),
    OPTIONS,
  );
});
