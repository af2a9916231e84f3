import { createSampleProject } from '../../../dev/samples/sampleRecords';
import { formatUs } from '../../../test/support/calculate';
import { compareCosts, listComparisonSteps } from './costComparison';

/** A job estimated at `costDollars` and quoted with a 25% markup. */
function createJob(costDollars, actualCostCents) {
  return createSampleProject({
    calculations: [],
    laborLines: [],
    customLines: [{ id: 'line', name: 'Work', quantity: 1, unit: 'each', unitPriceDollars: costDollars }],
    actualCostCents,
  });
}

test('$900 spent on an $800 estimate sold at $1,000 is $100 over, at a 10% margin instead of 20%', () => {
  expect(compareCosts([createJob(800, 90_000)])).toMatchObject({
    varianceCents: 10_000,
    quotedMarginPct: 20,
    achievedMarginPct: 10,
  });
});

test('the chain shows the quoted margin: ($1,000 − $800) ÷ $1,000 = 20%', () => {
  const step = listComparisonSteps(compareCosts([createJob(800, 90_000)])).find(
    ({ label }) => label === 'Margin quoted',
  );
  expect([formatUs(step.formula), formatUs(step.value)]).toEqual(['($1,000.00 price − $800.00) ÷ $1,000.00', '20%']);
});

test('across jobs, margins weigh by price: ($4,000 − $3,000) ÷ $4,000', () => {
  expect(compareCosts([createJob(800, 90_000), createJob(2400, 210_000)])).toMatchObject({
    jobCount: 2,
    varianceCents: -20_000,
    achievedMarginPct: 25,
  });
});

test('a job without an actual cost is left out', () => {
  expect(compareCosts([createJob(800, null)])).toBeUndefined();
});

test('a job with no price has no margin', () => {
  expect(compareCosts([createJob(0, 5000)])).toMatchObject({ varianceCents: 5000, achievedMarginPct: null });
});
