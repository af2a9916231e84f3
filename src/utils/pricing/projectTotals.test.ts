import { createSampleProject, SAMPLE_DATE } from '../../../dev/samples/sampleRecords';
import { createProject } from '../records/project';
import { DEFAULT_QUOTE_OPTIONS, type QuoteOptions } from '../records/quoteOptions';
import { calculateCostVariance, calculateProjectTotals } from './projectTotals';

function createCostProject(costDollars: number, quote: Partial<QuoteOptions> = {}) {
  return {
    ...createProject('job', 'Job', SAMPLE_DATE),
    markupPct: 25,
    customLines: [{ id: 'line', name: 'Permit', quantity: 1, unit: 'each', unitPriceDollars: costDollars }],
    quote: { ...DEFAULT_QUOTE_OPTIONS, ...quote },
  };
}

describe('calculateProjectTotals', () => {
  test('$100.46 + 25% is $125.58', () => {
    expect(calculateProjectTotals(createCostProject(100.46)).totalCents).toBe(12558);
  });

  test('69 × $18.50 + 4 × $0.50 of materials and 1,000 × $0.50 × 1.2 of labor, + 25%, is $2,348.13', () => {
    expect(calculateProjectTotals(createSampleProject())).toMatchObject({
      materialsCents: 127850,
      laborCents: 60000,
      markupCents: 46963,
      totalCents: 234813,
    });
  });

  test('an unpriced line is counted and adds nothing', () => {
    const calculation = createSampleProject().calculations[0]!;
    const lineItems = calculation.lineItems.map(line =>
      line.unit === 'bag' ? { ...line, unitPriceDollars: null } : line,
    );
    const totals = calculateProjectTotals(createSampleProject({ calculations: [{ ...calculation, lineItems }] }));
    expect(totals).toMatchObject({ materialsCents: 200, unpricedLineCount: 1 });
  });

  test('a blocked calculation adds nothing', () => {
    const { calculations } = createSampleProject();
    const project = createSampleProject({ calculations: [], blockedCalculations: calculations });
    expect(calculateProjectTotals(project).materialsCents).toBe(0);
  });

  test('sales tax follows the discount: ($125 − $25) × 1.08 is $108', () => {
    expect(calculateProjectTotals(createCostProject(100, { discountCents: 2500, taxPct: 8 })).totalCents).toBe(10800);
  });

  test('tax on materials is marked up: ($1,278.50 × 1.1 + $600) × 1.25 is $2,507.94', () => {
    const project = createSampleProject({ quote: { ...DEFAULT_QUOTE_OPTIONS, taxPct: 10, taxMode: 'material-cost' } });
    expect(calculateProjectTotals(project)).toMatchObject({ salesTaxCents: 0, totalCents: 250794 });
  });

  test('a discount above the price leaves a total of 0', () => {
    expect(calculateProjectTotals(createCostProject(100, { discountCents: 99900 })).totalCents).toBe(0);
  });
});

describe('calculateCostVariance', () => {
  test('$110 spent on a $100 estimate sold at $125 is $10 over, and a margin of 12% instead of 20%', () => {
    expect(calculateCostVariance(calculateProjectTotals(createCostProject(100)), 11000)).toEqual({
      varianceCents: 1000,
      quotedMarginPct: 20,
      achievedMarginPct: 12,
    });
  });

  test('sales tax is no part of the margin', () => {
    const totals = calculateProjectTotals(createCostProject(100, { taxPct: 8 }));
    expect(calculateCostVariance(totals, 10000).achievedMarginPct).toBe(20);
  });

  test('a price of 0 has no margin', () => {
    expect(calculateCostVariance(calculateProjectTotals(createCostProject(0)), 500).achievedMarginPct).toBeNull();
  });
});
