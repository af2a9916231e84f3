import { createSampleProject } from '../../../dev/samples/sampleRecords';
import { FREE_CONTEXT, SAMPLE_BUSINESS } from '../../../test/support/documentSamples';
import { getDocumentText, getTableRows } from '../../../test/support/readDocument';
import { DISCLAIMER } from '../data/disclaimer';
import { HAZARD_TEXT } from '../data/hazards';
import { EMPTY_BUSINESS_PROFILE, type QuoteLayout } from '../records/businessProfile';
import type { Project } from '../records/project';
import { DEFAULT_QUOTE_OPTIONS, type QuoteOptions } from '../records/quoteOptions';
import { buildQuoteHtml } from './buildQuoteHtml';

const ATTIC = createSampleProject().calculations[0];

function buildSample(changes: Partial<Project> = {}, layout: QuoteLayout = 'show-markup', context = FREE_CONTEXT) {
  return buildQuoteHtml(createSampleProject(changes), layout, context);
}

function buildWithOptions(options: Partial<QuoteOptions>, layout?: QuoteLayout) {
  return buildSample({ quote: { ...DEFAULT_QUOTE_OPTIONS, ...options } }, layout);
}

describe('"Show markup"', () => {
  test('lists costs, then subtotal $1,878.50 + 25% = $2,348.13', () => {
    expect(getTableRows(buildSample()).slice(2)).toEqual([
      ['Attic blown-in'],
      ['Cellulose, 25 lb bag', '69 bags', '$18.50', '$1,276.50'],
      ['Depth marker', '4 each', '$0.50', '$2.00'],
      ['Labor'],
      ['Blow attic', '1,000 sq ft', '$0.50 per sq ft × 1.2 for access', '$600.00'],
      ['Subtotal', '$1,878.50'],
      ['Markup (25%)', '$469.63'],
      ['Total', '$2,348.13'],
    ]);
  });

  test('takes the discount, then 8.875% tax on $2,000.00, then a 30% deposit on $2,177.50', () => {
    expect(getTableRows(buildWithOptions({ discountCents: 34_813, taxPct: 8.875, depositPct: 30 })).slice(-5)).toEqual([
      ['Discount', '−$348.13'],
      ['Sales tax (8.875%)', '$177.50'],
      ['Total', '$2,177.50'],
      ['Deposit (30%)', '$653.25'],
      ['Balance', '$1,524.25'],
    ]);
  });

  test('lists 10% tax on $1,278.50 of materials as a line of cost', () => {
    expect(getDocumentText(buildWithOptions({ taxPct: 10, taxMode: 'material-cost' }))).toContain(
      'Sales tax on materials (10%) $127.85 Subtotal $2,006.35',
    );
  });
});

describe('"Prices only"', () => {
  test('adds 25% to each line: $1,595.63 + $2.50 + $750.00 = $2,348.13', () => {
    expect(getTableRows(buildSample({}, 'prices-only')).slice(2)).toEqual([
      ['Attic blown-in'],
      ['Cellulose, 25 lb bag', '69 bags', '$1,595.63'],
      ['Depth marker', '4 each', '$2.50'],
      ['Labor'],
      ['Blow attic', '1,000 sq ft', '$750.00'],
      ['Subtotal', '$2,348.13'],
      ['Total', '$2,348.13'],
    ]);
  });

  test('folds material tax into materials only, so labor stays $600 × 1.25', () => {
    const html = buildWithOptions({ taxPct: 10, taxMode: 'material-cost' }, 'prices-only');
    expect(getTableRows(html)).toContainEqual(['Blow attic', '1,000 sq ft', '$750.00']);
  });

  test('the file contains neither cost nor markup', () => {
    expect(buildWithOptions({ taxPct: 10, taxMode: 'material-cost' }, 'prices-only')).not.toMatch(
      /markup|cost|tax|access|25%|\$18\.50|\$0\.50|1,276\.50|\$600|1,878\.50|2,006\.35|127\.85/i,
    );
  });

  test('omits a synopsis that holds a cost', () => {
    const calculation = {
      ...ATTIC,
      installations: [],
      synopsis: ['2 items · ', { value: 1278.5, unit: 'dollars' as const }],
    };
    expect(buildSample({ calculations: [calculation] }, 'prices-only')).not.toContain('1,278.50');
  });
});

