import { calculateEstimate, calculateIssue, formatUs, getStepValues } from '../../../../test/support/calculate';
import { markupMargin } from './markupMargin';

const calculateSteps = values => getStepValues(calculateEstimate(markupMargin, values));

test('a 25% markup on $100 is a price of $125 and a 20% margin', () => {
  expect(calculateSteps({ costDollars: 100, markupPct: 25 })).toMatchObject({ Price: '$125.00', Margin: '20%' });
});

test('a 20% margin on $80,000 is a price of $100,000 and a 25% markup', () => {
  expect(calculateSteps({ costDollars: 80_000, solveFrom: 'margin', marginPct: 20 })).toMatchObject({
    Price: '$100,000.00',
    Markup: '25%',
  });
});

test('$100.46 + 25% is $125.58', () => {
  expect(calculateSteps({ costDollars: 100.46, markupPct: 25 }).Price).toBe('$125.58');
});

test('the price step keeps every typed decimal: $10,000 ÷ 0.66667 = $14,999.93', () => {
  const values = { costDollars: 10_000, solveFrom: 'margin', marginPct: 33.333 };
  const [{ formula, value }] = calculateEstimate(markupMargin, values).steps;
  expect(`${formatUs(formula)} = ${formatUs(value)}`).toBe('$10,000.00 ÷ (1 − 33.333%) = $14,999.93');
});

test('a price of $400 on a cost of $500 is a loss', () => {
  expect(calculateSteps({ costDollars: 500, solveFrom: 'price', priceDollars: 400 })).toMatchObject({
    Loss: '−$100.00',
    Markup: '−20%',
    Margin: '−25%',
  });
});

test.each([100, 150])('a margin of %d%% is a field error', marginPct => {
  expect(calculateIssue(markupMargin, { costDollars: 100, solveFrom: 'margin', marginPct }).path).toBe('marginPct');
});