describe('scope of work', () => {
  test('gives product, area, R-value, depth and bags', () => {
    expect(getTableRows(buildSample())[1]).toEqual([
      'Attic: Cellulose',
      '1,000 sq ft',
      'R-49',
      '16.0 in 14.0 in settled',
      '69',
    ]);
  });

  test('converts to metric: 1,000 sq ft = 92.9 m², R-49 = RSI 8.63, 16 in = 406 mm', () => {
    const html = buildSample({}, 'show-markup', { ...FREE_CONTEXT, unitSystem: 'metric' });
    expect(getTableRows(html)[1].slice(1, 4)).toEqual(['92.9 m²', 'RSI 8.63', '406 mm 356 mm settled']);
  });

  test('uses the synopsis of work that installs no insulation', () => {
    const calculation = { ...ATTIC, label: 'Air sealing', installations: [], synopsis: '6 lights' };
    expect(getTableRows(buildSample({ calculations: [calculation] }))[0]).toEqual(['Air sealing 6 lights']);
  });

  test('an analysis adds nothing', () => {
    const analysis = { ...ATTIC, id: 'analysis', label: 'Heat loss', lineItems: [], installations: [] };
    expect(buildSample({ calculations: [ATTIC, analysis] })).toBe(buildSample());
  });
});

test('30 days from Feb 1, 2028, a leap year, is Mar 2', () => {
  expect(getDocumentText(buildWithOptions({ issuedOn: '2028-02-01' }))).toContain(
    'Feb 1, 2028 Valid until Mar 2, 2028',
  );
});

test('an unpriced line shows a dash and a note', () => {
  const lineItems = [{ ...ATTIC.lineItems[0], unitPriceDollars: null }];
  const text = getDocumentText(buildSample({ calculations: [{ ...ATTIC, lineItems }] }));
  expect(text).toContain('69 bags —');
  expect(text).toContain('1 item marked “—” is not priced yet');
});

test('signature lines can be left out', () => {
  expect(buildWithOptions({ hasSignatureLines: true })).toContain('Customer signature');
  expect(buildWithOptions({ hasSignatureLines: false })).not.toContain('Customer signature');
});

test('carries the disclaimer', () => {
  expect(buildSample()).toContain(DISCLAIMER);
});

test('carries the clearance statement of an analysis that it does not list', () => {
  const analysis = { ...ATTIC, lineItems: [], installations: [], hazardAnswers: { knobAndTube: 'cleared' as const } };
  expect(buildSample({ calculations: [analysis] })).toContain(HAZARD_TEXT.knobAndTube.clearanceStatement);
});

test('never prints the project notes', () => {
  expect(buildSample({ notes: 'Slow to pay' })).not.toContain('Slow to pay');
});

test('an empty business profile prints the free letterhead', () => {
  expect(buildSample({}, 'show-markup', { ...FREE_CONTEXT, business: EMPTY_BUSINESS_PROFILE })).toBe(buildSample());
});

test('HTML in any user text stays text', () => {
  const text = '"></title><script>alert(1)</script>&';
  const html = buildSample(
    {
      name: text,
      customerName: text,
      jobAddress: text,
      calculations: [
        {
          ...ATTIC,
          label: text,
          hazardAnswers: { vermiculite: 'cleared' },
          lineItems: [{ ...ATTIC.lineItems[0], name: text }],
          installations: [{ ...ATTIC.installations[0], product: text }],
        },
      ],
      laborLines: [{ id: 'labor', label: text, basis: 'hour', quantity: 1, rateDollars: 1, accessFactor: 1 }],
      customLines: [{ id: 'custom', name: text, quantity: 1, unit: text, unitPriceDollars: 1 }],
      quote: { ...DEFAULT_QUOTE_OPTIONS, number: text, terms: text },
    },
    'show-markup',
    {
      ...FREE_CONTEXT,
      business: { ...SAMPLE_BUSINESS, name: text, phone: text, email: text, address: text, licenseNumber: text },
    },
  );
  expect(html).not.toContain('<script');
  expect(html).toContain('&quot;&gt;&lt;/title&gt;&lt;script&gt;alert(1)&lt;/script&gt;&amp;');
});
